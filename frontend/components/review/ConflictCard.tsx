import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { compareCopies, type Fact } from '@/hooks/review/compareCopies';
import { useRecordWords } from '@/hooks/review/useRecordWords';
import { copyName, useResolution, type Copy, type WritableRecord } from '@/hooks/review/useResolution';
import { useFormat } from '@/hooks/shared/useFormat';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DifferenceRow } from './DifferenceRow';

const HALF = 'grow basis-[40%]';

function CopyHeading({ copy, index }: { copy: Copy; index: number }) {
  const { t } = useTranslation();
  const moment = useFormat().moment(copy.updatedAt);
  return (
    <View className={`rounded bg-track p-2 ${HALF}`}>
      <Text variant="strong">{t('review.copy', { name: copyName(index) })}</Text>
      <Text variant="caption" tone={copy.deleted ? 'warm' : 'muted'}>
        {copy.deleted ? t('review.deletedAt', { moment }) : t('review.edited', { moment })}
      </Text>
      {index === 0 && (
        <Text variant="caption" tone="accent">
          {t('review.inUse')}
        </Text>
      )}
    </View>
  );
}

function SharedFacts({ title, facts }: { title: string; facts: Fact[] }) {
  return (
    <View className="gap-1.5">
      <Text variant="label" heading={3}>
        {title}
      </Text>
      {facts.map(({ label, lines }) => (
        <View key={label} className="flex-row gap-2">
          <Text tone="muted" className="w-1/3">
            {label}
          </Text>
          <Text selectable className="flex-1">
            {lines.join('\n')}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ConflictCard({ record }: { record: WritableRecord }) {
  const { t } = useTranslation();
  const wordsFor = useRecordWords();
  const { copies, keep, busy, canKeepAll } = useResolution(record);
  const living = copies.flatMap((copy, index) =>
    copy.deleted ? [] : [{ name: copyName(index), ...wordsFor(record.type, copy) }],
  );
  const names = living.map(({ name }) => name);
  const { differences, shared } = compareCopies(living.map(({ facts }) => facts));
  return (
    <Card role="group" aria-label={living[0]?.title}>
      <Text variant="label" tone="warm">
        {`${t(`review.types.${record.type}`)} · ${t('sync.state.conflict')}`}
      </Text>
      <Text variant="row" heading={2} className="-mt-2">
        {living[0]?.title}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {copies.map((copy, index) => (
          <CopyHeading key={copy.editId} copy={copy} index={index} />
        ))}
      </View>
      {differences.map((difference) => (
        <DifferenceRow key={difference.label} difference={difference} names={names} />
      ))}
      {shared.length > 0 && (
        <SharedFacts
          title={living.length > 1 ? t('review.same') : t('review.copy', { name: names[0] })}
          facts={shared}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {copies.map((copy, index) => (
          <Button
            key={copy.editId}
            variant={copy.deleted ? 'danger' : 'tonal'}
            label={copy.deleted ? t('review.keepDeleted') : t('review.keep', { name: copyName(index) })}
            disabled={busy}
            onPress={() => keep(copy)}
            className={HALF}
          />
        ))}
        {canKeepAll && (
          <Button
            variant="tonal"
            label={copies.length === 2 ? t('review.keepBoth') : t('review.keepAll', { count: copies.length })}
            disabled={busy}
            onPress={() => keep('all')}
            className={HALF}
          />
        )}
      </View>
    </Card>
  );
}
