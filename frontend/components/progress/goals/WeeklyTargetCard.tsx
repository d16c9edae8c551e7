import type { LogSummary } from '@hub/domain/progress/summary';
import { MAX_WEEKLY_TARGET } from '@hub/domain/progress/vocabulary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStreaks } from '@/hooks/progress/useStreaks';
import { useAction } from '@/hooks/shared/useAction';
import { changeTrainingSettings } from '@/hooks/training/useLog';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

export function WeeklyTargetCard({ summary }: { summary: LogSummary }) {
  const { t } = useTranslation();
  const { weekly, weeklyTarget: target } = useStreaks(summary);
  const setTarget = useAction((weeklyTarget: number) => changeTrainingSettings({ weeklyTarget })).run;
  return (
    <Card title={t('progress.goals.weekly.title')}>
      <View className="flex-row items-center gap-2">
        <Text variant="heading" aria-live="polite" className="flex-1">
          {t('progress.goals.weekly.sessions', { count: target })}
        </Text>
        <IconButton
          icon="remove"
          tone="text"
          className="bg-track"
          label={t('progress.goals.weekly.fewer')}
          disabled={target <= 1}
          onPress={() => setTarget(target - 1)}
        />
        <IconButton
          icon="add"
          tone="text"
          className="bg-track"
          label={t('progress.goals.weekly.more')}
          disabled={target >= MAX_WEEKLY_TARGET}
          onPress={() => setTarget(target + 1)}
        />
      </View>
      <View className="gap-1.5">
        <ProgressBar share={weekly.sessionsThisWeek / target} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">
            {t('progress.streak.thisWeek', { value: weekly.sessionsThisWeek, target })}
          </Text>
          <Text variant="caption">
            {t('progress.streak.weeks', { count: weekly.current })} ·{' '}
            {t('progress.goals.weekly.best', { best: weekly.best })}
          </Text>
        </View>
      </View>
    </Card>
  );
}
