import { moveRound, type DraftRound } from '@hub/domain/training/draft';
import { SESSION_LIMITS } from '@hub/domain/training/vocabulary';
import { useState } from 'react';
import { newId } from '@/utils/newId';
import { useCurrent } from './useLog';

const FIRST_ROUND_MINUTES = 5;

/** The rounds of a draft, of which one may be open for editing. */
export function useRounds(rounds: readonly DraftRound[], onChange: (rounds: DraftRound[]) => void) {
  const sessions = useCurrent('session');
  const [openIndex, open] = useState<number | null>(null);
  const index = openIndex ?? -1;
  const round = rounds[index];

  function insert(at: number, inserted: Omit<DraftRound, 'id'>) {
    onChange([...rounds.slice(0, at), { ...inserted, id: newId() }, ...rounds.slice(at)]);
    open(at);
  }

  function add() {
    const latest = rounds.at(-1) ?? sessions.find((session) => session.rounds.length > 0)?.rounds.at(-1);
    const minutes = String(latest?.minutes ?? FIRST_ROUND_MINUTES);
    insert(rounds.length, { partnerUserId: null, partnerName: null, minutes, subsFor: [], subsAgainst: [] });
  }

  return {
    rounds,
    index,
    round,
    open,
    add,
    canAdd: rounds.length < SESSION_LIMITS.rounds,
    change: (update: Partial<DraftRound>) =>
      onChange(rounds.map((held) => (held === round ? { ...held, ...update } : held))),
    duplicate: () => round && insert(index + 1, round),
    move(step: 1 | -1) {
      onChange(moveRound(rounds, index, index + step));
      open(index + step);
    },
    remove() {
      onChange(rounds.filter((held) => held !== round));
      open(null);
    },
  };
}

export type RoundsEditor = ReturnType<typeof useRounds>;
