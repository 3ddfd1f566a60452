import { requireNativeModule } from 'expo';

interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): void;
}

/** iOS only. Excludes an existing directory and its contents from iCloud and computer backups. */
export function excludeFromBackup(directoryUri: string): void {
  requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(directoryUri);
}
