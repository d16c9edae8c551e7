import { starterTechniques } from '../learn/catalogue';
import type { Technique } from '../learn/technique';
import { techniqueNameKey } from '../learn/techniqueSearch';
import titles from '../learn/text/en/titles.json';
import { escapeName, splitEscaped, unescapeName } from './cells/lists';

export type NamedTechnique = Pick<Technique, 'id' | 'title' | 'aliases'>;

/** Files name these in English, so that an export imports back under any language setting. */
const BUILT_IN: readonly NamedTechnique[] = starterTechniques(titles);

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** A title of punctuation alone folds to nothing, so it stands for itself. */
export const titleKey = (title: string): string => techniqueNameKey(title) || title;

/** Ids by `titleKey`. Titles win over aliases, and starter techniques over the athlete's own. */
export function indexByName(own: readonly NamedTechnique[]): Map<string, string> {
  const all = [...BUILT_IN, ...own];
  const names = [
    ...all.map(({ id, title }) => [titleKey(title), id] as const),
    ...all.flatMap(({ id, aliases }) => aliases.map((alias) => [titleKey(alias), id] as const)),
  ];
  return new Map(names.reverse());
}

/** How a CSV names each technique: by its title, with `#id` added where the title would not find it. */
export function labelTechniques(own: readonly NamedTechnique[]): (id: string) => string {
  const builtInNames = indexByName([]);
  const uses = new Map<string, number>();
  for (const { title } of own) uses.set(titleKey(title), (uses.get(titleKey(title)) ?? 0) + 1);

  const labels = new Map(BUILT_IN.map(({ id, title }) => [id, escapeName(title)]));
  for (const { id, title } of own) {
    const isShared = builtInNames.has(titleKey(title)) || uses.get(titleKey(title)) !== 1;
    labels.set(id, isShared ? `${escapeName(title)} #${id}` : escapeName(title));
  }
  return (id) => labels.get(id) ?? `#${id}`;
}

export function parseLabel(label: string): { title: string; id?: string } {
  const [title = '', id = '', ...rest] = splitEscaped(label, '#');
  return ID.test(id) && rest.length === 0
    ? { title: unescapeName(title), id }
    : { title: unescapeName(label) };
}
