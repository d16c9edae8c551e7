/** Runs a task while no other browser tab runs one under the same name. A phone has no other tabs. */
export function withTabLock<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  // Web Locks are also missing on plain HTTP. Racing there repeats work but loses none.
  const locks: LockManager | undefined = globalThis.navigator?.locks;
  return locks ? (locks.request(name, task) as Promise<Result>) : task();
}
