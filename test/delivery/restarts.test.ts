import { countOutboxItems, createConnectedPair, getStatus, listMessageTexts } from '../helpers/test-network';

// Each step of a send runs from a timer: transmit, arrive, store, acknowledge, remove from the outbox.
test.each(['sender', 'recipient'] as const)(
  'delivers once and in order when the %s restarts after any step of a send',
  async (role) => {
    const statusesAtRestart = new Set();
    for (let stepCount = 0; !statusesAtRestart.has('delivered'); stepCount++) {
      const pair = await createConnectedPair();
      const { network, sender, recipient, chatId } = pair;
      const messageId = sender.messages.sendText(chatId, 'before');
      await jest.advanceTimersToNextTimerAsync(stepCount);
      statusesAtRestart.add(getStatus(sender, messageId));

      await network.restartPhone(pair[role]);
      sender.messages.sendText(chatId, 'after');
      await network.settleTraffic();

      expect(listMessageTexts(recipient, chatId)).toEqual(['before', 'after']);
      expect(getStatus(sender, messageId)).toBe('delivered');
      expect(countOutboxItems(sender)).toBe(0);
    }
    expect([...statusesAtRestart]).toEqual(['queued', 'sent', 'delivered']);
  },
);

test('shows an unacknowledged message as queued after a restart', async () => {
  const { network, hub, sender, chatId } = await createConnectedPair();
  hub.setSendsLost(sender.deviceId, true);
  const messageId = sender.messages.sendText(chatId, 'hi');
  await network.settleTraffic();

  await network.restartPhone(sender);

  expect(getStatus(sender, messageId)).toBe('queued');
});

test('sends a queued read receipt after a restart', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  const messageId = sender.messages.sendText(chatId, 'hi');
  await network.settleTraffic();
  recipient.messages.markRead(chatId);

  await network.restartPhone(recipient);
  await network.settleTraffic();

  expect(getStatus(sender, messageId)).toBe('read');
});
