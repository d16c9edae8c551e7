import type { Edit } from '@hub/domain/sync/records';
import { viewHeads } from '@hub/domain/sync/merge';
import type { RecordType } from '@hub/domain/sync/vocabulary';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { preparedOnce, type Db } from '../db/database';
import { records, syncCounters } from '../db/tables/training';

export type Head = Edit<RecordType>;
export interface RecordKey {
  type: RecordType;
  id: string;
}
export interface RecordState extends RecordKey {
  userId: string;
  /** 0 for a record that is not stored yet. */
  revision: number;
  heads: readonly Head[];
}

const EVERYONE = '00000000-0000-0000-0000-000000000000';
const SHARED_ID_TYPES: readonly RecordType[] = ['session', 'technique'];

const namespaceOf = (userId: string, type: RecordType) =>
  SHARED_ID_TYPES.includes(type) ? EVERYONE : userId;
const parseHeads = (json: string): Head[] => JSON.parse(json);

export const keyOf = ({ type, id }: RecordKey) => `${type}/${id}`;

// A batch travels as one JSON parameter, so that one prepared statement serves any number of records.
const batch = sql`${sql.placeholder('batch')}::text::json`;

const selectByKeys = preparedOnce((db) => {
  // The limit keeps the planner to one index look-up a key, whatever it believes of the table's size.
  const found = db
    .select()
    .from(records)
    .where(sql`(${records.id}, ${records.type}, ${records.namespace}) = (key.id, key.type, key.namespace)`)
    .limit(1)
    .as('found');
  return db
    .select({
      type: found.type,
      id: found.id,
      userId: found.userId,
      revision: found.revision,
      heads: found.heads,
    })
    .from(sql`json_to_recordset(${batch}) as key(type text, id uuid, namespace uuid)`)
    .crossJoinLateral(found)
    .prepare('select_records');
});

/** What stands under these keys for this user. A session or technique found may be someone else's. */
export async function findRecords(
  db: Db,
  userId: string,
  keys: readonly RecordKey[],
): Promise<RecordState[]> {
  const wanted = keys.map(({ type, id }) => ({ type, id, namespace: namespaceOf(userId, type) }));
  const rows = await selectByKeys(db).execute({ batch: JSON.stringify(wanted) });
  return rows.map((row) => ({ ...row, heads: parseHeads(row.heads) }));
}

const upsertBatch = preparedOnce((db) => {
  const count = sql`${sql.placeholder('count')}::bigint`;
  const counter = db.$with('counter').as(
    db
      .insert(syncCounters)
      .values({ userId: sql.placeholder('userId'), seq: count })
      .onConflictDoUpdate({
        target: syncCounters.userId,
        set: { seq: sql`${syncCounters.seq} + excluded.seq` },
      })
      .returning(),
  );
  return db
    .with(counter)
    .insert(records)
    .select(
      sql`select type, id, namespace, user_id, seq - ${count} + place, revision, heads, deleted, date, minutes, subs
          from counter, json_to_recordset(${batch}) as given(
            type text, id uuid, namespace uuid, place int, revision int, heads text,
            deleted boolean, date date, minutes int, subs int)
          order by id, type`,
    )
    .onConflictDoUpdate({
      target: [records.id, records.type, records.namespace],
      set: {
        seq: sql`excluded.seq`,
        revision: sql`excluded.revision`,
        heads: sql`excluded.heads`,
        deleted: sql`excluded.deleted`,
        date: sql`excluded.date`,
        minutes: sql`excluded.minutes`,
        subsFor: sql`excluded.subs_for`,
      },
      setWhere: sql`${records.userId} = excluded.user_id and ${records.revision} = excluded.revision - 1`,
    })
    .returning({ type: records.type, id: records.id })
    .prepare('upsert_records');
});

const projectionOf = (current: Head) => ({
  deleted: current.deleted,
  date: 'date' in current ? current.date : null,
  minutes: 'durationMin' in current ? current.durationMin : null,
  subs: 'rounds' in current ? current.rounds.reduce((sum, round) => sum + round.subsFor.length, 0) : null,
});

/**
 * Stores, in one statement, each record that is still at the revision it was read at.
 * Gives the keys of those; another writer came first to the rest.
 */
export async function storeRecords(
  db: Db,
  userId: string,
  states: readonly RecordState[],
): Promise<Set<string>> {
  if (states.length === 0) return new Set();
  const rows = states.map(({ type, id, revision, heads }, index) => ({
    type,
    id,
    namespace: namespaceOf(userId, type),
    place: index + 1,
    revision: revision + 1,
    heads: JSON.stringify(heads),
    ...projectionOf(viewHeads(heads).current),
  }));
  const stored = await upsertBatch(db).execute({ userId, count: rows.length, batch: JSON.stringify(rows) });
  return new Set(stored.map(keyOf));
}

/** The records changed after `seq`, oldest change first. The one that crosses `limit.bytes` is the last. */
export async function findChanges(
  db: Db,
  userId: string,
  seq: number,
  limit: { count: number; bytes: number },
) {
  const size = sql`octet_length(${records.heads})`;
  const next = db
    .select({
      type: records.type,
      id: records.id,
      seq: records.seq,
      heads: records.heads,
      bytesBefore: sql<number>`sum(${size}) over (order by ${records.seq}) - ${size}`.as('bytes_before'),
      isLast: sql<boolean>`lead(${records.seq}) over (order by ${records.seq}) is null`.as('is_last'),
    })
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.seq, seq)))
    .orderBy(records.seq)
    .limit(limit.count)
    .as('next');
  const rows = await db.select().from(next).where(lt(next.bytesBefore, limit.bytes)).orderBy(next.seq);
  const last = rows.at(-1);
  return {
    changes: rows.map(({ type, id, heads }) => ({ type, id, heads: parseHeads(heads) })),
    seq: last?.seq ?? seq,
    hasMore: last ? !last.isLast : false,
  };
}

/** The current copy of each of a user's records of one type, without the deleted ones. */
export async function findCurrent<Type extends RecordType>(db: Db, userId: string, type: Type) {
  const rows = await db
    .select({ id: records.id, heads: records.heads })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.type, type), eq(records.deleted, false)));
  return rows.map(({ id, heads }) => ({ ...viewHeads<Edit<Type>>(JSON.parse(heads)).current, id }));
}
