import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { VoiceContent } from '@/components/voice/VoiceContent';
import type { Chat } from '@/types/chat';

import { getAttachmentWidth } from './attachment-size';
import type { AttachmentViewProps } from './attachment-view-props';
import { FileContent } from './FileContent';
import { PhotoContent } from './PhotoContent';
import { useTransfer } from './useTransfer';

interface AttachmentContentProps extends Omit<AttachmentViewProps, 'transfer'> {
  chat: Chat;
}

export function AttachmentContent({ chat, ...viewProps }: AttachmentContentProps): ReactElement {
  const { message, attachment } = viewProps;
  const transfer = useTransfer(chat, message, attachment);
  const width = getAttachmentWidth(message, useWindowDimensions().width);

  if (message.kind === 'photo') return <PhotoContent {...viewProps} transfer={transfer} />;
  const Content = message.kind === 'voice' ? VoiceContent : FileContent;
  return (
    <View style={{ width, maxWidth: '100%' }}>
      <Content {...viewProps} transfer={transfer} />
    </View>
  );
}
