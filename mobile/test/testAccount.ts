import type { Member } from '@buriti/contracts/api/member';
import type { Settings } from '../src/config/settings';
import type { Session } from '../src/device/tokenStorage';

export const TEST_SETTINGS: Settings = {
  apiUrl: 'https://api.buriti.test',
  supportPhone: '0800 000 0000',
  appVersion: '1.0.0',
  hasMapsKey: true,
};

export const TEST_SESSION: Session = { token: 'test-token', accountId: 'test-account' };

export const TEST_MEMBER: Member = {
  id: '00000000-0000-4000-8000-000000000001',
  authUserId: TEST_SESSION.accountId,
  employerId: '00000000-0000-4000-8000-000000000002',
  employerName: 'Transportes Ipê',
  cpf: '52998224725',
  workEmail: 'marina@empresa.example',
  personalEmail: null,
  name: 'Marina Souza',
  birthDate: '1990-03-25',
  phone: '11987654321',
  city: 'São Paulo, SP',
  role: 'member',
  active: true,
  language: 'pt-BR',
  remindersEnabled: true,
  disclaimerAckAt: '2026-01-05T12:00:00.000Z',
  createdAt: '2026-01-05T12:00:00.000Z',
};
