import { MAX_FILE_NAME_BYTES } from '@/protocol/limits';
import { countUtf8Bytes, hasVisibleCharacter, sanitizeLine, truncateToBytes } from '@/utils/text';

const DEFAULT_FILE_NAME = 'file';
/** The limit of one path component on the iOS and Android file systems. */
const MAX_PATH_COMPONENT_BYTES = 255;

/** Shortens the base name and keeps the extension. */
function truncateFileName(name: string, maxBytes: number): string {
  const extension = /\.\w{1,16}$/.exec(name)?.[0] ?? '';
  const baseName = name.slice(0, name.length - extension.length);
  return truncateToBytes(baseName, maxBytes - countUtf8Bytes(extension)) + extension;
}

/** Returns the form of a picked file's name that `fileNameSchema` accepts. */
export function normalizeFileName(name: string): string {
  const fileName = truncateFileName(sanitizeLine(name).normalize('NFC'), MAX_FILE_NAME_BYTES);
  return hasVisibleCharacter(fileName) ? fileName : DEFAULT_FILE_NAME;
}

/** Returns a received file name as one path component that cannot leave its directory. */
export function createSafeFileName(name: string): string {
  const fileName = truncateFileName(name.replace(/[/\\:*?"<>|]/g, '_'), MAX_PATH_COMPONENT_BYTES);
  return /^\.*$/.test(fileName) ? DEFAULT_FILE_NAME : fileName;
}
