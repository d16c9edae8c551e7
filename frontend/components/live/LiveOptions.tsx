import type { Timing } from '@hub/domain/training/live/timing';
import { useTranslation } from 'react-i18next';
import { tapLive } from '@/hooks/live/liveActions';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { DiscardLiveButton } from './DiscardLiveButton';
import { TimingFields, useTimingForm } from './TimingFields';

export function LiveOptions({ timing, onClose }: { timing: Timing; onClose(): void }) {
  const { t } = useTranslation();
  const form = useTimingForm(timing);
  function apply() {
    if (form.timing) tapLive({ kind: 'timing', timing: form.timing });
    onClose();
  }
  return (
    <Sheet
      title={t('live.options')}
      onClose={onClose}
      dock={<Button label={t('common.done')} disabled={!form.timing} onPress={apply} />}
    >
      <TimingFields form={form} />
      <DiscardLiveButton />
    </Sheet>
  );
}
