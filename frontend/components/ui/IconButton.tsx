import type { Tone } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ icon, label, onPress, tone, disabled, className = '' }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={`items-center justify-center rounded-md ${className}`}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}
