import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '@/utils/goBack';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PageProps {
  title: string;
  overline?: string;
  back?: boolean;
  actions?: ReactNode;
}

/** The accent line and big title that open a page. */
export function PageHeader({ title, overline, back, actions }: PageProps) {
  const { t } = useTranslation();
  return (
    <View className="pb-1 pt-2">
      <View className="min-h-[44px] flex-row items-center">
        {back && (
          <IconButton
            icon="arrow-back"
            tone="accent"
            label={t('common.back')}
            onPress={goBack}
            className="-ml-3"
          />
        )}
        <Text variant="overline" className="flex-1">
          {overline}
        </Text>
        <View className="-mr-2 flex-row items-center">{actions}</View>
      </View>
      <Text variant="title" heading={1}>
        {title}
      </Text>
    </View>
  );
}

interface ModalProps {
  title: string;
  onClose?(): void;
  closeIcon?: IconName;
  /** One icon button. */
  action?: ReactNode;
}

export function ModalHeader({ title, onClose = goBack, closeIcon = 'close', action }: ModalProps) {
  const { t } = useTranslation();
  return (
    <View className="-mx-2 flex-row items-center pt-2">
      <IconButton icon={closeIcon} label={t('common.close')} onPress={onClose} />
      <Text variant="label" heading={1} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-[44px]">{action}</View>
    </View>
  );
}
