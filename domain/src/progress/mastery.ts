import { MAX_MASTERY } from '../learn/vocabulary';
import type { PlainDate } from '../shared/calendar';
import { newestFirst, type Logbook, type Rating, type Session } from '../training/logbook';

export const SESSIONS_PER_LEVEL = 5;

export interface Mastery {
  level: number;
  /** The latest level set by hand, or null. */
  rated: number | null;
  /** Sessions that drilled the technique: in all, and since it was last rated. */
  drilled: number;
  drilledSinceRating: number;
  firstDrilled: PlainDate | null;
  lastDrilled: PlainDate | null;
  /** The level at the end of each day that may have changed it, oldest first. */
  history: { date: PlainDate; level: number }[];
}

/** By technique id. A technique that was never drilled or rated is absent, and stands at 0. */
export type MasteryMap = ReadonlyMap<string, Mastery>;

/** Null at the top level. */
export const sessionsToNextLevel = ({ level, drilledSinceRating }: Mastery): number | null =>
  level === MAX_MASTERY ? null : SESSIONS_PER_LEVEL - (drilledSinceRating % SESSIONS_PER_LEVEL);

const comesAfter = (session: Session, rating: Rating) =>
  session.date === rating.date ? session.createdAt > rating.createdAt : session.date > rating.date;

function settleLevel(mastery: Mastery, date: PlainDate): void {
  const earned = Math.floor(mastery.drilledSinceRating / SESSIONS_PER_LEVEL);
  const level = Math.min(MAX_MASTERY, (mastery.rated ?? 0) + earned);
  if (level === mastery.level) return;
  mastery.level = level;
  if (mastery.history.at(-1)?.date === date) mastery.history.pop();
  mastery.history.push({ date, level });
}

/** Replays drills and ratings in order, so that old history never lifts a level set by hand. */
export function trackMastery({ sessions, ratings }: Pick<Logbook, 'sessions' | 'ratings'>): MasteryMap {
  const byTechnique = new Map<string, Mastery>();
  const entryFor = (id: string): Mastery => {
    let mastery = byTechnique.get(id);
    if (!mastery) {
      mastery = {
        level: 0,
        rated: null,
        drilled: 0,
        drilledSinceRating: 0,
        firstDrilled: null,
        lastDrilled: null,
        history: [],
      };
      byTechnique.set(id, mastery);
    }
    return mastery;
  };

  const waiting = [...ratings].sort(newestFirst);
  const applyRatingsBefore = (session?: Session) => {
    for (let rating = waiting.at(-1); rating; rating = waiting.at(-1)) {
      if (session && !comesAfter(session, rating)) return;
      const mastery = entryFor(rating.techniqueId);
      mastery.rated = rating.level;
      mastery.drilledSinceRating = 0;
      settleLevel(mastery, rating.date);
      waiting.pop();
    }
  };

  for (const session of [...sessions].reverse()) {
    if (session.techniqueIds.length === 0) continue;
    applyRatingsBefore(session);
    for (const id of session.techniqueIds) {
      const mastery = entryFor(id);
      mastery.drilled += 1;
      mastery.drilledSinceRating += 1;
      mastery.firstDrilled ??= session.date;
      mastery.lastDrilled = session.date;
      settleLevel(mastery, session.date);
    }
  }
  applyRatingsBefore();
  return byTechnique;
}
