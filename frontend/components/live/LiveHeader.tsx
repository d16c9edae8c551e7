import type { LiveSession } from '@hub/domain/training/live/liveSession';
import { clockText } from '@hub/domain/training/live/timing';
import { useTranslation } from 'react-i18next';
import { useClockReading } from '@/hooks/live/useClockReading';
import { ModalHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';

export function LiveHeader({ live, onOptions }: { live: LiveSession; onOptions(): void }) {
  const { t } = useTranslation();
  const seconds = useClockReading((now) => Math.max(0, Math.floor((now - live.startedAt) / 1_000)));
  return (
    <ModalHeader
      title={t('live.onTheMat', { time: clockText(seconds) })}
      closeIcon="chevron-down"
      action={<IconButton icon="options-outline" label={t('live.options')} onPress={onOptions} />}
    />
  );
}
