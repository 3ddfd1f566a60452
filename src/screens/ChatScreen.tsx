import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { ChatFooter } from '@/components/chat/ChatFooter';
import { ChatHeader } from '@/components/chat/ChatHeader';
import { MessageList, type MessageListCommands } from '@/components/chat/MessageList';
import { PinnedBar } from '@/components/chat/PinnedBar';
import { useReportOpenChat } from '@/components/chat/useReportOpenChat';
import type { ComposerCommands } from '@/components/composer/useComposer';
import type { MenuTarget } from '@/components/message-actions/menu-target';
import { MessageMenu } from '@/components/message-actions/MessageMenu';
import { AvailabilityBanner } from '@/components/nearby/AvailabilityBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useChat } from '@/hooks/useChat';
import type { ScreenProps } from '@/navigation/routes';
import type { Message } from '@/types/message';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { chatId, anchorMessageId } = route.params;
  const chat = useChat(chatId);
  const listRef = useRef<MessageListCommands>(null);
  const composerRef = useRef<ComposerCommands>(null);
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);

  useReportOpenChat(chatId);

  if (!chat) {
    return (
      <Screen>
        <ScreenHeader />
      </Screen>
    );
  }

  const startReply = (message: Message): void => composerRef.current?.startReply(message);

  return (
    <Screen>
      <ChatHeader chat={chat} />
      <PinnedBar chatId={chatId} onSelect={(messageId) => listRef.current?.showMessage(messageId)} />
      <AvailabilityBanner style={styles.availabilityBanner} />
      <MessageList
        key={anchorMessageId}
        ref={listRef}
        chat={chat}
        anchorMessageId={anchorMessageId}
        onOpenMenu={setMenuTarget}
        onReply={startReply}
      />
      <ChatFooter chat={chat} composerRef={composerRef} />
      <MessageMenu
        chat={chat}
        target={menuTarget}
        onClose={() => setMenuTarget(null)}
        onReply={startReply}
        onEdit={(message) => composerRef.current?.startEdit(message)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ availabilityBanner: { borderRadius: 0 } });
