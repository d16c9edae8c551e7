import { periodFigures, type Figures } from '@hub/domain/progress/periods';
import type { LogSummary } from '@hub/domain/progress/summary';
import { toDayNumber, toPlainDate } from '@hub/domain/shared/calendar';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openHistory } from '@/hooks/progress/openHistory';
import { useCalendar } from '@/hooks/progress/useCalendar';
import type { Period } from '@/hooks/progress/usePeriod';
import { useFormat } from '@/hooks/shared/useFormat';
import { Text } from '../../ui/Text';
import { Change, FigureTile } from './FigureTile';

const LIFETIME = { range: 'all', stepsBack: 0, discipline: null } as const;

export function FigureGrid({ summary, period }: { summary: LogSummary; period: Period }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, weekStart } = useCalendar();
  const { figures, earlier, span, range, discipline } = period;
  const lifetime = useMemo(
    () => periodFigures(summary, LIFETIME, toDayNumber(today), weekStart).figures,
    [summary, today, weekStart],
  );

  const change = (name: keyof Figures, unit = 1) => (
    <Change by={earlier && (figures[name] - earlier[name]) / unit} />
  );
  const note = (text: string | false) => text && <Text variant="caption">{text}</Text>;
  const hasSessions = figures.sessions > 0;
  const showSessions = () =>
    openHistory(
      range === 'all'
        ? { discipline }
        : { from: toPlainDate(span.from), to: toPlainDate(span.to), discipline },
    );
  const showSparring = () => router.push('/sparring');

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <FigureTile
          id="hours"
          icon="time-outline"
          tone="accent"
          label={t('progress.figures.hours')}
          value={format.number(figures.minutes / 60)}
          change={change('minutes', 60)}
          note={note(hasSessions && format.duration(figures.minutes))}
          onPress={showSessions}
        />
        <FigureTile
          id="sessions"
          icon="calendar-outline"
          tone="second"
          label={t('progress.figures.sessions')}
          value={format.number(figures.sessions)}
          change={change('sessions')}
          note={note(
            figures.sessions > 1 &&
              t('progress.figures.each', { duration: format.duration(figures.minutes / figures.sessions) }),
          )}
          onPress={showSessions}
        />
      </View>
      <View className="flex-row gap-2">
        {period.showsSubs ? (
          <FigureTile
            id="subs"
            icon="swap-vertical"
            tone="warm"
            label={t('progress.figures.subs')}
            value={`${format.number(figures.subsFor)} : ${format.number(figures.subsAgainst)}`}
            change={
              earlier && (
                <>
                  {change('subsFor')}
                  {note(':')}
                  {change('subsAgainst')}
                </>
              )
            }
            note={
              <>
                {note(t('progress.rounds', { count: figures.rounds }))}
                {change('rounds')}
              </>
            }
            onPress={showSparring}
          />
        ) : (
          <FigureTile
            id="rounds"
            icon="stopwatch-outline"
            tone="warm"
            label={t('progress.figures.rounds')}
            value={format.number(figures.rounds)}
            change={change('rounds')}
            note={note(
              figures.rounds > 0 &&
                t('progress.figures.roundsEach', {
                  rounds: format.number(figures.rounds / figures.sessions),
                }),
            )}
            onPress={showSparring}
          />
        )}
        <FigureTile
          id="points"
          icon="trophy-outline"
          tone="accent"
          label={t('progress.figures.points')}
          value={`${range !== 'all' && figures.points > 0 ? '+' : ''}${format.number(figures.points)}`}
          change={change('points')}
          note={note(t('progress.figures.inAll', { total: format.number(lifetime.points) }))}
          onPress={() => router.push('/badges')}
        />
      </View>
    </View>
  );
}
