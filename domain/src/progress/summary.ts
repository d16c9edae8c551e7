import { toDayNumber, type DayNumber } from '../shared/calendar';
import type { Logbook, Promotion, Session } from '../training/logbook';
import { DISCIPLINES, type Discipline } from '../training/vocabulary';
import { tallyGoal } from './goals';
import { trackMastery, type MasteryMap } from './mastery';
import { sessionPoints } from './points';
import { inPromotionOrder } from './rank';

/** Raise it when the shape or a rule behind it changes: a stored summary of another version is rebuilt. */
export const SUMMARY_VERSION = 1;

/** One discipline's totals on one day. A tuple, because thousands are stored and parsed at each start. */
export type DayRow = [
  day: DayNumber,
  disciplineIndex: number,
  sessions: number,
  minutes: number,
  rounds: number,
  subsFor: number,
  subsAgainst: number,
  points: number,
];

export const ROW = {
  day: 0,
  discipline: 1,
  sessions: 2,
  minutes: 3,
  rounds: 4,
  subsFor: 5,
  subsAgainst: 6,
  points: 7,
} as const;

export type SessionHeadline = Pick<
  Session,
  'id' | 'date' | 'durationMin' | 'discipline' | 'giType' | 'kind'
> & {
  roundCount: number;
};

/** All that the top of the dashboard needs. It is plain JSON, and knows neither today nor the week start. */
export interface LogSummary {
  /** Oldest day first. */
  rows: DayRow[];
  /** Those that have a session. */
  disciplines: Discipline[];
  checkInDays: DayNumber[];
  goalsMet: { start: DayNumber; met: DayNumber }[];
  lastSession: SessionHeadline | null;
  latestPromotion: Pick<Promotion, 'belt' | 'stripes' | 'date'> | null;
}

// A session keeps its identity until it is edited, so a save reads the rounds of only that one.
const sessionRows = new WeakMap<Session, DayRow>();

function rowOf(session: Session): DayRow {
  let row = sessionRows.get(session);
  if (row) return row;
  const { date, discipline, durationMin, rounds } = session;
  const points = sessionPoints(durationMin);
  row = [toDayNumber(date), DISCIPLINES.indexOf(discipline), 1, durationMin, rounds.length, 0, 0, points];
  for (const round of rounds) {
    row[ROW.subsFor] += round.subsFor.length;
    row[ROW.subsAgainst] += round.subsAgainst.length;
  }
  sessionRows.set(session, row);
  return row;
}

function rowsOf(sessions: readonly Session[]): DayRow[] {
  const rows: DayRow[] = [];
  const latestRows: (DayRow | undefined)[] = DISCIPLINES.map(() => undefined);
  for (const session of sessions) {
    const own = rowOf(session);
    const row = latestRows[own[ROW.discipline]];
    if (row?.[ROW.day] === own[ROW.day]) {
      row[ROW.sessions] += 1;
      row[ROW.minutes] += own[ROW.minutes];
      row[ROW.rounds] += own[ROW.rounds];
      row[ROW.subsFor] += own[ROW.subsFor];
      row[ROW.subsAgainst] += own[ROW.subsAgainst];
      row[ROW.points] += own[ROW.points];
    } else rows.push((latestRows[own[ROW.discipline]] = [...own]));
  }
  return rows.reverse();
}

function goalsMetIn(logbook: Logbook): LogSummary['goalsMet'] {
  const needsMastery = logbook.goals.some(({ metric }) => metric === 'technique_mastery');
  const mastery: MasteryMap = needsMastery ? trackMastery(logbook) : new Map();
  return logbook.goals.flatMap((goal) => {
    const { metOn } = tallyGoal(goal, logbook.sessions, mastery);
    return metOn ? [{ start: toDayNumber(goal.startDate), met: toDayNumber(metOn) }] : [];
  });
}

const headlineOf = ({
  id,
  date,
  durationMin,
  discipline,
  giType,
  kind,
  rounds,
}: Session): SessionHeadline => ({
  id,
  date,
  durationMin,
  discipline,
  giType,
  kind,
  roundCount: rounds.length,
});

export function summarizeLog(logbook: Logbook): LogSummary {
  const rows = rowsOf(logbook.sessions);
  const trained = new Set(rows.map((row) => row[ROW.discipline]));
  const [lastSession] = logbook.sessions;
  const promotion = inPromotionOrder(logbook.promotions).at(-1);
  return {
    rows,
    disciplines: DISCIPLINES.filter((_, index) => trained.has(index)),
    checkInDays: logbook.checkIns.map(({ date }) => toDayNumber(date)).sort((a, b) => a - b),
    goalsMet: goalsMetIn(logbook),
    lastSession: lastSession ? headlineOf(lastSession) : null,
    latestPromotion: promotion
      ? { belt: promotion.belt, stripes: promotion.stripes, date: promotion.date }
      : null,
  };
}
