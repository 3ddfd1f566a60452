import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { Composer } from '@/components/composer/Composer';
import { ReadOnlyNotice } from '@/components/composer/ReadOnlyNotice';
import type { ComposerCommands } from '@/components/composer/useComposer';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useKeyboardOffset } from '@/hooks/useKeyboardOffset';
import type { Chat } from '@/types/chat';
import { isChatWritable } from '@/utils/chat-status';

interface ChatFooterProps {
  chat: Chat;
  composerRef: Ref<ComposerCommands>;
}

export function ChatFooter({ chat, composerRef }: ChatFooterProps): ReactElement {
  return (
    <KeyboardStickyView offset={{ opened: useKeyboardOffset() }}>
      <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>
        {isChatWritable(chat) ? (
          <Composer ref={composerRef} chatId={chat.id} />
        ) : (
          <ReadOnlyNotice chat={chat} />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: { paddingTop: 6, paddingHorizontal: theme.spacing.md, backgroundColor: theme.colors.background },
}));
