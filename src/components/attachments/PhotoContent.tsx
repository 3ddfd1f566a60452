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
const SCRIM_COLORS = { text: 'onMedia', bar: 'onMedia', track: 'mediaControl' } as const;

export function PhotoContent({
  message,
  attachment,
  transfer,
  colors,
  hasTail,
  onLongPress,
}: AttachmentViewProps & { hasTail: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { height } = getPhotoBubbleSize(attachment, useWindowDimensions().width);
  const [hasLoadError, setHasLoadError] = useState(false);
  const isUnreadable = transfer.isFileAvailable && hasLoadError;
  const isPhotoVisible = transfer.isFileAvailable && !isUnreadable;
  const status = isUnreadable
    ? ({ icon: 'alert-circle-outline', text: t('attachments.photoUnreadable') } as const)
    : transfer.status;
  const tailStyle = message.isOwn ? styles.outgoingTail : styles.incomingTail;
  const photoStyle = [styles.photo(colors.inset), hasTail && !message.text && tailStyle];

  function openViewer(): void {
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', { chatId: message.chatId, messageId: message.id });
  }

  return (
    <View style={{ minHeight: height }}>
      {isPhotoVisible ? (
        <AppPressable
          role="button"
          label={t('attachments.openPhoto')}
          feedback="dim"
          style={photoStyle}
          onPress={openViewer}
          onLongPress={onLongPress}
        >
          <LocalImage uri={attachment.uri} onError={() => setHasLoadError(true)} />
        </AppPressable>
      ) : (
        <View style={photoStyle} />
      )}
      <View style={styles.overlay}>
        {isPhotoVisible ? (
          <PhotoTransferPanel
            progress={transfer.progress}
            status={status}
            colors={SCRIM_COLORS}
            style={styles.scrimPanel}
          />
        ) : (
          <View style={styles.placeholder}>
            <Icon name="image-outline" size={36} color={colors.muted} />
            <PhotoTransferPanel
              progress={transfer.progress}
              status={status}
              colors={{ text: colors.muted, bar: colors.accent, track: colors.background }}
            />
          </View>
        )}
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
    overflow: 'hidden',
    borderRadius: theme.radius.card - FRAME_WIDTH,
    backgroundColor: theme.colors[fill],
  }),
  outgoingTail: { borderBottomRightRadius: theme.radius.chip - FRAME_WIDTH },
  incomingTail: { borderBottomLeftRadius: theme.radius.chip - FRAME_WIDTH },
  overlay: {
    flexGrow: 1,
    gap: theme.spacing.sm,
    padding: FRAME_WIDTH + theme.spacing.sm,
    pointerEvents: 'none',
  },
  placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: theme.spacing.sm },
  scrimPanel: {
    alignSelf: 'flex-start',
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 6,
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.mediaScrim,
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
