import type { RecordType } from '@hub/domain/sync/vocabulary';
import { syncStateOf } from '@/services/sync/localRecord';
import { useLogStore } from '@/store/log';
import { useSyncStore } from '@/store/sync';

export { syncStateOf } from '@/services/sync/localRecord';
export { requestSync, retryRefused } from '@/store/sync';

/** What stands between the device and the server, or null when nothing does. */
export const useConnectionTrouble = () =>
  useSyncStore(({ deviceOnline, server }) => (!deviceOnline ? 'offline' : server === 'ok' ? null : server));

export const useSyncProgress = () => useSyncStore((state) => state.progress);

/** False on a new device until its first pull ends: an empty log then means "not here yet". */
export const useHasWholeLog = () => useSyncStore((state) => state.hasWholeLog);

export const useSyncState = (type: RecordType, id: string) =>
  useLogStore((state) => {
    const record = state.records[type].get(id);
    return record && syncStateOf(record);
  });

export const useUnsentCount = () =>
  useLogStore((state) =>
    Object.values(state.records)
      .flatMap((records) => [...records.values()])
      .reduce((count, record) => count + Math.sign(record.unsent.length), 0),
  );
