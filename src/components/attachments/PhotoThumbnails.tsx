import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';
import type { ImageFile } from '@/platform/interfaces';

import { LocalImage } from './LocalImage';
import { MAX_SELECTED_PHOTOS } from './usePhotoSelection';

interface PhotoThumbnailsProps {
  photos: ImageFile[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onAdd: () => void;
}

export function PhotoThumbnails({
  photos,
  selectedIndex,
  onSelect,
  onAdd,
}: PhotoThumbnailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
        <View style={styles.row}>
          {photos.map(({ uri }, index) => (
            <AppPressable
              key={uri}
              role="button"
              label={t('attachments.preview.position', { number: index + 1, total: photos.length })}
              aria-selected={index === selectedIndex}
              style={styles.thumbnail}
              onPress={() => onSelect(index)}
            >
              <LocalImage uri={uri} />
              {index === selectedIndex && <View style={styles.selection} />}
            </AppPressable>
          ))}
          {photos.length < MAX_SELECTED_PHOTOS && (
            <AppPressable
              role="button"
              label={t('attachments.preview.add')}
              style={styles.thumbnail}
              onPress={onAdd}
            >
              <Icon name="add" size={26} color="onMedia" />
            </AppPressable>
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.spacing.sm, padding: theme.spacing.md },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.mediaControl,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: theme.radius.tile,
    borderWidth: 3,
    borderColor: theme.colors.onMedia,
  },
}));
