import { viewHeads } from '@hub/domain/sync/merge';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecordWords } from '@/hooks/review/useRecordWords';
import type { WritableRecord } from '@/hooks/review/useResolution';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Refusal } from './Refusal';

export function RefusedCard({ record }: { record: WritableRecord }) {
  const { t } = useTranslation();
  const { title } = useRecordWords()(record.type, viewHeads(record.heads).current);
  return (
    <Card role="group" aria-label={title}>
      <Text variant="label" tone="warm">
        {`${t(`review.types.${record.type}`)} · ${t('sync.state.refused')}`}
      </Text>
      <Text variant="row" heading={2} className="-mt-2">
        {title}
      </Text>
      <Refusal record={record} />
      {record.type === 'session' && (
        <Button
          variant="plain"
          label={t('review.refused.open')}
          onPress={() => router.push(`/session/${record.id}`)}
        />
      )}
    </Card>
  );
}
