import { weeklySeries } from '@hub/domain/progress/series';
import { useTranslation } from 'react-i18next';
import { useWording } from '@/hooks/progress/useWording';
import { useFormat } from '@/hooks/shared/useFormat';
import { ChartCard, type ChartScope } from './ChartCard';
import { CHART_WEEKS } from './HoursChart';
import { Bars, Line } from './Marks';
import { Plot } from './Plot';

export function LoadChart({ sessions, discipline, lastDate, weekStart }: ChartScope) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const weeks = weeklySeries(sessions, lastDate, weekStart, CHART_WEEKS);
  const hasMean = weeks.some(({ baseline }) => baseline !== null);
  return (
    <ChartCard
      title={t('progress.chart.load')}
      legend={[
        { label: t('progress.chart.loadUnit'), tone: 'second' },
        ...(hasMean ? [{ label: t('progress.chart.mean'), tone: 'warm', mark: 'line' } as const] : []),
      ]}
      buckets={weeks}
      discipline={discipline}
      nameOf={({ from, to }) => wording.span(from, to)}
      valueText={({ load, baseline }) =>
        baseline === null
          ? t('progress.chart.loadValue', { load: format.number(load) })
          : t('progress.chart.loadAgainstMean', {
              load: format.number(load),
              mean: format.number(baseline, 0),
            })
      }
    >
      {(selection) => (
        <Plot
          {...selection}
          labels={weeks.map(({ from }) => format.date(from, 'short'))}
          highest={Math.max(...weeks.map(({ load, baseline }) => Math.max(load, baseline ?? 0)))}
          finestStep={100}
        >
          {(frame) => (
            <>
              <Bars frame={frame} buckets={weeks.map(({ load }) => [[{ value: load, tone: 'second' }]])} />
              <Line frame={frame} values={weeks.map(({ baseline }) => baseline)} tone="warm" />
            </>
          )}
        </Plot>
      )}
    </ChartCard>
  );
}
