import {
  firstDayOfWeek,
  firstOfMonth,
  lastOfMonth,
  toDayNumber,
  toPlainDate,
  type PlainDate,
} from '@hub/domain/shared/calendar';
import type { Session } from '@hub/domain/training/logbook';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarPage } from '@/hooks/history/useSessionSearch';
import { useFormat } from '@/hooks/shared/useFormat';
import { useToday } from '@/hooks/shared/useToday';
import { useCurrent, useWeekStart } from '@/hooks/training/useLog';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CalendarDay } from './CalendarDay';

function weeksOf(month: PlainDate, weekStart: number): PlainDate[][] {
  const first = firstDayOfWeek(toDayNumber(month), weekStart);
  const count = Math.ceil((toDayNumber(lastOfMonth(month)) - first + 1) / 7);
  return Array.from({ length: count }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => toPlainDate(first + 7 * week + day)),
  );
}

interface Props {
  page: CalendarPage;
  onChange(page: CalendarPage): void;
  /** The month's sessions. */
  sessions: readonly Session[];
}

export function MonthCalendar({ page: { month, day }, onChange, sessions }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const weeks = weeksOf(month, useWeekStart());
  const log = useCurrent('session');
  const known = [today, log[0]?.date ?? today, log.at(-1)?.date ?? today].map((date) => firstOfMonth(date));
  const earliest = known.reduce((a, b) => (a < b ? a : b));
  const latest = known.reduce((a, b) => (a > b ? a : b));

  const turn = (months: number) => {
    const wanted = firstOfMonth(month, months);
    return {
      disabled: months < 0 ? month <= earliest : month >= latest,
      onPress: () => onChange({ month: wanted < earliest ? earliest : wanted > latest ? latest : wanted }),
    };
  };
  return (
    // Seven 44-point days need more than the gutters leave on a small phone.
    <View className="-mx-2.5">
      <View className="flex-row items-center">
        <IconButton icon="play-back-outline" label={t('history.calendar.previousYear')} {...turn(-12)} />
        <IconButton icon="chevron-back" label={t('history.calendar.previousMonth')} {...turn(-1)} />
        <Text variant="row" heading={2} className="flex-1 text-center">
          {format.date(month, 'monthYear')}
        </Text>
        <IconButton icon="chevron-forward" label={t('history.calendar.nextMonth')} {...turn(1)} />
        <IconButton icon="play-forward-outline" label={t('history.calendar.nextYear')} {...turn(12)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map((date) => (
          <Text key={date} variant="tab" tone="muted" className="flex-1 text-center">
            {format.date(date, 'weekdayShort')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) =>
            firstOfMonth(date) === month ? (
              <CalendarDay
                key={date}
                date={date}
                sessions={sessions.filter((session) => session.date === date)}
                isToday={date === today}
                isPicked={date === day}
                onPress={() => onChange({ month, day: date === day ? undefined : date })}
              />
            ) : (
              <View key={date} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
