import { INPUT_KINDS, type InputKindName } from './inputKinds';

/** Returns what the input shows after its text changes to `text`. */
function changeText(kind: InputKindName, text: string): string {
  const { parseText = String, formatValue = String } = INPUT_KINDS[kind];
  return formatValue(parseText(text));
}

describe.each([
  { kind: 'cpf', digits: '52998224725', expected: '529.982.247-25' },
  { kind: 'phone', digits: '11987654321', expected: '(11) 98765-4321' },
  { kind: 'phone', digits: '5532221234', expected: '(55) 3222-1234' },
  { kind: 'date', digits: '25031990', expected: '25/03/1990' },
] as const)('the $kind mask of $digits', ({ kind, digits, expected }) => {
  test('formats digits as they are typed', () => {
    expect([...digits].reduce((text, digit) => changeText(kind, text + digit), '')).toBe(expected);
  });

  test('removes one digit for each backspace', () => {
    expect([...digits].reduce<string>((text) => changeText(kind, text.slice(0, -1)), expected)).toBe('');
  });
});

test('an autofilled phone number loses its country code', () => {
  expect(changeText('phone', '+55 11 98765-4321')).toBe('(11) 98765-4321');
});

test('a complete date is held as ISO 8601', () => {
  expect(INPUT_KINDS.date.parseText?.('25/03/1990')).toBe('1990-03-25');
});

test('a pasted code keeps only its digits', () => {
  expect(changeText('code', ' 123 456\n')).toBe('123456');
});
