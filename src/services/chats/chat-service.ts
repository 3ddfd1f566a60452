import { getChat, hasLockedChat, listChatMembers, listChats } from '@/database/chat-queries';
import { getDraft, insertDirectChat, updateChatLocked, updateDraft } from '@/database/chat-repository';
import { listQueuedRecipientIds } from '@/database/receipt-repository';
import { deriveDirectChatId } from '@/protocol/ids';
import type { Chat, ChatListItem, ChatMember, Draft } from '@/types/chat';

import { commitChanges, type Transaction } from '../commit-changes';
import { clearChatMessages } from '../messages/delete-message';
import { getVisibleStatus } from '../messages/message-status';
import type { ServiceContext } from '../service-context';

export class ChatService {
  constructor(private readonly context: ServiceContext) {}

  /** Returns the chats by last activity, newest first; by default, all of them. */
  listChats(limit: number = Number.MAX_SAFE_INTEGER): ChatListItem[] {
    const { readReceipts } = this.context.getSettings();
    // A copy of each row would add a sixth to the time of a long list.
    return listChats(this.context.database, limit).map(({ chat, recipientStates }) =>
      Object.assign(chat, {
        lastMessageStatus:
          chat.lastMessage && getVisibleStatus(chat.lastMessage, recipientStates, readReceipts),
      }),
    );
  }

  getChat(chatId: string): Chat | null {
    return getChat(this.context.database, chatId);
  }

  /** Returns the active members of a group, this device included; empty for a direct chat. */
  listMembers(chatId: string): ChatMember[] {
    return listChatMembers(this.context.database, chatId);
  }

  /** Returns the recipients for whom a message of this chat is queued. */
  listQueuedRecipientIds(chatId: string): string[] {
    return listQueuedRecipientIds(this.context.database, chatId);
  }

  hasLockedChat(): boolean {
    return hasLockedChat(this.context.database);
  }

  getDraft(chatId: string): Draft {
    return getDraft(this.context.database, chatId) ?? { text: '', replyToId: null };
  }

  /** Returns the id of the direct chat with the contact `peerId`, and creates the chat when it is missing. */
  ensureDirectChat(peerId: string): string {
    const chatId = deriveDirectChatId(this.context.installId, peerId);
    if (!this.getChat(chatId)) {
      this.changeChat(chatId, ({ database, now }) => insertDirectChat(database, chatId, peerId, now));
    }
    return chatId;
  }

  saveDraft(chatId: string, draft: Draft): void {
    this.changeChat(chatId, ({ database }) => updateDraft(database, chatId, draft));
  }

  /** Stores the draft without a change event, so that typing refreshes no query. */
  autosaveDraft(chatId: string, draft: Draft): void {
    updateDraft(this.context.database, chatId, draft);
  }

  setLocked(chatId: string, locked: boolean): void {
    this.changeChat(chatId, ({ database }) => updateChatLocked(database, chatId, locked));
  }

  /** Deletes the messages on this device and cancels own messages that are still queued. */
  clearChat(chatId: string): void {
    this.changeChat(chatId, (transaction) => clearChatMessages(transaction, chatId));
  }

  private changeChat(chatId: string, task: (transaction: Transaction) => void): void {
    commitChanges(this.context, (transaction) => {
      task(transaction);
      transaction.changes.chatIds.add(chatId);
    });
  }
}
