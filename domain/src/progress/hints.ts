import type { Technique } from '../learn/technique';
import { UNSPECIFIED_TECHNIQUE_ID } from '../learn/vocabulary';
import { addDays, daysBetween, type PlainDate } from '../shared/calendar';
import { compareText } from '../shared/text';
import type { Session } from '../training/logbook';
import { sharpRise } from './load';
import type { Mastery, MasteryMap } from './mastery';
import { sessionsBetween } from './search';
import { sparringOf } from './sparring';

const CAUGHT = { windows: [30, 90], atLeast: 3 };
const STALE = { sessions: 3, days: 60, shown: 2 };

export interface Drill {
  techniqueId: string;
  daysAgo: number;
}

export interface CaughtHint {
  kind: 'caught';
  techniqueId: string;
  count: number;
  days: number;
  from: PlainDate;
  to: PlainDate;
  /** The latest drill of the submission or of a counter to it. */
  lastDrill: Drill | null;
  /** A counter to start with, when nothing was drilled. */
  counterId: string | null;
}

export type Hint =
  | CaughtHint
  | ({ kind: 'stale'; drilled: number } & Drill)
  | { kind: 'load'; from: PlainDate; to: PlainDate; ratio: number };

type Techniques = ReadonlyMap<string, Technique>;

export const isStale = ({ drilled, lastDrilled }: Mastery, today: PlainDate): boolean =>
  drilled >= STALE.sessions && lastDrilled !== null && daysBetween(lastDrilled, today) >= STALE.days;

function lastDrillOf(techniqueId: string, mastery: MasteryMap, today: PlainDate): Drill[] {
  const date = mastery.get(techniqueId)?.lastDrilled;
  return date ? [{ techniqueId, daysAgo: Math.max(0, daysBetween(date, today)) }] : [];
}

function caughtHint(
  sessions: readonly Session[],
  mastery: MasteryMap,
  techniques: Techniques,
  today: PlainDate,
): CaughtHint[] {
  for (const days of CAUGHT.windows) {
    const from = addDays(today, 1 - days);
    const { caughtBy } = sparringOf(sessionsBetween(sessions, from, today));
    const worst = caughtBy.find(({ techniqueId }) => techniques.has(techniqueId));
    if (!worst || worst.count < CAUGHT.atLeast) continue;
    const counterIds = [...techniques.values()]
      .filter(({ counters }) => counters.includes(worst.techniqueId))
      .map(({ id }) => id);
    const [lastDrill = null] = [...counterIds, worst.techniqueId]
      .flatMap((id) => lastDrillOf(id, mastery, today))
      .sort((a, b) => a.daysAgo - b.daysAgo);
    return [{ kind: 'caught', ...worst, days, from, to: today, lastDrill, counterId: counterIds[0] ?? null }];
  }
  return [];
}

const staleHints = (mastery: MasteryMap, techniques: Techniques, today: PlainDate): Hint[] =>
  [...mastery]
    .filter(([id, entry]) => id !== UNSPECIFIED_TECHNIQUE_ID && techniques.has(id) && isStale(entry, today))
    .flatMap(([id, { drilled }]) =>
      lastDrillOf(id, mastery, today).map((drill) => ({ kind: 'stale' as const, drilled, ...drill })),
    )
    .sort((a, b) => b.drilled - a.drilled || compareText(a.techniqueId, b.techniqueId))
    .slice(0, STALE.shown);

/** What to work on. Each hint has a floor of evidence, so a young log gets none. */
export function hintsOf(
  sessions: readonly Session[],
  mastery: MasteryMap,
  techniques: Techniques,
  today: PlainDate,
): Hint[] {
  const rise = sharpRise(sessions, today);
  return [
    ...caughtHint(sessions, mastery, techniques, today),
    ...(rise ? [{ kind: 'load' as const, ...rise }] : []),
    ...staleHints(mastery, techniques, today),
  ];
}
