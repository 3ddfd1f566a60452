import type { SimulatedPhone } from '../../dev/network/device-network';
import { createScriptedPair, ScriptedPeer } from '../helpers/scripted-peer';
import { createDeliveredMessage, matchErrorCode } from '../helpers/test-network';

/** Returns each reaction's emoji by the name of its user. */
function getReactions(phone: SimulatedPhone, messageId: string) {
  const { reactions } = phone.history.getMessage(messageId);
  return Object.fromEntries(reactions.map(({ user, emoji }) => [user.displayName, emoji]));
}

test("replaces a person's earlier reaction", async () => {
  const { network, sender, recipient, messageId } = await createDeliveredMessage();
  recipient.messages.setReaction(messageId, '👍');

  recipient.messages.setReaction(messageId, '❤️');
  await network.settleTraffic();

  expect(sender.history.getMessage(messageId).reactions).toEqual([
    { emoji: '❤️', user: { installId: recipient.installId, displayName: 'Elif', isSelf: false } },
  ]);
});

test('removes a reaction on both phones', async () => {
  const { network, recipient, messageId } = await createDeliveredMessage();
  recipient.messages.setReaction(messageId, '👍');
  await network.settleTraffic();

  recipient.messages.setReaction(messageId, null);
  await network.settleTraffic();

  for (const phone of network.phones) expect(getReactions(phone, messageId)).toEqual({});
});

test('agrees after both phones react while apart', async () => {
  const { network, sender, recipient, messageId } = await createDeliveredMessage();
  await network.setInRange(recipient, false);
  sender.messages.setReaction(messageId, '🇹🇷');
  recipient.messages.setReaction(messageId, '👩🏽‍🚀');

  await network.setInRange(recipient, true);

  for (const phone of network.phones) {
    expect(getReactions(phone, messageId)).toEqual({ Deniz: '🇹🇷', Elif: '👩🏽‍🚀' });
  }
});

test('refuses a reaction that is not one emoji', async () => {
  const { sender, messageId } = await createDeliveredMessage();

  expect(() => sender.messages.setReaction(messageId, 'ok')).toThrow(matchErrorCode('invalidInput'));
});

test('refuses a reaction to a deleted message', async () => {
  const { sender, messageId } = await createDeliveredMessage();
  sender.messages.deleteForEveryone(messageId);

  expect(() => sender.messages.setReaction(messageId, '👍')).toThrow(matchErrorCode('messageUnavailable'));
});

test('ignores received reactions that are not one emoji', async () => {
  const { phone, peer, chatId } = await createScriptedPair();
  const messageId = phone.messages.sendText(chatId, 'hi');
  const envelopes = ['👍', 'a', '', '❤️❤️', '❤️!'].map((emoji) =>
    peer.createEnvelope({ chatId, type: 'react', body: { messageId, emoji } }),
  );

  await peer.sendPackets(phone, ...envelopes);

  expect(getReactions(phone, messageId)).toEqual({ Mallory: '👍' });
});

test('ignores a reaction to a message of another chat', async () => {
  const { network, sender, messageId } = await createDeliveredMessage();
  const peer = new ScriptedPeer(network);
  const chatId = await peer.connectPhone(sender);

  await peer.sendEnvelope(sender, { chatId, type: 'react', body: { messageId, emoji: '👍' } });

  expect(getReactions(sender, messageId)).toEqual({});
});
