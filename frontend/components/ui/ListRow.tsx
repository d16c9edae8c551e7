import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Takes the chevron's place. It is part of the row, so it holds no control. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row. */
  actions?: ReactNode;
  /** Makes the row a checkbox for screen readers. */
  checked?: boolean;
  onPress?(): void;
  className?: string;
}

const BODY = 'min-h-[56px] flex-1 flex-row items-center gap-3 px-4 py-2';

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  checked,
  onPress,
  className = '',
}: Props) {
  const body = (
    <>
      {icon ? <Icon name={icon} tone="accent" /> : leading}
      <View className="flex-1">
        <Text variant="row">{title}</Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {trailing ?? (onPress && !actions && <Icon name="chevron-forward" size={16} />)}
    </>
  );
  return (
    <View className={`min-h-[56px] flex-row items-center rounded-md bg-card ${className}`}>
      {onPress ? (
        <Touchable
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          onPress={() => onPress()}
          className={`self-stretch ${BODY}`}
        >
          {body}
        </Touchable>
      ) : (
        <View className={BODY}>{body}</View>
      )}
      {actions && <View className="flex-row items-center gap-1 pr-2">{actions}</View>}
    </View>
  );
}
