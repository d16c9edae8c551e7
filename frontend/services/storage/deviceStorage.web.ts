import { openDB } from 'idb';
import type { DeviceStorage, Entry } from './types';

const STORE = 'entries';

// IndexedDB, because AsyncStorage on the web is localStorage, which is full at 5 MB.
export function openDeviceStorage(owner: string): DeviceStorage {
  const name = `training-hub/${owner}`;
  const otherTabs = new BroadcastChannel(name);
  let isOpen = true;
  const connect = () =>
    openDB<{ [STORE]: { key: string; value: string } }>(name, 1, {
      upgrade: (database) => void database.createObjectStore(STORE),
      // Safari drops connections of pages in the background.
      terminated: () => void (connection = connect()),
    });
  let connection = connect();

  const announce = (keys: string[]) => {
    if (isOpen && keys.length > 0) otherTabs.postMessage(keys);
  };

  const update: DeviceStorage['update'] = async (keys, change) => {
    const { store, done } = (await connection).transaction(STORE, 'readwrite', { durability: 'strict' });
    const apply = async () => {
      const texts = await Promise.all(keys.map((key) => store.get(key)));
      const entries = change(texts.map((text) => text ?? null));
      await Promise.all(entries.map(([key, text]) => store.put(text, key)));
      return entries;
    };
    const [entries] = await Promise.all([apply(), done]);
    announce(entries.map(([key]) => key));
  };

  return {
    async read(keys) {
      const { store } = (await connection).transaction(STORE);
      return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
    },
    async readPage(prefix, after, limit) {
      const range = IDBKeyRange.bound(after ?? prefix, `${prefix}\uffff`, after !== null);
      const { store } = (await connection).transaction(STORE);
      const [keys, texts] = await Promise.all([store.getAllKeys(range, limit), store.getAll(range, limit)]);
      return keys.map((key, index): Entry => [key, texts[index] ?? '']);
    },
    update,
    write: (entries) => update([], () => entries),
    async remove(key) {
      await (await connection).delete(STORE, key);
      announce([key]);
    },
    erase: async () => (await connection).clear(STORE),
    onOutsideChange: (listener) => otherTabs.addEventListener('message', (event) => listener(event.data)),
    close() {
      isOpen = false;
      otherTabs.close();
    },
  };
}
