import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/constants/tokens';
import { failureText } from '@/hooks/shared/failures';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center gap-3 py-10">
      <ActivityIndicator aria-label={label ?? t('common.loading')} color={colors.accent} />
      {!!label && <Text variant="caption">{label}</Text>}
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyProps) {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <Icon name={icon} size={40} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button variant="tonal" className="mt-1" {...action} />}
    </View>
  );
}

export function ErrorState({ failure, onRetry }: { failure: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('errors.title')}
      message={failureText(failure)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
