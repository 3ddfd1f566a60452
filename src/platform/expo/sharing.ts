import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/platform/interfaces';

// pickDirectoryAsync rejects on cancellation, with the first code on Android and the second on iOS.
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

export const sharing: Sharing = {
  shareFile(uri: string, mime: string): Promise<void> {
    return shareAsync(uri, { mimeType: mime });
  },

  async saveFileToDirectory(uri: string): Promise<boolean> {
    try {
      await new File(uri).copy(await Directory.pickDirectoryAsync());
      return true;
    } catch (error) {
      if (isCancellation(error)) return false;
      throw error;
    }
  },
};
