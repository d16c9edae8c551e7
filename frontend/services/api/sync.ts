import type { PullReply, PushedEdit, PushResult, SessionReply } from '@hub/domain/sync/protocol';
import { ApiError } from '@/utils/ApiError';
import type { SyncServer } from '../sync/syncOnce';
import type { Api } from './client';

/** Statuses that condemn the record itself, so that sending it again cannot help. */
const FINAL_REFUSALS = [400, 403, 409, 413, 422];
// Thousands of sessions on a weak signal take far longer than one request usually may.
const BULK_TIMEOUT_MS = 120_000;

async function putSession(api: Api, { id, edit }: PushedEdit): Promise<PushResult> {
  try {
    const { current, conflicts } = await api<SessionReply>({
      method: 'PUT',
      url: `/sessions/${id}`,
      data: edit,
    });
    const stored = [current, ...conflicts].find((head) => head.editId === edit.editId);
    return { updatedAt: stored?.updatedAt ?? String(edit.updatedAt) };
  } catch (error) {
    if (error instanceof ApiError && FINAL_REFUSALS.includes(error.status ?? 0)) return { error: error.body };
    throw error;
  }
}

export const syncServerOn = (api: Api): SyncServer => ({
  pull: (cursor) => api<PullReply>({ url: '/sync', params: { cursor }, timeout: BULK_TIMEOUT_MS }),
  async push(edits) {
    const [first] = edits;
    if (edits.length === 1 && first?.type === 'session') return [await putSession(api, first)];
    const request = { method: 'POST', url: '/sync', data: { edits }, timeout: BULK_TIMEOUT_MS };
    return (await api<{ results: PushResult[] }>(request)).results;
  },
});
