import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../errors';
import { MIGRATIONS, type Database } from './database';

const MIGRATION_LOCK = 4_820_117;
const CONNECT_TIMEOUT_MS = 10_000;

/** Processes that start together take turns. Closing the connection gives the lock back. */
async function migrateAlone(settings: pg.ClientConfig) {
  const client = new pg.Client(settings);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`The database at DATABASE_URL did not let us in: ${error.message || error.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const settings = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  await migrateAlone(settings);
  const pool = new pg.Pool(settings);
  // Without listeners, a restart of PostgreSQL would end this process. The pool's covers idle connections only.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  pool.on('error', () => undefined);
  return { db: drizzle(pool), close: () => pool.end() };
}
