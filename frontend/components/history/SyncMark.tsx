import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SyncState } from '@/services/sync/localRecord';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const LOOKS = {
  synced: { icon: 'cloud-done-outline', tone: 'muted' },
  local: { icon: 'phone-portrait-outline', tone: 'second' },
  conflict: { icon: 'git-compare-outline', tone: 'warm' },
  refused: { icon: 'alert-circle-outline', tone: 'warm' },
} as const;

export const SyncMark = memo(function SyncMark({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  const { icon, tone } = LOOKS[state];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone}>
        {t(`sync.state.${state}`)}
      </Text>
    </View>
  );
});
