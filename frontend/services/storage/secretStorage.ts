import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, so that a sync that began earlier can still save a new token.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secretStorage = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options),
  write: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, options),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
  /** Only a browser has other tabs. */
  onOutsideChange: (_key: string, _listener: () => void): void => undefined,
};
