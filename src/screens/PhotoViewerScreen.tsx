import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MediaHeader } from '@/components/attachments/MediaHeader';
import { MediaScreen } from '@/components/attachments/MediaScreen';
import { useShareAttachment } from '@/components/attachments/useShareAttachment';
import { ZoomablePhoto } from '@/components/attachments/ZoomablePhoto';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFormatters } from '@/hooks/useFormatters';
import { useMessage } from '@/hooks/useMessage';
import type { ScreenProps } from '@/navigation/routes';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { chatId, messageId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const bottomInset = useBottomInset();
  const message = useMessage(chatId, messageId);
  const shareAttachment = useShareAttachment(messageId);
  const [areControlsVisible, setAreControlsVisible] = useState(true);

  // The sender can delete the message while the viewer is open.
  if (!message?.attachment) {
    return (
      <MediaScreen chatId={chatId}>
        <MediaHeader />
        <View style={styles.unavailable}>
          <Icon name="image-outline" size={48} color="onMedia" />
          <AppText centered color="onMedia">
            {t('errors.messageUnavailable')}
          </AppText>
        </View>
      </MediaScreen>
    );
  }

  return (
    <MediaScreen chatId={chatId}>
      <ZoomablePhoto
        attachment={message.attachment}
        onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
        onDismiss={navigation.goBack}
      />
      {areControlsVisible && (
        <MediaHeader
          title={message.isOwn ? t('common.you') : message.senderName}
          subtitle={formatDateTime(message.sentAt)}
          action={
            <IconButton
              icon="share-outline"
              iconSize={24}
              variant="media"
              label={t('common.share')}
              onPress={shareAttachment}
            />
          }
        />
      )}
      {areControlsVisible && message.text !== null && (
        <View style={styles.captionPanel(bottomInset)}>
          <ScrollView alwaysBounceVertical={false}>
            <AppText color="onMedia" style={styles.caption}>
              {message.text}
            </AppText>
          </ScrollView>
        </View>
      )}
    </MediaScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  unavailable: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.xxl,
  },
  captionPanel: (bottomInset: number) => ({
    maxHeight: '30%',
    marginTop: 'auto',
    paddingTop: theme.spacing.md,
    paddingBottom: bottomInset,
    backgroundColor: theme.colors.mediaScrim,
  }),
  caption: { paddingHorizontal: theme.spacing.lg },
}));
