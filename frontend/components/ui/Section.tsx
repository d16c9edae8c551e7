import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A small heading over a run of rows or cards. */
export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" heading={2} className="shrink">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}
