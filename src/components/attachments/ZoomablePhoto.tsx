import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';

import type { Attachment } from '@/types/message';

import { getAspectRatio } from './attachment-size';
import { LocalImage } from './LocalImage';

const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  attachment: Attachment;
  onTap: () => void;
  onDismiss: () => void;
}

/** Fills the window. A pinch or a double tap zooms, and a swipe down dismisses. */
export function ZoomablePhoto({ attachment, onTap, onDismiss }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const size = fitContainer(getAspectRatio(attachment), useWindowDimensions());

  function handleSwipe(direction: SwipeDirection): void {
    'worklet';
    if (direction === 'down') scheduleOnRN(onDismiss);
  }

  return (
    <View style={styles.container}>
      <ResumableZoom extendGestures maxScale={MAX_SCALE} onTap={onTap} onSwipe={handleSwipe}>
        <View accessible role="img" aria-label={t('messages.kind.photo')} style={size}>
          <LocalImage uri={attachment.uri} contentFit="contain" allowDownscaling={false} />
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', inset: 0 } });
