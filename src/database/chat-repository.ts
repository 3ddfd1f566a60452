import type { Database } from '@/platform/interfaces';
import type { Draft } from '@/types/chat';

/** Chats are ordered by a counter, which a clock change cannot alter. */
export const NEXT_ACTIVITY_ORDER = '(SELECT coalesce(max(activityOrder), 0) + 1 FROM chats)';

/** Has no effect when the chat exists. */
export function insertDirectChat(
  database: Database,
  chatId: string,
  peerId: string,
  createdAt: number,
): void {
  database.runSync(
    `INSERT OR IGNORE INTO chats (id, type, peerId, lastActivityAt, activityOrder)
     VALUES (?, 'direct', ?, ?, ${NEXT_ACTIVITY_ORDER})`,
    [chatId, peerId, createdAt],
  );
}

/** Moves the chat to the top of the chat list. Returns false when the chat does not exist. */
export function updateChatActivity(database: Database, chatId: string, lastActivityAt: number): boolean {
  const result = database.runSync(
    `UPDATE chats SET lastActivityAt = ?, activityOrder = ${NEXT_ACTIVITY_ORDER}, hidden = 0 WHERE id = ?`,
    [lastActivityAt, chatId],
  );
  return result.changes > 0;
}

export function updateChatLocked(database: Database, chatId: string, locked: boolean): void {
  database.runSync('UPDATE chats SET locked = ? WHERE id = ?', [Number(locked), chatId]);
}

/** The row stays: its revision keeps an older snapshot from recreating the group, and its lock covers a re-add. */
export function hideChat(database: Database, chatId: string): void {
  database.runSync("UPDATE chats SET hidden = 1, draftText = '', draftReplyToId = NULL WHERE id = ?", [
    chatId,
  ]);
}

export function getDraft(database: Database, chatId: string): Draft | null {
  return database.getFirstSync<Draft>(
    'SELECT draftText AS text, draftReplyToId AS replyToId FROM chats WHERE id = ?',
    [chatId],
  );
}

export function updateDraft(database: Database, chatId: string, draft: Draft): void {
  database.runSync('UPDATE chats SET draftText = ?, draftReplyToId = ? WHERE id = ?', [
    draft.text,
    draft.replyToId,
    chatId,
  ]);
}
