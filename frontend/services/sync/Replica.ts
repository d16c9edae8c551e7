import { createTaskQueue } from '@/utils/taskQueue';
import { decodeStored, encodeStored } from '../storage/format';
import type { DeviceStorage, Entry } from '../storage/types';
import { blankRecord, type LocalRecord, type RecordRef } from './localRecord';

const RECORD_PREFIX = 'record/';
const POSITION_KEY = 'position';
/** Holds what is derived from the records. A write that changes a current copy empties it. */
export const CACHE_KEY = 'cache';
// Small enough that the screen can answer a tap between two pages.
const PAGE_SIZE = 250;

/** How far this device has pulled. */
export interface SyncPosition {
  epoch: string;
  cursor: string;
  /** Whether the whole log has been on this device at least once. */
  complete: boolean;
}

export interface RecordChange extends RecordRef {
  apply(record: LocalRecord): LocalRecord;
}

const keyOf = ({ type, id }: RecordRef) => `${RECORD_PREFIX}${type}/${id}`;
const decodeRecords = (texts: (string | null)[]) =>
  texts.flatMap((text) => decodeStored<LocalRecord>(text) ?? []);

/**
 * One account's records on this device, one storage key each. Every change is applied to what
 * storage holds at that moment, so two tabs merge with each other instead of overwriting.
 */
export class Replica {
  private readonly held = new Map<string, LocalRecord>();
  private readonly inTurn = createTaskQueue();
  private loading: Promise<void> | null = null;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly onChange: (records: readonly LocalRecord[]) => void = () => undefined,
  ) {
    storage.onOutsideChange((keys) => {
      const recordKeys = keys.filter((key) => key.startsWith(RECORD_PREFIX));
      if (recordKeys.length === 0) return;
      this.inTurn(async () => this.publish(decodeRecords(await storage.read(recordKeys)))).catch(
        console.warn,
      );
    });
  }

  get records(): LocalRecord[] {
    return [...this.held.values()];
  }

  /** Reads every record into memory, once. */
  load(): Promise<void> {
    this.loading ??= this.loadPages().catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  /** Applies the changes in one write, and resolves when it is on disk. */
  change(changes: readonly RecordChange[]): Promise<void> {
    return this.inTurn(async () => {
      const keys = [...new Set(changes.map(keyOf))];
      const changed = new Map<string, LocalRecord>();
      await this.storage.update(keys, (texts) => {
        const stored = new Map(keys.map((key, index) => [key, decodeStored<LocalRecord>(texts[index])]));
        for (const change of changes) {
          const key = keyOf(change);
          const before = changed.get(key) ?? stored.get(key) ?? blankRecord(change);
          const after = change.apply(before);
          if (after !== before) changed.set(key, after);
        }
        const entries = [...changed].map(([key, record]): Entry => [key, encodeStored(record)]);
        const outdatesCache = [...changed].some(
          ([key, record]) => record.heads[0]?.editId !== stored.get(key)?.heads[0]?.editId,
        );
        return outdatesCache ? [[CACHE_KEY, ''], ...entries] : entries;
      });
      this.publish([...changed.values()]);
    });
  }

  async readPosition(): Promise<SyncPosition | undefined> {
    const [text] = await this.storage.read([POSITION_KEY]);
    return decodeStored<SyncPosition>(text);
  }

  storePosition(position: SyncPosition): Promise<void> {
    return this.storage.write([[POSITION_KEY, encodeStored(position)]]);
  }

  private async loadPages(): Promise<void> {
    let after: string | null = null;
    do {
      after = await this.inTurn(async (): Promise<string | null> => {
        const page = await this.storage.readPage(RECORD_PREFIX, after, PAGE_SIZE);
        this.hold(decodeRecords(page.map(([, text]) => text)));
        return page.at(-1)?.[0] ?? null;
      });
    } while (after !== null);
  }

  private hold(records: readonly LocalRecord[]): void {
    for (const record of records) this.held.set(keyOf(record), record);
  }

  private publish(records: readonly LocalRecord[]): void {
    this.hold(records);
    if (records.length > 0) this.onChange(records);
  }
}
