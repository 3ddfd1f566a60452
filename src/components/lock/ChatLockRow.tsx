import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '@/hooks/useServices';
import type { Chat } from '@/types/chat';

import { LockToggleRow } from './LockToggleRow';

export function ChatLockRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { chats } = useServices();
  const { lock } = useStores();

  function setLockEnabled(isEnabled: boolean): void {
    // The user is inside the chat, so a new lock stays open until they leave.
    lock.dispatch({ type: 'chatUnlocked', chatId: chat.id });
    chats.setLocked(chat.id, isEnabled);
  }

  return (
    <LockToggleRow
      icon="lock-closed"
      title={t('lock.chat.toggle')}
      checked={chat.locked}
      promptMessage={t('lock.chat.disablePrompt')}
      onChange={setLockEnabled}
    />
  );
}
