import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from './Screen';
import { EmptyState } from './States';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="help-circle-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.home'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
