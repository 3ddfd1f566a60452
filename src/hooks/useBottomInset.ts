import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

/** Returns the padding that keeps the lowest control clear of the home bar, or of the edge without one. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}
