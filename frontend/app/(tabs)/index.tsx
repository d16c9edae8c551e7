import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/account/useAccount';
import { useFormat } from '@/hooks/shared/useFormat';

export default function TrainTab() {
  const { t } = useTranslation();
  return (
    <Screen inTabs>
      <PageHeader
        overline={useFormat().rank(useProfile())}
        title={t('common.tabs.train')}
        actions={
          <IconButton
            icon="settings-outline"
            label={t('account.settings.title')}
            onPress={() => router.push('/settings')}
          />
        }
      />
      <Button label={t('training.logFirst')} onPress={() => router.push('/log')} />
    </Screen>
  );
}
