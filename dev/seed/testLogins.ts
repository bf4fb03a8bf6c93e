import type { StaffRole } from '@buriti/contracts/staff/session';

export const MEMBER_LOGINS = {
  newEmployee: {
    cpf: '11122233396',
    email: 'joao@ipe.example',
    description: 'Employee who has not activated yet',
  },
  returningMember: {
    cpf: '22233344405',
    email: 'marina@ipe.example',
    description: 'Member with family and bookings',
  },
  analyst: { cpf: '33344455508', email: 'helena@ipe.example', description: 'Member with the analyst queue' },
  inactiveEmployee: {
    cpf: '44455566619',
    email: 'rui@ipe.example',
    description: 'Inactive row: activation is refused',
  },
};

export const STAFF_LOGINS: { role: StaffRole; email: string; description: string }[] = [
  { role: 'admin', email: 'admin@buriti.example', description: 'Admin' },
  { role: 'analyst', email: 'analista@buriti.example', description: 'Analyst' },
  { role: 'support', email: 'suporte@buriti.example', description: 'Support' },
  { role: 'finance', email: 'financeiro@buriti.example', description: 'Finance' },
  { role: 'employer', email: 'rh@ipe.example', description: 'Employer (Transportes Ipê)' },
  { role: 'provider', email: 'recepcao@aroeira.example', description: 'Provider (Clínica Aroeira)' },
];
