import { toDayNumber } from '../shared/calendar';
import type { Goal, Logbook } from '../training/logbook';
import type { Badge, Calendar } from './badges';
import { standingOf, type Standing } from './standing';
import { streakOf } from './streak';
import { weeklyStreakOf } from './week';

export interface Earnings {
  /** With those of the goals that it met. */
  points: number;
  /** The new length, or null when it did not grow. */
  streak: number | null;
  weeklyStreak: number | null;
  badges: Badge[];
  goals: Goal[];
  levels: { techniqueId: string; level: number }[];
}

/** What the athlete would not have without this session. `after` is the standing with it. */
export function earnedBy(sessionId: string, logbook: Logbook, after: Standing, calendar: Calendar): Earnings {
  const sessions = logbook.sessions.filter(({ id }) => id !== sessionId);
  const before = standingOf({ ...logbook, sessions }, calendar);
  const today = toDayNumber(calendar.today);
  const ifGrown = (measure: (standing: Standing) => number) =>
    measure(after) > measure(before) ? measure(after) : null;
  const metBefore = new Set(before.goals.filter(({ status }) => status === 'met').map(({ goal }) => goal.id));
  const earnedBefore = new Set(before.badges.filter(({ earnedOn }) => earnedOn).map(({ code }) => code));
  return {
    points: after.points - before.points,
    streak: ifGrown(({ summary }) => streakOf(summary, today).current),
    weeklyStreak: ifGrown(
      ({ summary }) => weeklyStreakOf(summary, today, calendar.weekStart, calendar.weeklyTarget).current,
    ),
    badges: after.badges.filter(({ code, earnedOn }) => earnedOn && !earnedBefore.has(code)),
    goals: after.goals
      .filter(({ goal, status }) => status === 'met' && !metBefore.has(goal.id))
      .map(({ goal }) => goal),
    levels: [...after.mastery]
      .filter(([id, { level }]) => level > (before.mastery.get(id)?.level ?? 0))
      .map(([techniqueId, { level }]) => ({ techniqueId, level })),
  };
}
