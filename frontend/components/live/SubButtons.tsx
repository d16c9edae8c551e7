import type { RoundNotes } from '@hub/domain/training/live/entries';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { tapLive } from '@/hooks/live/liveActions';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SIDES = [
  { side: 'subsFor', tone: 'accent', border: 'border-accent' },
  { side: 'subsAgainst', tone: 'warm', border: 'border-warm' },
] as const;

/** The two big counters. They keep one height, so that a thumb finds them without looking. */
export function SubButtons({ round, notes }: { round: number; notes: RoundNotes }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View className="flex-row gap-2" style={{ minHeight: height * 0.16 }}>
      {SIDES.map(({ side, tone, border }) => (
        <Touchable
          key={side}
          onPress={() => tapLive({ kind: 'sub', round, side })}
          className={`flex-1 items-center justify-center rounded-md border-2 bg-card px-2 pb-2 ${border}`}
        >
          <Text variant="hero" tone={tone}>
            {notes[side].length}
          </Text>
          <Text variant="label" className="text-center">
            {t(`live.${side}.label`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
