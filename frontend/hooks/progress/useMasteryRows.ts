import type { Technique } from '@hub/domain/learn/technique';
import { searchTechniques } from '@hub/domain/learn/techniqueSearch';
import type { Mastery } from '@hub/domain/progress/mastery';
import { useMemo } from 'react';
import { useTechniques } from '../learn/useTechniques';
import { useStanding } from './useStanding';

export interface TechniqueStanding {
  technique: Technique;
  /** Absent until it is drilled or rated. */
  mastery?: Mastery;
  landed: number;
}

const strongestFirst = ({ mastery: a }: TechniqueStanding, { mastery: b }: TechniqueStanding) =>
  (b?.level ?? -1) - (a?.level ?? -1) || (b?.drilled ?? 0) - (a?.drilled ?? 0);

export function useMasteryRows(query: string): TechniqueStanding[] {
  const { list } = useTechniques();
  const { mastery, sparring } = useStanding();
  return useMemo(() => {
    const landed = new Map(sparring.finishes.map(({ techniqueId, count }) => [techniqueId, count]));
    const rows = searchTechniques(list, query).map((technique) => ({
      technique,
      mastery: mastery.get(technique.id),
      landed: landed.get(technique.id) ?? 0,
    }));
    return query.trim() ? rows : rows.sort(strongestFirst);
  }, [list, mastery, sparring, query]);
}
