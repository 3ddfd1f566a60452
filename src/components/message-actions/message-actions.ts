import { hasCompleteFile } from '@/components/attachments/transfer-status';
import type { Chat } from '@/types/chat';
import type { Message, RecipientReceipt } from '@/types/message';
import { isChatWritable } from '@/utils/chat-status';

/** In the order of the menu. */
const MESSAGE_ACTIONS = [
  'retry',
  'reply',
  'edit',
  'forward',
  'pin',
  'unpin',
  'copy',
  'info',
  'deleteForMe',
  'deleteForEveryone',
] as const;

export type MessageAction = (typeof MESSAGE_ACTIONS)[number];
export type DeletionAction = Extract<MessageAction, 'deleteForMe' | 'deleteForEveryone'>;

export interface MessageState {
  chat: Chat;
  message: Message;
  receipts: RecipientReceipt[];
}

/** Whether the user can send anything that refers to `message`: a reply, reaction, pin, edit or deletion. */
export function canChangeMessage({ chat, message }: MessageState): boolean {
  return isChatWritable(chat) && !message.deleted;
}

/** A recipient who has left the group cannot receive the message again. */
export function canRetryMessage(state: MessageState): boolean {
  const { chat, receipts } = state;
  return (
    canChangeMessage(state) &&
    receipts.some(({ installId, status }) => status === 'failed' && chat.recipientIds.includes(installId))
  );
}

export function listMessageActions(state: MessageState, isPinned: boolean): MessageAction[] {
  const { message } = state;
  const canChange = canChangeMessage(state);
  const availability: Record<MessageAction, boolean> = {
    retry: canRetryMessage(state),
    reply: canChange,
    edit: canChange && message.isOwn && message.kind === 'text',
    forward: message.attachment ? hasCompleteFile(message.attachment, message.isOwn) : !message.deleted,
    pin: canChange && !isPinned,
    unpin: canChange && isPinned,
    copy: message.text !== null,
    info: !message.deleted,
    deleteForMe: true,
    deleteForEveryone: canChange && message.isOwn,
  };
  return MESSAGE_ACTIONS.filter((action) => availability[action]);
}

/** Returns the recipients whose delivery a deletion cancels. An attachment is `sent` while its bytes are moving. */
export function listCancelledRecipients({ message, receipts }: MessageState): RecipientReceipt[] {
  return receipts.filter(({ status }) => status === 'queued' || (status === 'sent' && message.attachment));
}
