import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useRestartServices } from '@/hooks/useRestartServices';
import { useServices } from '@/hooks/useServices';
import { useSystemActivity } from '@/hooks/useSystemActivity';
import type { RestoreFile, RestoreSummary } from '@/services/backup/backup-service';

import { type BackupOperationState, useBackupOperation } from './useBackupOperation';
import { useLockAuthorization } from './useLockAuthorization';

export interface Restore extends Pick<BackupOperationState, 'progress' | 'failure'> {
  file: RestoreFile | null;
  /** Set once `file` is validated and staged. */
  summary: RestoreSummary | null;
  /** The picker copies the file before it returns, which takes a while for a large backup. */
  isChoosing: boolean;
  isCommitting: boolean;
  chooseFile: () => void;
  stageFile: (file: RestoreFile, passphrase: string) => Promise<void>;
  /** Returns from a failure to the step that failed. */
  retryStep: () => void;
  commitRestore: () => void;
  discardFile: () => void;
}

export function useRestore(): Restore {
  const { t } = useTranslation();
  const { backup, connections, identity } = useServices();
  const { pickers, system } = useAdapters();
  const runSystemActivity = useSystemActivity();
  const authorize = useLockAuthorization();
  const restartServices = useRestartServices();
  const { progress, failure, clearFailure, runOperation } = useBackupOperation();
  const [file, setFile] = useState<RestoreFile | null>(null);
  const [summary, setSummary] = useState<RestoreSummary | null>(null);

  async function stageFile(restoreFile: RestoreFile, passphrase: string): Promise<void> {
    setSummary(await runOperation((onProgress) => backup.stageRestore(restoreFile, passphrase, onProgress)));
  }

  const choose = useAction(async () => {
    const pickedFile = await runSystemActivity(() => pickers.pickFile());
    if (!pickedFile) return;
    const restoreFile = await runOperation(() => backup.openRestoreFile(pickedFile));
    setFile(restoreFile);
    if (restoreFile?.isEncrypted === false) await stageFile(restoreFile, '');
  });

  const commit = useAction(async () => {
    if (!(await authorize(t('backup.restore.authenticate')))) return;
    // A restore takes the place of the rest of onboarding, which is where the permission is requested.
    if (!identity.getIdentity()) await runSystemActivity(() => connections.requestPermission());
    await backup.commitRestore();
    system.playHaptic('success');
    restartServices();
  });

  function retryStep(): void {
    if (file?.isEncrypted === false) void stageFile(file, '');
    else clearFailure();
  }

  function discardFile(): void {
    setFile(null);
    setSummary(null);
    backup.deleteTemporaryData().catch(system.logError);
  }

  return {
    file,
    summary,
    progress,
    failure,
    isChoosing: choose.isPending,
    isCommitting: commit.isPending,
    chooseFile: () => choose.mutate(),
    stageFile,
    retryStep,
    commitRestore: () => commit.mutate(),
    discardFile,
  };
}
