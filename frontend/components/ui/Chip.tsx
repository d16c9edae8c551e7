import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** Drawn after the label. */
  icon?: IconName;
  tone?: 'accent' | 'warm';
  'aria-label'?: string;
  className?: string;
}

const SELECTED = { accent: 'bg-accent', warm: 'bg-warm' };

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  tone = 'accent',
  className = '',
  ...rest
}: Props) {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-1 rounded px-3 ${selected ? SELECTED[tone] : 'bg-raised'} ${className}`}
      {...rest}
    >
      <Text variant="strong" tone={selected ? 'page' : 'text'} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} tone={selected ? 'page' : 'muted'} />}
    </Touchable>
  );
}
