import { deletePendingFileDeletions, insertPendingFileDeletions } from '@/database/attachment-repository';
import type { AttachmentContent } from '@/protocol/body-schemas';
import { createEnvelopeId } from '@/protocol/ids';
import { AppError } from '@/utils/app-error';

import { runBackgroundTask } from '../background-task';
import { commitChanges } from '../commit-changes';
import { sendMessage } from '../messages/send-message';
import type { ServiceContext } from '../service-context';
import {
  ATTACHMENT_DIRECTORY,
  deleteAttachmentFiles,
  getAttachmentPath,
  getAttachmentUri,
} from './attachment-files';

export interface OutgoingAttachment {
  chatId: string;
  content: AttachmentContent;
  sourceUri: string;
}

async function copyAndSendAttachments(
  context: ServiceContext,
  attachments: OutgoingAttachment[],
): Promise<string[]> {
  const { fileSystem, random } = context.adapters;
  const messages = attachments.map((attachment) => {
    const id = createEnvelopeId(random, context.installId);
    return { ...attachment, id, localPath: getAttachmentPath(id, attachment.content.kind) };
  });
  const localPaths = messages.map((message) => message.localPath);

  // Until the messages are committed, startup treats the copies as orphans.
  insertPendingFileDeletions(context.database, localPaths);
  try {
    fileSystem.createDirectory(getAttachmentUri(context, ATTACHMENT_DIRECTORY));
    for (const { sourceUri, localPath, content } of messages) {
      const sourceSize = fileSystem.getFileSize(sourceUri);
      if (sourceSize !== content.attachment.sizeBytes) {
        throw new AppError(
          'fileMissing',
          `source size is ${sourceSize}, expected ${content.attachment.sizeBytes}`,
        );
      }
      await fileSystem.copyFile(sourceUri, getAttachmentUri(context, localPath));
    }
    return commitChanges(context, (transaction) => {
      deletePendingFileDeletions(transaction.database, localPaths);
      return messages.map(({ chatId, content, id }) => sendMessage(transaction, chatId, content, id));
    });
  } catch (error) {
    runBackgroundTask(context, () => deleteAttachmentFiles(context, localPaths));
    throw error;
  }
}

/** Copies each source into the data directory, then sends all the messages or none. Returns their ids. */
export function sendAttachments(
  context: ServiceContext,
  attachments: OutgoingAttachment[],
): Promise<string[]> {
  return context.pendingTasks.trackTask(() => copyAndSendAttachments(context, attachments));
}
