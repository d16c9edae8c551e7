import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** Stands opposite the title: a legend, a figure or a small button. */
  aside?: ReactNode;
}

export function Card({ title, aside, children, className = '', ...rest }: Props) {
  return (
    <View className={`gap-3 rounded-md bg-card p-4 ${className}`} {...rest}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="label" heading={2} className="shrink">
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
