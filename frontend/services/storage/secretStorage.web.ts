import type { secretStorage as nativeSecretStorage } from './secretStorage';

export const secretStorage: typeof nativeSecretStorage = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
  onOutsideChange: (key, listener) =>
    window.addEventListener('storage', (event) => {
      if (event.key === key || event.key === null) listener();
    }),
};
