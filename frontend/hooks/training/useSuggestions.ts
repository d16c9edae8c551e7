import type { Technique } from '@hub/domain/learn/technique';
import { foldText } from '@hub/domain/shared/text';
import { recentPartners, type Partner } from '@hub/domain/training/partners';
import { recentTechniqueIds, type TechniqueUse } from '@hub/domain/training/recentTechniques';
import { useMemo } from 'react';
import { useTechniques } from '../learn/useTechniques';
import { useCurrent } from './useLog';

/** The techniques that can still be picked, in the order last used in this way. */
export function useRecentTechniques(use: TechniqueUse): Technique[] {
  const sessions = useCurrent('session');
  const { list } = useTechniques();
  return useMemo(() => {
    const pickable = new Map(list.map((technique) => [technique.id, technique]));
    return recentTechniqueIds(sessions, use).flatMap((id) => pickable.get(id) ?? []);
  }, [sessions, list, use]);
}

/**
 * The partners last met, or those among all whose name holds what was typed.
 * `unsavedRounds` are those of the session being written.
 */
export function usePartnerSuggestions(
  unsavedRounds: readonly Partner[],
  typed: string,
  limit: number,
): Partner[] {
  const sessions = useCurrent('session');
  const query = foldText(typed);
  const searchAll = query !== '';
  const logged = useMemo(
    () => recentPartners(sessions, searchAll ? Infinity : limit),
    [sessions, searchAll, limit],
  );
  return recentPartners([{ rounds: unsavedRounds }, { rounds: [...logged].reverse() }], Infinity)
    .filter(({ partnerName }) => foldText(partnerName ?? '').includes(query))
    .slice(0, limit);
}

/** Submissions to offer: this session's, then the log's latest, then the common ones. */
export function useSubSuggestions(
  side: 'subsFor' | 'subsAgainst',
  unsavedIds: readonly string[],
  limit: number,
): Technique[] {
  const { list } = useTechniques();
  const recent = useRecentTechniques(side);
  const unsaved = list.filter(({ id }) => unsavedIds.includes(id));
  const common = list.filter(({ category }) => category === 'submission');
  return [...new Set([...unsaved, ...recent, ...common])].slice(0, limit);
}
