import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorState } from './States';

const notLoaded = Object.assign(new Error('A chunk of the app did not load'), { code: 'screen_not_loaded' });

/**
 * A component whose code stays out of the first load. Unlike React.lazy it can try again after a
 * failure, and it skips Suspense, which holds content back for 300 ms once a fallback has shown.
 */
export function loadLater<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  placeholder: ReactNode = null,
) {
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => {
    loaded ??= await load();
  };

  function Later(props: Props) {
    const [state, setState] = useState<'loading' | 'ready' | 'failed'>(loaded ? 'ready' : 'loading');
    useEffect(() => {
      if (state !== 'loading') return;
      preload().then(
        () => setState('ready'),
        () => setState('failed'),
      );
    }, [state]);
    const Loaded = loaded;
    if (Loaded) return <Loaded {...props} />;
    return state === 'failed' ? (
      <ErrorState failure={notLoaded} onRetry={() => setState('loading')} />
    ) : (
      placeholder
    );
  }
  return Object.assign(Later, { preload });
}
