import { MAX_MASTERY } from '@hub/domain/learn/vocabulary';
import { View } from 'react-native';
import { RadarChart } from 'react-native-gifted-charts';
import { colors } from '@/constants/tokens';
import { useCardWidth } from '@/hooks/progress/useCardWidth';
import { Text } from '../../ui/Text';

const LABEL = { width: 72, height: 36 };
const LARGEST_RADIUS = 92;
/** The share of its box that gifted-charts gives to the web. */
const WEB_SHARE = 0.8;

export interface Spoke {
  name: string;
  mean: number;
  value: string;
}

export function CategoryRadar({ spokes }: { spokes: readonly Spoke[] }) {
  const width = useCardWidth();
  const radius = Math.min(LARGEST_RADIUS, width / 2 - LABEL.width);
  const height = 2 * (radius + LABEL.height + 4);
  const labelAt = (index: number) => {
    const angle = (2 * Math.PI * index) / spokes.length;
    const across = Math.sin(angle);
    const side = Math.abs(across) < 0.01 ? 0 : Math.sign(across);
    return {
      ...LABEL,
      left: width / 2 + across * radius + ((side - 1) * LABEL.width) / 2,
      top: height / 2 - Math.cos(angle) * (radius + LABEL.height / 2 + 4) - LABEL.height / 2,
    };
  };
  return (
    <View
      accessible
      role="img"
      aria-label={spokes.map(({ name, value }) => `${name} ${value}`).join(', ')}
      className="justify-center"
      style={{ width, height }}
    >
      <RadarChart
        data={spokes.map(({ mean }) => mean)}
        labels={spokes.map(({ name }) => name)}
        hideLabels
        maxValue={MAX_MASTERY}
        noOfSections={MAX_MASTERY}
        chartSize={(2 * radius) / WEB_SHARE}
        startAngle={90}
        isClockWise
        animationDuration={0}
        gridConfig={{ stroke: colors.track, strokeWidth: 1, fill: 'none', showGradient: false }}
        asterLinesConfig={{ stroke: colors.track, strokeWidth: 1, strokeDashArray: [0, 0] }}
        polygonConfig={{
          stroke: colors.accent,
          strokeWidth: 2,
          fill: `${colors.accent}40`,
          opacity: 1,
          showGradient: false,
        }}
      />
      {spokes.map(({ name, value }, index) => (
        <View key={name} className="absolute items-center" style={labelAt(index)}>
          <Text variant="caption" maxFontSizeMultiplier={1}>
            {name}
          </Text>
          <Text variant="strong" maxFontSizeMultiplier={1}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
