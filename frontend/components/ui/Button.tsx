import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { box: 'bg-accent min-h-[52px]', tone: 'page' },
  secondary: { box: 'bg-raised min-h-[52px]', tone: 'text' },
  tonal: { box: 'bg-accent/10', tone: 'accent' },
  danger: { box: 'bg-warm/10', tone: 'warm' },
  plain: { box: '', tone: 'muted' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For when the visible label alone does not say what it acts on. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  className = '',
  ...rest
}: ButtonProps) {
  const { box, tone } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => !busy && onPress()}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-md px-4 py-2 ${box} ${className}`}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant="button" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
