export type Entry = readonly [key: string, text: string];

/** One account's key-value store on this device. Writes resolve once they are on disk. */
export interface DeviceStorage {
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Up to `limit` entries under the prefix, in key order, starting after the key `after`. */
  readPage(prefix: string, after: string | null, limit: number): Promise<Entry[]>;
  /** Reads `keys` and writes what `change` returns, with no other writer in between. */
  update(keys: readonly string[], change: (texts: (string | null)[]) => readonly Entry[]): Promise<void>;
  write(entries: readonly Entry[]): Promise<void>;
  remove(key: string): Promise<void>;
  erase(): Promise<void>;
  /** Calls back with the keys that another browser tab has changed. */
  onOutsideChange(listener: (keys: string[]) => void): void;
  close(): void;
}
