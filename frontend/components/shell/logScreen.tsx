import type { ComponentType } from 'react';
import { loadLater } from '../ui/loadLater';
import { WithLog } from './WithLog';

/** A route whose code loads on first use, and which waits for the log. */
export function logScreen(load: () => Promise<ComponentType>) {
  const Content = loadLater(load);
  function LogScreen() {
    return (
      <WithLog>
        <Content />
      </WithLog>
    );
  }
  return Object.assign(LogScreen, { preload: Content.preload });
}
