// Where the Network Information API exists, NetInfo listens to it alone and misses these events.
export function watchNetwork(listener: (isOnline: boolean) => void): () => void {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
