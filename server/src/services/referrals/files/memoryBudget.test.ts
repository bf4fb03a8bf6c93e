import { MAX_FILE_BYTES } from '@buriti/contracts/rules/referrals';
import { expect, it } from 'vitest';
import { MemoryBudget } from './memoryBudget';

it('refuses a member who holds six full-size files, and still admits another member', () => {
  const budget = new MemoryBudget();
  budget.reserveBytes('first', 6 * MAX_FILE_BYTES);
  expect(() => budget.reserveBytes('first', 1)).toThrow('Too many uploads');
  expect(() => budget.reserveBytes('second', MAX_FILE_BYTES)).not.toThrow();
});

it('refuses every member once the process holds sixteen full-size files', () => {
  const budget = new MemoryBudget();
  for (let index = 0; index < 16; index++) budget.reserveBytes(`member-${index}`, MAX_FILE_BYTES);
  expect(() => budget.reserveBytes('another', 1)).toThrow('Too many uploads');
});

it('reuses released bytes', () => {
  const budget = new MemoryBudget();
  const releaseBytes = budget.reserveBytes('first', 6 * MAX_FILE_BYTES);
  releaseBytes();
  expect(() => budget.reserveBytes('first', 6 * MAX_FILE_BYTES)).not.toThrow();
});
