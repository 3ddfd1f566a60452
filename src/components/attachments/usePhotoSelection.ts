import { useEffect, useEffectEvent, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';
import { useSystemActivity } from '@/hooks/useSystemActivity';
import type { ImageFile } from '@/platform/interfaces';

export const MAX_SELECTED_PHOTOS = 20;

interface PhotoSelection {
  photos: ImageFile[];
  addPhotos: () => void;
  removePhoto: (index: number) => void;
}

/** Owns the picker's copies: it deletes one when it is removed, and the rest on unmount. */
export function usePhotoSelection(initialPhotos: ImageFile[]): PhotoSelection {
  const { pickers } = useAdapters();
  const { attachments } = useServices();
  const runSystemActivity = useSystemActivity();
  const [photos, setPhotos] = useState(initialPhotos);

  const deletePhotos = useEffectEvent(() => attachments.deleteTemporaryFiles(photos));
  useEffect(() => () => deletePhotos(), []);

  const pickPhotos = useAction(
    () => runSystemActivity(() => pickers.pickPhotos(MAX_SELECTED_PHOTOS - photos.length)),
    (pickedPhotos) => setPhotos((currentPhotos) => [...currentPhotos, ...pickedPhotos]),
  );

  function addPhotos(): void {
    if (!pickPhotos.isPending) pickPhotos.mutate();
  }

  function removePhoto(index: number): void {
    setPhotos(photos.filter((_photo, photoIndex) => photoIndex !== index));
    attachments.deleteTemporaryFiles(photos.slice(index, index + 1));
  }

  return { photos, addPhotos, removePhoto };
}
