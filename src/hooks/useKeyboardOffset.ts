import { spacing } from '@/theme/tokens';

import { useBottomInset } from './useBottomInset';

/** Returns the part of a bottom bar's padding that the keyboard may cover. */
export function useKeyboardOffset(): number {
  return useBottomInset() - spacing.sm;
}
