import { monthlySeries } from '@hub/domain/progress/series';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/shared/useFormat';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { ChartCard, type ChartScope } from './ChartCard';
import { Bars } from './Marks';
import { Plot } from './Plot';

const MONTHS = 6;

export function SubsChart({ sessions, discipline, lastDate }: ChartScope) {
  const { t } = useTranslation();
  const format = useFormat();
  const months = monthlySeries(sessions, lastDate, MONTHS);
  if (months.every(({ subsFor, subsAgainst }) => subsFor + subsAgainst === 0)) {
    return (
      <Card title={t('progress.chart.subs')}>
        <Text variant="caption">{t('progress.chart.noSubs')}</Text>
      </Card>
    );
  }
  return (
    <ChartCard
      title={t('progress.chart.subs')}
      legend={[
        { label: t('progress.chart.for'), tone: 'accent' },
        { label: t('progress.chart.against'), tone: 'warm' },
      ]}
      buckets={months}
      discipline={discipline}
      nameOf={({ from }) => format.date(from, 'monthYear')}
      valueText={({ subsFor, subsAgainst }) =>
        t('progress.chart.forAgainst', {
          subsFor: format.number(subsFor),
          subsAgainst: format.number(subsAgainst),
        })
      }
    >
      {(selection) => (
        <Plot
          {...selection}
          labels={months.map(({ from }) => format.date(from, 'month'))}
          highest={Math.max(...months.flatMap(({ subsFor, subsAgainst }) => [subsFor, subsAgainst]))}
        >
          {(frame) => (
            <Bars
              frame={frame}
              buckets={months.map(({ subsFor, subsAgainst }) => [
                [{ value: subsFor, tone: 'accent' }],
                [{ value: subsAgainst, tone: 'warm' }],
              ])}
            />
          )}
        </Plot>
      )}
    </ChartCard>
  );
}
