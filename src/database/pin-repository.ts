import type { Database } from '@/platform/interfaces';

import { getValues } from './sql';

interface StoredPin {
  chatId: string;
  messageId: string;
  pinned: boolean;
  counter: number;
  senderId: string;
}

/** Per message the highest (counter, senderId) wins, so arrival order does not matter. */
export function mergePin(database: Database, pin: StoredPin): void {
  database.runSync(
    `INSERT INTO pins (chatId, messageId, pinned, counter, senderId) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET pinned = excluded.pinned, counter = excluded.counter, senderId = excluded.senderId
     WHERE (excluded.counter, excluded.senderId) > (counter, senderId)`,
    [pin.chatId, pin.messageId, Number(pin.pinned), pin.counter, pin.senderId],
  );
}

export function getHighestPinCounter(database: Database, chatId: string): number {
  const [counter] = getValues<number | null>(
    database,
    'SELECT max(counter) AS value FROM pins WHERE chatId = ?',
    [chatId],
  );
  return counter ?? 0;
}
