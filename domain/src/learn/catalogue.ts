import { STARTER_COUNTERS, STARTER_TABLE, type StarterSlug } from './starterTable';
import type { Technique } from './technique';
import { UNSPECIFIED_TECHNIQUE_ID } from './vocabulary';

export type StarterTitles = Record<StarterSlug, string>;

const SERIAL_DIGITS = 12;
const ID_PREFIX = UNSPECIFIED_TECHNIQUE_ID.slice(0, -SERIAL_DIGITS);
const SLUGS = Object.keys(STARTER_TABLE) as StarterSlug[];

export const starterId = (slug: StarterSlug): string =>
  ID_PREFIX + String(STARTER_TABLE[slug][0]).padStart(SERIAL_DIGITS, '0');

export const isStarterId = (id: string): boolean => id.startsWith(ID_PREFIX);

/** The techniques that every athlete starts with, the most used of each category first. */
export const starterTechniques = (titles: StarterTitles): Technique[] =>
  SLUGS.map((slug) => {
    const [, category, position, ...aliases] = STARTER_TABLE[slug];
    return {
      id: starterId(slug),
      title: titles[slug],
      category,
      position,
      aliases,
      steps: [],
      videoUrl: null,
      linkedIds: [],
      prerequisiteIds: [],
      counters: (STARTER_COUNTERS[slug] ?? []).map(starterId),
      visibility: 'public',
    };
  });
