import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { ClearChatRow } from '@/components/chat-info/ClearChatRow';
import { ChatLockRow } from '@/components/lock/ChatLockRow';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import type { Chat } from '@/types/chat';

import { DeleteChatSheet } from './DeleteChatSheet';
import { LeaveGroupSheet } from './LeaveGroupSheet';

export function GroupActions({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const isMember = chat.membership === 'active';
  const availableAction = isMember ? 'leave' : 'delete';
  const [pendingAction, setPendingAction] = useState<'leave' | 'delete' | null>(null);
  // A removal or a re-add can arrive while a confirmation is open.
  if (pendingAction !== null && pendingAction !== availableAction) setPendingAction(null);

  const closeSheet = (): void => setPendingAction(null);

  return (
    <>
      <Card separatorInset="icon" style={styles.card}>
        <ChatLockRow chat={chat} />
        {isMember && <ClearChatRow chat={chat} />}
        <OptionRow
          icon={isMember ? 'exit' : 'trash'}
          tone="error"
          title={t(`groups.${availableAction}.action`)}
          onPress={() => setPendingAction(availableAction)}
        />
      </Card>
      <LeaveGroupSheet chat={chat} visible={pendingAction === 'leave'} onClose={closeSheet} />
      <DeleteChatSheet chat={chat} visible={pendingAction === 'delete'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { marginTop: theme.spacing.lg },
}));
