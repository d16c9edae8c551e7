import { create } from 'zustand';
import { syncServerOn } from '@/services/api/sync';
import { onReturnToApp } from '@/services/platform/foreground';
import { watchNetwork } from '@/services/platform/network';
import { withTabLock } from '@/services/platform/tabLock';
import type { RecordRef } from '@/services/sync/localRecord';
import { syncOnce, type SyncProgress } from '@/services/sync/syncOnce';
import { SyncScheduler } from '@/services/sync/SyncScheduler';
import { ApiError } from '@/utils/ApiError';
import { currentWorkspace, type Workspace } from './workspace';

export interface SyncStatus {
  deviceOnline: boolean;
  /** `failed` is a fault on this device, such as full storage. */
  server: 'ok' | 'slow' | 'unreachable' | 'failed';
  progress: SyncProgress | null;
  /** False on a new device until the first pull has ended, when an empty log proves nothing. */
  hasWholeLog: boolean;
}

const SLOW_AFTER_MS = 5_000;

export const useSyncStore = create<SyncStatus>(() => ({
  deviceOnline: true,
  server: 'ok',
  progress: null,
  hasWholeLog: false,
}));

let scheduler: SyncScheduler | null = null;

export const requestSync = (): void => scheduler?.request();

async function syncAndReport({ userId, api, replica, closed }: Workspace): Promise<void> {
  const report = (status: Partial<SyncStatus>) => !closed.aborted && useSyncStore.setState(status);
  const watchForSilence = () =>
    setTimeout(() => useSyncStore.getState().server === 'ok' && report({ server: 'slow' }), SLOW_AFTER_MS);
  let silence = watchForSilence();
  try {
    await withTabLock(`training-hub/sync/${userId}`, () =>
      syncOnce(replica, syncServerOn(api), (progress) => {
        clearTimeout(silence);
        silence = watchForSilence();
        report({ server: 'ok', progress });
      }),
    );
    report({ server: 'ok', progress: null, hasWholeLog: true });
  } catch (error) {
    report({ server: error instanceof ApiError ? 'unreachable' : 'failed', progress: null });
    throw error;
  } finally {
    clearTimeout(silence);
  }
}

/** Keeps the account in sync until it is closed. */
export function startSync(workspace: Workspace): void {
  const own = new SyncScheduler(() => syncAndReport(workspace));
  scheduler = own;
  const stopWatchingApp = onReturnToApp(() => own.request());
  const stopWatchingNetwork = watchNetwork((deviceOnline) => {
    const reconnected = deviceOnline && !useSyncStore.getState().deviceOnline;
    useSyncStore.setState({ deviceOnline });
    if (reconnected) own.request();
  });
  workspace.closed.addEventListener('abort', () => {
    own.stop();
    stopWatchingApp();
    stopWatchingNetwork();
  });
  own.request();
}

/** Gives a record that the server refused another try. */
export async function retryRefused(ref: RecordRef): Promise<void> {
  await currentWorkspace().replica.change([
    { ...ref, apply: (record) => ({ ...record, refusal: undefined }) },
  ]);
  requestSync();
}

/** Resolves once the first pull has ended, and rejects while the server is out of reach. */
export const whenWholeLog = () =>
  new Promise<void>((resolve, reject) => {
    const check = ({ hasWholeLog, server }: SyncStatus) => {
      if (!hasWholeLog && server === 'ok') return;
      unsubscribe();
      if (hasWholeLog) resolve();
      else reject(new ApiError(null, { code: 'unreachable', message: 'The log has not arrived yet' }));
    };
    const unsubscribe = useSyncStore.subscribe(check);
    check(useSyncStore.getState());
  });
