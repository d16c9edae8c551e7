import { viewHeads } from '@hub/domain/sync/merge';
import { isWritable } from '@hub/domain/sync/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WritableRecord } from '@/hooks/review/useResolution';
import { useRecordsToReview } from '@/hooks/training/useSync';
import type { LocalRecord } from '@/services/sync/localRecord';
import { goBack } from '@/utils/goBack';
import { Button } from '../ui/Button';
import { PageHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { ConflictCard } from './ConflictCard';
import { RefusedCard } from './RefusedCard';

const PAGE_SIZE = 20;

const isOwn = (record: LocalRecord): record is WritableRecord => isWritable(record.type);

export function ReviewScreen() {
  const { t } = useTranslation();
  const all: readonly LocalRecord[] = useRecordsToReview();
  const records = all.filter(isOwn);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const page = records.slice(0, limit);
  // A record can be both, and then has a card of each kind.
  const conflicts = page.filter(({ heads }) => viewHeads(heads).conflicts.length > 0);
  const refused = page.filter(({ refusal }) => refusal);
  return (
    <Screen>
      <PageHeader back overline={t('review.overline')} title={t('review.title')} />
      {records.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('review.empty.title')}
          message={t('review.empty.message')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      )}
      {conflicts.length > 0 && <Text tone="muted">{t('review.intro')}</Text>}
      {conflicts.map((record) => (
        <ConflictCard key={`${record.type}/${record.id}`} record={record} />
      ))}
      {refused.map((record) => (
        <RefusedCard key={`${record.type}/${record.id}`} record={record} />
      ))}
      {records.length > limit && (
        <Button variant="secondary" label={t('review.more')} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Screen>
  );
}
