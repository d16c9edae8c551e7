import type { LiveSession } from '@hub/domain/training/live/liveSession';
import { useLiveSession } from '@/hooks/live/useLiveSession';
import { useLiveTimer } from '@/hooks/live/useLiveTimer';
import { ForgottenSession } from './ForgottenSession';
import { LiveSetup } from './LiveSetup';
import { RunningSession } from './RunningSession';

function StartedSession({ live }: { live: LiveSession }) {
  const { timer, forgotten } = useLiveTimer(live);
  return forgotten ? <ForgottenSession live={live} /> : <RunningSession live={live} timer={timer} />;
}

export function LiveScreen() {
  const live = useLiveSession();
  return live ? <StartedSession key={live.id} live={live} /> : <LiveSetup />;
}
