import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/shared/useFormat';
import { syncStateOf } from '@/hooks/training/useSync';
import type { LocalRecord } from '@/services/sync/localRecord';
import { Refusal } from '../review/Refusal';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SyncMark } from './SyncMark';

/** Where a session is stored, and what to do when that needs the athlete. */
export function SyncPanel({ record, changedAt }: { record: LocalRecord; changedAt: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const state = syncStateOf(record);
  return (
    <Card>
      <SyncMark state={state} />
      {state === 'refused' ? <Refusal record={record} /> : <Text>{t(`history.session.state.${state}`)}</Text>}
      {state === 'conflict' && (
        <Button
          variant="danger"
          label={t('history.session.compare')}
          onPress={() => router.push('/review')}
        />
      )}
      <Text variant="caption">
        {t('history.session.lastChanged', { moment: format.moment(changedAt, 'medium') })}
      </Text>
    </Card>
  );
}
