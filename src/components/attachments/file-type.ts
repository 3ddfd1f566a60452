import type { IconName } from '@/theme/icon-name';

const MIME_ICONS: [RegExp, IconName][] = [
  [/^image\//, 'image'],
  [/^video\//, 'film'],
  [/^audio\//, 'musical-notes'],
  [/zip|compressed|x-tar/, 'archive'],
  [/spreadsheet|excel|csv/, 'grid'],
  [/^text\/|pdf|word/, 'document-text'],
];

export function getFileIcon(mime: string): IconName {
  return MIME_ICONS.find(([pattern]) => pattern.test(mime))?.[1] ?? 'document';
}

/** Returns "PDF" for "map.pdf", and null for a name without an extension. */
export function getFileType(fileName: string): string | null {
  return /.\.([a-z\d]{1,7})$/i.exec(fileName)?.[1]?.toUpperCase() ?? null;
}
