import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { StatusTick } from '@/components/ui/StatusTick';
import type { ColorName } from '@/theme/themes';
import type { Message } from '@/types/message';

import { useMessageTime } from './useMessageTime';

const NO_BREAK_SPACE = '\u00A0';
const TICK_WIDTH_IN_CHARACTERS = 3;

interface MessageMetaProps {
  message: Message;
  color: ColorName;
}

function useMetaText(message: Message): string {
  const { t } = useTranslation();
  const time = useMessageTime(message);
  return message.editedAt !== null && !message.deleted ? `${t('chat.edited')} ${time}` : time;
}

/** Decorative: the label of the bubble includes the time and the status. */
export function MessageMeta({ message, color }: MessageMetaProps): ReactElement {
  const { status } = message;
  return (
    <View aria-hidden style={styles.meta}>
      <AppText variant="mono" color={color} style={styles.text}>
        {useMetaText(message)}
      </AppText>
      {status && <StatusTick status={status} size={15} color={status === 'failed' ? 'error' : color} />}
    </View>
  );
}

/** Ends a paragraph with a blank as wide as `MessageMeta`, whose font is monospaced. It wraps as one word. */
export function MessageMetaSpacer({ message }: { message: Message }): ReactElement {
  const characterCount = useMetaText(message).length + (message.status ? TICK_WIDTH_IN_CHARACTERS : 0);
  return (
    <AppText variant="mono" style={styles.spacer}>{` ${NO_BREAK_SPACE.repeat(characterCount)}`}</AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  meta: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  text: { flexShrink: 1, textAlign: 'right' },
  // Android applies the line height of the last span to its whole paragraph.
  spacer: { lineHeight: theme.typography.body.lineHeight },
}));
