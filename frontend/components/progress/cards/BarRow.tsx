import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface Props extends Pick<ComponentProps<typeof ProgressBar>, 'share' | 'tone'> {
  title: string;
  value: string;
  onPress?(): void;
}

const ROW = 'min-h-[44px] justify-center gap-1.5 py-1';

export function BarRow({ title, value, onPress, ...bar }: Props) {
  const body = (
    <>
      <View className="flex-row items-baseline gap-3">
        <Text className="flex-1">{title}</Text>
        <Text tone="muted">{value}</Text>
      </View>
      <ProgressBar {...bar} />
    </>
  );
  return onPress ? (
    <Touchable role="link" onPress={onPress} className={ROW}>
      {body}
    </Touchable>
  ) : (
    <View className={ROW}>{body}</View>
  );
}
