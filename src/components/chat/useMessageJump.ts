import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useStableCallback } from '@/hooks/useStableCallback';
import type { Message } from '@/types/message';

import type { AutoScroll } from './useAutoScroll';
import type { MessageWindow } from './useMessageWindow';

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

function scrollToRow<Row>(list: FlashListRef<Row>, index: number, animated: boolean): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  const { height } = list.getWindowSize();
  const spaceAboveRows = Math.max(height - list.getChildContainerDimensions().height, 0);
  const spaceAboveTarget = Math.max(height - layout.height, 0) * TARGET_VIEW_POSITION;
  list.scrollToOffset({ offset: spaceAboveRows + layout.y - spaceAboveTarget, animated });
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
    const list = listRef.current;
    if (!list) return;
    const index = findRowIndex(messageId);
    await list.scrollToIndex({
      index,
      viewPosition: messageId === null ? 1 : TARGET_VIEW_POSITION,
      animated,
    });

    // `scrollToIndex` goes no further than the last row, which leaves out the footer and the keyboard inset.
    if (messageId === null) {
      autoScroll.setEnabled(true);
      list.getNativeScrollRef()?.scrollToEnd({ animated: !isMotionReduced });
    } else {
      scrollToRow(list, index, !isMotionReduced);
    }
  });

  useEffect(() => {
    if (!jump) return;
    void runJump(jump).then(() => setJump((latestJump) => (latestJump === jump ? null : latestJump)));
  }, [jump]);

  return { isJumping: jump !== null, jumpToMessage };
}
