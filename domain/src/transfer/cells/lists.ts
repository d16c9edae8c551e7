import { tidySpaces } from '../../shared/text';

/** Puts a backslash before each character that a list of names gives a meaning to. */
export const escapeName = (name: string): string => name.replace(/[\\,;|#]/g, '\\$&');

export const unescapeName = (text: string): string => tidySpaces(text.replace(/\\([\\,;|#])/g, '$1'));

/** Splits at each of `separators` that has no backslash before it, and trims. Escapes stay. */
export function splitEscaped(text: string, separators: string): string[] {
  const parts: string[] = [];
  let from = 0;
  for (let at = 0; at < text.length; at++) {
    if (text[at] === '\\') at++;
    else if (separators.includes(text.charAt(at))) {
      parts.push(text.slice(from, at).trim());
      from = at + 1;
    }
  }
  return [...parts, text.slice(from).trim()];
}

export const splitList = (cell: string): string[] => splitEscaped(cell, ',;|\n').filter(Boolean);

const WHOLE = String.raw`(\d+)(?:[.,]0+)?`;
const BARE_COUNT = new RegExp(`^${WHOLE}$`);
const ROUND_COUNT = new RegExp(
  String.raw`^${WHOLE}(?: ?\p{L}{2,})?(?: ?[x×*] ?(\d{1,2})(?::00)? ?(?:m|mins?|minutes|')?)?$`,
  'iu',
);

/** Reads "6", "6 rounds" or "6 x 5 min". */
export function parseRoundCount(cell: string): { count: number; minutes: number | null } | null {
  const [, count, minutes] = ROUND_COUNT.exec(cell) ?? [];
  if (count === undefined || /^\d+ ?(min|h)/i.test(cell)) return null;
  return { count: Number(count), minutes: Number(minutes) || null };
}

/** Reads "3" or "Triangle x2, armbar". A bare count has an empty name. Null for any other number. */
export function parseTally(cell: string): { name: string; count: number }[] | null {
  const [, bare] = BARE_COUNT.exec(cell) ?? [];
  if (bare !== undefined) return [{ name: '', count: Number(bare) }];
  if (!/\p{L}/u.test(cell)) return null;
  return splitList(cell).map((entry) => {
    const item = tidySpaces(entry);
    if (BARE_COUNT.test(item)) return { name: '', count: Number(item) };
    const before = /^(\d+)(?: ?[x×])? /i.exec(item);
    if (before) return { name: item.slice(before[0].length), count: Number(before[1]) };
    const after = /(?: x| ?×) ?(\d+)$| ?\([x×]?(\d+)x?\)$/i.exec(item);
    return after
      ? { name: item.slice(0, after.index), count: Number(after[1] ?? after[2]) }
      : { name: item, count: 1 };
  });
}
