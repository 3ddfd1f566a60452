import { useEffect, useEffectEvent, useState } from 'react';

import { useIsContentVisible } from '@/hooks/useIsContentVisible';
import { useRouteStack } from '@/hooks/useRouteStack';
import { useServices } from '@/hooks/useServices';
import type { Chat } from '@/types/chat';
import type { Message } from '@/types/message';
import { createThrottle } from '@/utils/throttle';

/** A queue flush delivers many messages a second, and each notice is also spoken. */
const MIN_NOTICE_INTERVAL_MS = 1_000;

export interface UnseenMessage {
  chat: Chat;
  message: Message;
}

/** Returns the latest message that arrived while the user saw neither its chat nor the list of chats. */
export function useUnseenMessage(): UnseenMessage | null {
  const { chats, events, history } = useServices();
  const isContentVisible = useIsContentVisible();
  const listRoutes = useRouteStack();
  const [unseenMessage, setUnseenMessage] = useState<UnseenMessage | null>(null);

  const needsNotice = useEffectEvent((chatId: string) => {
    const [currentRoute] = listRoutes();
    return isContentVisible && currentRoute?.name !== 'Chats' && currentRoute?.chatId !== chatId;
  });

  useEffect(() => {
    let latestMessageId = '';
    const throttle = createThrottle(MIN_NOTICE_INTERVAL_MS, () => {
      const message = history.getMessage(latestMessageId);
      const chat = message && chats.getChat(message.chatId);
      // The message, the lock or the screen may have changed during the interval.
      if (chat && !message.deleted && needsNotice(chat.id)) setUnseenMessage({ chat, message });
    });
    const unsubscribe = events.on('messageReceived', ({ chatId, messageId }) => {
      if (!needsNotice(chatId)) return;
      latestMessageId = messageId;
      throttle.request();
    });
    return () => {
      unsubscribe();
      throttle.cancel();
    };
  }, [chats, events, history]);

  return unseenMessage;
}
