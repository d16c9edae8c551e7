import type { Database } from '../db/database';
import { startNewEpoch } from '../services/system';

export async function newEpoch({ db }: Database) {
  console.log(`The epoch is now ${await startNewEpoch(db)}. Each device will send its whole log again.`);
}
