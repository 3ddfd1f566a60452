import { getMessageHeader } from '@/database/message-repository';
import type { Chat } from '@/types/chat';

import { getDatabase, type SimulatedPhone } from '../../../dev/network/device-network';
import type { ModelMessage } from '../model';
import type { Simulation } from '../simulation';

/** Random integers. Each selects from a list that is known only when the step runs. */
export interface Choices {
  phoneIndex: number;
  targetIndex: number;
  variantIndex: number;
}

export interface Action {
  /** The relative frequency in a schedule. */
  weight: number;
  /** Returns false when no phone has a target for the action. */
  run(simulation: Simulation, choices: Choices): boolean | Promise<boolean>;
}

export interface Selection<Target> {
  simulation: Simulation;
  phone: SimulatedPhone;
  target: Target;
  variantIndex: number;
}

export function selectItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

/** Returns the items whose bit is set in `mask`. */
export function selectSubset<Item>(items: Item[], mask: number): Item[] {
  return items.filter((_, index) => (mask >> index) & 1);
}

/** The action runs on the first phone, counted from `phoneIndex`, that has a target. */
export function defineAction<Target>(
  weight: number,
  listTargets: (phone: SimulatedPhone, simulation: Simulation) => Target[],
  performAction: (selection: Selection<Target>) => void | Promise<void>,
): Action {
  return {
    weight,
    async run(simulation, { phoneIndex, targetIndex, variantIndex }) {
      for (const offset of simulation.phones.keys()) {
        const phone = selectItem(simulation.phones, phoneIndex + offset);
        const targets = listTargets(phone, simulation);
        if (targets.length === 0) continue;
        await performAction({ simulation, phone, target: selectItem(targets, targetIndex), variantIndex });
        return true;
      }
      return false;
    },
  };
}

export function listWritableChats(phone: SimulatedPhone): Chat[] {
  return phone.chats.listChats().filter((chat) => chat.membership === 'active');
}

export interface MessageTarget {
  message: ModelMessage;
  chat: Chat;
}

/** Returns the messages that have content on `phone`, in the chats that it can write to. */
export function listMessageTargets(phone: SimulatedPhone, { model }: Simulation): MessageTarget[] {
  return listWritableChats(phone).flatMap((chat) =>
    [...model.messages.values()]
      .filter(
        ({ id, chatId }) => chatId === chat.id && getMessageHeader(getDatabase(phone), id)?.deleted === 0,
      )
      .map((message) => ({ message, chat })),
  );
}

export function listOwnMessageTargets(phone: SimulatedPhone, simulation: Simulation): MessageTarget[] {
  return listMessageTargets(phone, simulation).filter(({ message }) => message.senderId === phone.installId);
}
