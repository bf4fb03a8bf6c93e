import { expect, test } from 'vitest';
import { setUpStack } from '../../../test/support/setUpStack';
import { defineStatement } from './statement';

const { db } = await setUpStack();

test('binds the same value to each use of a name', async () => {
  const joinTexts = defineStatement<{ outer: string; inner: string }, { text: string }>(
    'join_texts',
    'select :outer || :inner || :outer as text',
  );

  expect(await joinTexts(db, { inner: 'b', outer: 'a' })).toEqual([{ text: 'aba' }]);
});

test('does not read a cast as a binding', async () => {
  const castValue = defineStatement<{ value: string }, { value: number }>(
    'cast_value',
    'select :value::integer as value',
  );

  expect(await castValue(db, { value: '7' })).toEqual([{ value: 7 }]);
});
