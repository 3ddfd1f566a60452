import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { NativeScrollEvent, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MessagePage } from '@/services/messages/history-service';

import type { ListViewport } from './useListViewport';

const BOTTOM_TOLERANCE = 16;

export interface AutoScroll {
  isEnabled: () => boolean;
  setEnabled: (isEnabled: boolean) => void;
  /** Disables it when the user scrolls up. */
  trackScroll: (event: NativeScrollEvent) => void;
  /** Enables it at the end of the chat. */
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
  const previousPosition = useRef({ offset: 0, maxOffset: 0 });
  const previousLastMessageId = useRef(lastMessageId);

  function handleResize(): void {
    const hasNewMessage = lastMessageId !== previousLastMessageId.current;
    previousLastMessageId.current = lastMessageId;
    if (hasNewer) isEnabled.current = false;
    if (!isEnabled.current || isDragging.current || messages.length === 0) return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: hasNewMessage && !isMotionReduced });
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const position = { offset: contentOffset.y, maxOffset: contentSize.height - layoutMeasurement.height };
    // The offset also decreases when the viewport grows, and when rows above it shrink or are dropped.
    const isUserScroll = isDragging.current || position.maxOffset === previousPosition.current.maxOffset;
    if (isUserScroll && position.offset < previousPosition.current.offset) isEnabled.current = false;
    previousPosition.current = position;
  }

  function trackViewport({ distanceFromBottom }: ListViewport): void {
    if (distanceFromBottom <= BOTTOM_TOLERANCE) isEnabled.current = !hasNewer;
  }

  return {
    isEnabled: () => isEnabled.current,
    setEnabled: (value) => (isEnabled.current = value),
    trackScroll,
    trackViewport,
    scrollViewProps: {
      onContentSizeChange: handleResize,
      onLayout: handleResize,
      onScrollBeginDrag: () => (isDragging.current = true),
      onScrollEndDrag: () => (isDragging.current = false),
    },
  };
}
