import { firstDayOfWeek, type DayNumber } from '../shared/calendar';
import type { Streak } from './streak';
import { ROW, type LogSummary } from './summary';
import { rowsIn } from './totals';

/** A rest day lies inside the current streak. Today is open until it is trained. */
export type DayState = 'trained' | 'rest' | 'missed' | 'open' | 'ahead';

export interface WeekDay {
  day: DayNumber;
  state: DayState;
}

export function weekStrip(
  summary: LogSummary,
  streak: Streak,
  today: DayNumber,
  weekStart: number,
): WeekDay[] {
  const from = firstDayOfWeek(today, weekStart);
  const trained = new Set(rowsIn(summary, { from, to: from + 6 }).map((row) => row[ROW.day]));
  const stateOf = (day: DayNumber): DayState => {
    if (trained.has(day)) return 'trained';
    if (day >= today) return day === today ? 'open' : 'ahead';
    return streak.since !== null && day > streak.since ? 'rest' : 'missed';
  };
  return Array.from({ length: 7 }, (_, index) => ({ day: from + index, state: stateOf(from + index) }));
}

/** The first day still to come that can be missed without shortening the streak. Null with no streak. */
export function nextFreeRestDay(summary: LogSummary, streak: Streak, today: DayNumber): DayNumber | null {
  if (streak.current === 0) return null;
  const isTodayTrained = rowsIn(summary, { from: today, to: today }).length > 0;
  return Math.max(streak.freeRestFrom, isTodayTrained ? today + 1 : today);
}

export interface WeeklyStreak {
  current: number;
  best: number;
  sessionsThisWeek: number;
  /** At index n, the day on which a weekly streak first reached n + 1. */
  records: DayNumber[];
}

/** Consecutive weeks with at least `target` sessions. The current week breaks nothing while it is open. */
export function weeklyStreakOf(
  { rows }: LogSummary,
  today: DayNumber,
  weekStart: number,
  target: number,
): WeeklyStreak {
  const records: DayNumber[] = [];
  let week = -Infinity;
  let sessions = 0;
  let lastMetWeek = -Infinity;
  let run = 0;
  for (const row of rows) {
    const day = row[ROW.day];
    if (day > today) break;
    if (day >= week + 7) {
      week = firstDayOfWeek(day, weekStart);
      sessions = 0;
    }
    sessions += row[ROW.sessions];
    if (sessions < target || lastMetWeek === week) continue;
    run = lastMetWeek === week - 7 ? run + 1 : 1;
    lastMetWeek = week;
    if (run > records.length) records.push(day);
  }
  const thisWeek = firstDayOfWeek(today, weekStart);
  return {
    current: lastMetWeek >= thisWeek - 7 ? run : 0,
    best: records.length,
    sessionsThisWeek: week === thisWeek ? sessions : 0,
    records,
  };
}
