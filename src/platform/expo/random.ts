import { getRandomValues } from 'expo-crypto';

import type { RandomSource } from '@/platform/interfaces';

export const random: RandomSource = {
  getRandomBytes(byteCount: number): Uint8Array {
    // expo-crypto's own getRandomBytes can use Math.random in a development build.
    return getRandomValues(new Uint8Array(byteCount));
  },
};
