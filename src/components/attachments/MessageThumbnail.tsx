import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/useFontScale';
import { useMessage } from '@/hooks/useMessage';
import type { MessageSummary } from '@/types/message';

import { LocalImage } from './LocalImage';
import { hasCompleteFile } from './transfer-status';

const THUMBNAIL_SIZE = 36;

/** Identifies a photo that is quoted, pinned or forwarded. Large text needs its width, and so goes without it. */
export function MessageThumbnail({ message }: { message: MessageSummary }): ReactElement | null {
  const attachment = useMessage(message.chatId, message.kind === 'photo' ? message.id : null)?.attachment;
  const isLargeText = useIsLargeText();
  if (isLargeText || !attachment || !hasCompleteFile(attachment, message.isOwn)) return null;
  return (
    <View testID="message-thumbnail" style={styles.thumbnail}>
      <LocalImage uri={attachment.uri} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: theme.radius.chip,
  },
}));
