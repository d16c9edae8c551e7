import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touchable({ className = '', role = 'button', disabled, ...rest }: PressableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`min-h-[44px] min-w-[44px] active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    />
  );
}
