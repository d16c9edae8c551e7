import { currentRank } from '@hub/domain/progress/rank';
import type { LogSummary } from '@hub/domain/progress/summary';
import { isStriking } from '@hub/domain/training/vocabulary';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/hooks/account/useAccount';
import { usePeriod } from '@/hooks/progress/usePeriod';
import { useFormat } from '@/hooks/shared/useFormat';
import { retryLoadingLog, useIsLogLoaded, useLogFailure, useLogSummary } from '@/hooks/training/useLog';
import { useHasWholeLog } from '@/hooks/training/useSync';
import { LiveCard } from '../live/LiveCard';
import { LogNotices } from '../training/LogNotices';
import { PageHeader } from '../ui/Headers';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { loadLater } from '../ui/loadLater';
import { Screen } from '../ui/Screen';
import { ErrorState, LoadingState } from '../ui/States';
import { Touchable } from '../ui/Touchable';
import { FigureGrid } from './top/FigureGrid';
import { LastSessionCard } from './top/LastSessionCard';
import { PeriodPicker } from './top/PeriodPicker';
import { StreakCard } from './top/StreakCard';
import { WelcomeCard } from './top/WelcomeCard';

const Insights = loadLater(async () => (await import('./Insights')).Insights);

function TrainHeader({ summary }: { summary: LogSummary | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useProfile();
  const rank = currentRank(profile, summary?.latestPromotion ?? null);
  // A boxer who left the belt at its default is not a white belt.
  const isUnranked = rank.belt === 'white' && rank.stripes === 0 && profile.disciplines.every(isStriking);
  const arts = profile.disciplines.map((discipline) => t(`names.discipline.${discipline}`));
  return (
    <PageHeader
      overline={isUnranked ? arts.join(' · ') : format.rank(rank)}
      title={t('progress.title')}
      actions={
        <>
          <IconButton
            icon="time-outline"
            label={t('progress.history')}
            onPress={() => router.push('/history')}
          />
          <IconButton
            icon="settings-outline"
            label={t('account.settings.title')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
    />
  );
}

/** Everything down to the last session is drawn from the summary alone. */
function Dashboard({ summary, hasScrolled }: { summary: LogSummary; hasScrolled: boolean }) {
  const period = usePeriod(summary);
  const showsInsights = useDeferredValue(useIsLogLoaded(), false);
  return (
    <>
      <StreakCard summary={summary} />
      {summary.lastSession ? <PeriodPicker summary={summary} period={period} /> : <WelcomeCard />}
      <FigureGrid summary={summary} period={period} />
      {summary.lastSession && <LastSessionCard session={summary.lastSession} />}
      {showsInsights && (
        <Insights
          discipline={period.discipline}
          lastDate={period.lastDate}
          showsSubs={period.showsSubs}
          inAHurry={hasScrolled}
        />
      )}
    </>
  );
}

export function TrainScreen() {
  const { t } = useTranslation();
  const summary = useLogSummary();
  const failure = useLogFailure();
  const hasWholeLog = useHasWholeLog();
  const [hasScrolled, setScrolled] = useState(false);
  // On a new device an empty log may only mean that it has not arrived yet.
  const isKnown = summary && (hasWholeLog || summary.lastSession);
  return (
    <Screen
      inTabs
      scrollProps={hasScrolled ? undefined : { onScroll: () => setScrolled(true), scrollEventThrottle: 100 }}
      floating={
        <Touchable
          aria-label={t('training.logSession')}
          onPress={() => router.push('/log')}
          className="h-14 w-14 items-center justify-center rounded-md border-2 border-page bg-accent"
        >
          <Icon name="add" size={30} tone="page" />
        </Touchable>
      }
    >
      <TrainHeader summary={summary} />
      <LiveCard />
      <LogNotices />
      {failure ? (
        <ErrorState failure={failure} onRetry={retryLoadingLog} />
      ) : isKnown ? (
        <Dashboard summary={summary} hasScrolled={hasScrolled} />
      ) : (
        <LoadingState label={summary ? t('progress.welcome.fetching') : undefined} />
      )}
    </Screen>
  );
}
