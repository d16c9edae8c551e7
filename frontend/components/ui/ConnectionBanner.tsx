import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnectionTrouble, useSyncProgress } from '@/hooks/training/useSync';
import { Icon } from './Icon';
import { Text } from './Text';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const trouble = useConnectionTrouble();
  const progress = useSyncProgress();
  const message = trouble
    ? t(`sync.banner.${trouble}`)
    : progress && t(`sync.banner.${progress.direction}`, { total: 0, ...progress });
  if (!message) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-raised px-4 py-1.5">
      <Icon name={trouble ? 'cloud-offline-outline' : 'sync-outline'} size={16} tone="second" />
      <Text variant="caption" tone="second" className="shrink">
        {message}
      </Text>
    </View>
  );
}
