import { useRef, useState } from 'react';

import type { Message } from '@/types/message';

import { useServiceEvent } from './useServiceEvent';
import { useServices } from './useServices';

/** Calls `listener` when the user has sent messages to the chat, from any screen. */
export function useOwnMessageEvent(chatId: string, listener: (sentMessages: Message[]) => void): void {
  const { history } = useServices();
  const getLatestMessage = (): Message | undefined =>
    history.getMessagePage(chatId, { type: 'latest' }, 1).messages[0];
  const [initialMessage] = useState(getLatestMessage);
  const latestSequenceNumber = useRef(initialMessage?.sequenceNumber ?? 0);

  useServiceEvent('dataChanged', ({ chatIds, messageIds }) => {
    const message = chatIds.includes(chatId) ? getLatestMessage() : undefined;
    if (!message || message.sequenceNumber <= latestSequenceNumber.current) return;
    latestSequenceNumber.current = message.sequenceNumber;
    if (!message.isOwn || message.kind === 'system') return;
    listener(messageIds.flatMap((messageId) => history.getMessage(messageId) ?? []));
  });
}
