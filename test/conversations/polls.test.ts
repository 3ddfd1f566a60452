import type { SimulatedPhone } from '../../dev/network/device-network';
import { createScriptedPair } from '../helpers/scripted-peer';
import { createConnectedPair, dumpTables, matchErrorCode } from '../helpers/test-network';

const POLL = { question: 'Where?', options: ['Lake', 'Ridge', 'Camp'], multi: false };

function listOptionIds(phone: SimulatedPhone, messageId: string) {
  return phone.history.getMessage(messageId).poll.options.map(({ id }) => id);
}

/** Returns the chosen option ids by the name of the voter. */
function getVotes(phone: SimulatedPhone, messageId: string) {
  const { votes } = phone.history.getMessage(messageId).poll;
  return Object.fromEntries(votes.map(({ voter, optionIds }) => [voter.displayName, optionIds]));
}

async function createDeliveredPoll({ multi } = POLL) {
  const pair = await createConnectedPair();
  const messageId = pair.sender.messages.sendPoll(pair.chatId, { ...POLL, multi });
  await pair.network.settleTraffic();
  const [lakeId, ridgeId] = listOptionIds(pair.recipient, messageId);
  return { ...pair, messageId, lakeId, ridgeId };
}

test("replaces a person's earlier vote", async () => {
  const { network, sender, recipient, messageId, lakeId, ridgeId } = await createDeliveredPoll();
  recipient.messages.setVote(messageId, [lakeId]);

  recipient.messages.setVote(messageId, [ridgeId]);
  await network.settleTraffic();

  expect(getVotes(sender, messageId)).toEqual({ Elif: [ridgeId] });
});

test('withdraws a vote', async () => {
  const { network, sender, recipient, messageId, lakeId } = await createDeliveredPoll();
  recipient.messages.setVote(messageId, [lakeId]);
  await network.settleTraffic();

  recipient.messages.setVote(messageId, []);
  await network.settleTraffic();

  expect(getVotes(sender, messageId)).toEqual({});
});

test('agrees after both phones vote in a multiple-choice poll while apart', async () => {
  const { network, sender, recipient, messageId, lakeId, ridgeId } = await createDeliveredPoll({
    ...POLL,
    multi: true,
  });
  await network.setInRange(recipient, false);
  sender.messages.setVote(messageId, [lakeId, ridgeId]);
  recipient.messages.setVote(messageId, [ridgeId]);

  await network.setInRange(recipient, true);

  for (const phone of network.phones) {
    expect(getVotes(phone, messageId)).toEqual({ Deniz: [lakeId, ridgeId], Elif: [ridgeId] });
  }
});

test('forwards a poll without its votes', async () => {
  const { network, sender, recipient, chatId, messageId, lakeId } = await createDeliveredPoll();
  sender.messages.setVote(messageId, [lakeId]);

  const [copyId] = await sender.messages.forwardMessage(messageId, [chatId]);
  await network.settleTraffic();

  expect(recipient.history.getMessage(copyId).poll).toMatchObject({ question: 'Where?', votes: [] });
});

test('counts a vote in a forwarded poll for the copy only, although the option ids are the same', async () => {
  const { network, sender, recipient, chatId, messageId, lakeId } = await createDeliveredPoll();
  const [copyId] = await sender.messages.forwardMessage(messageId, [chatId]);

  sender.messages.setVote(copyId, [lakeId]);
  await network.settleTraffic();

  expect(recipient.history.getMessage(copyId).poll.votes).toHaveLength(1);
  expect(recipient.history.getMessage(messageId).poll.votes).toEqual([]);
});

test.each([
  ['an empty question', { question: ' ' }, 'invalidInput'],
  ['a question of 201 characters', { question: 'q'.repeat(201) }, 'textTooLong'],
  ['one option', { options: ['Lake'] }, 'invalidInput'],
  ['eleven options', { options: [...'abcdefghijk'] }, 'invalidInput'],
  ['an empty option', { options: ['Lake', ''] }, 'invalidInput'],
  ['an option of 81 characters', { options: ['Lake', 'o'.repeat(81)] }, 'textTooLong'],
])('refuses a poll with %s', async (_description, fields, code) => {
  const { sender, chatId } = await createConnectedPair();

  expect(() => sender.messages.sendPoll(chatId, { ...POLL, ...fields })).toThrow(matchErrorCode(code));
});

describe.each<[string, (optionIds: string[]) => string[]]>([
  ['an unknown option', () => ['00000000-0000-8000-8000-000000000000']],
  ['two options of a single-choice poll', (optionIds) => optionIds.slice(1)],
])('a vote for %s', (_description, selectOptionIds) => {
  test('is refused', async () => {
    const { sender, messageId } = await createDeliveredPoll();
    const optionIds = selectOptionIds(listOptionIds(sender, messageId));

    expect(() => sender.messages.setVote(messageId, optionIds)).toThrow(matchErrorCode('invalidInput'));
  });

  test('leaves the earlier vote in place when it is received', async () => {
    const { phone, peer, chatId } = await createScriptedPair();
    const messageId = phone.messages.sendPoll(chatId, POLL);
    const optionIds = listOptionIds(phone, messageId);
    await peer.sendEnvelope(phone, { chatId, type: 'vote', body: { messageId, optionIds: [optionIds[0]] } });

    await peer.sendEnvelope(phone, {
      chatId,
      type: 'vote',
      body: { messageId, optionIds: selectOptionIds(optionIds) },
    });

    expect(getVotes(phone, messageId)).toEqual({ Mallory: [optionIds[0]] });
  });

  test('is discarded when it arrives before its poll', async () => {
    const { phone, peer, chatId } = await createScriptedPair();
    const options = POLL.options.map((label) => ({ id: crypto.randomUUID(), label }));
    const message = peer.createEnvelope({
      chatId,
      type: 'msg',
      body: { kind: 'poll', poll: { ...POLL, options } },
    });
    const body = { messageId: message.id, optionIds: selectOptionIds(options.map(({ id }) => id)) };

    await peer.sendPackets(phone, peer.createEnvelope({ chatId, type: 'vote', body }), message);

    expect(getVotes(phone, message.id)).toEqual({});
  });
});

test('stores no vote for a message that is not a poll', async () => {
  const { phone, peer, chatId } = await createScriptedPair();
  const messageId = phone.messages.sendText(chatId, 'hi');

  await peer.sendEnvelope(phone, { chatId, type: 'vote', body: { messageId, optionIds: [messageId] } });

  expect(dumpTables(phone).votes).toEqual([]);
});
