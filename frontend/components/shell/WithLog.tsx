import type { ReactNode } from 'react';
import { retryLoadingLog, useIsLogLoaded, useLogFailure } from '@/hooks/training/useLog';
import { ErrorState, LoadingState } from '../ui/States';

/** Renders its children once the whole log and the device's own state are in memory. */
export function WithLog({ children }: { children: ReactNode }) {
  const isLoaded = useIsLogLoaded();
  const failure = useLogFailure();
  if (isLoaded) return children;
  return failure ? <ErrorState failure={failure} onRetry={retryLoadingLog} /> : <LoadingState />;
}
