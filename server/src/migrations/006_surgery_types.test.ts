import { normalizeText } from '@buriti/contracts/rules/text';
import { describe, expect, it } from 'vitest';
import { setUpStack } from '../../../test/support/setUpStack';

const stack = await setUpStack();
const surgeryTypes = await stack.db('surgery_types').select('code', 'name', 'premium_cents');

describe('the shipped list of covered surgeries', () => {
  it('has at least 255 types', () => {
    expect(surgeryTypes.length).toBeGreaterThanOrEqual(255);
  });

  it('repeats no name', () => {
    const distinctNames = new Set(surgeryTypes.map(({ name }) => normalizeText(name)));
    expect(distinctNames.size).toBe(surgeryTypes.length);
  });

  it('uses only lower-case ASCII words joined by hyphens as codes', () => {
    expect(surgeryTypes.filter(({ code }) => !/^[a-z]+(-[a-z]+)*$/.test(code))).toEqual([]);
  });

  it('sets no premium', () => {
    expect(surgeryTypes.filter((type) => type.premium_cents !== null)).toEqual([]);
  });
});
