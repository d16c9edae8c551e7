// Synthesises the round bell's one strike.
import { writeFileSync } from 'node:fs';
import wavefile from 'wavefile';

const SAMPLE_RATE = 16_000;
const RING_SEC = 1.1;
// Struck metal rings at unevenly spaced pitches, and the high ones die first. The pair at 2.1 kHz
// beats against itself, in the range where a phone's speaker is loudest.
const PARTIALS = [
  { hertz: 880, level: 0.6, decay: 3 },
  { hertz: 2_090, level: 1, decay: 3.5 },
  { hertz: 2_097, level: 0.5, decay: 3.5 },
  { hertz: 3_710, level: 0.5, decay: 6 },
  { hertz: 5_630, level: 0.3, decay: 12 },
];

function strike(time) {
  const envelope = Math.min(1, time / 0.002, (RING_SEC - time) / 0.2);
  return PARTIALS.reduce(
    (sum, { hertz, level, decay }) =>
      sum + envelope * level * Math.exp(-decay * time) * Math.sin(2 * Math.PI * hertz * time),
    0,
  );
}

const wave = Array.from({ length: RING_SEC * SAMPLE_RATE }, (_, sample) => strike(sample / SAMPLE_RATE));
const peak = Math.max(...wave.map(Math.abs));
const samples = wave.map((value) => Math.round((value / peak) * 32_000));
const file = new wavefile.WaveFile();
file.fromScratch(1, SAMPLE_RATE, '16', samples);
writeFileSync(new URL('../frontend/assets/sounds/bell.wav', import.meta.url), file.toBuffer());
