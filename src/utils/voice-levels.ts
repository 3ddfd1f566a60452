import { MAX_VOICE_LEVEL } from '@/protocol/limits';

/** A quiet room. Quieter input is drawn as silence. */
const NOISE_FLOOR_DECIBELS = -50;

/** Maps dBFS to an integer from 0 to MAX_VOICE_LEVEL. */
export function convertDecibelsToLevel(decibels: number): number {
  const fraction = decibels > NOISE_FLOOR_DECIBELS ? 1 - decibels / NOISE_FLOOR_DECIBELS : 0;
  return Math.round(Math.min(fraction, 1) * MAX_VOICE_LEVEL);
}

/** Returns exactly `count` levels. It samples, because a mean or a peak would flatten a long recording. */
export function resampleLevels(levels: number[], count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => levels[Math.floor(((index + 0.5) * levels.length) / count)] ?? 0,
  );
}
