import type { Database } from '@/platform/interfaces';
import type { PollDefinition } from '@/protocol/body-schemas';

import { getJsonRow, getJsonRows } from './sql';

interface StoredVote {
  chatId: string;
  messageId: string;
  voterId: string;
  optionIds: string[];
}

export function insertPoll(database: Database, messageId: string, poll: PollDefinition): void {
  database.runSync('INSERT INTO polls (messageId, definition) VALUES (?, ?)', [
    messageId,
    JSON.stringify(poll),
  ]);
}

export function getPoll(database: Database, messageId: string): PollDefinition | null {
  return getJsonRow<PollDefinition>(database, 'SELECT definition AS json FROM polls WHERE messageId = ?', [
    messageId,
  ]);
}

/** A vote with no `optionIds` withdraws the voter's previous vote. */
export function saveVote(database: Database, { chatId, messageId, voterId, optionIds }: StoredVote): void {
  const key = [chatId, messageId, voterId];
  if (optionIds.length === 0) {
    database.runSync('DELETE FROM votes WHERE chatId = ? AND messageId = ? AND voterId = ?', key);
  } else {
    database.runSync(
      'INSERT OR REPLACE INTO votes (chatId, messageId, voterId, optionIds) VALUES (?, ?, ?, ?)',
      [...key, JSON.stringify(optionIds)],
    );
  }
}

export function listVotes(database: Database, chatId: string, messageId: string): StoredVote[] {
  return getJsonRows<StoredVote>(
    database,
    `SELECT json_object('chatId', chatId, 'messageId', messageId, 'voterId', voterId, 'optionIds', json(optionIds))
     AS json FROM votes WHERE chatId = ? AND messageId = ?`,
    [chatId, messageId],
  );
}
