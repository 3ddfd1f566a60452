import {
  getFirstUnreadMessageId,
  getSequenceRange,
  getStoredMessage,
  listMessagesAfter,
  listMessagesBefore,
  listPinnedMessages,
  type StoredMessage,
} from '@/database/message-queries';
import { getMessageHeader } from '@/database/message-repository';
import { listReceipts } from '@/database/receipt-repository';
import { MAX_PINS } from '@/protocol/limits';
import type { Message, MessageSummary, RecipientReceipt } from '@/types/message';

import { createAttachmentView } from '../attachments/attachment-view';
import type { ServiceContext } from '../service-context';
import { getVisibleStatus, maskReadStatus } from './message-status';

const DEFAULT_PAGE_SIZE = 50;

/** `before` and `after` exclude `sequenceNumber`. An anchor that is not in the chat gives the latest page. */
export type PageCursor =
  | { type: 'latest' }
  | { type: 'around'; anchorMessageId: string }
  | { type: 'before' | 'after'; sequenceNumber: number };

export interface MessagePage {
  /** Oldest first. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/** Reads stored messages. The cost of each call is independent of the length of the history. */
export class HistoryService {
  constructor(private readonly context: ServiceContext) {}

  getMessagePage(chatId: string, cursor: PageCursor, pageSize: number = DEFAULT_PAGE_SIZE): MessagePage {
    const messages = this.listStoredMessages(chatId, cursor, pageSize).map((message) =>
      this.createView(message),
    );
    const range = getSequenceRange(this.context.database, chatId);
    return {
      messages,
      hasOlder: range.first < (messages[0]?.sequenceNumber ?? range.first),
      hasNewer: range.last > (messages.at(-1)?.sequenceNumber ?? range.last),
    };
  }

  getMessage(messageId: string): Message | null {
    const message = getStoredMessage(this.context.database, messageId);
    return message && this.createView(message);
  }

  getFirstUnreadMessageId(chatId: string): string | null {
    return getFirstUnreadMessageId(this.context.database, chatId);
  }

  /** Returns the pins that show, newest first. */
  listPinnedMessages(chatId: string): MessageSummary[] {
    return listPinnedMessages(this.context.database, chatId).slice(0, MAX_PINS);
  }

  /** Returns the state of an own message for each recipient. */
  listReceipts(messageId: string): RecipientReceipt[] {
    const { readReceipts } = this.context.getSettings();
    return listReceipts(this.context.database, messageId).map((receipt) => ({
      ...receipt,
      status: maskReadStatus(receipt.status, readReceipts),
      readAt: readReceipts ? receipt.readAt : null,
    }));
  }

  private listStoredMessages(chatId: string, cursor: PageCursor, pageSize: number): StoredMessage[] {
    const { database } = this.context;
    if (cursor.type === 'before')
      return listMessagesBefore(database, chatId, cursor.sequenceNumber, pageSize);
    if (cursor.type === 'after') return listMessagesAfter(database, chatId, cursor.sequenceNumber, pageSize);

    const anchor = cursor.type === 'around' ? getMessageHeader(database, cursor.anchorMessageId) : null;
    if (anchor?.chatId !== chatId)
      return listMessagesBefore(database, chatId, Number.MAX_SAFE_INTEGER, pageSize);
    const fromAnchor = listMessagesAfter(
      database,
      chatId,
      anchor.sequenceNumber - 1,
      Math.ceil(pageSize / 2),
    );
    return [
      ...listMessagesBefore(database, chatId, anchor.sequenceNumber, pageSize - fromAnchor.length),
      ...fromAnchor,
    ];
  }

  private createView(stored: StoredMessage): Message {
    const { recipientStates, outboxByteOffset, ...message } = stored;
    const isDeletionQueued = message.deleted && outboxByteOffset !== null;
    const status = isDeletionQueued
      ? 'queued'
      : getVisibleStatus(message, recipientStates, this.context.getSettings().readReceipts);
    return { ...message, status, attachment: createAttachmentView(this.context, stored, status) };
  }
}
