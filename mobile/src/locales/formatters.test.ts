import i18next from 'i18next';
import { createFormatters } from './formatters';
import './i18n';

// jest.config.js sets the device's time zone to São Paulo, UTC−3.
const portuguese = createFormatters('pt-BR', i18next.getFixedT('pt-BR'));
const english = createFormatters('en', i18next.getFixedT('en'));

test("a visit in the device's zone has no zone label", () => {
  expect(portuguese.formatVisit('2027-01-14T09:30:00-03:00')).toBe('qui., 14 jan., 09:30');
});

test("a visit in another zone keeps the provider's date and time, and is labelled", () => {
  expect(english.formatVisit('2027-01-14T23:30:00-04:00')).toBe('Thu, 14 Jan, 23:30 (local time, UTC−4)');
});

test('Saturday keeps its accent in Portuguese', () => {
  expect(portuguese.formatVisitDay('2027-01-16T09:30:00-03:00')).toBe('sáb., 16 jan.');
});

test('a birth date is not shifted by the time zone', () => {
  expect(portuguese.formatDate('1990-03-01')).toBe('01/03/1990');
});

test("a UTC timestamp is shown in the device's zone", () => {
  expect(portuguese.formatDateTime('2027-01-15T01:05:00.000Z')).toBe('14/01/2027, 22:05');
});
