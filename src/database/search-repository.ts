import type { Database } from '@/platform/interfaces';

export function upsertSearchText(database: Database, sequenceNumber: number, foldedText: string): void {
  database.runSync('INSERT OR REPLACE INTO message_search (sequenceNumber, foldedText) VALUES (?, ?)', [
    sequenceNumber,
    foldedText,
  ]);
}

/** Returns the ids of the newest messages in unlocked chats that contain every one of `foldedTerms`. */
export async function searchMessageIds(
  database: Database,
  foldedTerms: string[],
  limit: number,
): Promise<string[]> {
  // instr has no wildcards. CROSS JOIN makes the narrow search table the only one that is scanned.
  const rows = await database.getAllAsync<{ id: string }>(
    `SELECT messages.id FROM message_search
     CROSS JOIN messages USING (sequenceNumber)
     CROSS JOIN chats ON chats.id = messages.chatId
     WHERE ${foldedTerms.map(() => 'instr(foldedText, ?)').join(' AND ')} AND NOT chats.locked
     ORDER BY message_search.sequenceNumber DESC LIMIT ?`,
    [...foldedTerms, limit],
  );
  return rows.map((row) => row.id);
}
