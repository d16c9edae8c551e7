/** Reads a typed number with a decimal point or comma. Blank gives null, and anything else NaN. */
export function parseTypedNumber(typed: string): number | null {
  const text = typed.trim();
  if (text === '') return null;
  return /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
