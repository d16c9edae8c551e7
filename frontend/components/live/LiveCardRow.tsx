import type { LiveSession } from '@hub/domain/training/live/liveSession';
import { secondsLeft, type Timer } from '@hub/domain/training/live/timer';
import { clockText } from '@hub/domain/training/live/timing';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClockReading } from '@/hooks/live/useClockReading';
import { useLiveTimer } from '@/hooks/live/useLiveTimer';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { usePhaseText } from './RoundClock';

function TimeLeft({ timer }: { timer: Timer }) {
  const left = useClockReading((now) => secondsLeft(timer, now));
  return (
    <Text variant="heading" tone="accent">
      {clockText(left)}
    </Text>
  );
}

export function LiveCardRow({ live }: { live: LiveSession }) {
  const { t } = useTranslation();
  const { timer, forgotten } = useLiveTimer(live);
  const phase = usePhaseText(timer);
  return (
    <ListRow
      icon="stopwatch-outline"
      className="border border-accent"
      title={t(forgotten ? 'live.card.forgotten' : 'live.card.running')}
      subtitle={forgotten ? t('live.card.forgottenHint') : phase}
      trailing={timer.phase === 'waiting' ? undefined : <TimeLeft timer={timer} />}
      onPress={() => router.push('/live')}
    />
  );
}
