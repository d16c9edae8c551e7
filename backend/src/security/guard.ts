import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { preparedOnce } from '../db/database';
import { signIns } from '../db/tables/account';
import { notSignedIn } from '../errors';
import type { Caller } from './accessTokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in user. Empty on a route that has opted out of the guard. */
    userId: string;
  }
  interface FastifyContextConfig {
    /** Lets the route answer without a token. */
    public?: boolean;
  }
}

const selectSignIn = preparedOnce((db) =>
  db
    .select({ id: signIns.id })
    .from(signIns)
    .where(eq(signIns.id, sql.placeholder('signInId')))
    .prepare('select_sign_in'),
);

/** A good signature is not enough: a sign-out or a restored backup may have removed the sign-in. */
export async function authenticate(
  { db, accessTokens }: Context,
  token: string | undefined,
): Promise<Caller> {
  const caller = token ? accessTokens.verify(token) : null;
  if (!caller) throw notSignedIn();
  const [signIn] = await selectSignIn(db).execute({ signInId: caller.signInId });
  if (!signIn) throw notSignedIn();
  return caller;
}

/** Runs before the body is read, so that a stranger cannot make the server parse anything. */
export function guardRoutes(api: FastifyInstance, context: Context) {
  api.decorateRequest('userId', '');
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.public) return;
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.userId = (await authenticate(context, token)).userId;
  });
}
