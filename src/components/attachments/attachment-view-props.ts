import type { ReactNode } from 'react';

import type { BubbleColors } from '@/components/chat/bubble-colors';
import type { Attachment, Message } from '@/types/message';

import type { Transfer } from './useTransfer';

/** The props of the photo, voice and file content of a bubble. */
export interface AttachmentViewProps {
  message: Message;
  attachment: Attachment;
  transfer: Transfer;
  colors: BubbleColors;
  /** The time and the tick. Null when a caption follows and shows them. */
  meta: ReactNode;
  onLongPress?: () => void;
}
