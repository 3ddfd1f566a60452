import { type ChatAddress, getChatAddress } from '@/database/chat-queries';
import type { Database } from '@/platform/interfaces';
import { AppError } from '@/utils/app-error';

/** Throws unless this device may send envelopes in the chat. */
export function requireWritableChat(database: Database, chatId: string): ChatAddress {
  const chat = getChatAddress(database, chatId);
  if (!chat || chat.blocked || chat.membership !== 'active') {
    throw new AppError(
      'chatReadOnly',
      `chatId ${chatId} is unknown, blocked or without an active membership`,
    );
  }
  return chat;
}
