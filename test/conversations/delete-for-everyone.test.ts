import { DATABASE_NAME } from '@/database/open-database';

import type { SimulatedPhone } from '../../dev/network/device-network';
import { createPickedPhoto, sendTestFile } from '../helpers/attachments';
import { createScriptedPair } from '../helpers/scripted-peer';
import {
  createConnectedPair,
  createDeliveredMessage,
  dumpTables,
  getStatus,
  listMessages,
  matchErrorCode,
} from '../helpers/test-network';

const SECRET = 'swordfish';

describe.each<[string, (phone: SimulatedPhone, chatId: string) => string | Promise<string>]>([
  ['text', (phone, chatId) => phone.messages.sendText(chatId, SECRET)],
  [
    'edited text',
    (phone, chatId) => {
      const messageId = phone.messages.sendText(chatId, 'original');
      phone.messages.editMessage(messageId, SECRET);
      return messageId;
    },
  ],
  [
    'poll',
    (phone, chatId) =>
      phone.messages.sendPoll(chatId, { question: SECRET, options: [SECRET, 'no'], multi: false }),
  ],
  ['file', (phone, chatId) => sendTestFile(phone, chatId, { name: SECRET, bytes: Buffer.from(SECRET) })],
  [
    'caption',
    async (phone, chatId) =>
      (await phone.attachments.sendPhotos(chatId, [createPickedPhoto(phone)], { caption: SECRET }))[0],
  ],
])('a deleted %s', (_kind, sendSecret) => {
  test('is in no table on either phone', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    const messageId = await sendSecret(sender, chatId);
    await network.settleTraffic();
    recipient.messages.sendText(chatId, 'reply', messageId);
    recipient.messages.setPinned(messageId, true);
    expect(JSON.stringify(dumpTables(recipient))).toContain(SECRET);

    sender.messages.deleteForEveryone(messageId);
    await network.settleTraffic();

    expect(JSON.stringify(network.phones.map(dumpTables))).not.toContain(SECRET);
  });

  test('never crosses the hub to a recipient who was out of range', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    await network.setInRange(recipient, false);
    // The hub carries ciphertext, so the test reads what enters the cipher.
    const encrypt = jest.spyOn(sender.device.cipher, 'encrypt');
    const messageId = await sendSecret(sender, chatId);

    sender.messages.deleteForEveryone(messageId);
    await network.setInRange(recipient, true);

    const plaintext = Buffer.concat(encrypt.mock.calls.map(([bytes]) => bytes)).toString();
    expect(plaintext).toContain(messageId);
    expect(plaintext).not.toContain(SECRET);
  });
});

test('leaves no trace of the text in the database files', async () => {
  const { network, sender, recipient, messageId } = await createDeliveredMessage(SECRET.repeat(1_000));
  sender.messages.deleteForEveryone(messageId);
  await network.settleTraffic();

  await network.dispose();

  for (const { device } of [sender, recipient]) {
    expect(Buffer.from(device.databaseStorage.exportDatabase(DATABASE_NAME)).includes(SECRET)).toBe(false);
  }
});

test('shows a message that never arrived as deleted, in its position and with its time', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  await network.setInRange(recipient, false);
  const sentAt = Date.now();
  const [, messageId] = ['before', SECRET, 'after'].map((text) => sender.messages.sendText(chatId, text));
  await network.settleTraffic();

  sender.messages.deleteForEveryone(messageId);
  await network.setInRange(recipient, true);

  expect(listMessages(recipient, chatId)).toMatchObject([
    { text: 'before' },
    { id: messageId, deleted: true, text: null, unread: false, sentAt },
    { text: 'after' },
  ]);
});

test('deletes a copy whose receipt is still in flight', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  const messageId = sender.messages.sendText(chatId, SECRET);
  await network.waitUntil(() => recipient.history.getMessage(messageId) !== null);

  sender.messages.deleteForEveryone(messageId);
  await network.settleTraffic();

  expect(listMessages(recipient, chatId)).toMatchObject([{ deleted: true }]);
});

test('removes the pin and the reactions, also those made while apart', async () => {
  const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();
  await network.setInRange(recipient, false);
  recipient.messages.setPinned(messageId, true);
  recipient.messages.setReaction(messageId, '👍');

  sender.messages.deleteForEveryone(messageId);
  await network.setInRange(recipient, true);

  for (const { history } of network.phones) {
    expect(history.listPinnedMessages(chatId)).toEqual([]);
    expect(history.getMessage(messageId).reactions).toEqual([]);
  }
});

test('shows the deletion as queued until it is delivered', async () => {
  const { network, sender, recipient, messageId } = await createDeliveredMessage();
  await network.setInRange(recipient, false);

  sender.messages.deleteForEveryone(messageId);
  const statusWhileApart = getStatus(sender, messageId);
  await network.setInRange(recipient, true);

  expect([statusWhileApart, getStatus(sender, messageId)]).toEqual(['queued', null]);
});

test('does not bring back a message that the recipient deleted', async () => {
  const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();
  recipient.messages.deleteForMe(messageId);

  sender.messages.deleteForEveryone(messageId);
  await network.settleTraffic();

  expect(listMessages(recipient, chatId)).toEqual([]);
});

test("refuses to delete someone else's message", async () => {
  const { recipient, messageId } = await createDeliveredMessage();

  expect(() => recipient.messages.deleteForEveryone(messageId)).toThrow(matchErrorCode('invalidInput'));
});

test('ignores a delete from anyone but the author', async () => {
  const { phone, peer, chatId } = await createScriptedPair();
  const messageId = phone.messages.sendText(chatId, 'mine');

  await peer.sendEnvelope(phone, { chatId, type: 'delete', body: { messageId } });

  expect(phone.history.getMessage(messageId)).toMatchObject({ text: 'mine', deleted: false });
});
