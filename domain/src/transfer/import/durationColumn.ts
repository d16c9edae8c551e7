import { daysBetween } from '../../shared/calendar';
import { foldText } from '../../shared/text';
import { SESSION_LIMITS } from '../../training/vocabulary';
import { TIME_IN_DATE, minutesBetween, parseTimeOfDay } from '../cells/clock';
import { parseDate, resolveDate } from '../cells/dates';
import { parseDuration } from '../cells/durations';
import type { DateOrder } from '../vocabulary';
import type { Columns } from './columns';
import { minutesOf, type DurationReading } from './durationUnit';
import { RowProblem, excerpt } from './refusal';
import type { Row } from './table';

/** Among minutes, a bare 1.5 or 2 was more likely meant as hours. */
const SHORTEST_INFERRED_MINUTES = 5;

function readMoment(cell: string, order: DateOrder | null) {
  const text = foldText(excerpt(cell));
  const time = parseTimeOfDay(text) ?? parseTimeOfDay(text.match(TIME_IN_DATE)?.[0] ?? '');
  return time && { time, date: resolveDate(parseDate(cell), order) };
}

function minutesFromTimes(startCell: string, endCell: string, order: DateOrder | null): number | null {
  const [start, end] = [readMoment(startCell, order), readMoment(endCell, order)];
  if (!start || !end) return null;
  return minutesBetween(
    start.time,
    end.time,
    start.date && end.date ? daysBetween(start.date, end.date) : undefined,
  );
}

function inRange(minutes: number | null, value: string): number | RowProblem {
  if (minutes === null || Number.isNaN(minutes)) return new RowProblem('invalid_duration', value);
  // Thirty seconds must round up even where sixtieths leave it a hair short.
  const rounded = Math.round(minutes + 1e-9);
  return rounded >= 1 && rounded <= SESSION_LIMITS.minutes
    ? rounded
    : new RowProblem('duration_range', value);
}

export function readDuration(
  columns: Columns,
  row: Row,
  reading: DurationReading,
  order: DateOrder | null,
): number | RowProblem {
  const cell = columns.text(row, 'duration');
  const hours = columns.text(row, 'wholeHours');
  if (!cell && !hours) {
    const [start, end] = [columns.text(row, 'start'), columns.text(row, 'end')];
    if (!start || !end) return new RowProblem('missing_duration');
    return inRange(minutesFromTimes(start, end, order), `${start} – ${end}`);
  }

  const [written, extra] = [parseDuration(cell || '0'), parseDuration(hours || '0')];
  const value = `${hours} ${cell}`.trim();
  if (!written || !extra) return new RowProblem('invalid_duration', value);
  const minutes = minutesOf(written, written.form === 'pair' ? reading.pairs : reading.numbers);
  const isDoubtful =
    written.form === 'number' && reading.isInferred && written.amount <= SESSION_LIMITS.minutes;
  if (isDoubtful && minutes > 0 && minutes < SHORTEST_INFERRED_MINUTES) {
    return new RowProblem('unclear_duration', value);
  }
  return inRange(minutes + minutesOf(extra, 'hours'), value);
}
