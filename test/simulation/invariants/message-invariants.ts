import type { Chat } from '@/types/chat';
import type { Message } from '@/types/message';

import type { SimulatedPhone } from '../../../dev/network/device-network';
import { listUserMessages } from '../actions/message-actions';
import type { Model, ModelMessage } from '../model';
import type { Simulation } from '../simulation';
import { checkEqual } from './check-equal';

function checkContent(subject: string, actual: Message, expected: ModelMessage): void {
  checkEqual(`deleted of ${subject}`, actual.deleted, expected.isDeleted);
  if (expected.isDeleted) return;
  for (const field of ['chatId', 'senderId', 'kind', 'previewText', 'replyToId', 'forwarded'] as const) {
    checkEqual(`${field} of ${subject}`, actual[field], expected[field]);
  }
  checkEqual(`The edited mark of ${subject}`, actual.editedAt !== null, expected.isEdited);
}

function checkCopies(simulation: Simulation, phone: SimulatedPhone, storedMessages: Message[]): void {
  const { model } = simulation;
  const { installId } = phone;
  for (const message of model.messages.values()) {
    const subject = `${message.kind} ${message.id} on ${phone.displayName}`;
    const copies = storedMessages.filter(({ id }) => id === message.id);
    const isAddressed = [message.senderId, ...message.recipientIds].includes(installId);
    if (!isAddressed || message.localDeleterIds.has(installId)) {
      checkEqual(`The copy count of ${subject}`, copies.length, 0);
    } else if (model.isDeliveryGuaranteed(message, installId)) {
      checkEqual(`The copy count of ${subject}`, copies.length, 1);
      for (const copy of copies) checkContent(subject, copy, message);
      if (installId !== message.senderId) {
        simulation.countEvent(
          model.groups.has(message.chatId) ? 'groupDeliveryChecked' : 'directDeliveryChecked',
        );
      }
    }
  }
}

function checkSenderOrder(
  { model, phones }: Simulation,
  phone: SimulatedPhone,
  storedMessages: Message[],
): void {
  // A message that a departure or a cancellation dropped can return at the end, as a retry or a tombstone.
  const orderedMessages = storedMessages.filter(({ id, deleted }) => {
    const message = model.getMessage(id);
    return model.isDeliveryGuaranteed(message, phone.installId) || !(message.isRetried || deleted);
  });
  for (const sender of phones) {
    const actualIds = orderedMessages
      .filter(({ senderId }) => senderId === sender.installId)
      .map(({ id }) => id);
    const expectedIds = [...model.messages.keys()].filter((id) => actualIds.includes(id));
    checkEqual(`The order from ${sender.displayName} on ${phone.displayName}`, actualIds, expectedIds);
  }
}

function checkUnreadCount(model: Model, phone: SimulatedPhone, chat: Chat, storedMessages: Message[]): void {
  const unreadMessages = storedMessages.filter(
    ({ id, isOwn, deleted }) => !isOwn && !deleted && !model.getMessage(id).readerIds.has(phone.installId),
  );
  checkEqual(`unreadCount of ${chat.name} on ${phone.displayName}`, chat.unreadCount, unreadMessages.length);
}

/** Each message is stored exactly once, with its latest content, in sender order, and only by its addressees. */
export function checkMessages(simulation: Simulation): void {
  for (const phone of simulation.phones) {
    const allMessages: Message[] = [];
    for (const chat of phone.chats.listChats()) {
      const chatMessages = listUserMessages(phone, chat.id);
      checkSenderOrder(simulation, phone, chatMessages);
      checkUnreadCount(simulation.model, phone, chat, chatMessages);
      allMessages.push(...chatMessages);
    }
    checkCopies(simulation, phone, allMessages);
  }
}
