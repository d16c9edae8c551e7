import type { Tokens } from '@hub/domain/account/credentials';
import type { ApiErrorBody } from '@hub/domain/shared/errors';
import axios, { type AxiosRequestConfig } from 'axios';
import { ApiError } from '@/utils/ApiError';
import { createTaskQueue } from '@/utils/taskQueue';
import { withTabLock } from '../platform/tabLock';
import { readTokens, storeTokens } from './credentials';
import { API_URL } from './serverAddress';

const TIMEOUT_MS = 30_000;

export type Api = <Reply>(request: AxiosRequestConfig) => Promise<Reply>;

const signedOut = () => new ApiError(401, { code: 'signed_out', message: 'Not signed in' });
const unreachable = (message: string) => new ApiError(null, { code: 'unreachable', message });
const isUnauthorized = (error: unknown) => error instanceof ApiError && error.status === 401;

/** A request with no token. Rejects with an ApiError. */
export const anonymousApi: Api = async <Reply>(request: AxiosRequestConfig) => {
  try {
    const reply = await axios.request<Reply>({ baseURL: API_URL, timeout: TIMEOUT_MS, ...request });
    if (String(reply.headers['content-type']).startsWith('text/html'))
      throw unreachable('Answered by a web page');
    return reply.data;
  } catch (error) {
    if (!axios.isAxiosError<Partial<ApiErrorBody> | undefined>(error)) throw error;
    const { status, data } = error.response ?? {};
    // An answer that is not ours comes from a proxy or a Wi-Fi sign-in page, and proves nothing.
    if (status && data?.code) throw new ApiError(status, { message: '', ...data, code: data.code });
    throw unreachable(error.message);
  }
};

async function tokensOf(userId: string): Promise<Tokens> {
  const tokens = await readTokens();
  if (tokens?.userId !== userId) throw signedOut();
  return tokens;
}

const inTurn = createTaskQueue();

/** Requests and tabs that were refused with the same token share one refresh. */
const renewTokens = (refused: Tokens) =>
  inTurn(() =>
    withTabLock('training-hub/refresh', async () => {
      const held = await tokensOf(refused.userId);
      if (held.refreshToken !== refused.refreshToken) return held;
      const renewed = await anonymousApi<Tokens>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: held.refreshToken },
      }).catch((error: unknown) => {
        if (isUnauthorized(error)) return null;
        throw error;
      });
      // A sign-out or another tab's refresh during the request stands.
      if ((await readTokens())?.refreshToken === held.refreshToken) await storeTokens(renewed);
      return tokensOf(refused.userId);
    }),
  );

/** Requests as one account. They fail rather than go out under another account's token. */
export function apiFor(userId: string): Api {
  return async <Reply>(request: AxiosRequestConfig) => {
    const send = ({ token }: Tokens) =>
      anonymousApi<Reply>({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });
    const tokens = await tokensOf(userId);
    try {
      return await send(tokens);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      return send(await renewTokens(tokens));
    }
  };
}
