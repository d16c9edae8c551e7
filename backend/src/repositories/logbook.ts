import { newestFirst, type Logbook } from '@hub/domain/training/logbook';
import type { Db } from '../db/database';
import { findCurrent } from './records';

/** What the rules in domain/ take: the same view of an athlete's records as their device has. */
export async function findLogbook(db: Db, userId: string): Promise<Logbook> {
  return {
    sessions: (await findCurrent(db, userId, 'session')).sort(newestFirst),
    goals: await findCurrent(db, userId, 'goal'),
    ratings: await findCurrent(db, userId, 'rating'),
    promotions: await findCurrent(db, userId, 'promotion'),
    checkIns: await findCurrent(db, userId, 'checkIn'),
  };
}
