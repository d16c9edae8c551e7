import { firstDayOfWeek, firstOfMonth, toDayNumber, toPlainDate, type DayNumber } from '../shared/calendar';
import type { Discipline } from '../training/vocabulary';
import { ROW, type LogSummary } from './summary';
import { ALL_DAYS, bonusPointsIn, totalsIn, type DaySpan, type Totals } from './totals';

export const RANGES = ['week', 'month', 'year', 'all'] as const;
export type Range = (typeof RANGES)[number];

export interface PeriodChoice {
  range: Range;
  /** 0 is the period that holds today, 1 the one before it. */
  stepsBack: number;
  discipline: Discipline | null;
}

export type Figures = Totals & { points: number };

export interface PeriodFigures {
  span: DaySpan;
  figures: Figures;
  /** The same stretch of the period before. Null for all time, and when the log begins after that period. */
  earlier: Figures | null;
  canStepBack: boolean;
}

export function spanOf(range: Range, stepsBack: number, today: DayNumber, weekStart: number): DaySpan {
  if (range === 'all') return ALL_DAYS;
  if (range === 'week') {
    const from = firstDayOfWeek(today, weekStart) - 7 * stepsBack;
    return { from, to: from + 6 };
  }
  const date = toPlainDate(today);
  const [anchor, months] = range === 'month' ? [date, 1] : [`${date.slice(0, 4)}-01-01`, 12];
  const startOf = (steps: number) => toDayNumber(firstOfMonth(anchor, -steps * months));
  return { from: startOf(stepsBack), to: startOf(stepsBack - 1) - 1 };
}

export function periodFigures(
  summary: LogSummary,
  { range, stepsBack, discipline }: PeriodChoice,
  today: DayNumber,
  weekStart: number,
): PeriodFigures {
  const figuresIn = (span: DaySpan): Figures => {
    const totals = totalsIn(summary, span, discipline);
    // Check-ins and goals belong to no discipline.
    const bonus = discipline ? 0 : bonusPointsIn(summary, span, today).points;
    return { ...totals, points: totals.sessionPoints + bonus };
  };
  const span = spanOf(range, stepsBack, today, weekStart);
  const firstDay = Math.min(summary.rows[0]?.[ROW.day] ?? Infinity, summary.checkInDays[0] ?? Infinity);
  const canStepBack = firstDay < span.from;
  if (!canStepBack) return { span, figures: figuresIn(span), earlier: null, canStepBack };

  const before = spanOf(range, stepsBack + 1, today, weekStart);
  // An unfinished period is held against as many days of the one before, not against all of it.
  const to = stepsBack === 0 ? Math.min(before.to, before.from + today - span.from) : before.to;
  return { span, figures: figuresIn(span), earlier: figuresIn({ from: before.from, to }), canStepBack };
}
