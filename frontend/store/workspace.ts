import { apiFor, type Api } from '@/services/api/client';
import { openDeviceStorage } from '@/services/storage/deviceStorage';
import type { DeviceStorage } from '@/services/storage/types';
import type { LocalRecord } from '@/services/sync/localRecord';
import { Replica } from '@/services/sync/Replica';
import { ApiError } from '@/utils/ApiError';

/** Everything that is bound to one account. Work in flight holds its own, so it cannot reach the next account. */
export interface Workspace {
  userId: string;
  api: Api;
  storage: DeviceStorage;
  replica: Replica;
  /** Aborts when the account is closed on this device. */
  closed: AbortSignal;
}

let open: { workspace: Workspace; controller: AbortController } | null = null;

export const openUserId = (): string | null => open?.workspace.userId ?? null;

export function currentWorkspace(): Workspace {
  if (!open) throw new ApiError(401, { code: 'signed_out', message: 'Not signed in' });
  return open.workspace;
}

export function closeWorkspace(): void {
  open?.controller.abort();
  open?.workspace.storage.close();
  open = null;
}

export function openWorkspace(
  userId: string,
  onRecords: (records: readonly LocalRecord[]) => void,
): Workspace {
  const controller = new AbortController();
  const closed = controller.signal;
  const storage = openDeviceStorage(userId);
  const replica = new Replica(storage, (records) => !closed.aborted && onRecords(records));
  open = { controller, workspace: { userId, api: apiFor(userId), storage, replica, closed } };
  return open.workspace;
}
