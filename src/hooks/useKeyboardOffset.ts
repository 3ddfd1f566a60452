import { spacing } from '@/theme/tokens';

import { useBottomInset } from './useBottomInset';

/** Returns the part of the composer's bottom padding that the keyboard may cover. */
export function useKeyboardOffset(): number {
  return useBottomInset() - spacing.sm;
}
