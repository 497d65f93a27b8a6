const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Returns null for anything else. `Number` alone would read '' as 0. */
export function parseDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text.trim()) ? Number(text) : null;
}
