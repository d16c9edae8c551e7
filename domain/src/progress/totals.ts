import type { DayNumber } from '../shared/calendar';
import { DISCIPLINES, type Discipline } from '../training/vocabulary';
import { POINTS } from './points';
import { firstIndexWhere } from './search';
import { ROW, type DayRow, type LogSummary } from './summary';

/** Both ends included. */
export interface DaySpan {
  from: DayNumber;
  to: DayNumber;
}

export const ALL_DAYS: DaySpan = { from: -Infinity, to: Infinity };

export interface Totals {
  sessions: number;
  minutes: number;
  rounds: number;
  subsFor: number;
  subsAgainst: number;
  sessionPoints: number;
}

export const rowsIn = ({ rows }: LogSummary, { from, to }: DaySpan): DayRow[] =>
  rows.slice(
    firstIndexWhere(rows, (row) => row[ROW.day] >= from),
    firstIndexWhere(rows, (row) => row[ROW.day] > to),
  );

export function totalsIn(summary: LogSummary, span: DaySpan, discipline: Discipline | null = null): Totals {
  const wanted = discipline && DISCIPLINES.indexOf(discipline);
  const totals = { sessions: 0, minutes: 0, rounds: 0, subsFor: 0, subsAgainst: 0, sessionPoints: 0 };
  for (const row of rowsIn(summary, span)) {
    if (wanted !== null && row[ROW.discipline] !== wanted) continue;
    totals.sessions += row[ROW.sessions];
    totals.minutes += row[ROW.minutes];
    totals.rounds += row[ROW.rounds];
    totals.subsFor += row[ROW.subsFor];
    totals.subsAgainst += row[ROW.subsAgainst];
    totals.sessionPoints += row[ROW.points];
  }
  return totals;
}

/** Points that no session gave. A goal pays on the day it was met, and not before it has begun. */
export function bonusPointsIn(summary: LogSummary, { from, to }: DaySpan, today: DayNumber) {
  const isInside = (day: DayNumber) => day >= from && day <= to;
  const checkIns = summary.checkInDays.filter(isInside).length;
  const goals = summary.goalsMet.filter(({ start, met }) => start <= today && isInside(met)).length;
  return { checkIns, goals, points: checkIns * POINTS.checkIn + goals * POINTS.goal };
}
