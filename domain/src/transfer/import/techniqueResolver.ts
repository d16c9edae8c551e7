import { techniqueContentSchema } from '../../learn/technique';
import { TECHNIQUE_LIMITS, UNSPECIFIED_TECHNIQUE_ID, type Category } from '../../learn/vocabulary';
import type { NewTechnique } from '../preview';
import { indexByName, parseLabel, titleKey, type NamedTechnique } from '../techniqueNames';

export const fitsAsTitle = (label: string): boolean =>
  parseLabel(label).title.length <= TECHNIQUE_LIMITS.title;

/** Turns the names in a file into ids, and makes one new technique for each name that nobody has. */
export class TechniqueResolver {
  private readonly ownIds: Set<string>;
  private readonly idsByName: Map<string, string>;
  private readonly idsByLabel = new Map([['', UNSPECIFIED_TECHNIQUE_ID]]);
  private readonly made = new Map<string, NewTechnique>();

  constructor(
    own: readonly NamedTechnique[],
    private readonly newId: () => string,
  ) {
    this.ownIds = new Set(own.map(({ id }) => id));
    this.idsByName = indexByName(own);
  }

  idOf(label: string, category: Category): string {
    const id = this.idsByLabel.get(label) ?? this.resolve(label);
    this.idsByLabel.set(label, id);
    const made = this.made.get(id);
    if (made?.category === 'other') made.category = category;
    return id;
  }

  /** The new techniques among these ids. */
  newAmong(ids: ReadonlySet<string>): NewTechnique[] {
    return [...this.made.values()].filter(({ id }) => ids.has(id));
  }

  private resolve(label: string): string {
    const { title, id: exportedId } = parseLabel(label);
    if (exportedId && (!title || this.ownIds.has(exportedId))) return exportedId;
    const key = exportedId ? `#${exportedId}` : titleKey(title);
    const known = this.idsByName.get(key);
    if (known) return known;

    // Never the exported id: it may belong to another account on this server.
    const id = this.newId();
    this.idsByName.set(key, id);
    this.made.set(id, { ...techniqueContentSchema.parse({ title }), id, ...(exportedId && { exportedId }) });
    return id;
  }
}
