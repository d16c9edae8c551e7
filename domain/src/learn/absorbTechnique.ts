import type { Technique } from './technique';
import { findTechniqueByName } from './techniqueSearch';
import { TECHNIQUE_LIMITS } from './vocabulary';

const LINK_FIELDS = ['linkedIds', 'prerequisiteIds', 'counters'] as const;

/** The kept technique answers to the duplicate's names too, and takes what it lacks. */
function withDetailsOf(duplicate: Technique, kept: Technique): Technique {
  const newNames = [duplicate.title, ...duplicate.aliases].filter(
    (name) => !findTechniqueByName([kept], name),
  );
  return {
    ...kept,
    category: kept.category === 'other' ? duplicate.category : kept.category,
    position: kept.position === 'any' ? duplicate.position : kept.position,
    aliases: [...kept.aliases, ...newNames].slice(0, TECHNIQUE_LIMITS.aliases),
    steps: kept.steps.length > 0 ? kept.steps : duplicate.steps,
    videoUrl: kept.videoUrl ?? duplicate.videoUrl,
    linkedIds: [...kept.linkedIds, ...duplicate.linkedIds],
    prerequisiteIds: [...kept.prerequisiteIds, ...duplicate.prerequisiteIds],
    counters: [...kept.counters, ...duplicate.counters],
  };
}

function dependsOn(techniques: ReadonlyMap<string, Technique>, id: string, prerequisiteId: string): boolean {
  const reached = new Set([id]);
  for (const next of reached)
    for (const earlier of techniques.get(next)?.prerequisiteIds ?? []) reached.add(earlier);
  return reached.has(prerequisiteId);
}

/** The own techniques that change when `duplicate` gives way to the technique with `keptId`. */
export function absorbTechnique(
  own: readonly Technique[],
  duplicate: Technique,
  keptId: string,
): Technique[] {
  const others = own.filter(({ id }) => id !== duplicate.id);
  const changed = others
    .filter(
      (other) => other.id === keptId || LINK_FIELDS.some((field) => other[field].includes(duplicate.id)),
    )
    .map((other) => {
      const next = other.id === keptId ? withDetailsOf(duplicate, other) : { ...other };
      for (const field of LINK_FIELDS) {
        const ids = new Set(next[field].map((id) => (id === duplicate.id ? keptId : id)));
        ids.delete(next.id);
        next[field] = [...ids].slice(0, TECHNIQUE_LIMITS.links);
      }
      return next;
    });

  // Any cycle that the merge closes runs through the kept technique, so it is cut there.
  const merged = new Map([...others, ...changed].map((technique) => [technique.id, technique]));
  return changed.map((technique) =>
    technique.id === keptId
      ? {
          ...technique,
          prerequisiteIds: technique.prerequisiteIds.filter((id) => !dependsOn(merged, id, keptId)),
        }
      : technique,
  );
}
