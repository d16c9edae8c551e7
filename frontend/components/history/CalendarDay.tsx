import type { PlainDate } from '@hub/domain/shared/calendar';
import type { Session } from '@hub/domain/training/logbook';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/shared/useFormat';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MOST_DOTS = 3;

interface Props {
  date: PlainDate;
  sessions: readonly Session[];
  isToday: boolean;
  isPicked: boolean;
  onPress(): void;
}

/** A day's number over one dot for each of its sessions. */
export function CalendarDay({ date, sessions, isToday, isPicked, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const trained = sessions.length > 0;
  const ground = isPicked ? 'bg-accent' : trained ? 'bg-track' : 'bg-card';
  return (
    <Touchable
      aria-label={t('history.calendar.day', { date: format.date(date, 'long'), count: sessions.length })}
      aria-expanded={isPicked}
      onPress={() => onPress()}
      className="flex-1 p-0.5"
    >
      <View
        className={`min-h-[42px] items-center justify-center gap-0.5 rounded border ${ground} ${isToday ? 'border-text' : 'border-transparent'}`}
      >
        <Text variant={trained ? 'strong' : 'body'} tone={isPicked ? 'page' : trained ? 'text' : 'muted'}>
          {Number(date.slice(8))}
        </Text>
        <View className="h-1.5 flex-row gap-0.5">
          {sessions.slice(0, MOST_DOTS).map(({ id, giType }) => (
            <View
              key={id}
              className={`h-1.5 w-1.5 rounded-full ${isPicked ? 'bg-page' : giType === 'nogi' ? 'bg-second' : 'bg-accent'}`}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}
