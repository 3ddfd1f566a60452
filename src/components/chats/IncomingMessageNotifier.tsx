import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { useNotices } from '@/hooks/useNotices';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useDistinctName } from '@/hooks/useSameNameSuffix';
import { useSetting } from '@/hooks/useSetting';

import { buildMessagePreview, formatPreviewText } from './chat-preview';
import { type UnseenMessage, useUnseenMessage } from './useUnseenMessage';

export function IncomingMessageNotifier(): null {
  const { t } = useTranslation();
  const { showNotice } = useNotices();
  const openChat = useOpenChat();
  const hidePreviews = useSetting('hidePreviews');
  const unseenMessage = useUnseenMessage();
  const title = useDistinctName(unseenMessage?.chat.peerId ?? null, unseenMessage?.chat.name ?? '');

  const showMessageNotice = useEffectEvent(({ chat, message }: UnseenMessage) => {
    showNotice({
      leading: (
        <Avatar id={chat.peerId ?? chat.id} name={chat.name} isGroup={chat.type === 'group'} size={40} />
      ),
      title,
      text: formatPreviewText(buildMessagePreview(t, chat, message, hidePreviews)),
      onPress: () => openChat(chat.id),
    });
  });

  useEffect(() => {
    if (unseenMessage) showMessageNotice(unseenMessage);
  }, [unseenMessage]);

  return null;
}
