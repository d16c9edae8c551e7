import type { ImportReceipt } from '@hub/domain/transfer/undoImport';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/hooks/training/useLog';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/Confirm';
import { Text } from '../ui/Text';

export function LastImport({ receipt, onUndo }: { receipt: ImportReceipt; onUndo(): void }) {
  const { t } = useTranslation();
  const sessions = useRecords('session');
  const count = receipt.sessionIds.filter((id) => sessions.has(id)).length;
  return (
    <Card title={t('transfer.last')}>
      <Text variant="heading" role="status">
        {t('transfer.imported', { count })}
      </Text>
      <Text variant="caption">{receipt.fileName}</Text>
      <Button variant="tonal" label={t('transfer.seeHistory')} onPress={() => router.push('/history')} />
      <ConfirmButton
        variant="danger"
        label={t('transfer.undo.action')}
        question={{
          title: t('transfer.undo.title'),
          message: t('transfer.undo.message'),
          confirmLabel: t('transfer.undo.confirm'),
        }}
        onPress={onUndo}
      />
    </Card>
  );
}
