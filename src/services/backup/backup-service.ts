import { lightFormat } from 'date-fns/lightFormat';

import { type ContentSummary, getContentSummary } from '@/database/backup-export';
import type { PickedFile } from '@/platform/interfaces';

import type { ServiceContext } from '../service-context';
import type { SettingsService } from '../settings/settings-service';
import { SECURE_KEYS } from '../storage-keys';
import { BackupOperation, type ProgressListener } from './backup-operation';
import { readFromFile } from './byte-streams';
import { readEncryptionHeader } from './encryption-header';
import type { Protection } from './passphrase-schemas';
import { type StagedRestore, stageRestore } from './stage-restore';
import {
  commitStagedRestore,
  deleteStagedRestore,
  getBackupDirectoryUri,
  type RestoredKeys,
} from './staged-changes';
import { writeBackup } from './write-backup';

/** A finished backup in the cache. It exists until `deleteTemporaryData` or the next startup. */
export interface BackupFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
  isEncrypted: boolean;
  createdAt: number;
}

/** A picked file. Only its encryption header has been checked. */
export interface RestoreFile extends Pick<BackupFile, 'uri' | 'name' | 'sizeBytes' | 'isEncrypted'> {
  hint: string;
}

export type RestoreSummary = Omit<StagedRestore, 'keys'>;

export class BackupService {
  /** When true, `Services.dispose` commits the deletion after it has closed the database. */
  isDeletionStaged = false;
  private isRestoreCommitted = false;
  private stagedKeys: RestoredKeys | null = null;
  private operation: BackupOperation | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: ServiceContext,
    private readonly settings: SettingsService,
  ) {}

  getContentSummary(): Promise<ContentSummary> {
    return this.context.pendingTasks.trackTask(() => getContentSummary(this.context.database));
  }

  /** Returns the hint of the last encrypted backup, or an empty string. */
  async getPassphraseHint(): Promise<string> {
    return (await this.context.adapters.secureStorage.getItem(SECURE_KEYS.passphraseHint)) ?? '';
  }

  createBackup(protection: Protection | null, onProgress: ProgressListener): Promise<BackupFile> {
    const { context } = this;
    const { clock, fileSystem, secureStorage } = context.adapters;
    const directoryUri = getBackupDirectoryUri(context.adapters);
    const createdAt = clock.getTime();
    // Saving never overwrites a file, so the name includes the seconds.
    const name = `Earshot-${lightFormat(createdAt, 'yyyy-MM-dd-HHmmss')}${protection ? '.earshot' : '.zip'}`;
    const mime = protection ? 'application/octet-stream' : 'application/zip';
    const uri = directoryUri + name;

    return this.runOperation(onProgress, async (operation) => {
      try {
        fileSystem.deleteDirectory(directoryUri);
        await writeBackup(context, uri, protection, operation);
        if (protection) await secureStorage.setItem(SECURE_KEYS.passphraseHint, protection.hint);
        const sizeBytes = fileSystem.getFileSize(uri) ?? 0;
        return { uri, name, mime, sizeBytes, isEncrypted: protection !== null, createdAt };
      } catch (error) {
        fileSystem.deleteDirectory(directoryUri);
        throw error;
      }
    });
  }

  /** Resolves to false when the user cancels the directory picker. */
  async saveBackup({ uri, createdAt }: BackupFile): Promise<boolean> {
    const { sharing, system } = this.context.adapters;
    const isSaved = await sharing.saveFileToDirectory(uri);
    // The file is saved even if the date cannot be stored.
    if (isSaved) await this.settings.updateSettings({ lastBackupAt: createdAt }).catch(system.logError);
    return isSaved;
  }

  /** The share sheet does not report its outcome, so `lastBackupAt` stays as it is. */
  shareBackup({ uri, mime }: BackupFile): Promise<void> {
    return this.context.adapters.sharing.shareFile(uri, mime);
  }

  /** Takes over the picker's copy, and discards the previous file and what was staged from it. */
  openRestoreFile(pickedFile: PickedFile): Promise<RestoreFile> {
    const { fileSystem } = this.context.adapters;
    const directoryUri = getBackupDirectoryUri(this.context.adapters);
    const uri = `${directoryUri}restore-source`;
    return this.enqueueTask(async () => {
      try {
        await this.discardStagedRestore();
        fileSystem.deleteDirectory(directoryUri);
        fileSystem.createDirectory(directoryUri);
        await fileSystem.moveFile(pickedFile.uri, uri);
      } finally {
        fileSystem.deleteFile(pickedFile.uri);
      }
      return readFromFile(fileSystem, uri, async (source) => {
        const header = await readEncryptionHeader(source);
        const hint = header?.parameters.hint ?? '';
        return { uri, name: pickedFile.name, sizeBytes: source.size, isEncrypted: header !== null, hint };
      });
    });
  }

  /** Validates and unpacks `file` beside the current data. `passphrase` is ignored for a plain file. */
  stageRestore(file: RestoreFile, passphrase: string, onProgress: ProgressListener): Promise<RestoreSummary> {
    return this.runOperation(onProgress, async (operation) => {
      await this.discardStagedRestore();
      try {
        const { keys, ...summary } = await stageRestore(this.context, file.uri, passphrase, operation);
        this.stagedKeys = keys;
        return summary;
      } catch (error) {
        await this.discardStagedRestore();
        throw error;
      }
    });
  }

  /** Makes the next startup replace all data with the staged backup. The caller restarts the services. */
  commitRestore(): Promise<void> {
    return this.enqueueTask(async () => {
      if (!this.stagedKeys) throw new Error('commitRestore requires a successful stageRestore');
      await commitStagedRestore(this.context.adapters, this.stagedKeys);
      this.isRestoreCommitted = true;
    });
  }

  /** Makes the next restart of the services delete all data. The caller restarts them. */
  stageDeletion(): void {
    this.isDeletionStaged = true;
  }

  /** Makes the running `createBackup` or `stageRestore` reject with the code `cancelled`. */
  cancelOperation(): void {
    this.operation?.cancel();
  }

  /** Cancels the running operation, then deletes the backup file and an uncommitted restore. */
  deleteTemporaryData(): Promise<void> {
    const { adapters } = this.context;
    this.cancelOperation();
    return this.enqueueTask(async () => {
      adapters.fileSystem.deleteDirectory(getBackupDirectoryUri(adapters));
      await this.discardStagedRestore();
    });
  }

  private async discardStagedRestore(): Promise<void> {
    this.stagedKeys = null;
    if (!this.isRestoreCommitted) await deleteStagedRestore(this.context.adapters);
  }

  private runOperation<Result>(
    onProgress: ProgressListener,
    task: (operation: BackupOperation) => Promise<Result>,
  ): Promise<Result> {
    this.cancelOperation();
    const operation = new BackupOperation(this.context.adapters.clock, onProgress);
    this.operation = operation;
    return this.enqueueTask(() => task(operation));
  }

  /** Tasks share the same files, so each waits until the previous one has cleaned up. */
  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.context.pendingTasks.trackTask(() => this.lastTask.then(task));
    this.lastTask = Promise.allSettled([result]);
    return result;
  }
}
