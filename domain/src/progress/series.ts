import {
  firstDayOfWeek,
  firstOfMonth,
  lastOfMonth,
  toDayNumber,
  toPlainDate,
  type PlainDate,
} from '../shared/calendar';
import type { Session } from '../training/logbook';
import { isStriking, type GiType } from '../training/vocabulary';
import { baselineBefore, loadOf } from './load';
import { sessionsBetween } from './search';

/** A bar or a cell of a chart. Both dates are included. */
export interface Bucket {
  from: PlainDate;
  to: PlainDate;
  sessions: number;
}

export interface WeekBucket extends Bucket {
  minutes: Record<GiType | 'other', number>;
  load: number;
  /** The mean load of the four weeks before, once the log is that old. */
  baseline: number | null;
}

export interface MonthBucket extends Bucket {
  /** Rounds of striking arts are left out, since nobody is submitted in them. */
  rounds: number;
  subsFor: number;
  subsAgainst: number;
}

export interface DayBucket extends Bucket {
  minutes: number;
  /** 0 for no training, and 1 to 3 by the minutes of `HEAT_STEPS`. */
  heat: number;
}

export const HEAT_STEPS = [1, 61, 121] as const;

const minutesOf = (sessions: readonly Session[]) =>
  sessions.reduce((minutes, { durationMin }) => minutes + durationMin, 0);

const firstOfWeeks = (last: PlainDate, weekStart: number, weeks: number) =>
  firstDayOfWeek(toDayNumber(last), weekStart) - 7 * (weeks - 1);

/** Oldest first, ending with the week that holds `last`. */
export function weeklySeries(
  sessions: readonly Session[],
  last: PlainDate,
  weekStart: number,
  weeks: number,
): WeekBucket[] {
  const firstDay = firstOfWeeks(last, weekStart, weeks);
  return Array.from({ length: weeks }, (_, index) => {
    const from = toPlainDate(firstDay + 7 * index);
    const to = toPlainDate(firstDay + 7 * index + 6);
    const inside = sessionsBetween(sessions, from, to);
    const minutes = { gi: 0, nogi: 0, other: 0 };
    for (const { giType, durationMin } of inside) minutes[giType ?? 'other'] += durationMin;
    const baseline = baselineBefore(sessions, from);
    return { from, to, sessions: inside.length, minutes, load: loadOf(inside), baseline };
  });
}

/** Oldest first, ending with the month that holds `last`. */
export function monthlySeries(sessions: readonly Session[], last: PlainDate, months: number): MonthBucket[] {
  return Array.from({ length: months }, (_, index) => {
    const from = firstOfMonth(last, index + 1 - months);
    const to = lastOfMonth(from);
    const inside = sessionsBetween(sessions, from, to);
    const bucket = { from, to, sessions: inside.length, rounds: 0, subsFor: 0, subsAgainst: 0 };
    for (const { discipline, rounds } of inside) {
      if (!isStriking(discipline)) bucket.rounds += rounds.length;
      for (const round of rounds) {
        bucket.subsFor += round.subsFor.length;
        bucket.subsAgainst += round.subsAgainst.length;
      }
    }
    return bucket;
  });
}

/** Every day of whole weeks, oldest first, ending with the week that holds `last`. */
export function dailySeries(
  sessions: readonly Session[],
  last: PlainDate,
  weekStart: number,
  weeks: number,
): DayBucket[] {
  const firstDay = firstOfWeeks(last, weekStart, weeks);
  return Array.from({ length: 7 * weeks }, (_, index) => {
    const date = toPlainDate(firstDay + index);
    const inside = sessionsBetween(sessions, date, date);
    const minutes = minutesOf(inside);
    const heat = HEAT_STEPS.filter((step) => minutes >= step).length;
    return { from: date, to: date, sessions: inside.length, minutes, heat };
  });
}
