import { useTranslation } from 'react-i18next';
import type { Tally } from '@/hooks/history/monthRows';
import { useFormat } from '@/hooks/shared/useFormat';
import { Text, type TextVariant } from '../ui/Text';

export function TallyText({ tally, variant }: { tally: Tally; variant: TextVariant }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Text variant={variant}>
      {t('history.totals', { count: tally.count, hours: format.number(tally.minutes / 60) })}
    </Text>
  );
}
