import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { colors, type Tone } from '@/constants/tokens';
import type { Frame } from './Plot';

/** Room above the top value, so that a point there is whole. */
const HEADROOM = 10;
const BAR_SHARE = 0.72;
const PAIR_GAP = 2;

/** Only the marks are asked for: `Plot` draws the axes in the app's own type. */
const bare = ({ width, height, top }: Frame) => ({
  width,
  height,
  maxValue: top,
  noOfSections: 2,
  yAxisExtraHeight: HEADROOM,
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  endSpacing: 0,
  disableScroll: true,
});

function Layer({ frame, left = 0, children }: { frame: Frame; left?: number; children: ReactNode }) {
  return (
    <View
      className="pointer-events-none absolute overflow-hidden"
      style={{ top: -HEADROOM, left, width: frame.width - left, height: frame.height + HEADROOM + 4 }}
    >
      {children}
    </View>
  );
}

export interface Part {
  value: number;
  tone: Tone;
}

/** Each bucket has one or more bars side by side, and each bar its parts from the bottom up. */
export function Bars({ frame, buckets }: { frame: Frame; buckets: readonly Part[][][] }) {
  const perBucket = buckets[0]?.length ?? 1;
  const gap = frame.slot * (1 - BAR_SHARE);
  const stackData = buckets.flatMap((bars) =>
    bars.map((parts, index) => {
      const drawn = parts.filter(({ value }) => value > 0);
      return {
        spacing: index === perBucket - 1 ? gap : PAIR_GAP,
        stacks: (drawn.length > 0 ? drawn : parts).map(({ value, tone }, level) => ({
          value,
          color: colors[tone],
          marginBottom: level > 0 ? 1 : 0,
        })),
      };
    }),
  );
  return (
    // The layer is moved instead of using initialSpacing, which the web applies twice.
    <Layer frame={frame} left={gap / 2}>
      <BarChart
        {...bare(frame)}
        disablePress
        stackData={stackData}
        barWidth={(frame.slot - gap - PAIR_GAP * (perBucket - 1)) / perBucket}
        initialSpacing={0}
        barBorderRadius={2}
      />
    </Layer>
  );
}

/** A null value has no point, and the line passes over it. */
export function Line({
  frame,
  values,
  tone,
  dashed,
}: {
  frame: Frame;
  values: readonly (number | null)[];
  tone: Tone;
  dashed?: boolean;
}) {
  const points = values.flatMap((value, index) => (value === null ? [] : [{ value, index }]));
  const [first] = points;
  if (!first) return null;
  const data = points.map(({ value, index }, at) => ({
    value,
    spacing: ((points[at + 1]?.index ?? index + 1) - index) * frame.slot,
  }));
  return (
    <Layer frame={frame}>
      <LineChart
        {...bare(frame)}
        data={data}
        initialSpacing={(first.index + 0.5) * frame.slot}
        spacing={frame.slot}
        color={colors[tone]}
        thickness={2}
        strokeDashArray={dashed ? [5, 4] : undefined}
        dataPointsColor={colors[tone]}
        dataPointsRadius={3}
      />
    </Layer>
  );
}
