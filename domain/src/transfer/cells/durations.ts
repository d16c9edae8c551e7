import { parseTypedNumber } from '../../shared/numbers';
import { foldText } from '../../shared/text';
import { MINUTES_PER, UNIT_WORDS } from '../words/units';
import { minutesBetween, parseTimeOfDay } from './clock';

/** A duration as its cell spells it. A `number` or a `pair` such as 1:15 leaves its unit to the column. */
export type WrittenDuration =
  | { form: 'exact'; minutes: number }
  | { form: 'number'; amount: number; grouped: number | null }
  | { form: 'pair'; amount: number };

const LONGEST_DURATION = 60;
const FRACTIONS: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75', '1/2': '.5' };
const JOINING_WORDS = /\b(?:and|und|et|y|e|en)\b|,(?= )/g;

const exact = (minutes: number): WrittenDuration => ({ form: 'exact', minutes });

/** Reads "1h 30m", "1,5 Std.", "1h30" and "90'". */
function parseWithUnits(text: string): WrittenDuration | null {
  const spelled = text
    .replace(/^pt(?=\d)/, '')
    .replace(/''|["″]/g, 's')
    .replace(/['’′]/g, 'm')
    .replace(/^(\d\d?)[., ](\d{3})(?= ?se?[ck]?\b| ?second)/, '$1$2')
    .replace(JOINING_WORDS, ' ');
  const part = /\s*(\d*[.,]?\d+)\s*(?:(\p{L}+)[.:]?)?\s*/guy;
  let [minutes, consumed, lastSize] = [0, 0, Infinity];
  for (const [whole, amount = '', word] of spelled.matchAll(part)) {
    const unit = UNIT_WORDS.get(word ?? '');
    if (word && !unit) return null;
    // A number with no unit takes the next smaller one.
    const size = unit ? MINUTES_PER[unit] : lastSize / 60;
    if (size >= lastSize) return null;
    minutes += Number(amount.replace(',', '.')) * size;
    consumed += whole.length;
    lastSize = size;
  }
  return consumed > 0 && consumed === spelled.length ? exact(minutes) : null;
}

/** Reads "18:00-19:30" and "6-7:30pm", but not "60-90". */
function parseTimeSpan(text: string): WrittenDuration | null {
  const ends = text.split(/ ?(?:[-–—]|\bto\b|\bbis\b) ?/);
  if (ends.length !== 2 || !/:|\dh\d|\d\.\d\d|[ap]m|uhr/.test(text)) return null;
  const [start, end] = ends.map(parseTimeOfDay);
  return start && end ? exact(minutesBetween(start, end)) : null;
}

export function parseDuration(cell: string): WrittenDuration | null {
  if (cell.length > LONGEST_DURATION) return null;
  const text = foldText(cell)
    .replace(/^(?:~|ca\.?|about|approx\.?) ?/, '')
    .replace(
      / ?([¼½¾])| (1\/2)/,
      (_all, sign?: string, typed?: string) => FRACTIONS[sign ?? typed ?? ''] ?? '',
    );

  // "5,400" is 5.4 hours or 5,400 seconds.
  const [, thousands, ones, decimals] = /^([1-9]\d?)[.,' ](\d{3})(?:[.,](\d+))?$/.exec(text) ?? [];
  const grouped = thousands ? Number(`${thousands}${ones}.${decimals ?? 0}`) : null;
  const typed = /^\d(\.\d+)?e[+-]?\d+$/.test(text) ? Number(text) : (parseTypedNumber(text) ?? NaN);
  const amount = Number.isNaN(typed) ? grouped : typed;
  if (amount !== null) return { form: 'number', amount, grouped };

  const [, large, small, seconds, word] =
    /^(\d+):([0-5]\d)(?::([0-5]\d))?(?:[.,]\d+)? ?(?:(\p{L}+)\.?)?$/u.exec(text) ?? [];
  if (large === undefined) return parseWithUnits(text) ?? parseTimeSpan(text);
  const unit = UNIT_WORDS.get(word ?? '');
  if (word && !unit) return null;
  const pair = Number(large) + Number(small) / 60;
  if (seconds !== undefined) return exact(Number(large) * 60 + Number(small) + Number(seconds) / 60);
  return unit ? exact(pair * MINUTES_PER[unit]) : { form: 'pair', amount: pair };
}
