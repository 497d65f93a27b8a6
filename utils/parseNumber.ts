export type DecimalSeparator = '.' | ',';

// Thousands are grouped with the other separator, a space or an apostrophe.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

function parseWithSeparator(text: string, separator: DecimalSeparator) {
  const [, integerPart = '', fractionPart = ''] =
    NUMBER_PATTERNS[separator].exec(text) ?? [];
  return integerPart || fractionPart
    ? Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`)
    : null;
}

/**
 * Reads a non-negative number with either decimal separator, or returns null.
 * `localeSeparator` decides input that is valid both ways, such as `1,500`.
 */
export function parseNumber(
  input: string,
  localeSeparator: DecimalSeparator,
): number | null {
  const text = input.trim();
  return (
    parseWithSeparator(text, localeSeparator) ??
    parseWithSeparator(text, localeSeparator === '.' ? ',' : '.')
  );
}
