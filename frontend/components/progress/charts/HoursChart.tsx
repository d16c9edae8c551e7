import { weeklySeries, type WeekBucket } from '@hub/domain/progress/series';
import { useTranslation } from 'react-i18next';
import { useWording } from '@/hooks/progress/useWording';
import { useFormat } from '@/hooks/shared/useFormat';
import { ChartCard, type ChartScope } from './ChartCard';
import { Bars } from './Marks';
import { Plot } from './Plot';

export const CHART_WEEKS = 12;

const SERIES = [
  { key: 'gi', tone: 'accent', name: 'names.giType.gi' },
  { key: 'nogi', tone: 'second', name: 'names.giType.nogi' },
  { key: 'other', tone: 'muted', name: 'progress.chart.other' },
] as const;

const totalOf = ({ minutes }: WeekBucket) => minutes.gi + minutes.nogi + minutes.other;

export function HoursChart({ sessions, discipline, lastDate, weekStart }: ChartScope) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const weeks = weeklySeries(sessions, lastDate, weekStart, CHART_WEEKS);
  // With no gi or no-gi to set it apart from, "other" is simply the training.
  const isSplit = weeks.some(({ minutes }) => minutes.gi + minutes.nogi > 0);
  const named = SERIES.filter(({ key }) => isSplit && weeks.some(({ minutes }) => minutes[key] > 0));

  function valueText(week: WeekBucket) {
    const parts = named
      .filter(({ key }) => week.minutes[key] > 0)
      .map(({ key, name }) =>
        t('progress.chart.part', { name: t(name), hours: wording.hours(week.minutes[key]) }),
      );
    const total = t('progress.hours', { hours: wording.hours(totalOf(week)) });
    return (parts.length === 1 ? parts : [total, ...parts]).join(' · ');
  }

  return (
    <ChartCard
      title={t('progress.chart.hours')}
      legend={named.map(({ name, tone }) => ({ label: t(name), tone }))}
      buckets={weeks}
      discipline={discipline}
      nameOf={({ from, to }) => wording.span(from, to)}
      valueText={valueText}
    >
      {(selection) => (
        <Plot
          {...selection}
          labels={weeks.map(({ from }) => format.date(from, 'short'))}
          highest={Math.max(...weeks.map(totalOf)) / 60}
        >
          {(frame) => (
            <Bars
              frame={frame}
              buckets={weeks.map(({ minutes }) => [
                SERIES.map(({ key, tone }) => ({
                  value: minutes[key] / 60,
                  tone: isSplit ? tone : 'accent',
                })),
              ])}
            />
          )}
        </Plot>
      )}
    </ChartCard>
  );
}
