import { View } from 'react-native';
import { colors, type Tone } from '@/constants/tokens';
import { Text } from '../../ui/Text';

export interface LegendEntry {
  label: string;
  tone: Tone;
  mark?: keyof typeof MARKS;
  opacity?: number;
}

const MARKS = {
  block: ['h-2 w-2 rounded-sm'],
  line: ['h-0.5 w-3.5'],
  dashes: ['h-0.5 w-1.5', 'h-0.5 w-1.5'],
};

export function Legend({ entries }: { entries: readonly LegendEntry[] }) {
  return (
    <View className="shrink flex-row flex-wrap gap-x-3">
      {entries.map(({ label, tone, mark = 'block', opacity }) => (
        <View key={label} className="flex-row items-center gap-0.5">
          {MARKS[mark].map((shape, index) => (
            <View key={index} className={shape} style={{ backgroundColor: colors[tone], opacity }} />
          ))}
          <Text variant="caption" className="pl-0.5">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
