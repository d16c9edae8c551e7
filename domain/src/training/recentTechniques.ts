import { UNSPECIFIED_TECHNIQUE_ID } from '../learn/vocabulary';
import type { Round } from './session';

export type TechniqueUse = 'drilled' | 'subsFor' | 'subsAgainst';

interface Uses {
  techniqueIds: readonly string[];
  rounds: readonly Pick<Round, 'subsFor' | 'subsAgainst'>[];
}

const SESSIONS_SEARCHED = 100;

/** Technique ids in the order last used in this way. `sessions` come newest first. */
export function recentTechniqueIds(sessions: readonly Uses[], use: TechniqueUse): string[] {
  const ids = sessions
    .slice(0, SESSIONS_SEARCHED)
    .flatMap((session) =>
      use === 'drilled' ? session.techniqueIds : session.rounds.flatMap((round) => round[use]).reverse(),
    );
  return [...new Set(ids)].filter((id) => id !== UNSPECIFIED_TECHNIQUE_ID);
}

/** Each id once, with how often it occurs. */
export function tallyIds(ids: readonly string[]): [id: string, count: number][] {
  const counts = new Map<string, number>();
  for (const id of ids) counts.set(id, (counts.get(id) ?? 0) + 1);
  return [...counts];
}
