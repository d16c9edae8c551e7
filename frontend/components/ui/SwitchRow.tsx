import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 rounded-md bg-card px-4 py-3"
    >
      <View className="flex-1">
        <Text variant="row">{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
      <View
        className={`h-7 w-12 justify-center rounded-full px-1 ${value ? 'items-end bg-accent' : 'items-start bg-track'}`}
      >
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-page' : 'bg-muted'}`} />
      </View>
    </Touchable>
  );
}
