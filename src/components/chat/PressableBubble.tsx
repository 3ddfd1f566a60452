import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { MenuTarget } from '@/components/message-actions/menu-target';
import { useSenderName } from '@/hooks/useSenderName';
import type { Chat } from '@/types/chat';
import type { Message } from '@/types/message';

import { buildBubbleLabel } from './bubble-label';
import type { MessageRowData } from './message-rows';
import { MessageBubble } from './MessageBubble';
import { useMessageTime } from './useMessageTime';

const LONG_PRESS_DELAY_MS = 350;

export interface BubbleCallbacks {
  onOpenMenu: (target: MenuTarget) => void;
  onReply: (message: Message) => void;
  onQuotePress: (messageId: string) => void;
  onExpand: () => void;
}

interface PressableBubbleProps {
  chat: Chat;
  row: MessageRowData;
  canReply: boolean;
  callbacks: BubbleCallbacks;
}

/** Adds the long press, the screen reader's sentence and an accessibility action for each gesture. */
export function PressableBubble({ chat, row, canReply, callbacks }: PressableBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { message, startsCluster, endsCluster } = row;
  const bubbleRef = useRef<View>(null);

  function openMenu(): void {
    bubbleRef.current?.measureInWindow((x, y, width, height) =>
      callbacks.onOpenMenu({
        messageId: message.id,
        frame: { x, y, width, height },
        startsCluster,
        endsCluster,
      }),
    );
  }

  const accessibilityProps: AccessibilityProps = {
    accessible: true,
    role: 'article',
    'aria-label': buildBubbleLabel(t, message, useSenderName(message), useMessageTime(message)),
    accessibilityActions: [
      { name: 'longpress', label: t('actions.menu.title') },
      ...(canReply ? [{ name: 'reply', label: t('actions.menu.reply') }] : []),
      ...(message.replyTo ? [{ name: 'showOriginal', label: t('chat.bubble.showOriginal') }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'longpress') openMenu();
      if (actionName === 'reply') callbacks.onReply(message);
      if (actionName === 'showOriginal' && message.replyTo) callbacks.onQuotePress(message.replyTo.id);
    },
  };
  // An accessible view hides its descendants from VoiceOver, so the sentence becomes a sibling of any controls.
  const hasControls = message.attachment !== null || message.poll !== null || message.status === 'failed';

  return (
    <Pressable
      ref={bubbleRef}
      {...(hasControls ? { accessible: false, focusable: false } : accessibilityProps)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={styles.bubble}
      onLongPress={openMenu}
    >
      {hasControls && <View {...accessibilityProps} style={styles.sentence} />}
      <MessageBubble
        chat={chat}
        message={message}
        startsCluster={startsCluster}
        endsCluster={endsCluster}
        onLongPress={openMenu}
        onQuotePress={callbacks.onQuotePress}
        onExpand={callbacks.onExpand}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: { flexShrink: 1 },
  sentence: { position: 'absolute', inset: 0 },
});
