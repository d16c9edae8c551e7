import type { PlainDate } from '../shared/calendar';
import type { Lineage } from '../sync/records';
import type { Round, SessionContent } from './session';
import { choicesOf, type Choices } from './usual';

// Numbers stay as they were typed until the session is saved, so that a mistake is shown and not lost.
export type DraftRound = Omit<Round, 'minutes'> & { minutes: string };
export type DraftFields = Omit<SessionContent, 'durationMin' | 'rounds'> & {
  durationMin: string;
  rounds: DraftRound[];
};

export interface Draft {
  /** Fixed when the editor opens, so that saving twice makes one session. */
  id: string;
  /** The heads that the editor opened. A new session has none. */
  parents: readonly Lineage[];
  fields: DraftFields;
  changedAt: number;
}

export const blankSession = (date: PlainDate, choices: Choices): SessionContent => ({
  date,
  ...choicesOf(choices),
  intensity: null,
  notes: '',
  techniqueIds: [],
  rounds: [],
});

export const toDraftFields = (session: SessionContent): DraftFields => ({
  date: session.date,
  ...choicesOf(session),
  durationMin: String(session.durationMin),
  intensity: session.intensity,
  notes: session.notes,
  techniqueIds: session.techniqueIds,
  rounds: session.rounds.map((round) => ({ ...round, minutes: String(round.minutes ?? '') })),
});

export function moveRound<Item>(rounds: readonly Item[], from: number, to: number): Item[] {
  const moved = [...rounds];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
