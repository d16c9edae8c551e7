import { daysBetween, type PlainDate } from '../shared/calendar';
import type { Goal, Session } from '../training/logbook';
import type { MasteryMap } from './mastery';
import { sessionsBetween } from './search';
import type { GoalMetric } from './vocabulary';

export type CountingMetric = Exclude<GoalMetric, 'technique_mastery'>;
export type GoalTerms = Pick<Goal, 'metric' | 'target' | 'techniqueId' | 'startDate' | 'deadline'>;

export interface GoalTally {
  /** Hours, sessions, subs for, or the technique's level. */
  value: number;
  metOn: PlainDate | null;
}

export interface GoalProgress extends GoalTally {
  status: 'upcoming' | 'active' | 'met' | 'missed';
  /** Of the target, from 0 to 1. */
  share: number;
  /** Null unless it is an active counting goal. */
  onPace: boolean | null;
  /** With today and the deadline. */
  daysLeft: number;
}

export const isFinished = ({ status }: GoalProgress): boolean => status === 'met' || status === 'missed';

// Hours are added up as whole minutes, so that no rounding decides whether a goal is met.
const unitsPerValue = (metric: GoalMetric) => (metric === 'hours' ? 60 : 1);

function unitsOf(session: Session, metric: CountingMetric): number {
  if (metric === 'hours') return session.durationMin;
  if (metric === 'sessions') return 1;
  return session.rounds.reduce((subs, round) => subs + round.subsFor.length, 0);
}

function tallyCount(goal: GoalTerms, metric: CountingMetric, sessions: readonly Session[]): GoalTally {
  const needed = goal.target * unitsPerValue(metric);
  let units = 0;
  let metOn: PlainDate | null = null;
  for (const session of sessionsBetween(sessions, goal.startDate, goal.deadline).reverse()) {
    units += unitsOf(session, metric);
    if (units >= needed) metOn ??= session.date;
  }
  return { value: units / unitsPerValue(metric), metOn };
}

function tallyMastery(goal: GoalTerms, mastery: MasteryMap): GoalTally {
  const history = mastery.get(goal.techniqueId ?? '')?.history ?? [];
  const opening = history.filter(({ date }) => date <= goal.startDate).at(-1)?.level ?? 0;
  const levels = [
    { date: goal.startDate, level: opening },
    ...history.filter(({ date }) => date > goal.startDate && date <= goal.deadline),
  ];
  const reached = levels.find(({ level }) => level >= goal.target);
  return { value: (reached ?? levels.at(-1))?.level ?? 0, metOn: reached?.date ?? null };
}

export const tallyGoal = (goal: GoalTerms, sessions: readonly Session[], mastery: MasteryMap): GoalTally =>
  goal.metric === 'technique_mastery' ? tallyMastery(goal, mastery) : tallyCount(goal, goal.metric, sessions);

export function goalProgress(goal: GoalTerms, tally: GoalTally, today: PlainDate): GoalProgress {
  const { startDate, deadline, target, metric } = goal;
  const status =
    today < startDate ? 'upcoming' : tally.metOn ? 'met' : today > deadline ? 'missed' : 'active';
  const days = daysBetween(startDate, deadline) + 1;
  // Today is still open, so it has not gone by: nobody is behind on a goal's first day.
  const daysGone = daysBetween(startDate, today);
  const units = Math.round(tally.value * unitsPerValue(metric));
  const hasPace = status === 'active' && metric !== 'technique_mastery';
  return {
    ...tally,
    status,
    share: Math.min(1, tally.value / target),
    onPace: hasPace ? units * days >= daysGone * target * unitsPerValue(metric) : null,
    daysLeft: Math.max(0, daysBetween(today, deadline) + 1),
  };
}
