import { Audio, InterruptionModeAndroid, InterruptionModeIOS } from 'expo-av';
import bellSound from '@/assets/sounds/bell.wav';

const STRIKE_GAP_MS = 280;

let loading: Promise<Audio.Sound> | undefined;

async function load(): Promise<Audio.Sound> {
  // The gym's music often plays from the same phone, and the phone is often on silent.
  await Audio.setAudioModeAsync({
    playsInSilentModeIOS: true,
    interruptionModeIOS: InterruptionModeIOS.MixWithOthers,
    interruptionModeAndroid: InterruptionModeAndroid.DuckOthers,
  });
  return (await Audio.Sound.createAsync(bellSound)).sound;
}

/** Loads the sound ahead, so that the first strike is not late. */
export function prepareBell(): Promise<Audio.Sound> {
  loading ??= load().catch((failure: unknown) => {
    loading = undefined;
    throw failure;
  });
  return loading;
}

/** Rejects when the system withholds sound, as during a call or before a page's first tap. */
export async function strikeBell(strikes: number): Promise<void> {
  const sound = await prepareBell();
  for (let strike = 0; strike < strikes; strike++) {
    if (strike > 0) await new Promise((resolve) => setTimeout(resolve, STRIKE_GAP_MS));
    await sound.replayAsync();
  }
}
