import { listPinnedMessages } from '@/database/message-queries';
import { MAX_PINS } from '@/protocol/limits';
import type { Message } from '@/types/message';

import { getDatabase, type SimulatedPhone } from '../../../dev/network/device-network';
import { listMessages } from '../../helpers/test-network';
import { type ModelMessage, updateAnnotation } from '../model';
import type { Simulation } from '../simulation';
import {
  defineAction,
  listMessageTargets,
  listOwnMessageTargets,
  type MessageTarget,
  type Selection,
  selectItem,
  selectSubset,
} from './action';

export function listUserMessages(phone: SimulatedPhone, chatId: string): Message[] {
  return listMessages(phone, chatId).filter((message) => message.kind !== 'system');
}

/** Includes the pins beyond the three that show. */
export function listPinnedIds(phone: SimulatedPhone, chatId: string): string[] {
  return listPinnedMessages(getDatabase(phone), chatId).map((message) => message.id);
}

/** Returns the own messages that failed for a current member. */
export function listRetryableMessages(phone: SimulatedPhone, simulation: Simulation): ModelMessage[] {
  return listOwnMessageTargets(phone, simulation)
    .filter(({ message, chat }) =>
      phone.history
        .listReceipts(message.id)
        .some(({ status, installId }) => status === 'failed' && chat.recipientIds.includes(installId)),
    )
    .map(({ message }) => message)
    .filter(({ id }) => phone.history.getMessage(id)?.status === 'failed');
}

export function retryMessage(phone: SimulatedPhone, message: ModelMessage): void {
  phone.messages.retryMessage(message.id);
  message.isRetried = true;
}

/** Runs `deleteMessages`, which deletes `messages` on `phone` only, and records the deliveries that it cancels. */
export function deleteLocally(
  { simulation, phone }: Selection<unknown>,
  messages: Message[],
  deleteMessages: () => void,
): void {
  const deletions = messages.map(({ id, attachment }) => ({
    message: simulation.model.getMessage(id),
    cancelledReceipts: phone.history
      .listReceipts(id)
      .filter(
        ({ status }) => status === 'queued' || status === 'failed' || (status === 'sent' && attachment),
      ),
  }));
  deleteMessages();
  for (const { message, cancelledReceipts } of deletions) {
    message.localDeleterIds.add(phone.installId);
    for (const { installId } of cancelledReceipts) message.cancelledRecipientIds.add(installId);
  }
}

function setPinned({ simulation, phone, target }: Selection<MessageTarget>, pinned: boolean): void {
  const { chat, message } = target;
  const previousIds = listPinnedIds(phone, chat.id);
  phone.messages.setPinned(message.id, pinned);
  message.pin = updateAnnotation(message.pin, pinned, phone.installId, chat.recipientIds);

  const currentIds = listPinnedIds(phone, chat.id);
  for (const replacedId of previousIds.filter((id) => !currentIds.includes(id))) {
    const replaced = simulation.model.getMessage(replacedId);
    replaced.pin = updateAnnotation(replaced.pin, false, phone.installId, chat.recipientIds);
    if (pinned) simulation.countEvent('oldestPinReplaced');
  }
}

export const MESSAGE_ACTIONS = {
  markRead: defineAction(
    6,
    (phone) => phone.chats.listChats().filter((chat) => chat.unreadCount > 0),
    ({ simulation, phone, target: chat, variantIndex }) => {
      const messages = listUserMessages(phone, chat.id).filter((message) => message.unread);
      const { sequenceNumber } = selectItem(messages, variantIndex);
      phone.messages.markRead(chat.id, sequenceNumber);
      for (const { id } of messages.filter((message) => message.sequenceNumber <= sequenceNumber)) {
        simulation.model.getMessage(id).readerIds.add(phone.installId);
      }
    },
  ),

  editMessage: defineAction(
    4,
    (phone, simulation) =>
      listOwnMessageTargets(phone, simulation).filter(({ message }) => message.kind === 'text'),
    ({ simulation, phone, target: { message } }) => {
      const text = simulation.createUniqueText();
      phone.messages.editMessage(message.id, text);
      message.previewText = text;
      message.isEdited = true;
    },
  ),

  deleteForEveryone: defineAction(3, listOwnMessageTargets, ({ phone, target: { message } }) => {
    phone.messages.deleteForEveryone(message.id);
    message.isDeleted = true;
  }),

  deleteForMe: defineAction(
    2,
    (phone, { model }) => [...model.messages.keys()].flatMap((id) => phone.history.getMessage(id) ?? []),
    (selection) => {
      const { phone, target: message } = selection;
      deleteLocally(selection, [message], () => phone.messages.deleteForMe(message.id));
    },
  ),

  clearChat: defineAction(
    1,
    (phone) => phone.chats.listChats(),
    (selection) => {
      const { phone, target: chat } = selection;
      deleteLocally(selection, listUserMessages(phone, chat.id), () => phone.chats.clearChat(chat.id));
    },
  ),

  retryMessage: defineAction(3, listRetryableMessages, ({ phone, target }) => retryMessage(phone, target)),

  setReaction: defineAction(5, listMessageTargets, ({ phone, target: { message, chat }, variantIndex }) => {
    const emoji = selectItem(['👍', '❤️', '😂', null], variantIndex);
    phone.messages.setReaction(message.id, emoji);
    const previous = message.reactions.get(phone.installId);
    message.reactions.set(
      phone.installId,
      updateAnnotation(previous, emoji, phone.installId, chat.recipientIds),
    );
  }),

  setVote: defineAction(
    5,
    (phone, simulation) =>
      listMessageTargets(phone, simulation).filter(({ message }) => message.kind === 'poll'),
    ({ phone, target: { message, chat }, variantIndex }) => {
      const poll = phone.history.getMessage(message.id)?.poll;
      if (!poll) throw new Error(`messageId ${message.id} has no poll`);
      const options = selectSubset(poll.options, variantIndex).slice(0, poll.multi ? undefined : 1);
      const optionIds = options.map((option) => option.id);
      phone.messages.setVote(message.id, optionIds);
      const previous = message.votes.get(phone.installId);
      message.votes.set(
        phone.installId,
        updateAnnotation(previous, optionIds, phone.installId, chat.recipientIds),
      );
    },
  ),

  pinMessage: defineAction(5, listMessageTargets, (selection) => setPinned(selection, true)),

  /** Single pins rarely reach MAX_PINS in one chat. */
  pinLatestMessages: defineAction(2, listMessageTargets, (selection) => {
    const chatTargets = listMessageTargets(selection.phone, selection.simulation).filter(
      ({ chat }) => chat.id === selection.target.chat.id,
    );
    for (const target of chatTargets.slice(-MAX_PINS)) setPinned({ ...selection, target }, true);
  }),

  unpinMessage: defineAction(
    2,
    (phone, simulation) => listMessageTargets(phone, simulation).filter(({ message }) => message.pin),
    (selection) => setPinned(selection, false),
  ),
};
