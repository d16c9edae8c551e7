import { dailySeries } from '@hub/domain/progress/series';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors } from '@/constants/tokens';
import { useCardWidth } from '@/hooks/progress/useCardWidth';
import { useWording } from '@/hooks/progress/useWording';
import { useFormat } from '@/hooks/shared/useFormat';
import { ChartCard, type ChartScope } from './ChartCard';
import { AxisLabel } from './Plot';
import { TapArea } from './TapArea';

const SMALLEST_CELL = 18;
const GAP = 3;
const LEFT = 16;
const TOP = 20;
const HEAT_OPACITY = [1, 0.38, 0.68, 1];
const HEATS = [1, 2, 3] as const;

export function CalendarChart({ sessions, discipline, lastDate, weekStart }: ChartScope) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const width = useCardWidth() - LEFT;
  const weeks = Math.max(1, Math.floor(width / SMALLEST_CELL));
  const cell = width / weeks;
  const allDays = dailySeries(sessions, lastDate, weekStart, weeks);
  // A session dated tomorrow, after a flight west, keeps its cell.
  const end = allDays.reduce(
    (last, { from, heat }, index) => (from <= lastDate || heat > 0 ? index : last),
    0,
  );
  const days = allDays.slice(0, end + 1);
  const square = (index: number) => ({
    x: Math.floor(index / 7) * cell + GAP / 2,
    y: (index % 7) * cell + GAP / 2,
    width: cell - GAP,
    height: cell - GAP,
    rx: 3,
  });
  // A month is named over its first whole week, unless the name would run off the card.
  const opensMonth = (date: string, index: number) =>
    index % 7 === 0 && Number(date.slice(8)) <= 7 && index / 7 < weeks - 1;

  return (
    <ChartCard
      title={t('progress.chart.calendar')}
      legend={HEATS.map((heat) => ({
        label: t(`progress.chart.heat.${heat}`),
        tone: 'accent',
        opacity: HEAT_OPACITY[heat],
      }))}
      buckets={days}
      discipline={discipline}
      nameOf={({ from }) => format.date(from, 'day')}
      valueText={({ minutes }) => format.duration(minutes)}
      description={t('progress.chart.calendarSummary', {
        count: days.filter(({ heat }) => heat > 0).length,
        from: wording.date(days[0]?.from ?? lastDate),
        to: wording.date(lastDate),
      })}
    >
      {({ selected, onSelect, description }) => (
        <View>
          <View aria-hidden style={{ paddingLeft: LEFT, paddingTop: TOP }}>
            {allDays.map(
              ({ from }, index) =>
                opensMonth(from, index) && (
                  <AxisLabel key={from} top={0} left={LEFT + square(index).x}>
                    {format.date(from, 'month')}
                  </AxisLabel>
                ),
            )}
            {allDays.slice(0, 7).map(({ from }, index) => (
              <AxisLabel key={from} left={0} top={TOP + index * cell}>
                {format.date(from, 'weekdayLetter')}
              </AxisLabel>
            ))}
            <Svg width={width} height={7 * cell}>
              {days.map(({ from, heat }, index) => (
                <Rect
                  key={from}
                  {...square(index)}
                  fill={heat > 0 ? colors.accent : colors.track}
                  opacity={HEAT_OPACITY[heat]}
                />
              ))}
              <Rect {...square(selected)} fill="none" stroke={colors.text} strokeWidth={2} />
            </Svg>
          </View>
          <TapArea
            description={description}
            onTap={(x, y) =>
              onSelect(
                7 * Math.max(0, Math.floor((x - LEFT) / cell)) +
                  Math.max(0, Math.min(6, Math.floor((y - TOP) / cell))),
              )
            }
          />
        </View>
      )}
    </ChartCard>
  );
}
