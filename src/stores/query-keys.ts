/**
 * A query is refreshed with the prefix of its key, so a new query extends one of these:
 * `[...queryKeys.chat(chatId), 'pins']`. A change to a contact or a setting refreshes every query.
 */
export const queryKeys = {
  /** Refreshed by a change to any chat. */
  chatList: ['chatList'],
  /** Refreshed by a change to the chat or to one of its messages. */
  chat: (chatId: string): string[] => ['chat', chatId],
  /** Lies under the chat, because Clear chat and group changes alter a message without listing it. */
  message: (chatId: string, messageId: string): string[] => ['chat', chatId, 'message', messageId],
  /** Covers the own identity too. */
  contacts: ['contacts'],
} as const;
