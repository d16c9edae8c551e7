import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props<Row> {
  title: string;
  rows: readonly Row[];
  describe(row: Row): string;
}

const FIRST_ROWS = 3;
const MORE_ROWS = 50;

/** Rows of the file under their numbers, a few at first. */
export function RowsCard<Row extends { row: number }>({ title, rows, describe }: Props<Row>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  if (rows.length === 0) return null;
  return (
    <Card title={title}>
      {rows.slice(0, shown).map((row, index) => (
        <View key={index}>
          <Text variant="caption">{t('transfer.row', { row: row.row })}</Text>
          <Text>{describe(row)}</Text>
        </View>
      ))}
      {rows.length > shown && (
        <Button variant="plain" label={t('transfer.more')} onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </Card>
  );
}
