import type { Database } from '@/platform/interfaces';

interface StoredReaction {
  chatId: string;
  messageId: string;
  userId: string;
  emoji: string | null;
}

/** A null `emoji` removes the user's reaction. */
export function saveReaction(database: Database, { chatId, messageId, userId, emoji }: StoredReaction): void {
  const key = [chatId, messageId, userId];
  if (emoji === null) {
    database.runSync('DELETE FROM reactions WHERE chatId = ? AND messageId = ? AND userId = ?', key);
  } else {
    database.runSync(
      'INSERT OR REPLACE INTO reactions (chatId, messageId, userId, emoji) VALUES (?, ?, ?, ?)',
      [...key, emoji],
    );
  }
}
