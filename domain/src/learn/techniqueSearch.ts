import { foldText } from '../shared/text';
import type { Technique } from './technique';

type Named = Pick<Technique, 'title' | 'aliases'>;

/** `joined` makes "arm bar", "arm-bar" and "armbar" one name. */
interface FoldedName {
  words: string[];
  joined: string;
}

function foldName(name: string): FoldedName {
  const words = foldText(name)
    .replace(/['’.]/g, '')
    .replaceAll('defense', 'defence')
    .split(/[\s\u2010-\u2015-]+/)
    .filter(Boolean);
  return { words, joined: words.join('') };
}

/** The same for every spelling of one name. */
export const techniqueNameKey = (name: string): string => foldName(name).joined;

// Folding costs far more than comparing, and search runs on every keystroke.
const foldedNames = new WeakMap<Named, FoldedName[]>();

/** The title, then the aliases. */
function namesOf(technique: Named): FoldedName[] {
  const names = foldedNames.get(technique) ?? [technique.title, ...technique.aliases].map(foldName);
  foldedNames.set(technique, names);
  return names;
}

/** Lower is closer, and Infinity is no match. */
function distance(name: FoldedName, query: FoldedName): number {
  if (name.joined === query.joined) return 0;
  if (name.joined.startsWith(query.joined)) return 1;
  if (query.words.every((typed) => name.words.some((word) => word.startsWith(typed)))) return 2;
  return name.joined.includes(query.joined) ? 4 : Infinity;
}

/** An alias ranks just behind a title that matches one step less well, unless it is typed in full. */
const aliasDistance = (nameDistance: number) => nameDistance + (nameDistance === 0 ? 0.5 : 1.5);

/** The matches, best first. Equal matches keep their order, and a blank query matches everything. */
export function searchTechniques<Item extends Named>(techniques: readonly Item[], query: string): Item[] {
  const folded = foldName(query);
  if (!folded.joined) return [...techniques];
  return techniques
    .map((technique) => {
      const [title = Infinity, ...aliases] = namesOf(technique).map((name) => distance(name, folded));
      return { technique, rank: Math.min(title, ...aliases.map(aliasDistance)) };
    })
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .map(({ technique }) => technique);
}

/** The technique with this title, or else with this alias. */
export function findTechniqueByName<Item extends Named>(
  techniques: readonly Item[],
  name: string,
): Item | undefined {
  const { joined } = foldName(name);
  if (!joined) return undefined;
  return (
    techniques.find((technique) => namesOf(technique)[0]?.joined === joined) ??
    techniques.find((technique) => namesOf(technique).some((known) => known.joined === joined))
  );
}
