import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { OptionRow } from '@/components/ui/OptionRow';
import { useAction } from '@/hooks/useAction';
import { useNotices } from '@/hooks/useNotices';
import { useServices } from '@/hooks/useServices';
import type { Chat } from '@/types/chat';

import { UnsentMessagesBanner } from './UnsentMessagesBanner';

export function ClearChatRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { chats } = useServices();
  const { showNotice } = useNotices();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearChat = useAction(
    () => chats.clearChat(chat.id),
    () => {
      setIsConfirming(false);
      showNotice({ title: t('settings.clearChat.done') });
    },
  );

  return (
    <>
      <OptionRow
        icon="trash"
        tone="error"
        title={t('settings.clearChat.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        destructive
        visible={isConfirming}
        icon="trash"
        title={t('settings.clearChat.title')}
        text={t('settings.clearChat.text')}
        confirmTitle={t('settings.clearChat.action')}
        onConfirm={clearChat.mutate}
        onClose={() => setIsConfirming(false)}
      >
        <UnsentMessagesBanner queuedCount={chat.queuedCount} />
      </ConfirmationSheet>
    </>
  );
}
