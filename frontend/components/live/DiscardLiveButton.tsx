import { useTranslation } from 'react-i18next';
import { discardLive } from '@/hooks/live/liveActions';
import { ConfirmButton } from '../ui/Confirm';

export function DiscardLiveButton() {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t('live.discard.button')}
      icon="trash-outline"
      onPress={discardLive}
      question={{
        title: t('live.discard.title'),
        message: t('live.discard.message'),
        confirmLabel: t('common.discard.confirm'),
      }}
    />
  );
}
