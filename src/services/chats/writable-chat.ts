import { type ChatAddress, getChatAddress } from '@/database/chat-queries';
import type { Database } from '@/platform/interfaces';
import { AppError } from '@/utils/app-error';
import { isChatWritable } from '@/utils/chat-status';

/** Throws unless this device may send envelopes in the chat. */
export function requireWritableChat(database: Database, chatId: string): ChatAddress {
  const chat = getChatAddress(database, chatId);
  if (!chat || !isChatWritable(chat)) {
    throw new AppError(
      'chatReadOnly',
      `chatId ${chatId} is unknown, blocked or without an active membership`,
    );
  }
  return chat;
}
