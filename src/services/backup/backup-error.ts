import { getErrorCode } from '@/utils/app-error';

export type BackupErrorCode =
  'cancelled' | 'wrongPassphrase' | 'notABackup' | 'damaged' | 'tooNew' | 'unsafePath' | 'entryTooLarge';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.code = code;
  }
}

export function getBackupErrorCode(error: unknown): BackupErrorCode | null {
  return error instanceof BackupError ? error.code : null;
}

/** Runs `task`, which reads `partName` of a backup. An error with no known cause becomes `damaged`. */
export async function readBackupPart<Result>(
  partName: string,
  task: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (error instanceof BackupError || getErrorCode(error) === 'storageFull') throw error;
    throw new BackupError('damaged', `${partName} is invalid: ${String(error)}`, { cause: error });
  }
}
