import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';
import { strikeBell } from './bell';

const CUES = { start: { strikes: 1, buzzMs: 300 }, end: { strikes: 3, buzzMs: 900 } };

export function signalRound(edge: keyof typeof CUES, withBell: boolean): void {
  const { strikes, buzzMs } = CUES[edge];
  Vibration.vibrate(buzzMs);
  if (withBell) strikeBell(strikes).catch(console.warn);
}

/** Lets a tap be felt without looking. */
export const signalTap = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
