import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { useKeyboardOffset } from '@/hooks/useKeyboardOffset';

export interface ListViewport {
  height: number;
  distanceFromTop: number;
  distanceFromBottom: number;
  /** The last row of which at least half has come into view; -1 when there is none. */
  lastVisibleIndex: number;
}

/**
 * Returns a function that measures the part of a list that the keyboard leaves visible, which FlashList does not
 * know. It returns null while the list has no size.
 */
export function useListViewport<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
): () => ListViewport | null {
  const keyboardOffset = useKeyboardOffset();
  const keyboardHeight = useRef(0);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', ({ height }) => (keyboardHeight.current = height)),
      KeyboardEvents.addListener('keyboardWillHide', () => (keyboardHeight.current = 0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return () => {
    const list = listRef.current;
    if (!list) return null;
    const height = list.getWindowSize().height - Math.max(keyboardHeight.current - keyboardOffset, 0);
    if (height <= 0) return null;

    const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const bottom = top + height;
    return {
      height,
      distanceFromTop: top,
      distanceFromBottom: list.getChildContainerDimensions().height - bottom,
      lastVisibleIndex: (list.props.data ?? []).findLastIndex((_row, index) => {
        const layout = list.getLayout(index);
        return layout !== undefined && layout.y + layout.height / 2 <= bottom;
      }),
    };
  };
}
