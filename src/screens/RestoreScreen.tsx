import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupFailure } from '@/components/backup/BackupFailure';
import { RestoreConfirmation } from '@/components/backup/RestoreConfirmation';
import { RestoreFileForm } from '@/components/backup/RestoreFileForm';
import { useRestore } from '@/components/backup/useRestore';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const restore = useRestore();
  const { file, summary, progress, failure, isChoosing, chooseFile, retryStep } = restore;
  const header = <ScreenHeader title={t('backup.restore.title')} />;

  if (failure && failure !== 'wrongPassphrase') {
    const isRetryable = failure === 'storageFull' || failure === 'unexpected';
    const footer = isRetryable ? (
      <Button title={t('common.tryAgain')} onPress={retryStep} />
    ) : (
      <Button title={t('backup.restore.chooseAnotherFile')} loading={isChoosing} onPress={chooseFile} />
    );
    return (
      <ScrollScreen key="failure" header={header} footer={footer}>
        <BackupFailure code={failure} />
      </ScrollScreen>
    );
  }
  if (summary) return <RestoreConfirmation summary={summary} restore={restore} />;
  if (file && (file.isEncrypted || progress))
    return <RestoreFileForm key={file.name} file={file} restore={restore} />;

  return (
    <ScrollScreen
      header={header}
      footer={<Button title={t('backup.restore.chooseFile')} loading={isChoosing} onPress={chooseFile} />}
    >
      <EmptyState icon="refresh" title={t('backup.restore.heading')} text={t('backup.restore.text')} />
    </ScrollScreen>
  );
}
