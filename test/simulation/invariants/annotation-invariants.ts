import type { Message } from '@/types/message';

import type { SimulatedPhone } from '../../../dev/network/device-network';
import { listPinnedIds } from '../actions/message-actions';
import type { Model, ModelMessage } from '../model';
import type { Simulation } from '../simulation';
import { checkEqual } from './check-equal';

function findUndeletedCopy(phone: SimulatedPhone, message: ModelMessage): Message | null {
  const copy = phone.history.getMessage(message.id);
  return copy && !copy.deleted ? copy : null;
}

function checkReactionsAndVotes(model: Model, phone: SimulatedPhone, message: ModelMessage): void {
  if (message.reactions.size === 0 && message.votes.size === 0) return;
  const copy = findUndeletedCopy(phone, message);
  if (!copy) return;
  const subject = `${message.kind} ${message.id} on ${phone.displayName}`;

  for (const [writerId, reaction] of message.reactions) {
    if (!model.isAnnotationGuaranteed(message, reaction, phone.installId)) continue;
    const emoji = copy.reactions.find(({ user }) => user.installId === writerId)?.emoji ?? null;
    checkEqual(`The reaction of ${writerId} to ${subject}`, emoji, reaction.value);
  }
  for (const [writerId, vote] of message.votes) {
    if (!model.isAnnotationGuaranteed(message, vote, phone.installId)) continue;
    const optionIds = copy.poll?.votes.find(({ voter }) => voter.installId === writerId)?.optionIds ?? [];
    checkEqual(`The vote of ${writerId} in ${subject}`, optionIds, vote.value);
  }
}

/** A pin with several writers has no expected value, so the phones are compared with each other. */
function checkPin({ model, phones }: Simulation, message: ModelMessage): void {
  const { pin } = message;
  if (!pin) return;
  const pinnedStates = phones
    .filter((phone) => model.isAnnotationGuaranteed(message, pin, phone.installId))
    .filter((phone) => findUndeletedCopy(phone, message))
    .map((phone) => listPinnedIds(phone, message.chatId).includes(message.id));
  const expectedState = pin.writerIds.size === 1 ? pin.value : pinnedStates[0];
  checkEqual(
    `The pin of ${message.kind} ${message.id} on each phone`,
    pinnedStates,
    pinnedStates.map(() => expectedState),
  );
}

/** The order decides which three pins show. */
function checkPinOrder(model: Model, chatId: string, first: SimulatedPhone, second: SimulatedPhone): void {
  const firstIds = listPinnedIds(first, chatId);
  const secondIds = listPinnedIds(second, chatId);
  const sharedIds = firstIds.filter((id) => {
    const message = model.getMessage(id);
    const isGuaranteed = ({ installId }: SimulatedPhone) =>
      message.pin && model.isAnnotationGuaranteed(message, message.pin, installId);
    return secondIds.includes(id) && isGuaranteed(first) && isGuaranteed(second);
  });
  checkEqual(
    `The pin order on ${second.displayName}, compared with ${first.displayName},`,
    secondIds.filter((id) => sharedIds.includes(id)),
    sharedIds,
  );
}

/** Phones agree on a reaction, vote or pin when every change was addressed to them by members who never left. */
export function checkAnnotations(simulation: Simulation): void {
  const { model, phones } = simulation;
  const messages = [...model.messages.values()];
  for (const message of messages) {
    for (const phone of phones) checkReactionsAndVotes(model, phone, message);
    checkPin(simulation, message);
  }
  for (const chatId of new Set(messages.filter(({ pin }) => pin).map((message) => message.chatId))) {
    for (const [index, first] of phones.entries()) {
      for (const second of phones.slice(index + 1)) checkPinOrder(model, chatId, first, second);
    }
  }
}
