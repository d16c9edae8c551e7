// A spreadsheet runs a cell that starts with one of these signs. Text that already starts with the
// guard gets another, so that removing one always gives the text back.
const NEEDS_GUARD = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r\n])/;

export const guardText = (text: string): string => (NEEDS_GUARD.test(text) ? `'${text}` : text);

export const unguardText = (cell: string): string =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
