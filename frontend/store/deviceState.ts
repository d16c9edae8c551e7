import { create } from 'zustand';
import { decodeStored, encodeStored } from '@/services/storage/format';
import type { DeviceStorage } from '@/services/storage/types';
import { currentWorkspace, type Workspace } from './workspace';

const PREFIX = 'state/';
const PAGE_SIZE = 1_000;

/** Work in progress that stays on this device and outlives the app: drafts, a live session, an import's receipt. */
export const useDeviceStateStore = create<{ values: Readonly<Record<string, unknown>> }>(() => ({
  values: {},
}));

function show(changes: readonly (readonly [name: string, value: unknown])[]): void {
  useDeviceStateStore.setState(({ values }) => {
    const merged = Object.entries({ ...values, ...Object.fromEntries(changes) });
    return { values: Object.fromEntries(merged.filter(([, value]) => value !== undefined)) };
  });
}

export async function loadDeviceState({ storage, closed }: Workspace): Promise<void> {
  const showStored = (entries: readonly (readonly [string, string | null | undefined])[]) => {
    if (!closed.aborted) show(entries.map(([key, text]) => [key.slice(PREFIX.length), decodeStored(text)]));
  };
  storage.onOutsideChange((changedKeys) => {
    const keys = changedKeys.filter((key) => key.startsWith(PREFIX));
    if (keys.length === 0) return;
    storage
      .read(keys)
      .then((texts) => showStored(keys.map((key, index) => [key, texts[index]])))
      .catch(console.warn);
  });
  showStored(await storage.readPage(PREFIX, null, PAGE_SIZE));
}

/** Shows at once, and resolves when it is on disk. `undefined` removes the value. */
export async function setDeviceState(name: string, value: unknown): Promise<void> {
  const { storage } = currentWorkspace();
  show([[name, value]]);
  await (value === undefined
    ? storage.remove(PREFIX + name)
    : storage.write([[PREFIX + name, encodeStored(value)]]));
}

/** Takes over the values in another account's storage, where this account has none of that name. */
export async function adoptDeviceState(source: DeviceStorage): Promise<void> {
  for (const [key, text] of await source.readPage(PREFIX, null, PAGE_SIZE)) {
    const name = key.slice(PREFIX.length);
    if (!(name in useDeviceStateStore.getState().values)) await setDeviceState(name, decodeStored(text));
  }
}
