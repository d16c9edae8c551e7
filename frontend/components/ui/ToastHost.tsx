import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { showFailure } from '@/hooks/shared/failures';
import { hideToast, useToast } from '@/hooks/shared/useToast';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Takes room of its own above the dock, so that it covers no control. */
export function ToastHost() {
  const { t } = useTranslation();
  const toast = useToast();
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  if (!toast) return null;
  const { message, details = [], isError, action } = toast;

  const act = async () => {
    hideToast(toast);
    await action?.run();
  };
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className="mx-4 my-2 flex-row items-center gap-1 rounded-md bg-track py-1 pl-4 pr-1"
    >
      <View className="flex-1 py-1">
        <Text variant="strong" tone={isError ? 'warm' : 'text'}>
          {message}
        </Text>
        {details.map((line) => (
          <Text key={line} variant="caption" tone="accent">
            {line}
          </Text>
        ))}
      </View>
      {action && (
        <Button variant="tonal" label={action.label} onPress={() => void act().catch(showFailure)} />
      )}
      <IconButton icon="close" label={t('common.dismiss')} onPress={() => hideToast(toast)} />
    </View>
  );
}
