import { firstDayOfWeek, toDayNumber, type PlainDate } from '../shared/calendar';
import { streakOf } from './streak';
import type { LogSummary } from './summary';
import { ALL_DAYS, bonusPointsIn, totalsIn } from './totals';

export interface Stats {
  streak: number;
  bestStreak: number;
  points: number;
  sessionCount: number;
  totalMinutes: number;
  weekMinutes: number;
}

/** The headline figures, the same on the device and from the server. `weekStart` 0 is Sunday. */
export function statsOf(summary: LogSummary, today: PlainDate, weekStart: number): Stats {
  const day = toDayNumber(today);
  const from = firstDayOfWeek(day, weekStart);
  const { current, best } = streakOf(summary, day);
  const lifetime = totalsIn(summary, ALL_DAYS);
  return {
    streak: current,
    bestStreak: best,
    points: lifetime.sessionPoints + bonusPointsIn(summary, ALL_DAYS, day).points,
    sessionCount: lifetime.sessions,
    totalMinutes: lifetime.minutes,
    weekMinutes: totalsIn(summary, { from, to: from + 6 }).minutes,
  };
}
