import { UNSPECIFIED_TECHNIQUE_ID } from '../../learn/vocabulary';
import type { Partner } from '../partners';
import type { Round } from '../session';

export type SubSide = 'subsFor' | 'subsAgainst';

/** One tap that notes something. `round` counts from 0. A technique names the latest submission. */
export type Entry =
  | { kind: 'partner'; round: number; partner: Partner }
  | { kind: 'sub'; round: number; side: SubSide }
  | { kind: 'technique'; techniqueId: string };

export type RoundNotes = Omit<Round, 'id' | 'minutes'>;

export const NO_PARTNER: Partner = { partnerUserId: null, partnerName: null };

export const isBlank = (notes: RoundNotes): boolean =>
  !notes.partnerUserId && !notes.partnerName && notes.subsFor.length + notes.subsAgainst.length === 0;

export interface NotedRounds {
  rounds: RoundNotes[];
  latestSub: { round: number; side: SubSide; techniqueId: string } | null;
}

export function replayEntries(entries: readonly Entry[], roundCount: number): NotedRounds {
  const rounds = Array.from({ length: roundCount }, (): RoundNotes => ({
    ...NO_PARTNER,
    subsFor: [],
    subsAgainst: [],
  }));
  let latestSub: NotedRounds['latestSub'] = null;
  for (const entry of entries) {
    if (entry.kind === 'partner') {
      Object.assign(rounds[entry.round] ?? {}, entry.partner);
    } else if (entry.kind === 'sub') {
      latestSub = { round: entry.round, side: entry.side, techniqueId: UNSPECIFIED_TECHNIQUE_ID };
      rounds[entry.round]?.[entry.side].push(UNSPECIFIED_TECHNIQUE_ID);
    } else if (latestSub) {
      latestSub.techniqueId = entry.techniqueId;
      rounds[latestSub.round]?.[latestSub.side].splice(-1, 1, entry.techniqueId);
    }
  }
  return { rounds, latestSub };
}
