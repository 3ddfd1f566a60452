import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MessageMeta } from '@/components/chat/MessageMeta';
import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ColorName } from '@/theme/themes';

import { getPhotoBubbleSize } from './attachment-size';
import type { AttachmentViewProps } from './attachment-view-props';
import { LocalImage } from './LocalImage';
import { PhotoTransferPanel } from './PhotoTransferPanel';

/** The bubble's colour shows around the photo, because it tells a queued message from a sent one. */
const FRAME_WIDTH = 3;

export function PhotoContent({
  message,
  attachment,
  transfer,
  colors,
  onLongPress,
}: AttachmentViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, height } = getPhotoBubbleSize(attachment, useWindowDimensions().width);
  // A URI and not a flag, because the row is recycled for other messages.
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const isUnreadable = transfer.isFileAvailable && unreadableUri === attachment.uri;

  function openViewer(): void {
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', { chatId: message.chatId, messageId: message.id });
  }

  return (
    <View style={{ width, maxWidth: '100%', minHeight: height }}>
      {transfer.isFileAvailable && !isUnreadable ? (
        <AppPressable
          role="button"
          label={t('attachments.openPhoto')}
          feedback="dim"
          style={styles.photo(colors.inset)}
          onPress={openViewer}
          onLongPress={onLongPress}
        >
          <LocalImage uri={attachment.uri} onError={() => setUnreadableUri(attachment.uri)} />
        </AppPressable>
      ) : (
        <View style={styles.photo(colors.inset)}>
          <Icon name="image-outline" size={36} color={colors.muted} />
        </View>
      )}
      <View style={styles.overlay}>
        <PhotoTransferPanel
          progress={transfer.progress}
          status={
            isUnreadable
              ? { icon: 'alert-circle-outline', text: t('attachments.photoUnreadable') }
              : transfer.status
          }
        />
        {!message.text && (
          <View style={styles.meta}>
            <MessageMeta message={message} color="onMedia" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  photo: (fill: ColorName) => ({
    position: 'absolute',
    inset: FRAME_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.card - FRAME_WIDTH,
    backgroundColor: theme.colors[fill],
  }),
  overlay: {
    flexGrow: 1,
    gap: theme.spacing.sm,
    padding: FRAME_WIDTH + theme.spacing.sm,
    pointerEvents: 'none',
  },
  meta: {
    alignSelf: 'flex-end',
    marginTop: 'auto',
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xxs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.mediaScrim,
  },
}));
