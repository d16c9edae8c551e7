import type { LogSummary } from '@hub/domain/progress/summary';
import type { WeekDay } from '@hub/domain/progress/week';
import { toPlainDate } from '@hub/domain/shared/calendar';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStreaks } from '@/hooks/progress/useStreaks';
import { useFormat } from '@/hooks/shared/useFormat';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const DISCS = {
  trained: 'bg-accent',
  rest: 'bg-second/15',
  missed: 'bg-track',
  open: 'bg-track',
  ahead: 'border border-track',
};

function DayDisc({ day, state, isToday }: WeekDay & { isToday: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const date = toPlainDate(day);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`progress.streak.day.${state}`, { date: format.date(date, 'day') })}
      className="items-center gap-0.5"
    >
      <Text variant="caption" tone={isToday ? 'text' : 'muted'}>
        {format.date(date, 'weekdayLetter')}
      </Text>
      <View className={`rounded-full border-2 p-px ${isToday ? 'border-text' : 'border-transparent'}`}>
        <View className={`h-[30px] w-[30px] items-center justify-center rounded-full ${DISCS[state]}`}>
          {state === 'trained' && <Icon name="checkmark" size={16} tone="page" />}
          {state === 'rest' && <Icon name="moon" size={14} tone="second" />}
        </View>
      </View>
    </View>
  );
}

export const StreakCard = memo(function StreakCard({ summary }: { summary: LogSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, streak, days, freeRest, weekly, weeklyTarget: target } = useStreaks(summary);

  function restLine() {
    if (freeRest === null) return t('progress.streak.start');
    if (freeRest === today) return t('progress.streak.restToday');
    if (freeRest === today + 1) return t('progress.streak.restTomorrow');
    return t('progress.streak.restOn', { day: format.date(toPlainDate(freeRest), 'weekday') });
  }

  const value = weekly.sessionsThisWeek;
  return (
    <View className="rounded-md bg-card px-4 pt-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label" heading={2}>
            {t('progress.streak.title')}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="hero" testID="streak">
              {format.number(streak.current)}
            </Text>
            <Text variant="label">
              {t('progress.streak.unit', { count: streak.current, best: streak.best })}
            </Text>
          </View>
        </View>
        <Icon
          name={streak.current > 0 ? 'flame' : 'flame-outline'}
          size={44}
          tone={streak.current > 0 ? 'warm' : 'muted'}
        />
      </View>
      <View className="flex-row justify-between">
        {days.map((day) => (
          <DayDisc key={day.day} {...day} isToday={day.day === today} />
        ))}
      </View>
      <Text variant="caption" className="py-2">
        {restLine()}
      </Text>
      <Touchable
        role="link"
        onPress={() => router.push('/goals')}
        className="flex-row items-center gap-1 border-t border-track py-1"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong">{t('progress.streak.weeks', { count: weekly.current })}</Text>
          <Text variant="caption" tone={value >= target ? 'accent' : 'muted'}>
            {t(value > target ? 'progress.streak.targetMet' : 'progress.streak.thisWeek', { value, target })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={14} />
      </Touchable>
    </View>
  );
});
