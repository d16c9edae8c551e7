import type { Technique } from '@hub/domain/learn/technique';
import { findTechniqueByName } from '@hub/domain/learn/techniqueSearch';
import { compareText, foldText } from '@hub/domain/shared/text';
import { mergeTechniques, techniqueUses } from '@hub/domain/training/tidy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTechniques } from '../learn/useTechniques';
import { useAction } from '../shared/useAction';
import { useCurrent } from '../training/useLog';
import { saveTidied, tidied } from './saveTidied';

export interface OwnTechnique extends Technique {
  sessionCount: number;
  /** Another technique that goes by this one's title. */
  lookalike: Technique | undefined;
}

/** The athlete's own techniques: likely duplicates first, then by the alphabet. */
export function useOwnTechniques(): OwnTechnique[] {
  const own = useCurrent('technique');
  const sessions = useCurrent('session');
  const { list } = useTechniques();
  return useMemo(() => {
    const uses = techniqueUses(sessions);
    return own
      .map((technique) => ({
        ...technique,
        sessionCount: uses.get(technique.id) ?? 0,
        lookalike: findTechniqueByName(
          list.filter(({ id }) => id !== technique.id),
          technique.title,
        ),
      }))
      .sort(
        (a, b) =>
          Number(!a.lookalike) - Number(!b.lookalike) || compareText(foldText(a.title), foldText(b.title)),
      );
  }, [own, sessions, list]);
}

export function useTechniqueMerge(duplicateId: string, onDone: () => void) {
  const { t } = useTranslation();
  const log = {
    sessions: useCurrent('session'),
    ratings: useCurrent('rating'),
    goals: useCurrent('goal'),
    ownTechniques: useCurrent('technique'),
  };
  return useAction(async (kept: Technique) => {
    const duplicate = log.ownTechniques.find(({ id }) => id === duplicateId);
    if (!duplicate) return onDone();
    const changed = mergeTechniques(log, duplicate, kept.id);
    await saveTidied(
      [
        ...tidied('session', changed.sessions, log.sessions),
        ...tidied('rating', changed.ratings, log.ratings),
        ...tidied('goal', changed.goals, log.goals),
        ...tidied('technique', changed.techniques, log.ownTechniques),
        // Last, so that a merge which is cut short can be run again.
        { type: 'technique', id: duplicate.id, content: duplicate, before: duplicate, deleted: true },
      ],
      t('tidy.merged', { from: duplicate.title, into: kept.title }),
    );
    onDone();
  });
}
