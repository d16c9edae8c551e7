import type { TrainingSettings } from '@hub/domain/progress/schemas';
import { SETTINGS_ID } from '@hub/domain/progress/vocabulary';
import type { Stored } from '@hub/domain/sync/records';
import type { RecordType } from '@hub/domain/sync/vocabulary';
import { localeWeekStart } from '@/services/platform/localeWeekStart';
import type { LocalRecordOf } from '@/services/sync/localRecord';
import { useLogStore } from '@/store/log';
import { saveRecord } from '@/store/logActions';
import { whenWholeLog } from '@/store/sync';

export { loadAccount as retryLoadingLog } from '@/store/account';
export { deleteRecord, headsToEdit, saveRecord, saveRecords, type RecordSave } from '@/store/logActions';

/** Null until every record is in memory. Under `<WithLog>` it is there. */
export const useLogbook = () => useLogStore((state) => state.logbook);

export const useIsLogLoaded = () => useLogStore((state) => state.logbook !== null);

export const useLogFailure = () => useLogStore((state) => state.loadFailure);

/** There from the first paint, unless the cache was empty. */
export const useLogSummary = () => useLogStore((state) => state.summary);

/** The current copies of one type, without the deleted ones. Sessions come newest first. */
export const useCurrent = <Type extends RecordType>(type: Type): readonly Stored<Type>[] =>
  useLogStore((state) => state.current[type]);

/** Every record of one type with its heads, deleted ones included. It also changes with each sync. */
export const useRecords = <Type extends RecordType>(type: Type): ReadonlyMap<string, LocalRecordOf<Type>> =>
  useLogStore((state) => state.records[type]);

export const useRecord = <Type extends RecordType>(type: Type, id: string): LocalRecordOf<Type> | undefined =>
  useLogStore((state) => state.records[type].get(id));

export const useTrainingSettings = () => useLogStore((state) => state.settings);

export async function changeTrainingSettings(change: Partial<TrainingSettings>): Promise<void> {
  // On a new device, the defaults would overwrite settings that have yet to arrive.
  if (!useLogStore.getState().records.settings.has(SETTINGS_ID)) await whenWholeLog();
  await saveRecord({
    type: 'settings',
    id: SETTINGS_ID,
    content: { ...useLogStore.getState().settings, ...change },
  });
}

const LOCALE_WEEK_START = localeWeekStart();

/** 0 is Sunday. Every figure and chart takes its week from here. */
export const useWeekStart = (): number =>
  useLogStore((state) => state.settings.weekStart ?? LOCALE_WEEK_START);
