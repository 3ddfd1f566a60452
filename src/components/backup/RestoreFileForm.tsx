import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { RestoreFile } from '@/services/backup/backup-service';
import { restoreFormSchema } from '@/services/backup/passphrase-schemas';

import { BackupFileCard } from './BackupFileCard';
import { BackupHeading } from './BackupHeading';
import { BackupProgressFooter } from './BackupProgressFooter';
import { PassphraseField } from './PassphraseField';
import type { Restore } from './useRestore';

/** Asks for the passphrase of an encrypted `file`, and shows the progress of checking any file. */
export function RestoreFileForm({ file, restore }: { file: RestoreFile; restore: Restore }): ReactElement {
  const { t } = useTranslation();
  const { progress, failure, isChoosing, chooseFile, stageFile } = restore;
  const [isRevealed, setIsRevealed] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(restoreFormSchema),
    defaultValues: { passphrase: '' },
  });

  useEffect(() => {
    if (failure === 'wrongPassphrase') setError('passphrase', { message: failure }, { shouldFocus: true });
  }, [failure, setError]);

  const submitForm = handleSubmit(({ passphrase }) => {
    Keyboard.dismiss();
    void stageFile(file, passphrase);
  });

  const footer = progress ? (
    <BackupProgressFooter title={t(`backup.restore.phases.${progress.phase}`)} fraction={progress.fraction} />
  ) : (
    <Button title={t('backup.restore.submit')} disabled={isChoosing} onPress={submitForm} />
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t('backup.restore.title')} />} footer={footer}>
      <BackupHeading
        icon={file.isEncrypted ? 'key' : 'refresh'}
        title={t(progress ? 'backup.restore.checkingHeading' : 'backup.restore.passphraseHeading')}
        isPulsing={progress !== null}
      />
      <BackupFileCard file={file} style={styles.section} />
      {file.isEncrypted && (
        <PassphraseField
          autoFocus
          control={control}
          name="passphrase"
          label={t('backup.passphrase.label')}
          errorTexts={{
            required: t('backup.passphrase.required'),
            wrongPassphrase: t('backup.restore.wrongPassphrase'),
          }}
          editable={!progress}
          isRevealed={isRevealed}
          returnKeyType="go"
          onRevealChange={setIsRevealed}
          onSubmitEditing={() => submitForm()}
        />
      )}
      {file.hint !== '' && <Footnote text={t('backup.restore.hint', { hint: file.hint })} />}
      {progress ? (
        <Footnote text={t('backup.keepOpen')} />
      ) : (
        <Button
          small
          variant="text"
          title={t('backup.restore.chooseAnotherFile')}
          loading={isChoosing}
          style={styles.section}
          onPress={chooseFile}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { marginTop: theme.spacing.lg },
}));
