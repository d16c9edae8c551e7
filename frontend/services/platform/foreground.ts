import { AppState } from 'react-native';

/** Calls back each time the app returns to the front. Returns a function that stops it. */
export function onReturnToApp(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
