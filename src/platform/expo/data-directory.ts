import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { excludeFromBackup } from '../../../modules/backup-exclusion';

export const DATA_DIRECTORY_URI = new Directory(Paths.document, 'data').uri;

/** Creates the data directory if it is missing. On Android the manifest excludes all app data from backup. */
export function prepareDataDirectory(): void {
  new Directory(DATA_DIRECTORY_URI).create({ idempotent: true });
  if (Platform.OS === 'ios') excludeFromBackup(DATA_DIRECTORY_URI);
}
