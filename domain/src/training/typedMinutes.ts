import { parseTypedNumber } from '../shared/numbers';

const HOURS_AND_MINUTES = /^(\d+(?:[.,]\d+)?)\s*(?:h|hrs?|hours?)\s*(\d{1,2})?$|^(\d+):([0-5]\d)$/;

/** Reads a minutes field: "90", "90 min", "1h 30", "1,5 h" or "1:30". Blank gives null, and anything else NaN. */
export function parseTypedMinutes(typed: string): number | null {
  const text = typed
    .trim()
    .toLowerCase()
    .replace(/(\d)\s*(m|mins?|minutes?)$/, '$1');
  const match = HOURS_AND_MINUTES.exec(text);
  if (!match) return parseTypedNumber(text);
  const [hours = '', minutes = '0'] = match.slice(1).filter(Boolean);
  return Math.round(Number(parseTypedNumber(hours)) * 60) + Number(minutes);
}
