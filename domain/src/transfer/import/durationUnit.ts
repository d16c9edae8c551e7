import { SESSION_LIMITS } from '../../training/vocabulary';
import { parseDuration, type WrittenDuration } from '../cells/durations';
import type { DurationUnit } from '../vocabulary';
import { unitInHeader } from '../words/headers';
import { toWords } from '../words/matching';
import { MINUTES_PER } from '../words/units';
import type { Columns } from './columns';
import { ImportRefusal } from './refusal';

export interface DurationReading {
  /** Of a bare number such as 90. Null if the column has none. */
  numbers: DurationUnit | null;
  /** Of the first part of a pair such as 1:15. Null if the column has none. */
  pairs: DurationUnit | null;
  /** Only the size of the numbers says what they are. */
  isInferred: boolean;
}

interface Sample {
  row: number;
  value: string;
  written: WrittenDuration;
}

const MAX_HOURS = SESSION_LIMITS.minutes / 60;

export function minutesOf(written: WrittenDuration, unit: DurationUnit | null): number {
  if (written.form === 'exact') return written.minutes;
  const isGrouped = written.form === 'number' && unit === 'seconds';
  return ((isGrouped && written.grouped) || written.amount) * MINUTES_PER[unit ?? 'minutes'];
}

const amountOf = ({ written }: Sample) => minutesOf(written, 'minutes');

const ask = ({ row, value, written }: Sample, units: DurationUnit[]) =>
  new ImportRefusal('ambiguous_duration_unit', {
    row,
    value,
    choices: units.map((answer) => ({ answer, reading: Math.round(minutesOf(written, answer)) })),
  });

/** Judges by the middle value: 90 can only be minutes and 5400 seconds, but 2 or 480 could be either. */
function inferUnit(numbers: Sample[]): DurationUnit {
  const sorted = numbers.filter((sample) => amountOf(sample) > 0).sort((a, b) => amountOf(a) - amountOf(b));
  const middle = sorted[Math.floor((sorted.length - 1) / 2)];
  if (!middle) return 'minutes';
  const amount = amountOf(middle);
  if (middle.written.form === 'number' && middle.written.grouped) throw ask(middle, ['hours', 'seconds']);
  if (amount <= MAX_HOURS) throw ask(middle, ['hours', 'minutes']);
  if (amount <= SESSION_LIMITS.minutes / 2) return 'minutes';
  if (amount <= SESSION_LIMITS.minutes * 2) throw ask(middle, ['minutes', 'seconds']);
  return 'seconds';
}

export function settleDurationUnit(columns: Columns, chosen: DurationUnit | undefined): DurationReading {
  const samples = columns.table.rows.flatMap((row) => {
    const value = columns.text(row, 'duration');
    const written = parseDuration(value);
    return written ? [{ row: row.number, value, written }] : [];
  });
  const numbers = samples.filter(({ written }) => written.form === 'number');
  const pairs = samples.filter(({ written }) => written.form === 'pair');
  const header = columns.header('duration');
  const stated = chosen ?? unitInHeader(header) ?? (columns.has('wholeHours') ? 'minutes' : undefined);

  function unitOfPairs(): DurationUnit {
    const tooLong = pairs.find((sample) => amountOf(sample) > MAX_HOURS);
    // Beside bare numbers, the answer was about those: "90" in minutes leaves "1:15" in hours.
    if (chosen && (tooLong || numbers.length === 0)) return chosen === 'hours' ? 'hours' : 'minutes';
    if (/(?<!hh? )\b(mm?|min) (ss|sec)\b/.test(toWords(header))) return 'minutes';
    if (tooLong && stated !== 'hours') throw ask(tooLong, ['minutes', 'hours']);
    return 'hours';
  }

  return {
    pairs: pairs.length > 0 ? unitOfPairs() : null,
    numbers: numbers.length > 0 ? (stated ?? inferUnit(numbers)) : null,
    isInferred: !stated,
  };
}
