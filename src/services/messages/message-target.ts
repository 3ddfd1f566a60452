import type { ChatAddress } from '@/database/chat-queries';
import { hasReceivedEnvelope } from '@/database/envelope-repository';
import { getMessageHeader, type MessageHeader } from '@/database/message-repository';
import { isIdOfSender } from '@/protocol/ids';
import { AppError } from '@/utils/app-error';

import { requireWritableChat } from '../chats/writable-chat';
import type { ServiceContext } from '../service-context';

interface MessageTarget {
  message: MessageHeader;
  chat: ChatAddress;
}

/** Returns the message that a user action changes, and throws unless it has content and its chat is writable. */
export function requireTarget({ database }: ServiceContext, messageId: string): MessageTarget {
  const message = getMessageHeader(database, messageId);
  if (!message || message.deleted || message.kind === 'system') {
    throw new AppError('messageUnavailable', `messageId ${messageId} has no content`);
  }
  return { message, chat: requireWritableChat(database, message.chatId) };
}

export function requireOwnTarget(context: ServiceContext, messageId: string): MessageTarget {
  const target = requireTarget(context, messageId);
  if (target.message.senderId !== context.installId) {
    throw new AppError(
      'invalidInput',
      `messageId ${messageId} belongs to senderId ${target.message.senderId}`,
    );
  }
  return target;
}

/** Whether a reaction, vote or pin may be stored. In a group it can arrive before its message. */
export function canAnnotateMessage(
  { database, installId }: ServiceContext,
  chatId: string,
  messageId: string,
): boolean {
  const message = getMessageHeader(database, messageId);
  if (message) return message.chatId === chatId && !message.deleted;
  // A message that was deleted on this device never arrives again.
  return !isIdOfSender(messageId, installId) && !hasReceivedEnvelope(database, messageId);
}
