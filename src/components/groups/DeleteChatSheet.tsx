import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentMessagesBanner } from '@/components/chat-info/UnsentMessagesBanner';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import type { Chat } from '@/types/chat';

interface DeleteChatSheetProps {
  chat: Chat;
  visible: boolean;
  onClose: () => void;
}

export function DeleteChatSheet({ chat, visible, onClose }: DeleteChatSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { groups } = useServices();
  const deleteChat = useAction(
    () => groups.deleteGroupChat(chat.id),
    () => navigation.popTo('Chats'),
  );

  return (
    <ConfirmationSheet
      destructive
      visible={visible}
      icon="trash"
      title={t('groups.delete.title')}
      text={t('groups.delete.text')}
      confirmTitle={t('groups.delete.confirm')}
      onConfirm={deleteChat.mutate}
      onClose={onClose}
    >
      <UnsentMessagesBanner queuedCount={chat.queuedCount} />
    </ConfirmationSheet>
  );
}
