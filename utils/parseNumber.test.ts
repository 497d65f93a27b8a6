import {parseNumber} from './parseNumber';

describe.each(['.', ','] as const)(
  'with the locale separator "%s"',
  separator => {
    test.each([
      ['12,5', 12.5],
      ['12.5', 12.5],
      [' 12.5 ', 12.5],
      ['12,', 12],
      [',5', 0.5],
      ['0,500', 0.5],
      ['0.500', 0.5],
      ['1 500', 1500],
      ["1'500.25", 1500.25],
      ['1,500.25', 1500.25],
      ['1.500,25', 1500.25],
      ['1.500.000', 1_500_000],
    ])('reads "%s" as %d', (input, expected) => {
      expect(parseNumber(input, separator)).toBe(expected);
    });

    test.each(['', '.', '-3', '1e3', '12 ha', '1,2,3', '1 5', '1.500.25'])(
      'rejects "%s"',
      input => {
        expect(parseNumber(input, separator)).toBeNull();
      },
    );
  },
);

test.each([
  ['1,500', '.', 1500],
  ['1,500', ',', 1.5],
  ['1.500', '.', 1.5],
  ['1.500', ',', 1500],
] as const)(
  'reads the ambiguous "%s" with the locale separator "%s" as %d',
  (input, separator, expected) => {
    expect(parseNumber(input, separator)).toBe(expected);
  },
);
