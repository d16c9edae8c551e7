import type { Credentials, Tokens } from '@hub/domain/account/credentials';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/tables/account';
import { ApiError } from '../../errors';
import { networkOf, refundAttempt, spendAttempt } from '../../security/attempts';
import { hashPassword, passwordMatches } from '../../security/passwords';
import { startSignIn } from './signIns';

export const FAILED_SIGN_INS = { perAccount: 10, perNetwork: 200, windowMs: 15 * 60_000 } as const;

export async function register(
  context: Context,
  { email, password }: Credentials,
  ip: string,
): Promise<Tokens> {
  const max = context.config.REGISTRATIONS_PER_MINUTE;
  await spendAttempt(context, { key: `register ${networkOf(ip)}`, max, windowMs: 60_000 });
  const passwordHash = await hashPassword(password);
  return context.db.transaction(async (db) => {
    const [user] = await db
      .insert(users)
      .values({ email, passwordHash, createdAt: new Date(context.clock.now()) })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });
    if (!user) {
      const fields = { email: { code: 'email_taken' } };
      throw new ApiError(409, 'email_taken', 'An account with this email exists.', { fields });
    }
    return startSignIn({ ...context, db }, user.id);
  });
}

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  ip: string,
): Promise<Tokens> {
  // Both limits name the network: one on the account alone would let a stranger lock its owner out.
  // The narrow one goes first, so that one person's blocked retries do not use up the whole gym's.
  const { perAccount, perNetwork, windowMs } = FAILED_SIGN_INS;
  const limits = [
    { key: `sign-in ${networkOf(ip)} ${email}`, max: perAccount, windowMs },
    { key: `sign-in ${networkOf(ip)}`, max: perNetwork, windowMs },
  ];
  for (const limit of limits) await spendAttempt(context, limit);

  const [user] = await context.db
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  const matches = await passwordMatches(user?.passwordHash ?? null, password);
  if (!user || !matches) throw new ApiError(401, 'wrong_credentials', 'The email or the password is wrong.');

  for (const limit of limits) await refundAttempt(context, limit);
  return startSignIn(context, user.id);
}
