import { usualTiming } from '@hub/domain/training/live/timing';
import { usualChoices } from '@hub/domain/training/usual';
import { DISCIPLINES, type Discipline } from '@hub/domain/training/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/hooks/account/useAccount';
import { startLive, tapLive } from '@/hooks/live/liveActions';
import { useLivePreferences } from '@/hooks/live/useLiveSession';
import { useToday } from '@/hooks/shared/useToday';
import { useCurrent } from '@/hooks/training/useLog';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/Choices';
import { ModalHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { TimingFields, useTimingForm } from './TimingFields';

export function LiveSetup() {
  const { t } = useTranslation();
  const own = useProfile().disciplines;
  const usual = usualChoices(useCurrent('session'), useToday(), own[0] ?? 'bjj').discipline;
  const [picked, setPicked] = useState<Discipline>();
  const discipline = picked ?? usual;
  const form = useTimingForm(useLivePreferences().timings[discipline] ?? usualTiming(discipline));

  function start(withRound: boolean) {
    if (!form.timing) return;
    startLive(discipline, form.timing);
    if (withRound) tapLive({ kind: 'next' });
  }

  return (
    <Screen
      header={<ModalHeader title={t('live.title')} />}
      dock={
        <>
          <Button
            variant="secondary"
            label={t('live.startWithoutRound')}
            disabled={!form.timing}
            onPress={() => start(false)}
          />
          <Button
            label={t('live.startRound', { round: 1 })}
            disabled={!form.timing}
            onPress={() => start(true)}
          />
        </>
      }
    >
      <TimingFields form={form} />
      <ChoiceChips<Discipline>
        label={t('live.discipline')}
        options={[...new Set([usual, ...own, ...DISCIPLINES])]}
        labelOf={(option) => t(`names.discipline.${option}`)}
        value={discipline}
        onChange={setPicked}
      />
    </Screen>
  );
}
