/** Failures that the user can act on. Each has a text in the locale files. */
export type AppErrorCode =
  | 'storageUnavailable'
  | 'databaseTooNew'
  | 'identityKeyMissing'
  | 'storageFull'
  | 'invalidInput'
  | 'textTooLong'
  | 'chatReadOnly'
  | 'messageUnavailable'
  | 'noRecipients'
  | 'fileTooLarge'
  | 'fileMissing'
  | 'imageUnreadable'
  | 'notGroupAdmin'
  | 'groupFull';

export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** SQLite, POSIX and Foundation report a full disk only in the text of the error. */
const STORAGE_FULL_PATTERN = /disk is full|no space left|enough space|out of space|ENOSPC/i;

/** Returns null for an unexpected error. */
export function getErrorCode(error: unknown): AppErrorCode | null {
  if (error instanceof AppError) return error.code;
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : null;
}
