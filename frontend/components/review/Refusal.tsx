import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/shared/useAction';
import { retryRefused } from '@/hooks/training/useSync';
import type { LocalRecord } from '@/services/sync/localRecord';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Why the server refused a record, and a way to send it again. */
export function Refusal({ record: { type, id, refusal: code } }: { record: LocalRecord }) {
  const { t } = useTranslation();
  const retry = useAction(() => retryRefused({ type, id }));
  const general = t(`errors.codes.${code}`, { defaultValue: t('review.refused.reasons.unknown', { code }) });
  const reason = t(`review.refused.reasons.${code}`, { code, defaultValue: general });
  return (
    <>
      <Text>{t('review.refused.message', { reason })}</Text>
      <Button
        variant="tonal"
        icon="refresh"
        label={t('common.retry')}
        busy={retry.busy}
        onPress={retry.run}
      />
    </>
  );
}
