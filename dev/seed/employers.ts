import type { DependantRow, MemberRow } from '@buriti/server/db/tables/accounts';
import { MEMBER_LOGINS } from './testLogins';

export interface SeedEmployee {
  cpf: string;
  email: string;
  active?: boolean;
  /** Set for an employee who has already activated. */
  profile?: Pick<MemberRow, 'name' | 'birth_date' | 'phone' | 'city'> & Partial<Pick<MemberRow, 'role'>>;
  dependants?: Pick<DependantRow, 'name' | 'birth_date' | 'relationship'>[];
}

/** Members who own most of the seeded history. */
export const OTHER_MEMBERS = {
  otavio: {
    cpf: '55566677720',
    email: 'otavio@tucuma.example',
    profile: { name: 'Otávio Ramos', birth_date: '1978-11-02', phone: '92900000103', city: 'Manaus, AM' },
  },
  celia: {
    cpf: '66677788830',
    email: 'celia@tucuma.example',
    profile: { name: 'Célia Moura', birth_date: '1969-06-21', phone: '11900000104', city: 'São Paulo, SP' },
  },
} satisfies Record<string, SeedEmployee>;

export const MAIN_EMPLOYER_NAME = 'Transportes Ipê';

export const EMPLOYEES_BY_EMPLOYER: Record<string, SeedEmployee[]> = {
  [MAIN_EMPLOYER_NAME]: [
    MEMBER_LOGINS.newEmployee,
    { ...MEMBER_LOGINS.inactiveEmployee, active: false },
    {
      ...MEMBER_LOGINS.returningMember,
      profile: {
        name: 'Marina Souza',
        birth_date: '1990-04-12',
        phone: '11900000101',
        city: 'São Paulo, SP',
      },
      dependants: [
        { name: 'Lia Souza', birth_date: '2018-09-03', relationship: 'Filha' },
        { name: 'Antônio Souza', birth_date: '1957-01-28', relationship: 'Pai' },
      ],
    },
    {
      ...MEMBER_LOGINS.analyst,
      profile: {
        name: 'Helena Prado',
        birth_date: '1985-08-17',
        phone: '11900000102',
        city: 'São Paulo, SP',
        role: 'analyst',
      },
    },
    { cpf: '77788899941', email: 'bruna@ipe.example' },
  ],
  'Mercados Tucumã': Object.values(OTHER_MEMBERS),
};
