import { and, eq, gt, lte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import { attempts } from '../db/tables/system';
import { ApiError } from '../errors';
import { sha256 } from './digest';

export interface AttemptLimit {
  /** What is counted, and for whom. Only its hash is stored. */
  key: string;
  max: number;
  windowMs: number;
}

type Store = Pick<Context, 'db' | 'clock'>;

/** One household or phone holds a whole IPv6 /64, so that counts as one address. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/**
 * Counts an attempt before it is made, so that parallel guesses cannot slip past, and refuses it with
 * 429 beyond the limit. Call it outside any transaction that the attempt's failure would roll back.
 */
export async function spendAttempt({ db, clock }: Store, { key, max, windowMs }: AttemptLimit) {
  const now = clock.now();
  const isOver = lte(attempts.resetsAt, new Date(now));
  const [row] = await db
    .insert(attempts)
    .values({ keyHash: sha256(key), count: 1, resetsAt: new Date(now + windowMs) })
    .onConflictDoUpdate({
      target: attempts.keyHash,
      set: {
        count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${attempts.resetsAt} end`,
      },
      // A refusal writes nothing, which keeps it cheap.
      setWhere: sql`${isOver} or ${attempts.count} < ${max}`,
    })
    .returning({ count: attempts.count });
  if (!row) throw new ApiError(429, 'too_many_attempts', 'Too many attempts. Wait a while and try again.');
}

/** Takes back an attempt that succeeded, for limits that count only failures. */
export async function refundAttempt({ db }: Store, { key }: AttemptLimit) {
  await db
    .update(attempts)
    .set({ count: sql`${attempts.count} - 1` })
    .where(and(eq(attempts.keyHash, sha256(key)), gt(attempts.count, 0)));
}

export async function forgetOldAttempts({ db, clock }: Store) {
  await db.delete(attempts).where(lte(attempts.resetsAt, new Date(clock.now())));
}
