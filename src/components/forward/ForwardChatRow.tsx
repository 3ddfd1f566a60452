import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/ui/PersonRow';
import { useIsInRange, usePresenceText } from '@/hooks/usePresence';
import { useSameNameSuffix } from '@/hooks/useSameNameSuffix';
import type { Chat } from '@/types/chat';

interface ForwardChatRowProps {
  chat: Chat;
  checked: boolean;
  onPress: () => void;
}

/** Shows no message of `chat`, and of a locked chat no more than the chat list does. */
export function ForwardChatRow({ chat, checked, onPress }: ForwardChatRowProps): ReactElement {
  const { t } = useTranslation();
  const id = chat.peerId ?? chat.id;
  const isGroup = chat.type === 'group';
  const presenceText = usePresenceText(id, null);
  const statusText = isGroup
    ? t('groups.memberCount', { count: chat.recipientIds.length + 1 })
    : presenceText;

  return (
    <PersonRow
      id={id}
      name={chat.name}
      isGroup={isGroup}
      isInRange={useIsInRange(chat.recipientIds)}
      suffix={useSameNameSuffix(chat.peerId) ?? undefined}
      subtitle={chat.locked ? t('actions.forward.locked') : statusText}
      checked={checked}
      onPress={onPress}
    />
  );
}
