import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { USUAL_SPARRING_DAYS, useRecentSparring } from '@/hooks/progress/useRecentSparring';
import { useShowsSubs } from '@/hooks/progress/useShowsSubs';
import { useFormat } from '@/hooks/shared/useFormat';
import { useToday } from '@/hooks/shared/useToday';
import { useCurrent, useLogSummary } from '@/hooks/training/useLog';
import { Card } from '../../ui/Card';
import { PageHeader } from '../../ui/Headers';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { EmptyState } from '../../ui/States';
import { Text, type TextTone } from '../../ui/Text';
import { RateChart } from '../charts/RateChart';
import { PartnerList } from './PartnerList';
import { SubsRanking } from './SubsRanking';

const WINDOWS = [30, USUAL_SPARRING_DAYS, 365, null];

function Total({ label, value, tone }: { label: string; value: number; tone?: TextTone }) {
  const format = useFormat();
  return (
    <View className="grow">
      <Text variant="figure" tone={tone}>
        {format.number(value)}
      </Text>
      <Text variant="label">{label}</Text>
    </View>
  );
}

export function SparringScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const sessions = useCurrent('session');
  const showsSubs = useShowsSubs(useLogSummary()?.disciplines ?? []);
  const [days, setDays] = useState<number | null>(USUAL_SPARRING_DAYS);
  const { sparring, from } = useRecentSparring(sessions, days);
  return (
    <Screen>
      <PageHeader back overline={t('progress.sparring.overline')} title={t('progress.sparring.title')} />
      <Segmented
        hideLabel
        label={t('progress.sparring.window')}
        options={WINDOWS}
        labelOf={(count) => (count ? t('progress.sparring.lastDays', { count }) : t('common.all'))}
        value={days}
        onChange={setDays}
      />
      {sparring.rounds === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t('progress.sparring.empty')}
          message={t('progress.sparring.emptyMessage')}
          action={{ label: t('training.logSession'), onPress: () => router.push('/log') }}
        />
      ) : (
        <>
          <Card className="flex-row flex-wrap">
            <Total label={t('progress.figures.rounds')} value={sparring.rounds} />
            {showsSubs ? (
              <>
                <Total label={t('progress.chart.for')} value={sparring.subsFor} tone="accent" />
                <Total label={t('progress.chart.against')} value={sparring.subsAgainst} tone="warm" />
              </>
            ) : (
              <Total label={t('progress.sparring.partners')} value={sparring.partners.length} tone="second" />
            )}
          </Card>
          {showsSubs && (
            <>
              <RateChart sessions={sessions} lastDate={today} />
              <SubsRanking side="finishes" counts={sparring.finishes} evidence={{ from }} />
              <SubsRanking side="caughtBy" counts={sparring.caughtBy} evidence={{ from }} />
            </>
          )}
          <PartnerList partners={sparring.partners} from={from} showsSubs={showsSubs} />
        </>
      )}
    </Screen>
  );
}
