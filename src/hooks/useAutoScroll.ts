import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MessagePage } from '@/services/messages/history-service';

import type { ListViewport } from './useListViewport';

const BOTTOM_TOLERANCE = 16;

export interface AutoScroll {
  isEnabled: () => boolean;
  setEnabled: (isEnabled: boolean) => void;
  /** Enables it at the end of the chat, and disables it when the list has moved up from there. */
  trackViewport: (viewport: ListViewport) => void;
  scrollViewProps: Pick<
    ScrollViewProps,
    'onContentSizeChange' | 'onLayout' | 'onScrollBeginDrag' | 'onScrollEndDrag'
  >;
}

/**
 * Keeps the latest message in view while the user is at the bottom. FlashList's own option would also scroll
 * when a newer page loads, and it counts the rows behind the keyboard as visible.
 */
export function useAutoScroll<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  { messages, hasNewer }: MessagePage,
  isInitiallyEnabled: boolean,
): AutoScroll {
  const isMotionReduced = useReducedMotion();
  const lastMessageId = messages.at(-1)?.id;
  const isEnabled = useRef(isInitiallyEnabled);
  const isDragging = useRef(false);
  const previousDistanceFromTop = useRef(0);
  const previousLastMessageId = useRef(lastMessageId);

  function handleResize(): void {
    const hasNewMessage = lastMessageId !== previousLastMessageId.current;
    previousLastMessageId.current = lastMessageId;
    if (hasNewer) isEnabled.current = false;
    if (!isEnabled.current || isDragging.current) return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: hasNewMessage && !isMotionReduced });
  }

  function trackViewport({ distanceFromTop, distanceFromBottom }: ListViewport): void {
    // Distance alone cannot disable it, because a new message also moves the bottom away.
    if (distanceFromBottom <= BOTTOM_TOLERANCE) isEnabled.current = !hasNewer;
    else if (distanceFromTop < previousDistanceFromTop.current) isEnabled.current = false;
    // An offset beyond the end is clamped, so that the return from it does not count as a move up.
    previousDistanceFromTop.current = distanceFromTop + Math.min(distanceFromBottom, 0);
  }

  return {
    isEnabled: () => isEnabled.current,
    setEnabled: (value) => (isEnabled.current = value),
    trackViewport,
    scrollViewProps: {
      onContentSizeChange: handleResize,
      onLayout: handleResize,
      onScrollBeginDrag: () => (isDragging.current = true),
      onScrollEndDrag: () => (isDragging.current = false),
    },
  };
}
