import { randomUUID } from 'node:crypto';
import type { Tokens } from '@hub/domain/account/credentials';
import { and, desc, eq, gt, inArray, lte, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { refreshTokens, signIns } from '../../db/tables/account';
import { notSignedIn } from '../../errors';
import type { Caller } from '../../security/accessTokens';
import { randomSecret, sha256 } from '../../security/digest';

/** Each refresh starts it anew, so only a device left unused this long is signed out. */
export const SIGN_IN_LIFETIME_MS = 400 * 86_400_000;
const SPARE_TOKENS = 100;

async function issueTokens(
  { db, accessTokens }: Context,
  caller: Caller,
  parentHash: string | null,
): Promise<Tokens> {
  const refreshToken = randomSecret();
  await db
    .insert(refreshTokens)
    .values({ hash: sha256(refreshToken), signInId: caller.signInId, parentHash });
  return { token: accessTokens.sign(caller), refreshToken, userId: caller.userId };
}

const signInOf = (db: Db, hash: string) =>
  inArray(
    signIns.id,
    db.select({ id: refreshTokens.signInId }).from(refreshTokens).where(eq(refreshTokens.hash, hash)),
  );

export function startSignIn(context: Context, userId: string): Promise<Tokens> {
  return context.db.transaction(async (db) => {
    const signInId = randomUUID();
    const expiresAt = new Date(context.clock.now() + SIGN_IN_LIFETIME_MS);
    await db.insert(signIns).values({ id: signInId, userId, expiresAt });
    return issueTokens({ ...context, db }, { userId, signInId }, null);
  });
}

/** Retires the used token's parent. Lost replies leave unused tokens behind, of which the newest stay. */
async function retireTokens(db: Db, used: typeof refreshTokens.$inferSelect) {
  const surplus = db
    .select({ hash: refreshTokens.hash })
    .from(refreshTokens)
    .where(and(eq(refreshTokens.signInId, used.signInId), ne(refreshTokens.hash, used.hash)))
    .orderBy(desc(refreshTokens.serial))
    .offset(SPARE_TOKENS);
  const retired = used.parentHash ? [used.parentHash] : [];
  const hashes = [...retired, ...(await surplus).map(({ hash }) => hash)];
  await db.delete(refreshTokens).where(inArray(refreshTokens.hash, hashes));
}

/** A token works until one of its successors is used, so a lost reply or a second tab signs nobody out. */
export function refreshSignIn(context: Context, refreshToken: string): Promise<Tokens> {
  const hash = sha256(refreshToken);
  const now = context.clock.now();
  return context.db.transaction(async (db) => {
    // The update also locks the sign-in, so refreshes and a sign-out take turns.
    const [caller] = await db
      .update(signIns)
      .set({ expiresAt: new Date(now + SIGN_IN_LIFETIME_MS) })
      .where(and(signInOf(db, hash), gt(signIns.expiresAt, new Date(now))))
      .returning({ signInId: signIns.id, userId: signIns.userId });
    const [used] = await db.select().from(refreshTokens).where(eq(refreshTokens.hash, hash));
    if (!caller || !used) throw notSignedIn();
    await retireTokens(db, used);
    return issueTokens({ ...context, db }, caller, hash);
  });
}

export async function endSignIn({ db }: Context, refreshToken: string): Promise<void> {
  await db.delete(signIns).where(signInOf(db, sha256(refreshToken)));
}

export async function forgetExpiredSignIns({ db, clock }: Context): Promise<void> {
  await db.delete(signIns).where(lte(signIns.expiresAt, new Date(clock.now())));
}
