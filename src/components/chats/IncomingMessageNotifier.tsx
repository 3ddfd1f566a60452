import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { useIsContentVisible } from '@/hooks/useIsContentVisible';
import { useNotices } from '@/hooks/useNotices';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useRouteStack } from '@/hooks/useRouteStack';
import { useSameNameSuffixes } from '@/hooks/useSameNameSuffixes';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { createThrottle } from '@/utils/throttle';

import { buildMessagePreview, formatPreviewText } from './chat-preview';

/** A queue flush delivers many messages a second, and each notice is also spoken. */
const MIN_NOTICE_INTERVAL_MS = 1_000;

/** Shows a notice for a message that the current screen does not show. */
export function IncomingMessageNotifier(): null {
  const { t } = useTranslation();
  const { chats, events, history } = useServices();
  const { showNotice } = useNotices();
  const isContentVisible = useIsContentVisible();
  const hidePreviews = useSetting('hidePreviews');
  const suffixes = useSameNameSuffixes();
  const listRoutes = useRouteStack();
  const openChat = useOpenChat();

  const needsNotice = useEffectEvent((chatId: string) => {
    const [currentRoute] = listRoutes();
    return isContentVisible && currentRoute?.name !== 'Chats' && currentRoute?.chatId !== chatId;
  });

  const showMessageNotice = useEffectEvent((messageId: string) => {
    const message = history.getMessage(messageId);
    const chat = message && chats.getChat(message.chatId);
    // The message, the lock or the screen may have changed during the throttle interval.
    if (!message || !chat || message.deleted || !needsNotice(chat.id)) return;

    const suffix = suffixes.get(chat.peerId);
    showNotice({
      leading: (
        <Avatar id={chat.peerId ?? chat.id} name={chat.name} isGroup={chat.type === 'group'} size={40} />
      ),
      title: suffix === undefined ? chat.name : `${chat.name} · ${suffix}`,
      text: formatPreviewText(buildMessagePreview(t, chat, message, hidePreviews)),
      onPress: () => openChat(chat.id),
    });
  });

  useEffect(() => {
    let latestMessageId = '';
    const throttle = createThrottle(MIN_NOTICE_INTERVAL_MS, () => showMessageNotice(latestMessageId));
    const unsubscribe = events.on('messageReceived', ({ chatId, messageId }) => {
      if (!needsNotice(chatId)) return;
      latestMessageId = messageId;
      throttle.request();
    });
    return () => {
      unsubscribe();
      throttle.cancel();
    };
  }, [events]);

  return null;
}
