import { compareText } from '../shared/text';
import type { Lineage } from './records';
import { SYNC_LIMITS } from './vocabulary';

const LINEAGE_KEYS = new Set(['id', 'createdAt', 'updatedAt', 'deleted', 'editId', 'ancestors']);
const MAX_CLOCK_LEAD_MS = 86_400_000;

export const contentOf = <Head extends Lineage>(head: Head) =>
  Object.fromEntries(Object.entries(head).filter(([key]) => !LINEAGE_KEYS.has(key))) as Omit<
    Head,
    keyof Lineage | 'id'
  >;

const sortKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b)))
    : value;

/** Equal for two heads exactly when an athlete could not tell them apart. */
export const fingerprintOf = (head: Lineage): string =>
  head.deleted ? 'deleted' : JSON.stringify(contentOf(head), sortKeys);

const latestFirst = (a: Lineage, b: Lineage) =>
  compareText(b.updatedAt, a.updatedAt) || compareText(b.editId, a.editId);

/** Adds an edit to a record's heads, latest first. Gives back the same array when the edit is known. */
export function mergeEdit<Head extends Lineage>(heads: readonly Head[], edit: Head): readonly Head[] {
  if (heads.some((head) => head.editId === edit.editId || head.ancestors.includes(edit.editId))) return heads;
  return [...heads.filter((head) => !edit.ancestors.includes(head.editId)), edit].sort(latestFirst);
}

/** A device's side of the merge: it also takes the server's stamp for an edit that it holds. */
export function adoptStamp<Head extends Lineage>(
  heads: readonly Head[],
  { editId, updatedAt }: Pick<Lineage, 'editId' | 'updatedAt'>,
): readonly Head[] {
  if (!heads.some((head) => head.editId === editId && head.updatedAt !== updatedAt)) return heads;
  return heads.map((head) => (head.editId === editId ? { ...head, updatedAt } : head)).sort(latestFirst);
}

/** The copy that counts, and one head for each other content. `heads` come from `mergeEdit`. */
export function viewHeads<Head extends Lineage>(
  heads: readonly Head[],
): { current: Head; conflicts: Head[] } {
  const [current] = heads;
  if (!current) throw new Error('A record has at least one head');
  if (heads.length === 1) return { current, conflicts: [] };
  const distinct = new Map<string, Head>();
  for (const head of heads) {
    const fingerprint = fingerprintOf(head);
    if (!distinct.has(fingerprint)) distinct.set(fingerprint, head);
  }
  return { current, conflicts: [...distinct.values()].slice(1) };
}

/** What an ordinary edit replaces: the current copy, and every head with the same content. */
export function currentHeads<Head extends Lineage>(heads: readonly Head[]): readonly Head[] {
  const [current] = heads;
  if (!current || heads.length === 1) return heads;
  const fingerprint = fingerprintOf(current);
  return heads.filter((head) => fingerprintOf(head) === fingerprint);
}

export function ancestorsFrom(parents: readonly Lineage[]): string[] {
  const chain = [...parents.flatMap((parent) => parent.ancestors), ...parents.map((parent) => parent.editId)];
  // Forgetting the oldest can at worst show a long-replaced copy as a conflict.
  return [...new Set(chain)].slice(-SYNC_LIMITS.ancestors);
}

/** The lineage of a new edit. Its stamp follows its parents' even when the clock is behind. */
export function lineageAfter(
  parents: readonly Lineage[],
  editId: string,
  now: number,
  deleted = false,
): Lineage {
  const updatedAt = new Date(
    Math.max(now, ...parents.map((parent) => Date.parse(parent.updatedAt) + 1)),
  ).toISOString();
  return {
    createdAt: parents[0]?.createdAt ?? updatedAt,
    updatedAt,
    deleted,
    editId,
    ancestors: ancestorsFrom(parents),
  };
}

/** Keeps a device whose clock is far ahead from winning every later comparison. */
export const clampStamp = (stamp: string, now: number): string =>
  Date.parse(stamp) > now + MAX_CLOCK_LEAD_MS ? new Date(now).toISOString() : stamp;
