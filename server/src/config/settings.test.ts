import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/buriti',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Buriti <nao-responda@buriti.example>',
  PUBLIC_URL: 'https://api.buriti.example/',
  APP_SECRET: 'x'.repeat(32),
  STORAGE_DIR: 'storage',
};

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s is reported by name', (name) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: undefined })).toThrow(`${name} is required`);
});

test.each([
  ['PUBLIC_URL', 'http://api.buriti.example'],
  ['PUBLIC_URL', 'http://127.0.0.1.buriti.example'],
  ['PUBLIC_URL', 'buriti'],
  ['APP_SECRET', 'short'],
  ['SMTP_URL', 'https://mail.example'],
  ['HOLD_SECONDS', '0'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is reported by name', (name, value) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name}:`);
});

test('an empty value takes the default', () => {
  expect(readSettings({ ...REQUIRED_SETTINGS, HOLD_SECONDS: '' }).HOLD_SECONDS).toBe(900);
});

test('a loopback PUBLIC_URL may use http', () => {
  expect(readSettings({ ...REQUIRED_SETTINGS, PUBLIC_URL: 'http://localhost:3000/' }).PUBLIC_URL).toBe(
    'http://localhost:3000',
  );
});
