import type { Bucket } from '@hub/domain/progress/series';
import type { PlainDate } from '@hub/domain/shared/calendar';
import type { Session } from '@hub/domain/training/logbook';
import type { Discipline } from '@hub/domain/training/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openHistory } from '@/hooks/progress/openHistory';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { Legend, type LegendEntry } from './Legend';

export interface ChartScope {
  /** Already narrowed to the discipline. */
  sessions: readonly Session[];
  discipline: Discipline | null;
  lastDate: PlainDate;
  weekStart: number;
}

export interface Selection {
  selected: number;
  onSelect(index: number): void;
  /** The chart's text alternative. */
  description: string;
}

interface Props<Item extends Bucket> {
  title: string;
  legend: readonly LegendEntry[];
  buckets: readonly Item[];
  discipline: Discipline | null;
  nameOf(bucket: Item): string;
  valueText(bucket: Item): string;
  /** By default it reads out every bucket. */
  description?: string;
  children(selection: Selection): ReactNode;
}

/** A chart over a readout of its chosen bucket. The arrows reach buckets that are too thin for a thumb. */
export function ChartCard<Item extends Bucket>({
  title,
  legend,
  buckets,
  discipline,
  nameOf,
  valueText,
  description,
  children,
}: Props<Item>) {
  const { t } = useTranslation();
  const [chosenFrom, setChosenFrom] = useState<PlainDate>();
  const chosen = buckets.findIndex(({ from }) => from === chosenFrom);
  const selected = chosen >= 0 ? chosen : buckets.length - 1;
  const bucket = buckets[selected];
  if (!bucket) return null;

  const onSelect = (index: number) =>
    setChosenFrom(buckets[Math.max(0, Math.min(index, buckets.length - 1))]?.from);
  const textOf = (item: Item) => (item.sessions > 0 ? valueText(item) : t('progress.chart.noTraining'));
  const values = description ?? buckets.map((item) => `${nameOf(item)}: ${textOf(item)}`).join('; ');
  const readout = (
    <>
      <Text variant="caption" className="text-center">
        {nameOf(bucket)}
        {bucket.sessions > 0 && (
          <>
            {' · '}
            <Text variant="caption" tone="accent" className="underline">
              {t('progress.sessions', { count: bucket.sessions })}
            </Text>
          </>
        )}
      </Text>
      <Text variant="strong" className="text-center">
        {textOf(bucket)}
      </Text>
    </>
  );
  return (
    <Card role="group" aria-label={title} title={title} aside={<Legend entries={legend} />} className="pb-2">
      {children({ selected, onSelect, description: `${title}. ${values}` })}
      <View className="-mx-2 -mt-1 flex-row items-center rounded bg-raised">
        <IconButton
          icon="chevron-back"
          label={t('progress.chart.earlier', { title })}
          disabled={selected === 0}
          onPress={() => onSelect(selected - 1)}
        />
        <View aria-live="polite" className="min-h-[52px] flex-1 justify-center py-1">
          {bucket.sessions > 0 ? (
            <Touchable
              role="link"
              onPress={() => openHistory({ from: bucket.from, to: bucket.to, discipline })}
              className="justify-center"
            >
              {readout}
            </Touchable>
          ) : (
            readout
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('progress.chart.later', { title })}
          disabled={selected === buckets.length - 1}
          onPress={() => onSelect(selected + 1)}
        />
      </View>
    </Card>
  );
}
