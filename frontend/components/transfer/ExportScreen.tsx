import { useTranslation } from 'react-i18next';
import { useCurrent } from '@/hooks/training/useLog';
import { useExport } from '@/hooks/transfer/useExport';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PageHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export function ExportScreen() {
  const { t } = useTranslation();
  const count = useCurrent('session').length;
  const { csv, json } = useExport();
  return (
    <Screen header={<PageHeader back overline={t('transfer.overline')} title={t('transfer.export.title')} />}>
      <Text tone="muted">{t('transfer.export.holds', { count })}</Text>
      <Card title={t('transfer.export.csvTitle')}>
        <Text>{t('transfer.export.csvAbout')}</Text>
        <Button
          icon="download-outline"
          label={t('transfer.export.csv')}
          disabled={count === 0}
          busy={csv.busy}
          onPress={() => csv.run()}
        />
      </Card>
      <Card title={t('transfer.export.jsonTitle')}>
        <Text>{t('transfer.export.jsonAbout')}</Text>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('transfer.export.json')}
          busy={json.busy}
          onPress={() => json.run()}
        />
      </Card>
    </Screen>
  );
}
