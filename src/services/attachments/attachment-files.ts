import { deletePendingFileDeletions, listPendingFileDeletions } from '@/database/attachment-repository';
import type { FileHandle } from '@/platform/interfaces';
import type { AttachmentContent } from '@/protocol/body-schemas';
import type { ChatEnvelope } from '@/protocol/envelope';

import type { ServiceContext } from '../service-context';

export const ATTACHMENT_DIRECTORY = 'attachments/';

/** The iOS audio player selects its decoder by extension. A received file name never enters a path. */
const EXTENSIONS: Record<AttachmentContent['kind'], string> = { photo: '.jpg', voice: '.m4a', file: '.bin' };

export interface AttachmentFile {
  chatId: string;
  messageId: string;
  localPath: string;
  sizeBytes: number;
}

export function getAttachmentPath(messageId: string, kind: AttachmentContent['kind']): string {
  return ATTACHMENT_DIRECTORY + messageId + EXTENSIONS[kind];
}

export function getAttachmentUri({ adapters }: ServiceContext, localPath: string): string {
  return adapters.fileSystem.dataDirectoryUri + localPath;
}

/** The cache directory that holds the copies made for the share sheet. */
export function getShareDirectoryUri({ adapters }: ServiceContext): string {
  return `${adapters.fileSystem.cacheDirectoryUri}share/`;
}

/** Returns null when the file does not exist. */
export function getStoredSize(context: ServiceContext, localPath: string): number | null {
  return context.adapters.fileSystem.getFileSize(getAttachmentUri(context, localPath));
}

/** Returns the file that `envelope` announces, or null when it announces none. */
export function getEnvelopeFile(envelope: ChatEnvelope): AttachmentFile | null {
  if (envelope.type !== 'msg' || !('attachment' in envelope.body)) return null;
  const { chatId, id, body } = envelope;
  return {
    chatId,
    messageId: id,
    localPath: getAttachmentPath(id, body.kind),
    sizeBytes: body.attachment.sizeBytes,
  };
}

/** Runs `task` on the file positioned at `byteOffset`, then closes the file. */
export function accessFile<Result>(
  context: ServiceContext,
  localPath: string,
  byteOffset: number,
  task: (handle: FileHandle) => Result,
): Result {
  const handle = context.adapters.fileSystem.openFile(getAttachmentUri(context, localPath));
  try {
    handle.offset = byteOffset;
    return task(handle);
  } finally {
    handle.close();
  }
}

/** Deletes files that are listed in `pending_file_deletions`, with their share copies. */
export function deleteAttachmentFiles(context: ServiceContext, localPaths: string[]): void {
  if (localPaths.length === 0) return;
  for (const localPath of localPaths) {
    context.adapters.fileSystem.deleteFile(getAttachmentUri(context, localPath));
    context.adapters.fileSystem.deleteDirectory(`${getShareDirectoryUri(context)}${localPath}/`);
  }
  deletePendingFileDeletions(context.database, localPaths);
}

/** Runs at startup: deletes the share copies, and the files of a send or deletion that a crash interrupted. */
export function deleteOrphanedFiles(context: ServiceContext): void {
  context.adapters.fileSystem.deleteDirectory(getShareDirectoryUri(context));
  deleteAttachmentFiles(context, listPendingFileDeletions(context.database));
}
