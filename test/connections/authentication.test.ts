import { createConnectedPair, countOutboxItems, listMessageTexts } from '../helpers/test-network';
import { getPeerStatus, listPeers, recordAttempts } from './helpers/phone-state';
import { acceptEveryInvite, startTransportPeer } from './helpers/transport-peer';

/** The recipient is out of range with one queued message, and another device advertises its installId. */
async function createImpostor() {
  const pair = await createConnectedPair();
  await pair.network.setInRange(pair.recipient, false);
  pair.sender.messages.sendText(pair.chatId, 'secret');
  const attempts = recordAttempts(pair.hub);
  const impostor = startTransportPeer(pair.hub, 'impostor');
  impostor.transport.startAdvertising({ iid: pair.recipient.installId, n: 'Impostor' });
  acceptEveryInvite(impostor);
  await pair.network.settleTraffic();
  return { ...pair, impostor, attempts };
}

test('gives an impostor no session and no queued message', async () => {
  const { sender, recipient, impostor, attempts } = await createImpostor();

  expect(attempts).toContainEqual({
    sourceDeviceId: sender.deviceId,
    targetDeviceId: 'impostor',
    result: 'opened',
  });
  expect(getPeerStatus(sender, recipient)).not.toBe('connected');
  expect(impostor.events.invite).not.toHaveBeenCalled();
  expect(impostor.events.packet).not.toHaveBeenCalled();
  expect(countOutboxItems(sender)).toBe(1);
});

test('does not let an impostor rename a contact', async () => {
  const { sender } = await createImpostor();

  expect(listPeers(sender)).toMatchObject([{ displayName: 'Elif' }]);
});

test('delivers to the contact while an impostor stays in range', async () => {
  const { network, recipient, chatId } = await createImpostor();

  await network.setInRange(recipient, true);

  expect(listMessageTexts(recipient, chatId)).toEqual(['secret']);
});

test('sends no message text in the clear', async () => {
  const { network, hub, sender, recipient, chatId } = await createConnectedPair();
  const text = 'Meet at the north gate';
  const writes: Uint8Array[] = [];
  hub.observeBytes(({ bytes }) => writes.push(bytes));

  sender.messages.sendText(chatId, text);
  await network.settleTraffic();

  expect(listMessageTexts(recipient, chatId)).toEqual([text]);
  expect(Buffer.concat(writes).includes(text)).toBe(false);
});
