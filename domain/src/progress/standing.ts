import { toDayNumber } from '../shared/calendar';
import { compareText } from '../shared/text';
import type { Goal, Logbook } from '../training/logbook';
import { badgesOf, type Badge, type BadgeSources, type Calendar } from './badges';
import { goalProgress, tallyGoal, type GoalProgress } from './goals';
import { trackMastery } from './mastery';
import { POINTS } from './points';
import { sparringOf } from './sparring';
import { summarizeLog } from './summary';
import { ALL_DAYS, bonusPointsIn, totalsIn } from './totals';

export type TrackedGoal = GoalProgress & { goal: Goal };

export interface PointSource {
  source: 'sessions' | 'checkIns' | 'goals';
  count: number;
  points: number;
}

/** Where an athlete stands over the whole log. */
export interface Standing extends BadgeSources {
  /** Active ones by nearest deadline, then upcoming ones, then finished ones by latest deadline. */
  goals: TrackedGoal[];
  badges: Badge[];
  pointSources: PointSource[];
  points: number;
}

const STATUS_ORDER = { active: 0, upcoming: 1, met: 2, missed: 2 };

function byUrgency(a: TrackedGoal, b: TrackedGoal): number {
  const order = STATUS_ORDER[a.status];
  const direction = order === STATUS_ORDER.met ? -1 : 1;
  return order - STATUS_ORDER[b.status] || direction * compareText(a.goal.deadline, b.goal.deadline);
}

export function standingOf(logbook: Logbook, calendar: Calendar, summary = summarizeLog(logbook)): Standing {
  const sources = { summary, mastery: trackMastery(logbook), sparring: sparringOf(logbook.sessions) };
  const goals = logbook.goals.map((goal) => ({
    goal,
    ...goalProgress(goal, tallyGoal(goal, logbook.sessions, sources.mastery), calendar.today),
  }));
  const lifetime = totalsIn(summary, ALL_DAYS);
  const bonus = bonusPointsIn(summary, ALL_DAYS, toDayNumber(calendar.today));
  return {
    ...sources,
    goals: goals.sort(byUrgency),
    badges: badgesOf(sources, calendar),
    pointSources: [
      { source: 'sessions', count: lifetime.sessions, points: lifetime.sessionPoints },
      { source: 'checkIns', count: bonus.checkIns, points: bonus.checkIns * POINTS.checkIn },
      { source: 'goals', count: bonus.goals, points: bonus.goals * POINTS.goal },
    ],
    points: lifetime.sessionPoints + bonus.points,
  };
}
