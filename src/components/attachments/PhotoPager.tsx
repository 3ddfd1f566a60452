import { type ReactElement, type Ref, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { ImageFile } from '@/platform/interfaces';

import { LocalImage } from './LocalImage';

const PAGER_STYLE = { flex: 1 };

interface PhotoPagerProps {
  photos: ImageFile[];
  onIndexChange: (index: number) => void;
  ref: Ref<FlatList<ImageFile>>;
}

/** Hidden from screen readers, which select a photo by its thumbnail. */
export function PhotoPager({ photos, onIndexChange, ref }: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);

  return (
    <FlatList
      ref={ref}
      aria-hidden
      horizontal
      pagingEnabled
      data={photos}
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyExtractor={(photo) => photo.uri}
      getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
      renderItem={({ item }) => (
        <View style={{ width, height }}>
          <LocalImage uri={item.uri} contentFit="contain" />
        </View>
      )}
      style={PAGER_STYLE}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
    />
  );
}
