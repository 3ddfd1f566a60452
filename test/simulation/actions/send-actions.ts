import { PREVIEW_LENGTH } from '@/database/message-queries';
import { CHUNK_BYTES, ENVELOPE_BATCH_SIZE, SEND_WINDOW_BYTES } from '@/services/delivery/constants';
import type { Chat } from '@/types/chat';

import { createFakeImageBytes } from '../../../dev/fakes/fake-image-encoder';
import type { SimulatedPhone } from '../../../dev/network/device-network';
import type { ModelContent } from '../model';
import { defineAction, listMessageTargets, listWritableChats, type Selection, selectItem } from './action';

/** One text in this many is a burst, which is expensive. */
const BURST_INTERVAL = 40;
const FILE_SIZES = [0, 1, CHUNK_BYTES, CHUNK_BYTES + 1, 40_000, SEND_WINDOW_BYTES + 30_000];

/** Repeats the groups, which would otherwise be rare among the direct chats. */
function listSendTargets(phone: SimulatedPhone): Chat[] {
  return listWritableChats(phone).flatMap((chat) => (chat.type === 'group' ? [chat, chat, chat] : [chat]));
}

function recordMessage(
  { simulation, phone, target: chat }: Selection<Chat>,
  id: string,
  content: Pick<ModelContent, 'kind' | 'previewText'> & Partial<ModelContent>,
): void {
  const address = { id, chatId: chat.id, senderId: phone.installId, recipientIds: chat.recipientIds };
  simulation.model.addMessage({ ...address, replyToId: null, forwarded: false, bytes: null, ...content });
}

function sendText(selection: Selection<Chat>, text: string): void {
  const id = selection.phone.messages.sendText(selection.target.id, text);
  recordMessage(selection, id, { kind: 'text', previewText: text.slice(0, PREVIEW_LENGTH) });
}

/** Exceeds both one batch and the send window. */
function sendBurst(selection: Selection<Chat>): void {
  const { simulation } = selection;
  for (let index = 0; index <= ENVELOPE_BATCH_SIZE; index++) {
    sendText(selection, simulation.createUniqueText().padEnd(SEND_WINDOW_BYTES / ENVELOPE_BATCH_SIZE, '.'));
  }
  simulation.countEvent('sendWindowExceeded');
}

/** The pattern has a prime length, so a chunk that is stored at a wrong offset changes the file. */
function createFileBytes({ phone, variantIndex }: Selection<Chat>): Uint8Array {
  return Buffer.alloc(selectItem(FILE_SIZES, variantIndex), phone.device.random.getRandomBytes(251));
}

export const SEND_ACTIONS = {
  sendText: defineAction(10, listSendTargets, (selection) => {
    if (selection.variantIndex % BURST_INTERVAL === BURST_INTERVAL - 1) sendBurst(selection);
    else sendText(selection, selection.simulation.createUniqueText());
  }),

  sendReply: defineAction(3, listMessageTargets, (selection) => {
    const { chat, message } = selection.target;
    const text = selection.simulation.createUniqueText();
    const id = selection.phone.messages.sendText(chat.id, text, message.id);
    recordMessage({ ...selection, target: chat }, id, {
      kind: 'text',
      previewText: text,
      replyToId: message.id,
    });
  }),

  sendPoll: defineAction(4, listSendTargets, (selection) => {
    const question = selection.simulation.createUniqueText();
    const poll = { question, options: ['a', 'b', 'c'], multi: selection.variantIndex % 2 === 1 };
    const id = selection.phone.messages.sendPoll(selection.target.id, poll);
    recordMessage(selection, id, { kind: 'poll', previewText: question });
  }),

  sendFile: defineAction(6, listSendTargets, async (selection) => {
    const { simulation, phone, target: chat } = selection;
    const bytes = createFileBytes(selection);
    const name = simulation.createUniqueText();
    const uri = phone.device.fileSystem.writeCacheFile(bytes);
    const id = await phone.attachments.sendFile(chat.id, { uri, name, mime: 'application/pdf' });
    recordMessage(selection, id, { kind: 'file', previewText: name, bytes });
  }),

  sendVoice: defineAction(1, listSendTargets, async (selection) => {
    const { phone, target: chat } = selection;
    const bytes = createFileBytes(selection);
    const uri = phone.device.fileSystem.writeCacheFile(bytes);
    const id = await phone.attachments.sendVoice(chat.id, { uri, durationMs: 1_000, levels: [10, 90] });
    recordMessage(selection, id, { kind: 'voice', previewText: null, bytes });
  }),

  sendPhoto: defineAction(1, listSendTargets, async (selection) => {
    const { simulation, phone, target: chat, variantIndex } = selection;
    const size = { width: 1 + variantIndex, height: 600 };
    // The fake encoder reproduces these bytes for an image that needs no scaling.
    const bytes = createFakeImageBytes(size);
    const caption = simulation.createUniqueText();
    const photo = { ...size, uri: phone.device.fileSystem.writeCacheFile(bytes) };
    for (const id of await phone.attachments.sendPhotos(chat.id, [photo], { caption })) {
      recordMessage(selection, id, { kind: 'photo', previewText: caption, bytes });
    }
  }),

  forwardMessage: defineAction(
    3,
    (phone, simulation) =>
      listMessageTargets(phone, simulation)
        .flatMap(({ message }) => phone.history.getMessage(message.id) ?? [])
        .filter(({ isOwn, attachment }) => isOwn || !attachment || attachment.transfer === 'done'),
    async (selection) => {
      const { simulation, phone, target, variantIndex } = selection;
      const { kind, previewText } = target;
      const original = simulation.model.getMessage(target.id);
      const chat = selectItem(listWritableChats(phone), variantIndex);
      for (const id of await phone.messages.forwardMessage(target.id, [chat.id])) {
        recordMessage({ ...selection, target: chat }, id, {
          kind,
          previewText,
          bytes: original.bytes,
          forwarded: true,
        });
      }
      original.hasForwardedCopy = true;
    },
  ),
};
