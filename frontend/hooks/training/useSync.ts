import type { RecordType } from '@hub/domain/sync/vocabulary';
import { useMemo } from 'react';
import { syncStateOf, type LocalRecord } from '@/services/sync/localRecord';
import { useLogStore, type LogState } from '@/store/log';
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

const allOf = (records: LogState['records']) =>
  Object.values(records).flatMap((ofType): LocalRecord[] => [...ofType.values()]);

export const useUnsentCount = () =>
  useLogStore((state) => allOf(state.records).filter(({ unsent }) => unsent.length > 0).length);

/** The records in conflict, and those that the server refused. */
export function useRecordsToReview(): LocalRecord[] {
  const records = useLogStore((state) => state.records);
  return useMemo(
    () => allOf(records).filter((record) => ['conflict', 'refused'].includes(syncStateOf(record))),
    [records],
  );
}
