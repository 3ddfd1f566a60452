import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CaptionBar } from '@/components/attachments/CaptionBar';
import { MediaHeader } from '@/components/attachments/MediaHeader';
import { MediaScreen } from '@/components/attachments/MediaScreen';
import { PhotoPager } from '@/components/attachments/PhotoPager';
import { PhotoThumbnails } from '@/components/attachments/PhotoThumbnails';
import { PreparingOverlay } from '@/components/attachments/PreparingOverlay';
import { usePhotoSelection } from '@/components/attachments/usePhotoSelection';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useChat } from '@/hooks/useChat';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import type { ImageFile } from '@/platform/interfaces';
import { spacing } from '@/theme/tokens';

const FILL_STYLE = { flex: 1 };

export function PhotoPreviewScreen({ navigation, route }: ScreenProps<'PhotoPreview'>): ReactElement {
  const { chatId, replyToId } = route.params;
  const { t } = useTranslation();
  const { attachments } = useServices();
  const bottomInset = useBottomInset();
  const chat = useChat(chatId);
  const { photos, addPhotos, removePhoto } = usePhotoSelection(route.params.photos);
  const pagerRef = useRef<FlatList<ImageFile>>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [caption, setCaption] = useState('');
  const selectedIndex = Math.max(0, Math.min(pageIndex, photos.length - 1));

  const sendPhotos = useAction(
    () => attachments.sendPhotos(chatId, photos, { caption, replyToId }),
    () => navigation.popTo('Chat', { chatId }, { merge: true }),
  );

  function selectPhoto(index: number): void {
    setPageIndex(index);
    pagerRef.current?.scrollToIndex({ index, animated: false });
  }

  function removeSelectedPhoto(): void {
    selectPhoto(Math.min(selectedIndex, photos.length - 2));
    removePhoto(selectedIndex);
  }

  function handleSend(): void {
    Keyboard.dismiss();
    if (!sendPhotos.isPending && !sendPhotos.isSuccess) sendPhotos.mutate();
  }

  return (
    <MediaScreen chatId={chatId}>
      {/* The keyboard covers the home bar, so the offset takes back the padding for it. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.sm - bottomInset}
        style={FILL_STYLE}
      >
        <View
          collapsable={false}
          aria-hidden={sendPhotos.isPending}
          style={[FILL_STYLE, { paddingBottom: bottomInset }]}
        >
          <MediaHeader
            title={chat ? t('attachments.preview.title', { name: chat.name }) : undefined}
            action={
              photos.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  variant="media"
                  label={t('attachments.preview.remove')}
                  onPress={removeSelectedPhoto}
                />
              )
            }
          />
          <PhotoPager ref={pagerRef} photos={photos} onIndexChange={setPageIndex} />
          <PhotoThumbnails
            photos={photos}
            selectedIndex={selectedIndex}
            onSelect={selectPhoto}
            onAdd={addPhotos}
          />
          <CaptionBar
            caption={caption}
            photoCount={photos.length}
            onChange={setCaption}
            onSend={handleSend}
          />
        </View>
      </KeyboardAvoidingView>
      {sendPhotos.isPending && <PreparingOverlay />}
      <DiscardGuard hasChanges={caption.trim() !== ''} />
    </MediaScreen>
  );
}
