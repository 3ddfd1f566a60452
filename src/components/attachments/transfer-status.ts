import type { Attachment } from '@/types/message';

/** `queued` is an own attachment that has not started; the bubble's clock already shows that. */
type TransferStatus =
  'done' | 'queued' | 'waiting' | 'active' | 'paused' | 'failed' | 'damaged' | 'storageFull' | 'missing';

interface TransferConditions {
  isOwn: boolean;
  /** Whether bytes are moving now. */
  isActive: boolean;
  /** The sender of an incoming message, or every recipient of an own one. */
  arePeersInRange: boolean;
  /** Whether the rest of an incoming file fits. A full disk can also prevent storing `failure`. */
  hasFreeSpace: boolean;
}

/** The sender has the whole file before the transfer ends. */
export function hasCompleteFile({ isFileMissing, transfer }: Attachment, isOwn: boolean): boolean {
  return !isFileMissing && (isOwn || transfer === 'done');
}

export function getTransferStatus(
  { transfer, failure, transferredBytes, isFileMissing }: Attachment,
  { isOwn, isActive, arePeersInRange, hasFreeSpace }: TransferConditions,
): TransferStatus {
  if (isFileMissing) return 'missing';
  if (transfer === 'done') return 'done';
  if (failure) return failure === 'storageFull' ? 'storageFull' : 'damaged';
  if (isActive) return 'active';
  if (transfer === 'failed') return 'failed';
  if (!hasFreeSpace) return 'storageFull';
  if (arePeersInRange) return 'waiting';
  return isOwn && transferredBytes === 0 ? 'queued' : 'paused';
}
