import { phaseLengthMs, roundsBegun, secondsLeft, type Timer } from '@hub/domain/training/live/timer';
import { clockText } from '@hub/domain/training/live/timing';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useClockReading } from '@/hooks/live/useClockReading';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const LAST_SECONDS = 10;
/** A bold digit's width as a share of its height, with a little to spare. */
const DIGIT_WIDTH = 0.62;

export function usePhaseText(timer: Timer): string {
  const { t } = useTranslation();
  const begun = roundsBegun(timer);
  if (timer.pausedAt !== null)
    return t(`live.phase.${timer.phase === 'rest' ? 'restPaused' : 'paused'}`, { round: begun });
  return t(`live.phase.${timer.phase}`, { round: timer.phase === 'round' ? begun : begun + 1 });
}

function Countdown({ timer }: { timer: Timer }) {
  const { width, height } = useWindowDimensions();
  const left = useClockReading((now) => secondsLeft(timer, now));
  const length = phaseLengthMs(timer) / 1_000;
  const fontSize = Math.floor(
    Math.min(height * 0.2 - 40, (width - 32) / (clockText(length).length * DIGIT_WIDTH), 160),
  );
  const isHeld = timer.pausedAt !== null || timer.phase === 'waiting';
  const colour = timer.phase === 'rest' ? 'second' : left <= LAST_SECONDS ? 'warm' : null;
  return (
    <>
      <Text
        role="timer"
        variant="hero"
        tone={isHeld ? 'muted' : (colour ?? 'text')}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.1, fontVariant: ['tabular-nums'] }}
      >
        {clockText(left)}
      </Text>
      <ProgressBar share={1 - left / length} tone={isHeld ? 'muted' : (colour ?? 'accent')} />
    </>
  );
}

export function RoundClock({ timer }: { timer: Timer }) {
  const { t } = useTranslation();
  const { roundSec, restSec } = timer.timing;
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline" aria-live="polite" tone={timer.phase === 'rest' ? 'second' : 'accent'}>
          {usePhaseText(timer)}
        </Text>
        <Text variant="caption">{t('live.onOff', { on: clockText(roundSec), off: clockText(restSec) })}</Text>
      </View>
      <Countdown timer={timer} />
    </View>
  );
}
