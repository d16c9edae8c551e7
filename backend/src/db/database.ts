import { fileURLToPath } from 'node:url';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/**
 * The database or a transaction on it. Inside a transaction always pass the transaction on:
 * the embedded database has one connection, so a query on the outer handle would wait for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT>;

/** An open, fully migrated database. */
export interface Database {
  db: Db;
  close(): Promise<void>;
}

// The build copies the folder beside the bundle.
export const MIGRATIONS = { migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)) };

/** For hot queries: builds a prepared statement once for each database handle. */
export function preparedOnce<Statement extends object>(prepare: (db: Db) => Statement) {
  const statements = new WeakMap<Db, Statement>();
  return (db: Db): Statement => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}
