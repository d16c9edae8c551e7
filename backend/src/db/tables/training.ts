import type { RecordType } from '@hub/domain/sync/vocabulary';
import {
  bigint,
  boolean,
  date,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumn } from './account';

/**
 * Numbers an athlete's changes. A writer holds this row's lock until it commits, so changes become
 * visible in the order of their numbers. With a sequence, a pull could step over a slow writer.
 */
export const syncCounters = pgTable('sync_counters', {
  userId: ownerColumn().primaryKey(),
  seq: bigint('seq', { mode: 'number' }).notNull(),
});

/** Every record that syncs to a device, of every type. */
export const records = pgTable(
  'records',
  {
    type: text('type').$type<RecordType>().notNull(),
    id: uuid('id').notNull(),
    /** Where `id` is unique: the owner's id, or the nil UUID for types that others can refer to. */
    namespace: uuid('namespace').notNull(),
    userId: ownerColumn(),
    seq: bigint('seq', { mode: 'number' }).notNull(),
    /** Counts the row's writes, so that a writer can tell that another came between. */
    revision: integer('revision').notNull(),
    /** A JSON array, current copy first. Text, since jsonb refuses half an emoji. */
    heads: text('heads').notNull(),
    // The rest repeats the current copy, for queries across athletes.
    deleted: boolean('deleted').notNull(),
    date: date('date'),
    minutes: integer('minutes'),
    subsFor: integer('subs_for'),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.type, table.namespace] }),
    uniqueIndex('records_changes').on(table.userId, table.seq),
  ],
);
