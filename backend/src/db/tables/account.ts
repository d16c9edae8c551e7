import type { City } from '@hub/domain/account/profile';
import type { Belt, Language, Visibility } from '@hub/domain/account/vocabulary';
import type { Discipline } from '@hub/domain/training/vocabulary';
import {
  bigserial,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment } from '../columns';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  /** Null for an account that has no password to sign in with. */
  passwordHash: text('password_hash'),
  displayName: text('display_name'),
  belt: text('belt').$type<Belt>().notNull().default('white'),
  stripes: integer('stripes').notNull().default(0),
  disciplines: text('disciplines').array().$type<Discipline[]>().notNull().default(['bjj']),
  language: text('language').$type<Language>().notNull().default('en'),
  city: jsonb('city').$type<City>(),
  weightKg: doublePrecision('weight_kg'),
  partnerOptIn: boolean('partner_opt_in').notNull().default(false),
  visibility: text('visibility').$type<Visibility>().notNull().default('members'),
  createdAt: moment('created_at').notNull(),
});

/** A column for rows that go when their user does. */
export const ownerColumn = (name = 'user_id') =>
  uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** One device's stay, from sign-in to sign-out. Its tokens work only while the row exists. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: ownerColumn(),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index('sign_ins_user').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text('hash').primaryKey(),
    signInId: uuid('sign_in_id')
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    /** The token that this one was traded for, which stops working when this one is first used. */
    parentHash: text('parent_hash'),
    serial: bigserial('serial', { mode: 'number' }),
  },
  (table) => [index('refresh_tokens_sign_in').on(table.signInId)],
);
