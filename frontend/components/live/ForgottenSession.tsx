import { canCarryOn, type LiveSession } from '@hub/domain/training/live/liveSession';
import { playedRounds } from '@hub/domain/training/live/finish';
import { useTranslation } from 'react-i18next';
import { useClockReading } from '@/hooks/live/useClockReading';
import { useRealLengthForm } from '@/hooks/live/useFinishLive';
import { tapLive } from '@/hooks/live/liveActions';
import { useFormat } from '@/hooks/shared/useFormat';
import { MinutesField } from '../training/MinutesField';
import { Button } from '../ui/Button';
import { SubmitButton } from '../ui/FormScreen';
import { ModalHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { DiscardLiveButton } from './DiscardLiveButton';

const USUAL_MINUTES = [45, 60, 90, 120];

export function ForgottenSession({ live }: { live: LiveSession }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useRealLengthForm(live);
  const mayCarryOn = useClockReading((now) => canCarryOn(live, now));
  const roundCount = useClockReading((now) => playedRounds(live, now).length);
  const moment = (time: number) => format.moment(new Date(time).toISOString());
  return (
    <Screen
      header={<ModalHeader title={t('live.title')} closeIcon="chevron-down" />}
      dock={<SubmitButton form={form} label={t('live.finish')} />}
    >
      <Text variant="title" heading={2}>
        {t('live.forgotten.title')}
      </Text>
      <Text tone="muted">
        {t('live.forgotten.message', {
          started: moment(live.startedAt),
          lastTap: moment(live.lastTapAt),
          count: roundCount,
        })}
      </Text>
      <MinutesField
        label={t('live.forgotten.minutes')}
        presets={USUAL_MINUTES}
        {...form.field('durationMin')}
      />
      {mayCarryOn && (
        <Button
          variant="secondary"
          label={t('live.forgotten.carryOn')}
          onPress={() => tapLive({ kind: 'carry_on' })}
        />
      )}
      <DiscardLiveButton />
    </Screen>
  );
}
