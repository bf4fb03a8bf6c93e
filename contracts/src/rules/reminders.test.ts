import { expect, test } from 'vitest';
import { getReminderTimes } from './reminders';

test('the first reminder is 48 hours before the visit', () => {
  expect(getReminderTimes('2040-03-10T15:00:00-03:00')).toContainEqual({
    kind: 'two_days',
    remindAt: new Date('2040-03-08T15:00:00-03:00'),
  });
});

test.each([
  ['2040-03-10T15:00:00-03:00', '2040-03-10T07:00:00-03:00'],
  ['2040-03-10T22:30:00-05:00', '2040-03-10T07:00:00-05:00'],
  ['2040-03-10T07:30:00-04:00', '2040-03-10T05:30:00-04:00'],
  ['2040-03-10T01:00:00-03:00', '2040-03-10T00:00:00-03:00'],
])('a visit at %s has its same-day reminder at %s', (startsAt, expected) => {
  expect(getReminderTimes(startsAt)).toContainEqual({ kind: 'same_day', remindAt: new Date(expected) });
});
