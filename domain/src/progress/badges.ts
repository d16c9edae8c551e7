import { MAX_MASTERY } from '../learn/vocabulary';
import { toDayNumber, toPlainDate, type DayNumber, type PlainDate } from '../shared/calendar';
import { compareText } from '../shared/text';
import type { MasteryMap } from './mastery';
import type { Sparring } from './sparring';
import { streakOf } from './streak';
import { ROW, type LogSummary } from './summary';
import { weeklyStreakOf } from './week';

/** Each measure's targets. A badge's code is its measure and target, such as `hours_100`. */
export const BADGE_TARGETS = {
  sessions: [1, 50, 250],
  hours: [10, 100, 1000],
  streak: [3, 7, 30],
  weeks: [4, 26],
  rounds: [100, 1000],
  subs: [1, 100],
  partners: [25],
  techniques: [25],
  mastery: [3, 5],
  goals: [1],
  checkIns: [1, 25],
} as const;

export type BadgeMeasure = keyof typeof BADGE_TARGETS;
export type BadgeCode = {
  [Measure in BadgeMeasure]: `${Measure}_${(typeof BADGE_TARGETS)[Measure][number]}`;
}[BadgeMeasure];

export interface Badge {
  code: BadgeCode;
  measure: BadgeMeasure;
  target: number;
  /** The best so far, which may pass the target. */
  value: number;
  /** The day on which the rule was first true. */
  earnedOn: PlainDate | null;
}

export interface BadgeSources {
  summary: LogSummary;
  mastery: MasteryMap;
  sparring: Sparring;
}

export interface Calendar {
  today: PlainDate;
  weekStart: number;
  weeklyTarget: number;
}

interface Climb {
  value: number;
  dayOf: (target: number) => DayNumber | undefined;
}

/** A measure that rose by one on each of these days. */
function steps(days: readonly DayNumber[]): Climb {
  const ordered = [...days].sort((a, b) => a - b);
  return { value: ordered.length, dayOf: (target) => ordered[target - 1] };
}

function runningTotal({ rows }: LogSummary, column: (typeof ROW)[keyof typeof ROW], unit = 1): Climb {
  return {
    value: Math.floor(rows.reduce((total, row) => total + row[column], 0) / unit),
    dayOf(target) {
      let total = 0;
      return rows.find((row) => (total += row[column]) >= target * unit)?.[ROW.day];
    },
  };
}

/** The day on which any technique first stood at each level. */
function firstDaysAtLevel(mastery: MasteryMap): DayNumber[] {
  const changes = [...mastery.values()].flatMap(({ history }) => history);
  return Array.from({ length: MAX_MASTERY }, (_, below) =>
    changes.reduce(
      (first, { date, level }) => (level > below ? Math.min(first, toDayNumber(date)) : first),
      Infinity,
    ),
  ).filter(Number.isFinite);
}

export function badgesOf({ summary, mastery, sparring }: BadgeSources, calendar: Calendar): Badge[] {
  const today = toDayNumber(calendar.today);
  const climbs: Record<BadgeMeasure, Climb> = {
    sessions: runningTotal(summary, ROW.sessions),
    hours: runningTotal(summary, ROW.minutes, 60),
    streak: steps(streakOf(summary, today).records),
    weeks: steps(weeklyStreakOf(summary, today, calendar.weekStart, calendar.weeklyTarget).records),
    rounds: runningTotal(summary, ROW.rounds),
    subs: runningTotal(summary, ROW.subsFor),
    partners: steps(sparring.partners.map(({ firstMet }) => toDayNumber(firstMet))),
    techniques: steps(
      [...mastery.values()].flatMap(({ firstDrilled }) => (firstDrilled ? [toDayNumber(firstDrilled)] : [])),
    ),
    mastery: steps(firstDaysAtLevel(mastery)),
    goals: steps(summary.goalsMet.filter(({ start }) => start <= today).map(({ met }) => met)),
    checkIns: steps(summary.checkInDays),
  };
  return (Object.keys(BADGE_TARGETS) as BadgeMeasure[]).flatMap((measure) =>
    BADGE_TARGETS[measure].map((target) => {
      const { value, dayOf } = climbs[measure];
      const day = dayOf(target);
      const code = `${measure}_${target}` as BadgeCode;
      return { code, measure, target, value, earnedOn: day === undefined ? null : toPlainDate(day) };
    }),
  );
}

/** The earned ones, latest first, and the locked ones, nearest first. A striker is not set submissions to land. */
export function shelveBadges(badges: readonly Badge[], withSubs: boolean) {
  const share = ({ value, target }: Badge) => value / target;
  return {
    earned: badges
      .filter(({ earnedOn }) => earnedOn)
      .sort((a, b) => compareText(b.earnedOn ?? '', a.earnedOn ?? '')),
    locked: badges
      .filter(({ earnedOn, measure }) => !earnedOn && (withSubs || measure !== 'subs'))
      .sort((a, b) => share(b) - share(a) || a.target - b.target),
  };
}
