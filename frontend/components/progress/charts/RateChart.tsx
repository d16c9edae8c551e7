import { monthlySeries, type MonthBucket } from '@hub/domain/progress/series';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/shared/useFormat';
import { ChartCard, type ChartScope } from './ChartCard';
import { Line } from './Marks';
import { Plot } from './Plot';

const MONTHS = 12;

export function RateChart({ sessions, lastDate }: Pick<ChartScope, 'sessions' | 'lastDate'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const months = monthlySeries(sessions, lastDate, MONTHS);
  const ratesOf = (side: 'subsFor' | 'subsAgainst') =>
    months.map((month) => (month.rounds > 0 ? month[side] / month.rounds : null));
  const [landed, conceded] = [ratesOf('subsFor'), ratesOf('subsAgainst')];
  const valueText = ({ rounds, subsFor, subsAgainst }: MonthBucket) =>
    rounds === 0
      ? t('progress.chart.noRounds')
      : t('progress.chart.forAgainst', {
          subsFor: format.number(subsFor / rounds, 2),
          subsAgainst: format.number(subsAgainst / rounds, 2),
        });
  return (
    <ChartCard
      title={t('progress.chart.rate')}
      legend={[
        { label: t('progress.chart.for'), tone: 'accent', mark: 'line' },
        { label: t('progress.chart.against'), tone: 'warm', mark: 'dashes' },
      ]}
      buckets={months}
      discipline={null}
      nameOf={({ from }) => format.date(from, 'monthYear')}
      valueText={valueText}
    >
      {(selection) => (
        <Plot
          {...selection}
          labels={months.map(({ from }) => format.date(from, 'month'))}
          highest={Math.max(...[...landed, ...conceded].map((rate) => rate ?? 0))}
          finestStep={0.1}
        >
          {(frame) => (
            <>
              <Line frame={frame} values={conceded} tone="warm" dashed />
              <Line frame={frame} values={landed} tone="accent" />
            </>
          )}
        </Plot>
      )}
    </ChartCard>
  );
}
