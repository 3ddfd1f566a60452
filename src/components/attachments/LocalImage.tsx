import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useAdapters } from '@/hooks/useAdapters';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface LocalImageProps extends Pick<ImageProps, 'allowDownscaling' | 'contentFit' | 'onError'> {
  uri: string;
}

/** Fills its parent, which carries the label. */
export function LocalImage({ uri, ...imageProps }: LocalImageProps): ReactElement {
  const { fileSystem } = useAdapters();
  return (
    <Image
      {...imageProps}
      accessibilityIgnoresInvertColors
      source={{ uri: fileSystem.getImageUri(uri) }}
      recyclingKey={uri}
      // A copy in the disk cache would outlive the deletion of the message.
      cachePolicy="memory"
      style={FILL_STYLE}
    />
  );
}
