import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsLargeText } from '@/hooks/useFontScale';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import type { Message } from '@/types/message';

import type { BubbleColors } from './bubble-colors';
import { collapseText, isRightToLeft } from './bubble-text';
import { MessageMeta, MessageMetaSpacer } from './MessageMeta';

interface BubbleTextProps {
  message: Message;
  colors: BubbleColors;
  onExpand?: () => void;
}

/** The text, caption or deletion notice of a bubble, with its time and tick. */
export function BubbleText({ message, colors, onExpand }: BubbleTextProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  // An id rather than a flag, because the list recycles this component for other messages.
  const [expandedMessageId, setExpandedMessageId] = useState<string | null>(null);

  const text = message.deleted ? t('messages.deleted') : (message.text ?? '');
  const collapsedText = expandedMessageId === message.id ? null : collapseText(text);
  const isTextRightToLeft = isRightToLeft(text);
  const lastParagraph = text.slice(text.lastIndexOf('\n') + 1);
  const isMetaInline = !(isLargeText || collapsedText || isTextRightToLeft || isRightToLeft(lastParagraph));

  function expandText(): void {
    onExpand?.();
    setExpandedMessageId(message.id);
  }

  return (
    <View style={styles.container}>
      <AppText style={isTextRightToLeft && styles.rightToLeft}>
        {message.deleted && (
          <>
            <Icon scalesWithText name="ban" size={14} color={colors.muted} />{' '}
          </>
        )}
        <AppText
          color={message.deleted ? colors.muted : colors.text}
          style={message.deleted && styles.deleted}
        >
          {collapsedText ?? text}
        </AppText>
        {isMetaInline && <MessageMetaSpacer message={message} />}
      </AppText>
      <View style={isMetaInline ? styles.inlineFooter : styles.footer}>
        {collapsedText !== null && (
          <AppPressable
            role="button"
            label={t('chat.readMore')}
            feedback="dim"
            style={styles.readMore}
            onPress={expandText}
          >
            <AppText variant="bodyStrong" color={colors.accent}>
              {t('chat.readMore')}
            </AppText>
          </AppPressable>
        )}
        <MessageMeta message={message} color={colors.muted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  deleted: { fontStyle: 'italic' },
  inlineFooter: { position: 'absolute', right: theme.spacing.md, bottom: theme.spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: theme.spacing.md,
  },
  readMore: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
