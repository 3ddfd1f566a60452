import { getChatAddress } from '@/database/chat-queries';
import type { StoredMessage } from '@/database/message-queries';
import type { Attachment, MessageStatus, TransferState } from '@/types/message';

import type { ServiceContext } from '../service-context';
import { getAttachmentUri, getStoredSize } from './attachment-files';

function getTransferState(hasFailed: boolean, isDone: boolean, transferredBytes: number): TransferState {
  if (hasFailed) return 'failed';
  if (isDone) return 'done';
  return transferredBytes > 0 ? 'sending' : 'pending';
}

/** Each sender drops its items for a former member, even a sender who is out of range and cannot report that. */
function isFormerMember({ database }: ServiceContext, chatId: string): boolean {
  return getChatAddress(database, chatId)?.membership !== 'active';
}

/** Derives the transfer state: from the outbox for an own message, from the stored file for an incoming one. */
export function createAttachmentView(
  context: ServiceContext,
  { attachment, chatId, isOwn, outboxByteOffset }: StoredMessage,
  status: MessageStatus | null,
): Attachment | null {
  if (!attachment) return null;
  const { localPath, metadata, complete } = attachment;
  const failure = !complete && isFormerMember(context, chatId) ? 'aborted' : attachment.failure;
  const storedSize = getStoredSize(context, localPath);
  const hasFailed = status === 'failed' || failure !== null;
  const isDone = !hasFailed && (isOwn ? outboxByteOffset === null : complete);
  const partialBytes = (isOwn ? outboxByteOffset : storedSize) ?? 0;
  return {
    ...metadata,
    uri: getAttachmentUri(context, localPath),
    transfer: getTransferState(hasFailed, isDone, partialBytes),
    failure,
    transferredBytes: isDone ? metadata.sizeBytes : partialBytes,
    isFileMissing: complete && storedSize !== metadata.sizeBytes,
  };
}
