import type { ReactElement } from 'react';

import { VoiceContent } from '@/components/voice/VoiceContent';
import type { Chat } from '@/types/chat';

import type { AttachmentViewProps } from './attachment-view-props';
import { FileContent } from './FileContent';
import { PhotoContent } from './PhotoContent';
import { useTransfer } from './useTransfer';

interface AttachmentContentProps extends Omit<AttachmentViewProps, 'transfer'> {
  chat: Chat;
  hasTail: boolean;
}

export function AttachmentContent({ chat, hasTail, ...viewProps }: AttachmentContentProps): ReactElement {
  const { message, attachment } = viewProps;
  const transfer = useTransfer(chat, message, attachment);

  if (message.kind === 'photo') return <PhotoContent {...viewProps} transfer={transfer} hasTail={hasTail} />;
  if (message.kind === 'voice') return <VoiceContent {...viewProps} transfer={transfer} />;
  return <FileContent {...viewProps} transfer={transfer} />;
}
