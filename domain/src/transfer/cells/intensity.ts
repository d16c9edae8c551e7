import { parseTypedNumber } from '../../shared/numbers';
import { SESSION_LIMITS } from '../../training/vocabulary';
import { INTENSITY_WORDS } from '../words/labels';
import { toWords } from '../words/matching';

const OWN_SCALE = SESSION_LIMITS.intensity;
const EXERTION_SCALE = 10;

/** The top of a column's scale: what its header says, or 10 if its numbers often pass 5. */
export function intensityScaleOf(header: string, cells: readonly string[]): number {
  const words = toWords(header);
  if (/\b5\b/.test(words)) return OWN_SCALE;
  if (/\b(10|rpe|exertion)\b/.test(words)) return EXERTION_SCALE;
  const levels = cells.map(parseTypedNumber).filter((level): level is number => Boolean(level));
  const high = levels.filter((level) => level > OWN_SCALE && level <= EXERTION_SCALE).length;
  // One stray 7 is a slip of the finger, and must not halve every other row.
  return high > 1 && high * 10 >= levels.length ? EXERTION_SCALE : OWN_SCALE;
}

/** Reads "4", "8/10", "★★★" or "hard" as a level from 1 to 5. */
export function parseIntensity(cell: string, columnScale: number): number | null {
  if (/^[★⭐*]{1,5}☆*$/u.test(cell)) return cell.replaceAll('☆', '').length;
  const [, written, ownScale] = /^(\d+(?:[.,]\d+)?)(?: ?\/ ?(5|10))?(?:[ :(-]+\p{L}.*)?$/u.exec(cell) ?? [];
  if (written === undefined) return Number(INTENSITY_WORDS.get(toWords(cell))) || null;
  const level = Number(written.replace(',', '.'));
  const scale = Number(ownScale ?? columnScale);
  return level >= 1 && level <= scale ? Math.round((level * OWN_SCALE) / scale) : null;
}
