import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/shared/useFormat';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** How far a figure stands from the period before. It draws nothing when there is none. */
export function Change({ by }: { by: number | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (by === null) return null;
  const amount = format.number(Math.abs(by));
  const isLevel = amount === format.number(0);
  return (
    <Text
      role="img"
      aria-label={
        isLevel
          ? t('progress.figures.level')
          : t(by > 0 ? 'progress.figures.up' : 'progress.figures.down', { amount })
      }
      variant="caption"
    >
      {isLevel ? `± ${amount}` : `${by > 0 ? '▲' : '▼'} ${amount}`}
    </Text>
  );
}

/** More characters than this do not fit half of a small phone at the usual size. */
const LONG_FIGURE = 8;

interface Props {
  id: string;
  icon: IconName;
  tone: 'accent' | 'second' | 'warm';
  label: string;
  value: string;
  change: ReactNode;
  note: ReactNode;
  onPress(): void;
}

export function FigureTile({ id, icon, tone, label, value, change, note, onPress }: Props) {
  return (
    <Touchable
      role="link"
      onPress={onPress}
      testID={`${id}-tile`}
      className="flex-1 rounded-md bg-card px-4 py-3"
    >
      <View className="flex-row items-center gap-1 pb-1">
        <Icon name={icon} size={18} tone={tone} />
        <View className="flex-1 flex-row flex-wrap justify-end gap-x-1">{change}</View>
      </View>
      <View className="min-h-[32px] justify-center">
        <Text variant={value.length > LONG_FIGURE ? 'heading' : 'figure'} tone={tone} testID={id}>
          {value}
        </Text>
      </View>
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-x-1.5">{note}</View>
    </Touchable>
  );
}
