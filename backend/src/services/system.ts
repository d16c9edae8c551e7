import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { initServerValue, replaceServerValue } from '../repositories/serverValues';
import { forgetOldAttempts } from '../security/attempts';
import { randomSecret } from '../security/digest';
import { forgetExpiredSignIns } from './account/signIns';

/** Gives a new database its epoch and signing secret, and answers with the secret. */
export async function initInstallation(db: Db): Promise<string> {
  await initServerValue(db, 'epoch', randomUUID());
  return initServerValue(db, 'signing_secret', randomSecret());
}

/** Tells every device that the server may have lost changes, so that each pulls and pushes everything. */
export async function startNewEpoch(db: Db): Promise<string> {
  const epoch = randomUUID();
  await replaceServerValue(db, 'epoch', epoch);
  return epoch;
}

export async function checkDatabase({ db }: Context): Promise<void> {
  await db.execute(sql`select 1`);
}

export async function removeExpiredRows(context: Context): Promise<void> {
  await forgetOldAttempts(context);
  await forgetExpiredSignIns(context);
}
