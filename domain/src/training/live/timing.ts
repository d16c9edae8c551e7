import { parseTypedNumber } from '../../shared/numbers';
import { isStriking, type Discipline } from '../vocabulary';

export interface Timing {
  roundSec: number;
  restSec: number;
}

export const TIMING_LIMITS = {
  roundSec: { min: 10, max: 3_600 },
  restSec: { min: 0, max: 600 },
} as const;

const minutesOn = (minutes: number, restSec: number): Timing => ({ roundSec: minutes * 60, restSec });

export const TIMING_PRESETS: readonly Timing[] = [
  minutesOn(2, 30),
  minutesOn(3, 60),
  minutesOn(4, 60),
  minutesOn(5, 60),
  minutesOn(6, 60),
  minutesOn(10, 120),
];

export function usualTiming(discipline: Discipline): Timing {
  if (isStriking(discipline) || discipline === 'wrestling') return minutesOn(3, 60);
  return minutesOn(discipline === 'judo' ? 4 : 5, 60);
}

/** "4:05", or "1:04:05" from an hour up. */
export function clockText(seconds: number): string {
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3_600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** Seconds from a typed minutes field and seconds field. Null when unreadable or out of range. */
export function parseLength(part: keyof Timing, minutes: string, seconds: string): number | null {
  const [typedMinutes, typedSeconds] = [parseTypedNumber(minutes) ?? 0, parseTypedNumber(seconds) ?? 0];
  const total = Math.round(typedMinutes * 60 + typedSeconds);
  const { min, max } = TIMING_LIMITS[part];
  return typedMinutes >= 0 && typedSeconds >= 0 && total >= min && total <= max ? total : null;
}
