import { axisTop } from '@hub/domain/progress/axis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCardWidth } from '@/hooks/progress/useCardWidth';
import { useFormat } from '@/hooks/shared/useFormat';
import { Text } from '../../ui/Text';
import type { Selection } from './ChartCard';
import { TapArea } from './TapArea';

const HEIGHT = 112;
const SECTIONS = 2;
const DIGIT_WIDTH = 7;
const LABEL_WIDTH = 52;

export interface Frame {
  width: number;
  height: number;
  /** The width that each bucket has. */
  slot: number;
  /** The value at the top of the axis. */
  top: number;
}

interface Props extends Selection {
  /** One for each bucket. As many as fit are shown. */
  labels: readonly string[];
  highest: number;
  finestStep?: number;
  children(frame: Frame): ReactNode;
}

export function AxisLabel({
  children,
  ...position
}: {
  children: string;
  left?: number;
  right?: number;
  top?: number;
}) {
  return (
    <Text variant="caption" maxFontSizeMultiplier={1} className="absolute" style={position}>
      {children}
    </Text>
  );
}

/** Axes, rules and the selection around a chart's marks. */
export function Plot({ labels, highest, finestStep, selected, onSelect, description, children }: Props) {
  const format = useFormat();
  const top = axisTop(highest, SECTIONS, finestStep);
  const ticks = [top, top / SECTIONS, 0].map((value) => format.number(value, 2));
  const gutter = 8 + DIGIT_WIDTH * Math.max(...ticks.map((tick) => tick.length));
  const width = useCardWidth() - gutter;
  const slot = width / labels.length;
  const labelEvery = slot >= 32 ? 1 : Math.ceil(LABEL_WIDTH / slot);
  return (
    <View className="mt-1" style={{ height: HEIGHT + 22, paddingLeft: gutter }}>
      <View aria-hidden style={{ width, height: HEIGHT }}>
        <View
          className="absolute -bottom-0.5 -top-1.5 rounded bg-track"
          style={{ left: selected * slot, width: slot }}
        />
        {ticks.map((tick, index) => (
          <View
            key={tick}
            className="absolute h-px w-full bg-track"
            style={{ top: (index * HEIGHT) / SECTIONS }}
          >
            <AxisLabel right={width + 6} top={-8}>
              {tick}
            </AxisLabel>
          </View>
        ))}
        {children({ width, height: HEIGHT, slot, top })}
        {labels.map(
          (label, index) =>
            index % labelEvery === Math.floor((labelEvery - 1) / 2) && (
              <View
                key={index}
                className="absolute"
                style={{ top: HEIGHT + 5, left: (index + 0.5) * slot - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
              >
                <Text variant="caption" maxFontSizeMultiplier={1} className="text-center">
                  {label}
                </Text>
              </View>
            ),
        )}
      </View>
      <TapArea description={description} onTap={(x) => onSelect(Math.floor((x - gutter) / slot))} />
    </View>
  );
}
