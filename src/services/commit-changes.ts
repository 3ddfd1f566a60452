import { insertPendingFileDeletions } from '@/database/attachment-repository';
import { truncateWriteAheadLog } from '@/database/open-database';
import { runTransaction } from '@/database/transaction';

import { deleteAttachmentFiles } from './attachments/attachment-files';
import { runBackgroundTask } from './background-task';
import type { ServiceContext } from './service-context';

/** Collects the effects of a transaction that must wait for its commit. */
class ChangeSet {
  readonly chatIds = new Set<string>();
  readonly messageIds = new Set<string>();
  readonly contactIds = new Set<string>();
  readonly outboxRecipientIds = new Set<string>();
  readonly receivedMessageIdsByChatId = new Map<string, string>();
  readonly clearedChatIds = new Set<string>();
  readonly deletedFilePaths = new Set<string>();
  /** The chat that this transaction last moved to the top of the chat list. */
  topChatId: string | null = null;
  hasReplacedOutboxItem = false;
  hasErasedContent = false;

  addMessage(chatId: string, messageId: string): void {
    this.chatIds.add(chatId);
    this.messageIds.add(messageId);
  }
}

export interface Transaction extends ServiceContext {
  changes: ChangeSet;
  /** Wall-clock time at the start of the transaction. */
  now: number;
}

function emitChanges({ events, changes }: Transaction): void {
  // Delivery is told first, so a failing listener of the other events cannot hold back a message.
  if (changes.outboxRecipientIds.size > 0) {
    events.emit('outboxChanged', {
      recipientIds: [...changes.outboxRecipientIds],
      hasReplacedItem: changes.hasReplacedOutboxItem,
    });
  }
  if (changes.chatIds.size > 0 || changes.contactIds.size > 0) {
    events.emit('dataChanged', {
      chatIds: [...changes.chatIds],
      messageIds: [...changes.messageIds],
      contactIds: [...changes.contactIds],
    });
  }
  for (const [chatId, messageId] of changes.receivedMessageIdsByChatId) {
    events.emit('messageReceived', { chatId, messageId });
  }
  for (const chatId of changes.clearedChatIds) events.emit('chatCleared', chatId);
}

/** SQLite cannot truncate the log while a search or a backup is reading. */
function scheduleLogTruncation(context: ServiceContext): void {
  void context.pendingTasks.runWhenIdle(() =>
    runBackgroundTask(context, () => truncateWriteAheadLog(context.database)),
  );
}

/** Runs `task` in one database transaction. After the commit it deletes files and emits the change events. */
export function commitChanges<Result>(
  context: ServiceContext,
  task: (transaction: Transaction) => Result,
): Result {
  const { database } = context;
  const changes = new ChangeSet();
  const transaction = { ...context, changes, now: context.adapters.clock.getTime() };

  const result = runTransaction(database, () => {
    const taskResult = task(transaction);
    if (changes.deletedFilePaths.size > 0)
      insertPendingFileDeletions(database, [...changes.deletedFilePaths]);
    return taskResult;
  });

  // An error from here on must not reach the caller, who would repeat or undo a committed change.
  runBackgroundTask(context, () => deleteAttachmentFiles(context, [...changes.deletedFilePaths]));
  if (changes.hasErasedContent) scheduleLogTruncation(context);
  runBackgroundTask(context, () => emitChanges(transaction));
  return result;
}
