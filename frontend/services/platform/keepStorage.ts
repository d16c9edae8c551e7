/** Asks a browser not to evict the log when its disk runs low. A phone never does. */
export function askToKeepStorage(): void {
  const storage: StorageManager | undefined = globalThis.navigator?.storage;
  storage?.persist().catch(console.warn);
}
