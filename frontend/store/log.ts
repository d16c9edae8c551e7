import type { TrainingSettings } from '@hub/domain/progress/schemas';
import { summarizeLog, SUMMARY_VERSION, type LogSummary } from '@hub/domain/progress/summary';
import { DEFAULT_SETTINGS, SETTINGS_ID } from '@hub/domain/progress/vocabulary';
import type { Stored } from '@hub/domain/sync/records';
import { RECORD_TYPES, type RecordType } from '@hub/domain/sync/vocabulary';
import { newestFirst, type Logbook } from '@hub/domain/training/logbook';
import { create } from 'zustand';
import { decodeStored, encodeStored } from '@/services/storage/format';
import type { LocalRecord, LocalRecordOf } from '@/services/sync/localRecord';
import { CACHE_KEY } from '@/services/sync/Replica';
import type { Workspace } from './workspace';

type RecordsByType = { [Type in RecordType]: ReadonlyMap<string, LocalRecordOf<Type>> };
type CurrentByType = { [Type in RecordType]: readonly Stored<Type>[] };

export interface LogState {
  /** Every record with its heads and sync state, deleted ones included. */
  records: RecordsByType;
  /** The current copies without the deleted ones. A list keeps its identity until its content changes. */
  current: CurrentByType;
  /** Null until every record is in memory. */
  logbook: Logbook | null;
  /** Comes from the cache before the records do. */
  summary: LogSummary | null;
  settings: TrainingSettings;
  loadFailure: unknown;
}

interface StartCache extends Pick<LogState, 'summary' | 'settings'> {
  version: number;
}

const CACHE_DELAY_MS = 250;
const ORDERS: { [Type in RecordType]?: (a: Stored<Type>, b: Stored<Type>) => number } = {
  session: newestFirst,
};

const byType = <Shape>(make: () => unknown) =>
  Object.fromEntries(RECORD_TYPES.map((type) => [type, make()])) as Shape;

export const useLogStore = create<LogState>(() => ({
  records: byType<RecordsByType>(() => new Map()),
  current: byType<CurrentByType>(() => []),
  logbook: null,
  summary: null,
  settings: DEFAULT_SETTINGS,
  loadFailure: null,
}));

function withChanges<Type extends RecordType>(
  state: LogState,
  type: Type,
  changed: LocalRecordOf<Type>[],
): LogState {
  const before: ReadonlyMap<string, LocalRecordOf<Type>> = state.records[type];
  const records = new Map(before);
  for (const record of changed) records.set(record.id, record);
  const next = { ...state, records: { ...state.records, [type]: records } };

  const edited = changed.filter(({ id, heads }) => heads[0]?.editId !== before.get(id)?.heads[0]?.editId);
  if (edited.length === 0) return next;
  const editedIds = new Set(edited.map(({ id }) => id));
  const kept: readonly Stored<Type>[] = state.current[type];
  const current = [
    ...edited.flatMap(({ id, heads: [head] }) => (head && !head.deleted ? [{ ...head, id }] : [])),
    ...kept.filter(({ id }) => !editedIds.has(id)),
  ];
  const order = ORDERS[type];
  if (order) current.sort(order);
  return { ...next, current: { ...state.current, [type]: current } };
}

function withRecords(state: LogState, records: readonly LocalRecord[]): LogState {
  const next = RECORD_TYPES.reduce((held, type) => {
    const changed = records.filter((record) => record.type === type) as LocalRecordOf<typeof type>[];
    return changed.length > 0 ? withChanges(held, type, changed) : held;
  }, state);
  if (state.logbook && next.current === state.current) return next;
  const { session, goal, rating, promotion, checkIn, settings } = next.current;
  const logbook = {
    sessions: session,
    goals: goal,
    ratings: rating,
    promotions: promotion,
    checkIns: checkIn,
  };
  return {
    ...next,
    logbook,
    summary: summarizeLog(logbook),
    settings: settings.find(({ id }) => id === SETTINGS_ID) ?? DEFAULT_SETTINGS,
  };
}

export function showChangedRecords(records: readonly LocalRecord[]): void {
  // Before the load ends, the replica holds on to changes and the load shows them.
  if (useLogStore.getState().logbook) useLogStore.setState((state) => withRecords(state, records));
}

/** Lets the first screen paint without waiting for the records. */
export async function showCachedSummary({ storage, closed }: Workspace): Promise<void> {
  const [text] = await storage.read([CACHE_KEY]);
  const cache = decodeStored<StartCache>(text);
  if (closed.aborted || cache?.version !== SUMMARY_VERSION) return;
  useLogStore.setState({ summary: cache.summary, settings: cache.settings });
}

function keepCacheFresh({ storage, closed }: Workspace): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = useLogStore.subscribe(({ summary, settings }, before) => {
    if (summary === before.summary) return;
    clearTimeout(timer);
    timer = setTimeout(() => {
      const cache: StartCache = { version: SUMMARY_VERSION, summary, settings };
      storage.write([[CACHE_KEY, encodeStored(cache)]]).catch(console.warn);
    }, CACHE_DELAY_MS);
  });
  closed.addEventListener('abort', unsubscribe);
}

export async function loadLog(workspace: Workspace): Promise<void> {
  await workspace.replica.load();
  if (workspace.closed.aborted || useLogStore.getState().logbook) return;
  keepCacheFresh(workspace);
  useLogStore.setState((state) => withRecords(state, workspace.replica.records));
}
