import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import type { ImageFile, PickedFile, Pickers } from '@/platform/interfaces';

function listImageFiles(result: ImagePickerResult): ImageFile[] {
  return result.canceled ? [] : result.assets.map(({ uri, width, height }) => ({ uri, width, height }));
}

export const pickers: Pickers = {
  async takePhoto(): Promise<ImageFile | null> {
    const result = await launchCameraAsync({ mediaTypes: 'images' });
    return listImageFiles(result)[0] ?? null;
  },

  async pickPhotos(selectionLimit: number): Promise<ImageFile[]> {
    // The system photo picker needs no permission.
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return listImageFiles(result);
  },

  async pickFile(): Promise<PickedFile | null> {
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, mime: asset.mimeType ?? null } : null;
  },
};
