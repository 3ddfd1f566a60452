import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BackupFailure } from '@/components/backup/BackupFailure';
import { BackupHeading } from '@/components/backup/BackupHeading';
import { BackupProgressFooter } from '@/components/backup/BackupProgressFooter';
import { BackupResult } from '@/components/backup/BackupResult';
import { ProtectionFields } from '@/components/backup/ProtectionFields';
import { UnsavedBackupGuard } from '@/components/backup/UnsavedBackupGuard';
import { useBackupOperation } from '@/components/backup/useBackupOperation';
import { useContentSummary } from '@/components/backup/useContentSummary';
import { useContentTexts } from '@/components/backup/useContentTexts';
import { useLockAuthorization } from '@/components/backup/useLockAuthorization';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';
import type { BackupFile } from '@/services/backup/backup-service';
import { backupFormSchema } from '@/services/backup/passphrase-schemas';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { system } = useAdapters();
  const authorize = useLockAuthorization();
  const content = useContentSummary();
  const getContentTexts = useContentTexts();
  const { progress, failure, clearFailure, runOperation } = useBackupOperation();
  const [file, setFile] = useState<BackupFile | null>(null);
  const form = useForm({
    resolver: zodResolver(backupFormSchema),
    defaultValues: { isProtected: true, passphrase: '', confirmation: '', hint: '' },
  });
  const { handleSubmit, setValue } = form;
  const { dirtyFields, isSubmitting } = form.formState;

  useEffect(() => {
    backup.getPassphraseHint().then((hint) => setValue('hint', hint), system.logError);
  }, [backup, setValue, system]);

  const submitForm = handleSubmit(async ({ protection }) => {
    Keyboard.dismiss();
    const createdFile = await runOperation(async (onProgress) => {
      const isAuthorized = await authorize(t('backup.create.authenticate'));
      return isAuthorized ? backup.createBackup(protection, onProgress) : null;
    });
    setFile(createdFile);
  });

  if (file) return <BackupResult file={file} />;

  const header = <ScreenHeader title={t('backup.create.title')} />;
  if (failure) {
    return (
      <ScrollScreen
        key="failure"
        header={header}
        footer={<Button title={t('common.tryAgain')} onPress={clearFailure} />}
      >
        <BackupFailure code={failure === 'storageFull' ? failure : 'unexpected'} />
      </ScrollScreen>
    );
  }

  const footer = progress ? (
    <BackupProgressFooter title={t(`backup.create.phases.${progress.phase}`)} fraction={progress.fraction} />
  ) : (
    <Button title={t('backup.create.submit')} loading={isSubmitting} onPress={submitForm} />
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <BackupHeading
        icon="archive"
        title={t('backup.create.heading')}
        text={content ? getContentTexts(content).summary : t('common.loading')}
        isPulsing={progress !== null}
      />
      <ProtectionFields form={form} editable={!progress} onSubmit={submitForm} />
      <Footnote text={t(progress ? 'backup.keepOpen' : 'backup.create.cloudNote')} />
      <UnsavedBackupGuard isEnabled={progress !== null || dirtyFields.passphrase === true} />
    </ScrollScreen>
  );
}
