import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Message } from '@/types/message';

import type { AutoScroll } from './useAutoScroll';
import type { MessageWindow } from './useMessageWindow';
import { useStableCallback } from './useStableCallback';

/** High enough to stay above an open keyboard. */
const TARGET_VIEW_POSITION = 0.25;

interface Jump {
  messageId: string | null;
  animated: boolean;
}

interface MessageJump {
  /** While true, the scroll position is transient and the window must not change. */
  isJumping: boolean;
  /** Scrolls to a message however old, or to the latest for null. Keeps its identity. */
  jumpToMessage: (messageId: string | null) => void;
}

export function useMessageJump<Row extends { message: Message }>(
  listRef: RefObject<FlashListRef<Row> | null>,
  rows: Row[],
  messageWindow: MessageWindow,
  autoScroll: AutoScroll,
): MessageJump {
  const isMotionReduced = useReducedMotion();
  const [jump, setJump] = useState<Jump | null>(null);

  function findRowIndex(messageId: string | null): number {
    if (messageId !== null) return rows.findIndex((row) => row.message.id === messageId);
    return messageWindow.page.hasNewer ? -1 : rows.length - 1;
  }

  const jumpToMessage = useStableCallback((messageId: string | null) => {
    const isLoaded = findRowIndex(messageId) >= 0;
    if (!isLoaded) messageWindow.loadAround(messageId);
    autoScroll.setEnabled(false);
    setJump({ messageId, animated: isLoaded && !isMotionReduced });
  });

  const runJump = useEffectEvent(async ({ messageId, animated }: Jump) => {
    // For the last row, a position at the top is clamped to the end of the list.
    const viewPosition = messageId === null ? 0 : TARGET_VIEW_POSITION;
    await listRef.current?.scrollToIndex({ index: findRowIndex(messageId), viewPosition, animated });
    if (messageId === null) {
      autoScroll.setEnabled(true);
      // `scrollToIndex` stops short by the bottom padding and the keyboard inset.
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: !isMotionReduced });
    }
  });

  useEffect(() => {
    if (!jump) return;
    void runJump(jump).then(() => setJump((latestJump) => (latestJump === jump ? null : latestJump)));
  }, [jump]);

  return { isJumping: jump !== null, jumpToMessage };
}
