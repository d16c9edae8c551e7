import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTaskQueue } from '@/utils/taskQueue';
import type { DeviceStorage, Entry } from './types';

const inTurn = createTaskQueue();

export function openDeviceStorage(owner: string): DeviceStorage {
  const scope = `${owner}/`;
  // AsyncStorage can only list all its keys, so a paged read lists them once, on its first page.
  const listings = new Map<string, string[]>();

  const listKeys = async (prefix: string) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(scope + prefix)).sort();

  async function read(keys: readonly string[]) {
    if (keys.length === 0) return [];
    const found = new Map(await AsyncStorage.multiGet(keys.map((key) => scope + key)));
    return keys.map((key) => found.get(scope + key) ?? null);
  }

  async function write(entries: readonly Entry[]) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries.map(([key, text]) => [scope + key, text]));
  }

  return {
    read,
    async readPage(prefix, after, limit) {
      const listing = (after !== null && listings.get(prefix)) || (await listKeys(prefix));
      const start = after === null ? 0 : listing.indexOf(scope + after) + 1;
      listings.set(prefix, listing.slice(start));
      const keys = listing.slice(start, start + limit).map((key) => key.slice(scope.length));
      const texts = await read(keys);
      return keys.flatMap((key, index): Entry[] =>
        typeof texts[index] === 'string' ? [[key, texts[index]]] : [],
      );
    },
    update: (keys, change) => inTurn(async () => write(change(await read(keys)))),
    write: (entries) => inTurn(() => write(entries)),
    remove: (key) => inTurn(() => AsyncStorage.removeItem(scope + key)),
    erase: () =>
      inTurn(async () => {
        const keys = await listKeys('');
        if (keys.length > 0) await AsyncStorage.multiRemove(keys);
      }),
    // A phone runs one copy of the app: there is nobody to hear from and nothing to release.
    onOutsideChange: () => undefined,
    close: () => undefined,
  };
}
