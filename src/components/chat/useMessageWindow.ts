import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { MessagePage, PageCursor } from '@/services/messages/history-service';
import { queryKeys } from '@/stores/query-keys';
import type { Message } from '@/types/message';

const PAGE_SIZE = 50;
/**
 * A load drops the far end of a window longer than this. It then leaves the window shorter than before, because
 * FlashList keeps the scroll position through a shift only when the number of items changes.
 */
const TRIM_THRESHOLD = 3 * PAGE_SIZE;
const TRIMMED_LENGTH = 2 * PAGE_SIZE;
/** Spare capacity at the end of the chat, into which new messages arrive. */
const TAIL_CAPACITY = 2 * PAGE_SIZE;

/** The first `capacity` messages after `sequenceNumber`. One range is read at once, so it cannot have a gap. */
interface WindowBounds {
  sequenceNumber: number;
  capacity: number;
}

export interface MessageWindow {
  page: MessagePage;
  loadOlder: () => void;
  loadNewer: () => void;
  /** Keeps room for at least one page of new messages. A larger burst sets `hasNewer`. */
  reserveTailCapacity: () => void;
  /** Replaces the window with the page around `anchorMessageId`, or with the latest page for null. */
  loadAround: (anchorMessageId: string | null) => void;
}

function createBounds(messages: Message[], spareCapacity: number): WindowBounds {
  return {
    sequenceNumber: (messages[0]?.sequenceNumber ?? 1) - 1,
    capacity: messages.length + spareCapacity,
  };
}

/** Holds at most five consecutive pages of a chat, so its cost does not depend on the length of the history. */
export function useMessageWindow(chatId: string, initialAnchorId: string | null): MessageWindow {
  const { history } = useServices();

  function findBoundsAround(anchorMessageId: string | null): WindowBounds {
    const cursor: PageCursor = anchorMessageId ? { type: 'around', anchorMessageId } : { type: 'latest' };
    const { messages, hasNewer } = history.getMessagePage(chatId, cursor, PAGE_SIZE);
    return createBounds(messages, hasNewer ? 0 : TAIL_CAPACITY);
  }

  const [{ sequenceNumber, capacity }, setBounds] = useState(() => findBoundsAround(initialAnchorId));
  const readPage = (): MessagePage =>
    history.getMessagePage(chatId, { type: 'after', sequenceNumber }, capacity);
  const { data: page } = useQuery({
    queryKey: [...queryKeys.chat(chatId), 'window', sequenceNumber, capacity],
    queryFn: readPage,
    initialData: readPage,
    // Otherwise the cache would keep every window through which the user scrolls.
    gcTime: 0,
  });
  const { messages } = page;
  const keptCount = messages.length > TRIM_THRESHOLD ? TRIMMED_LENGTH : messages.length;

  function loadOlder(): void {
    const cursor: PageCursor = { type: 'before', sequenceNumber: sequenceNumber + 1 };
    const olderMessages = history.getMessagePage(chatId, cursor, PAGE_SIZE).messages;
    setBounds(createBounds([...olderMessages, ...messages.slice(0, keptCount)], 0));
  }

  function extendEnd(spareCapacity: number): void {
    setBounds(createBounds(messages.slice(-keptCount), spareCapacity));
  }

  return {
    page,
    loadOlder,
    loadNewer: () => extendEnd(PAGE_SIZE),
    reserveTailCapacity: () => {
      if (capacity - messages.length < PAGE_SIZE) extendEnd(TAIL_CAPACITY);
    },
    loadAround: (anchorMessageId) => setBounds(findBoundsAround(anchorMessageId)),
  };
}
