import type { PlainDate } from '@hub/domain/shared/calendar';
import type { Session } from '@hub/domain/training/logbook';

export interface Tally {
  count: number;
  minutes: number;
}

export interface MonthHeading extends Tally {
  /** YYYY-MM */
  id: string;
  firstDay: PlainDate;
}

export type HistoryRow = Session | MonthHeading;

export const isHeading = (row: HistoryRow): row is MonthHeading => 'firstDay' in row;

export const tallyOf = (sessions: readonly Session[]): Tally => ({
  count: sessions.length,
  minutes: sessions.reduce((sum, session) => sum + session.durationMin, 0),
});

/** Puts a heading with its totals before each month. `sessions` come newest first. */
export function withMonthHeadings(sessions: readonly Session[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let heading: MonthHeading | undefined;
  for (const session of sessions) {
    if (!heading || session.date < heading.firstDay) {
      const id = session.date.slice(0, 7);
      heading = { id, firstDay: `${id}-01`, count: 0, minutes: 0 };
      rows.push(heading);
    }
    heading.count += 1;
    heading.minutes += session.durationMin;
    rows.push(session);
  }
  return rows;
}
