import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors, type Tone } from '@/constants/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'muted' }: { name: IconName; size?: number; tone?: Tone }) {
  return (
    // The box holds its place while the icon font loads.
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[tone]} />
    </View>
  );
}
