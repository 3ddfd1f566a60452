import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNotices } from '@/hooks/useNotices';
import { useServices } from '@/hooks/useServices';
import { useSystemActivity } from '@/hooks/useSystemActivity';
import type { BackupFile } from '@/services/backup/backup-service';
import { getErrorCode } from '@/utils/app-error';

import { BackupFileCard } from './BackupFileCard';
import { UnsavedBackupGuard } from './UnsavedBackupGuard';

/** `shared` means that the share sheet has closed, which it also does when the user cancels. */
const STATUS_ICONS = { unsaved: 'archive', shared: 'share', saved: 'checkmark' } as const;

export function BackupResult({ file }: { file: BackupFile }): ReactElement {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { system } = useAdapters();
  const { showNotice } = useNotices();
  const navigation = useAppNavigation();
  const runSystemActivity = useSystemActivity();
  const [status, setStatus] = useState<keyof typeof STATUS_ICONS>('unsaved');
  const title = t(`backup.result.${status}.title`);

  useAnnouncement(title);

  const save = useAction(async () => {
    try {
      if (!(await runSystemActivity(() => backup.saveBackup(file)))) return;
      system.playHaptic('success');
      setStatus('saved');
    } catch (error) {
      if (getErrorCode(error) === 'storageFull') throw error;
      // The directory is read-only, or already has a file of this name.
      showNotice({ tone: 'error', title: t('backup.result.saveFailed') });
    }
  });
  const share = useAction(async () => {
    await runSystemActivity(() => backup.shareBackup(file));
    if (status === 'unsaved') setStatus('shared');
  });

  const doneAction = { title: t('common.done'), onPress: () => navigation.goBack() };
  const footer = (
    <>
      {status === 'saved' ? (
        <Button {...doneAction} />
      ) : (
        <Button
          title={t('backup.result.save')}
          loading={save.isPending}
          disabled={share.isPending}
          onPress={() => save.mutate()}
        />
      )}
      <Button
        title={t('common.share')}
        variant="text"
        disabled={save.isPending || share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('backup.create.title')}
          action={status === 'shared' ? doneAction : undefined}
        />
      }
      footer={footer}
    >
      <EmptyState icon={STATUS_ICONS[status]} title={title} text={t(`backup.result.${status}.text`)}>
        <BackupFileCard file={file} style={styles.file} />
      </EmptyState>
      <UnsavedBackupGuard isEnabled={status === 'unsaved' || save.isPending} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  file: { alignSelf: 'stretch' },
});
