import { updateDraft } from '@/database/chat-repository';
import { getStoredMessage } from '@/database/message-queries';
import { createRandomId } from '@/protocol/ids';
import { AppError } from '@/utils/app-error';

import { getAttachmentUri } from '../attachments/attachment-files';
import { sendAttachments } from '../attachments/send-attachments';
import { commitChanges } from '../commit-changes';
import type { ServiceContext } from '../service-context';
import { deleteForEveryone, deleteForMe } from './delete-message';
import { editMessage } from './edit-message';
import { getMessageContent } from './message-content';
import { setPinned } from './pins';
import { setVote } from './polls';
import { setReaction } from './reactions';
import { markRead } from './read-receipts';
import { retryMessage, sendMessage } from './send-message';

interface PollInput {
  question: string;
  options: string[];
  multi: boolean;
}

/** User actions on messages. Each commits its local change and its outbox items together, or throws. */
export class MessageService {
  constructor(private readonly context: ServiceContext) {}

  /** Returns the message id. The draft is cleared in the same transaction. */
  sendText(chatId: string, text: string, replyToId?: string): string {
    return commitChanges(this.context, (transaction) => {
      updateDraft(transaction.database, chatId, { text: '', replyToId: null });
      return sendMessage(transaction, chatId, { kind: 'text', text, replyToId });
    });
  }

  sendPoll(chatId: string, input: PollInput, replyToId?: string): string {
    const options = input.options.map((label) => ({
      id: createRandomId(this.context.adapters.random),
      label,
    }));
    return commitChanges(this.context, (transaction) =>
      sendMessage(transaction, chatId, { kind: 'poll', poll: { ...input, options }, replyToId }),
    );
  }

  /** Sends an independent copy to every chat of `chatIds`, or to none. Returns the ids of the copies. */
  async forwardMessage(messageId: string, chatIds: string[]): Promise<string[]> {
    const message = getStoredMessage(this.context.database, messageId);
    const original = message && getMessageContent(message);
    if (!message || !original)
      throw new AppError('messageUnavailable', `messageId ${messageId} has no content`);

    const content = { ...original, forwarded: true };
    if (message.attachment && 'attachment' in content) {
      const sourceUri = getAttachmentUri(this.context, message.attachment.localPath);
      return sendAttachments(
        this.context,
        chatIds.map((chatId) => ({ chatId, content, sourceUri })),
      );
    }
    return commitChanges(this.context, (transaction) =>
      chatIds.map((chatId) => sendMessage(transaction, chatId, content)),
    );
  }

  retryMessage(messageId: string): void {
    commitChanges(this.context, (transaction) => retryMessage(transaction, messageId));
  }

  editMessage(messageId: string, text: string): void {
    commitChanges(this.context, (transaction) => editMessage(transaction, messageId, text));
  }

  /** Also cancels an own message that is still queued, and an attachment transfer. */
  deleteForMe(messageId: string): void {
    commitChanges(this.context, (transaction) => deleteForMe(transaction, messageId));
  }

  deleteForEveryone(messageId: string): void {
    commitChanges(this.context, (transaction) => deleteForEveryone(transaction, messageId));
  }

  /** A null `emoji` removes the user's reaction. */
  setReaction(messageId: string, emoji: string | null): void {
    commitChanges(this.context, (transaction) => setReaction(transaction, messageId, emoji));
  }

  /** An empty `optionIds` withdraws the user's vote. */
  setVote(messageId: string, optionIds: string[]): void {
    commitChanges(this.context, (transaction) => setVote(transaction, messageId, optionIds));
  }

  setPinned(messageId: string, pinned: boolean): void {
    commitChanges(this.context, (transaction) => setPinned(transaction, messageId, pinned));
  }

  /** Marks the messages up to and including `sequenceNumber` as read; by default, all of them. */
  markRead(chatId: string, sequenceNumber: number = Number.MAX_SAFE_INTEGER): void {
    commitChanges(this.context, (transaction) => markRead(transaction, chatId, sequenceNumber));
  }
}
