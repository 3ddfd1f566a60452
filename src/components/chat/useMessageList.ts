import { useNavigation } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useOwnMessageEvent } from '@/hooks/useOwnMessageEvent';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTimer } from '@/hooks/useTimer';
import type { Chat } from '@/types/chat';

import { buildMessageRows, type MessageRowData, type UnreadDivider } from './message-rows';
import { useAutoScroll } from './useAutoScroll';
import { useListViewport } from './useListViewport';
import { useMarkRead } from './useMarkRead';
import { useMessageJump } from './useMessageJump';
import { useMessageWindow } from './useMessageWindow';

/** Exceeds the 100 ms after its first layout during which FlashList does not keep the scroll position. */
const VIEWPORT_CHECK_INTERVAL_MS = 120;
/** In viewport heights. */
const PAGE_LOAD_DISTANCE = 1.5;
/** Leaves the end of the previous message in view above the row at which the chat opens. */
const ANCHOR_SCROLL_PARAMETERS = { viewOffset: -64 };
/** Passes a tall last row and the footer. The scroll view clamps the offset to its end. */
const END_SCROLL_PARAMETERS = { viewOffset: 10_000 };

interface MessageListState {
  rows: MessageRowData[];
  isAtBottom: boolean;
  /** Scrolls to a message however old, or to the latest for null. */
  jumpToMessage: (messageId: string | null) => void;
  /** Keeps the list still through the next change of a row's height. */
  pauseAutoScroll: () => void;
  listProps: Partial<FlashListProps<MessageRowData>>;
}

/** Loads, scrolls and marks as read. The chat opens at `anchorMessageId`, else at the unread divider, else at the end. */
export function useMessageList(
  listRef: RefObject<FlashListRef<MessageRowData> | null>,
  chat: Chat,
  anchorMessageId: string | undefined,
): MessageListState {
  const navigation = useNavigation();
  const { history } = useServices();

  function findUnreadDivider(): UnreadDivider | null {
    const messageId = history.getFirstUnreadMessageId(chat.id);
    return messageId === null ? null : { messageId, unreadCount: chat.unreadCount };
  }

  const [divider, setDivider] = useState(findUnreadDivider);
  const initialMessageId = anchorMessageId ?? divider?.messageId ?? null;
  const messageWindow = useMessageWindow(chat.id, initialMessageId);
  const { page } = messageWindow;
  const rows = useMemo(() => buildMessageRows(page, divider), [page, divider]);
  const [initialIndex] = useState(() => rows.findIndex((row) => row.message.id === initialMessageId));

  const measureViewport = useListViewport(listRef);
  const autoScroll = useAutoScroll(listRef, page, initialIndex < 0);
  const { isJumping, jumpToMessage } = useMessageJump(listRef, rows, messageWindow, autoScroll);
  const markRead = useMarkRead(chat);
  const viewportTimer = useTimer();
  const [isAtBottom, setIsAtBottom] = useState(true);

  const checkViewport = useStableCallback(() => {
    const viewport = measureViewport();
    if (!viewport || isJumping) return;
    autoScroll.trackViewport(viewport);
    setIsAtBottom(autoScroll.isEnabled());

    const lastVisibleRow = rows[viewport.lastVisibleIndex];
    if (lastVisibleRow) markRead(lastVisibleRow.message.sequenceNumber);

    const loadDistance = PAGE_LOAD_DISTANCE * viewport.height;
    if (page.hasOlder && viewport.distanceFromTop < loadDistance) messageWindow.loadOlder();
    else if (page.hasNewer && viewport.distanceFromBottom < loadDistance) messageWindow.loadNewer();
    else if (autoScroll.isEnabled()) messageWindow.reserveTailCapacity();
  });

  const scheduleViewportCheck = useStableCallback(() =>
    viewportTimer.startUnlessRunning(VIEWPORT_CHECK_INTERVAL_MS, checkViewport),
  );
  useEffect(() => scheduleViewportCheck(), [scheduleViewportCheck, isJumping, markRead]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    autoScroll.trackScroll(nativeEvent);
    const viewport = measureViewport();
    if (viewport && !isJumping) autoScroll.trackViewport(viewport);
    scheduleViewportCheck();
  }

  // Auto-scroll continues under another screen, so it may pass messages that the user has not seen.
  const shouldReturnToUnread = useRef(false);
  const handleBlur = useStableCallback(() => {
    shouldReturnToUnread.current = autoScroll.isEnabled();
  });
  const handleFocus = useStableCallback(() => {
    const nextDivider = shouldReturnToUnread.current ? findUnreadDivider() : null;
    if (!nextDivider) return;
    setDivider(nextDivider);
    jumpToMessage(nextDivider.messageId);
  });
  useEffect(() => navigation.addListener('blur', handleBlur), [navigation, handleBlur]);
  useEffect(() => navigation.addListener('focus', handleFocus), [navigation, handleFocus]);

  useOwnMessageEvent(chat.id, () => {
    shouldReturnToUnread.current = false;
    setDivider(null);
    if (!autoScroll.isEnabled()) jumpToMessage(null);
  });

  return {
    rows,
    isAtBottom,
    jumpToMessage,
    pauseAutoScroll: useStableCallback(() => autoScroll.setEnabled(false)),
    listProps: {
      ...autoScroll.scrollViewProps,
      initialScrollIndex: initialIndex < 0 ? undefined : initialIndex,
      initialScrollIndexParams: initialIndex < 0 ? END_SCROLL_PARAMETERS : ANCHOR_SCROLL_PARAMETERS,
      onScroll: handleScroll,
      onCommitLayoutEffect: scheduleViewportCheck,
    },
  };
}
