import { useEffect, useEffectEvent } from 'react';

import type { Message } from '@/types/message';

import { useServices } from './useServices';

/** Calls `listener` when the user has sent messages to the chat, from any screen. */
export function useOwnMessageEvent(chatId: string, listener: (sentMessages: Message[]) => void): void {
  const { events, history } = useServices();
  const handleOwnMessages = useEffectEvent(listener);

  useEffect(() => {
    const getLatestMessage = (): Message | undefined =>
      history.getMessagePage(chatId, { type: 'latest' }, 1).messages[0];
    let latestSequenceNumber = getLatestMessage()?.sequenceNumber ?? 0;

    return events.on('dataChanged', ({ chatIds, messageIds }) => {
      const message = chatIds.includes(chatId) ? getLatestMessage() : undefined;
      if (!message || message.sequenceNumber <= latestSequenceNumber) return;
      latestSequenceNumber = message.sequenceNumber;
      if (!message.isOwn || message.kind === 'system') return;
      handleOwnMessages(messageIds.flatMap((messageId) => history.getMessage(messageId) ?? []));
    });
  }, [chatId, events, history]);
}
