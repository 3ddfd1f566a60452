import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { useSystemActivity } from '@/hooks/useSystemActivity';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { AttachMenu, type AttachOption } from './AttachMenu';
import { PermissionSheet } from './PermissionSheet';
import { MAX_SELECTED_PHOTOS } from './usePhotoSelection';

interface AttachButtonProps {
  chatId: string;
  replyToId?: string;
}

export function AttachButton({ chatId, replyToId }: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { permissions, pickers } = useAdapters();
  const { attachments } = useServices();
  const runSystemActivity = useSystemActivity();
  const [openSheet, setOpenSheet] = useState<'menu' | 'permission' | null>(null);

  async function takePhoto(): Promise<void> {
    const isGranted = await runSystemActivity(() => permissions.requestCameraPermission());
    if (!isGranted) return setOpenSheet('permission');
    const photo = await runSystemActivity(() => pickers.takePhoto());
    if (photo) navigation.navigate('PhotoPreview', { chatId, replyToId, photos: [photo] });
  }

  async function pickPhotos(): Promise<void> {
    const photos = await runSystemActivity(() => pickers.pickPhotos(MAX_SELECTED_PHOTOS));
    if (photos.length > 0) navigation.navigate('PhotoPreview', { chatId, replyToId, photos });
  }

  async function pickFile(): Promise<void> {
    const file = await runSystemActivity(() => pickers.pickFile());
    if (file) await attachments.sendFile(chatId, file, replyToId);
  }

  const attach = useAction((option: AttachOption) => {
    setOpenSheet(null);
    if (option === 'camera') return takePhoto();
    if (option === 'library') return pickPhotos();
    if (option === 'file') return pickFile();
    return navigation.navigate('NewPoll', { chatId, replyToId });
  });

  return (
    <>
      {attach.isPending ? (
        <View accessible aria-busy aria-label={t('attachments.preparing')} style={styles.preparing}>
          <Spinner />
        </View>
      ) : (
        <IconButton
          icon="add"
          iconSize={24}
          variant="tinted"
          label={t('attachments.attach')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      <AttachMenu
        visible={openSheet === 'menu'}
        onSelect={attach.mutate}
        onClose={() => setOpenSheet(null)}
      />
      <PermissionSheet
        permission="camera"
        visible={openSheet === 'permission'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  preparing: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primaryTint,
  },
}));
