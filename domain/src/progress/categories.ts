import type { Technique } from '../learn/technique';
import { CATEGORIES, UNSPECIFIED_TECHNIQUE_ID, type Category } from '../learn/vocabulary';
import type { MasteryMap } from './mastery';

export interface CategoryMastery {
  category: Category;
  mean: number;
  techniques: number;
}

/** The mean level of each category's drilled or rated techniques. Categories with none are left out. */
export function masteryByCategory(
  mastery: MasteryMap,
  techniques: ReadonlyMap<string, Technique>,
): CategoryMastery[] {
  const tracked = [...mastery].filter(([id]) => id !== UNSPECIFIED_TECHNIQUE_ID);
  return CATEGORIES.flatMap((category) => {
    const inside = tracked.filter(([id]) => techniques.get(id)?.category === category);
    const sum = inside.reduce((levels, [, { level }]) => levels + level, 0);
    return inside.length > 0 ? [{ category, mean: sum / inside.length, techniques: inside.length }] : [];
  });
}
