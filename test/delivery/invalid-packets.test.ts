import { MAX_ENVELOPE_BYTES, MAX_MESSAGE_TEXT_LENGTH } from '@/protocol/limits';

import { createScriptedPair, ScriptedPeer } from '../helpers/scripted-peer';
import {
  countOutboxItems,
  createConnectedPair,
  dumpTables,
  getStatus,
  listMessageTexts,
} from '../helpers/test-network';

/** `phone` is connected to the scripted `peer` and to the real phone `contact`. */
async function createPhoneWithTwoPeers() {
  const { network, sender: phone, recipient: contact, chatId: contactChatId } = await createConnectedPair();
  const peer = new ScriptedPeer(network);
  const chatId = await peer.connectPhone(phone);
  return { network, phone, contact, contactChatId, peer, chatId };
}

type Fixture = Awaited<ReturnType<typeof createPhoneWithTwoPeers>>;

const INVALID_FIELDS: Record<string, (fixture: Fixture) => object> = {
  'an unknown version': () => ({ v: 2 }),
  'an unknown type': () => ({ type: 'typing' }),
  'an unknown kind': () => ({ body: { kind: 'video' } }),
  'no body': () => ({ body: undefined }),
  'too many bytes': () => ({ padding: 'x'.repeat(MAX_ENVELOPE_BYTES) }),
  'too long a text': () => ({ body: { kind: 'text', text: 'x'.repeat(MAX_MESSAGE_TEXT_LENGTH + 1) } }),
  'a forged from': ({ contact }) => ({ from: contact.installId }),
  'a forged chatId': ({ contactChatId }) => ({ chatId: contactChatId }),
  'a null chatId': () => ({ chatId: null }),
  "an id from another sender's range": ({ contact }) => ({ id: contact.installId }),
};

test.each(Object.entries(INVALID_FIELDS))(
  'rejects a message with %s and changes no table',
  async (_name, getFields) => {
    const fixture = await createPhoneWithTwoPeers();
    const { phone, peer, chatId } = fixture;
    const tables = dumpTables(phone);
    const envelope = peer.createTextEnvelope(chatId, 'hi', getFields(fixture));

    await peer.sendPackets(phone, envelope);

    expect(peer.listReceipts()).toEqual([{ status: 'rejected', envelopeIds: [envelope.id] }]);
    expect(dumpTables(phone)).toEqual(tables);
  },
);

test('drops packets that are not envelopes and changes no table', async () => {
  const { phone, peer } = await createScriptedPair();
  const tables = dumpTables(phone);

  await peer.sendPackets(phone, '{"v":1,', '', 'null', '[]', '7', '{"id":7}', '['.repeat(50_000));

  expect(peer.listReceipts()).toEqual([]);
  expect(dumpTables(phone)).toEqual(tables);
});

test('does not reject an invalid acknowledgement, which would start an endless exchange', async () => {
  const { phone, peer } = await createScriptedPair();
  const body = { status: 'rejected', envelopeIds: [peer.receivedEnvelopes[0].id] };

  await peer.sendEnvelope(phone, { v: 2, type: 'receipt', body });

  expect(peer.listReceipts()).toEqual([]);
});

test('stores a valid message that follows invalid packets', async () => {
  const { phone, peer, chatId } = await createScriptedPair();

  await peer.sendPackets(
    phone,
    '{',
    peer.createTextEnvelope(chatId, 'invalid', { v: 2 }),
    peer.createTextEnvelope(chatId, 'valid'),
  );

  expect(listMessageTexts(phone, chatId)).toEqual(['valid']);
});

test("keeps another peer's connection working during invalid packets", async () => {
  const fixture = await createPhoneWithTwoPeers();
  const { network, phone, contact, contactChatId, peer, chatId } = fixture;
  const onConnection = jest.fn();
  network.hub.observeConnections(onConnection);
  const packets = Object.values(INVALID_FIELDS).map((getFields) =>
    peer.createTextEnvelope(chatId, 'forged', getFields(fixture)),
  );

  contact.messages.sendText(contactChatId, 'real');
  await peer.sendPackets(phone, '{', ...packets);

  expect(listMessageTexts(phone, contactChatId)).toEqual(['real']);
  expect(onConnection).not.toHaveBeenCalled();
});

test('accepts a valid envelope under the id of a rejected one', async () => {
  const { phone, peer, chatId } = await createScriptedPair();
  const envelope = peer.createTextEnvelope(chatId, 'hi');

  await peer.sendPackets(phone, { ...envelope, chatId: phone.installId }, envelope);

  expect(listMessageTexts(phone, chatId)).toEqual(['hi']);
});

test('acknowledges a replayed envelope again and changes no table', async () => {
  const { phone, peer, chatId } = await createScriptedPair();
  const envelope = peer.createTextEnvelope(chatId, 'hi');
  await peer.sendPackets(phone, envelope);
  const tables = dumpTables(phone);

  await peer.sendPackets(phone, { ...envelope, body: { kind: 'text', text: 'changed' } });

  expect(peer.listAcknowledgedIds('delivered')).toEqual([envelope.id, envelope.id]);
  expect(dumpTables(phone)).toEqual(tables);
});

test('keeps the later edit when an earlier one is replayed', async () => {
  const { phone, peer, chatId } = await createScriptedPair();
  const message = peer.createTextEnvelope(chatId, 'original');
  const [firstEdit, secondEdit] = ['first', 'second'].map((text) =>
    peer.createEnvelope({ chatId, type: 'edit', body: { messageId: message.id, text } }),
  );

  await peer.sendPackets(phone, message, firstEdit, secondEdit, firstEdit);

  expect(listMessageTexts(phone, chatId)).toEqual(['second']);
});

test.each([
  ['delivered', (messageId: string) => ({ envelopeIds: [messageId] })],
  ['rejected', (messageId: string) => ({ envelopeIds: [messageId] })],
  ['progress', (messageId: string) => ({ messageId, byteOffset: 1 })],
  ['read', (messageId: string) => ({ messageIds: [messageId] })],
])("ignores a %s receipt for someone else's message", async (status, getFields) => {
  const { network, phone, contact, contactChatId, peer, chatId } = await createPhoneWithTwoPeers();
  await network.setInRange(contact, false);
  const messageId = phone.messages.sendText(contactChatId, 'hi');

  await peer.sendEnvelope(phone, { chatId, type: 'receipt', body: { status, ...getFields(messageId) } });

  expect(getStatus(phone, messageId)).toBe('queued');
  expect(countOutboxItems(phone)).toBe(1);
});

test('keeps the stored name when hello carries an invalid one', async () => {
  const { phone, peer } = await createScriptedPair();

  await peer.sendEnvelope(phone, { type: 'hello', body: { displayName: 'x'.repeat(31) } });

  expect(phone.contacts.getContact(peer.installId).displayName).toBe(peer.displayName);
});
