import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactDetails } from '@/components/chat-info/ContactDetails';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useChat } from '@/hooks/useChat';
import type { ScreenProps } from '@/navigation/routes';

export function ChatInfoScreen({ route }: ScreenProps<'ChatInfo'>): ReactElement {
  const { t } = useTranslation();
  const chat = useChat(route.params.chatId);

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.chatInfo.title')} />}>
      {chat?.peerId ? <ContactDetails chat={chat} peerId={chat.peerId} /> : null}
    </ScrollScreen>
  );
}
