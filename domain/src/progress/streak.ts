import type { DayNumber } from '../shared/calendar';
import { ROW, type LogSummary } from './summary';

export const DAYS_BETWEEN_RESTS = 7;

export interface Streak {
  current: number;
  best: number;
  /** The first trained day of the current streak, or null when there is none. */
  since: DayNumber | null;
  /** The first day on which a rest costs the streak nothing. It may lie in the past. */
  freeRestFrom: DayNumber;
  /** At index n, the day on which a streak first reached n + 1. */
  records: DayNumber[];
}

export function streakOf({ rows }: LogSummary, today: DayNumber): Streak {
  const records: DayNumber[] = [];
  // The run is kept in two parts, split at its latest miss: a miss too soon after it drops the first part.
  let beforeMiss = 0;
  let afterMiss = 0;
  let lastMiss = -Infinity;
  let lastTrained = -Infinity;
  let since = 0;

  const missDaysUntil = (day: DayNumber) => {
    const missed = day - lastTrained - 1;
    if (missed <= 0) return;
    if (missed > 1) {
      beforeMiss = 0;
      since = day;
    } else if (day - 1 - lastMiss < DAYS_BETWEEN_RESTS) {
      beforeMiss = afterMiss;
      since = lastMiss + 1;
    } else beforeMiss += afterMiss;
    afterMiss = 0;
    lastMiss = day - 1;
  };

  for (const row of rows) {
    const day = row[ROW.day];
    if (day > today) break;
    if (day === lastTrained) continue;
    missDaysUntil(day);
    afterMiss += 1;
    lastTrained = day;
    if (beforeMiss + afterMiss > records.length) records.push(day);
  }
  missDaysUntil(today);

  const current = beforeMiss + afterMiss;
  return {
    current,
    best: records.length,
    since: current > 0 ? since : null,
    freeRestFrom: beforeMiss > 0 ? lastMiss + DAYS_BETWEEN_RESTS : today,
    records,
  };
}
