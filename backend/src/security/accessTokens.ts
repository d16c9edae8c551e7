import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { Clock } from '../context';

export const ACCESS_TOKEN_LIFETIME_MS = 3_600_000;

export interface Caller {
  userId: string;
  signInId: string;
}

export interface AccessTokens {
  sign(caller: Caller): string;
  /** Null for a token that is forged, malformed or expired. */
  verify(token: string): Caller | null;
}

export function createAccessTokens(secret: string, clock: Clock): AccessTokens {
  // The library would read the system's time, so expiry is set and checked here.
  const sign = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['sub', 'sid', 'exp'],
    ignoreExpiration: true,
  });
  return {
    sign: ({ userId, signInId }) =>
      sign({ sub: userId, sid: signInId, exp: Math.floor((clock.now() + ACCESS_TOKEN_LIFETIME_MS) / 1000) }),
    verify(token) {
      try {
        const claims: { sub: string; sid: string; exp: number } = verify(token);
        return claims.exp * 1000 > clock.now() ? { userId: claims.sub, signInId: claims.sid } : null;
      } catch (error) {
        if (error instanceof TokenError) return null;
        throw error;
      }
    },
  };
}
