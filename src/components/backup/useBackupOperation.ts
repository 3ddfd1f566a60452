import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';
import { type BackupErrorCode, getBackupErrorCode } from '@/services/backup/backup-error';
import type { BackupProgress, ProgressListener } from '@/services/backup/backup-operation';
import { getErrorCode } from '@/utils/app-error';

const KEEP_AWAKE_TAG = 'backup';

export type BackupFailureCode = Exclude<BackupErrorCode, 'cancelled'> | 'storageFull' | 'unexpected';

export interface BackupOperationState {
  /** Null while no operation runs. */
  progress: BackupProgress | null;
  failure: BackupFailureCode | null;
  clearFailure: () => void;
  /** Resolves to null when `task` fails or is cancelled. */
  runOperation: <Result>(task: (onProgress: ProgressListener) => Promise<Result>) => Promise<Result | null>;
}

/** Runs the steps of a backup or restore, and deletes their temporary data when the screen closes. */
export function useBackupOperation(): BackupOperationState {
  const { backup } = useServices();
  const { system } = useAdapters();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [failure, setFailure] = useState<BackupFailureCode | null>(null);

  useEffect(() => () => void backup.deleteTemporaryData().catch(system.logError), [backup, system]);

  function reportError(error: unknown): void {
    const code =
      getBackupErrorCode(error) ?? (getErrorCode(error) === 'storageFull' ? 'storageFull' : 'unexpected');
    if (code === 'cancelled') return;
    if (code === 'unexpected') system.logError(error);
    system.playHaptic('error');
    setFailure(code);
  }

  async function runOperation<Result>(
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result | null> {
    setFailure(null);
    system.setKeepAwake(KEEP_AWAKE_TAG, true);
    try {
      return await task(setProgress);
    } catch (error) {
      reportError(error);
      return null;
    } finally {
      system.setKeepAwake(KEEP_AWAKE_TAG, false);
      setProgress(null);
    }
  }

  return { progress, failure, clearFailure: () => setFailure(null), runOperation };
}
