import type { Tokens } from '@hub/domain/account/credentials';
import { secretStorage } from '../storage/secretStorage';

const KEY = 'training-hub.tokens';
const listeners = new Set<() => void>();

secretStorage.onOutsideChange(KEY, () => listeners.forEach((listener) => listener()));

/** Always read afresh: another tab may have rotated the tokens or signed out. */
export async function readTokens(): Promise<Tokens | null> {
  const text = await secretStorage.read(KEY);
  return text ? (JSON.parse(text) as Tokens) : null;
}

export async function storeTokens(tokens: Tokens | null): Promise<void> {
  await (tokens ? secretStorage.write(KEY, JSON.stringify(tokens)) : secretStorage.remove(KEY));
  listeners.forEach((listener) => listener());
}

export function onTokensChange(listener: () => void): void {
  listeners.add(listener);
}
