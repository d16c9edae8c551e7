import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Database } from '../src/db/database';
import { migrateEmbedded } from '../src/db/embedded';
import { openPostgres } from '../src/db/postgres';
import { createLogger } from '../src/logger';

/** Set it to run the tests on a real PostgreSQL, as a user who may create databases. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `hub_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** An empty, migrated database that is gone once closed. */
export async function openTestDatabase(): Promise<Database> {
  if (!postgresUrl) return migrateEmbedded(await PGlite.create());
  const { url, drop } = await createPostgresDatabase();
  const { db, close } = await openPostgres(url, createLogger('silent'));
  return { db, close: () => close().then(drop) };
}
