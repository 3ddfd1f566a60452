import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatters } from '@/hooks/useFormatters';
import { useNearby } from '@/hooks/useNearby';
import { useStores } from '@/hooks/useServices';
import type { IconName } from '@/theme/icon-name';
import type { Chat } from '@/types/chat';
import type { Attachment, Message } from '@/types/message';

import { getTransferStatus, hasCompleteFile } from './transfer-status';
import { useHasFreeSpace } from './useHasFreeSpace';

const STATUS_ICONS = {
  waiting: 'hourglass-outline',
  paused: 'pause-circle-outline',
  failed: 'alert-circle-outline',
  damaged: 'alert-circle-outline',
  storageFull: 'alert-circle-outline',
  missing: 'help-circle-outline',
} as const;

export interface Transfer {
  /** Whether the whole file is on this device. */
  isFileAvailable: boolean;
  progress: { fraction: number; label: string; text: string } | null;
  /** Why no bytes are moving. */
  status: { icon: IconName; text: string } | null;
}

export function useTransfer(chat: Chat, { id, isOwn, senderId }: Message, attachment: Attachment): Transfer {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const activeByteOffset = useStore(useStores().transfers, (byteOffsets) => byteOffsets[id] ?? null);
  const peerIds = isOwn ? chat.recipientIds : [senderId];
  const arePeersInRange = useNearby(({ peers }) => peerIds.every((peerId) => peerId in peers));
  const isActive = activeByteOffset !== null;
  const isAwaitingBytes = !isOwn && !isActive && attachment.transfer !== 'done';
  const hasFreeSpace = useHasFreeSpace(
    isAwaitingBytes ? attachment.sizeBytes - attachment.transferredBytes : 0,
  );

  const status = getTransferStatus(attachment, { isOwn, isActive, arePeersInRange, hasFreeSpace });
  const isFileAvailable = hasCompleteFile(attachment, isOwn);
  if (status === 'done' || status === 'queued') return { isFileAvailable, progress: null, status: null };

  const transferredBytes = activeByteOffset ?? attachment.transferredBytes;
  const progress = {
    fraction: transferredBytes / Math.max(attachment.sizeBytes, 1),
    label: t(isOwn ? 'attachments.transfer.sending' : 'attachments.transfer.receiving'),
    text: t('attachments.transfer.progress', {
      transferredSize: formatSize(transferredBytes),
      size: formatSize(attachment.sizeBytes),
    }),
  };
  if (status === 'active') return { isFileAvailable, progress, status: null };

  return {
    isFileAvailable,
    progress: (status === 'waiting' || status === 'paused') && transferredBytes > 0 ? progress : null,
    status: { icon: STATUS_ICONS[status], text: t(`attachments.transfer.${status}`) },
  };
}
