import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../columns';

/** What every process of one installation must agree on. */
export const serverValues = pgTable('server_values', {
  name: text('name').$type<'signing_secret' | 'epoch'>().primaryKey(),
  value: text('value').notNull(),
});

export const attempts = pgTable('attempts', {
  keyHash: text('key_hash').primaryKey(),
  count: integer('count').notNull(),
  resetsAt: moment('resets_at').notNull(),
});
