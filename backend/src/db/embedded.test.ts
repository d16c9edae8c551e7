import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createLogger } from '../logger';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { attempts } from './tables/system';

const folder = fs.mkdtempSync(join(tmpdir(), 'hub-embedded-'));
let database: Database;
beforeAll(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  database = await openEmbedded(folder, createLogger('error'));
});
afterAll(() => database.close().then(() => fs.rmSync(folder, { recursive: true })));

test('a commit flushes the write-ahead log to the disk before it returns', async () => {
  const flushed: number[] = [];
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    flushed.push(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  await database.db.insert(attempts).values({ keyHash: 'key', count: 1, resetsAt: new Date(0) });
  spy.mockRestore();

  const wal = join(folder, 'postgres', 'pg_wal');
  const segments = fs.readdirSync(wal).map((name) => fs.statSync(join(wal, name)).ino);
  expect(flushed.filter((inode) => segments.includes(inode))).not.toEqual([]);
});

test('upkeep gives back the space of deleted rows and takes a checkpoint', async () => {
  const measure = async () => {
    const columns = {
      bytes: sql`pg_relation_size('attempts')`.mapWith(Number),
      checkpoint: sql`checkpoint_lsn::text`,
    };
    return (await database.db.select(columns).from(sql`pg_control_checkpoint()`))[0];
  };
  await database.db.execute(sql`insert into attempts select n, 1, now() from generate_series(1, 5000) n`);
  await database.db.delete(attempts);
  const before = await measure();
  expect(before.bytes).toBeGreaterThan(100_000);

  vi.advanceTimersToNextTimer();
  await expect
    .poll(async () => (await measure()).checkpoint, { timeout: 60_000 })
    .not.toBe(before.checkpoint);
  expect((await measure()).bytes).toBe(0);
});
