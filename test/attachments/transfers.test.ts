import { PeerTransport } from '@/transport/peer-transport';

import {
  createActiveTransfer,
  createTestBytes,
  getAttachment,
  hashAttachment,
  hashBytes,
  sendTestFile,
} from '../helpers/attachments';
import { createConnectedPair, getStatus, listMessages, matchErrorCode } from '../helpers/test-network';

afterEach(() => jest.restoreAllMocks());

test('resumes a transfer cut at 60% after both phones restart, resending at most 64 KiB', async () => {
  const sendChunk = jest.spyOn(PeerTransport.prototype, 'sendChunk');
  const { network, sender, recipient, bytes, messageId } = await createActiveTransfer();

  await network.restartPhone(sender);
  await network.restartPhone(recipient);
  await network.settleTraffic();

  const sentByteCount = sendChunk.mock.calls.reduce((sum, [, chunk]) => sum + chunk.bytes.length, 0);
  expect(hashAttachment(recipient, messageId)).toBe(hashBytes(bytes));
  expect(sentByteCount - bytes.length).toBeLessThanOrEqual(64 * 1024);
});

test.each(['sender', 'recipient'] as const)(
  'completes a transfer when the %s restarts after any step',
  async (role) => {
    const bytes = createTestBytes(20_000);
    let statusAtRestart;
    for (let stepCount = 0; statusAtRestart !== 'delivered'; stepCount++) {
      const pair = await createConnectedPair();
      const { network, sender, recipient, chatId } = pair;
      const messageId = await sendTestFile(sender, chatId, { bytes });
      await jest.advanceTimersToNextTimerAsync(stepCount);
      statusAtRestart = getStatus(sender, messageId);

      await network.restartPhone(pair[role]);
      await network.settleTraffic();

      expect(hashAttachment(recipient, messageId)).toBe(hashBytes(bytes));
      expect(getAttachment(recipient, messageId).transfer).toBe('done');
      expect(getStatus(sender, messageId)).toBe('delivered');
    }
  },
);

test('shows the partial progress on both phones while out of range', async () => {
  const { network, recipient, bytes, messageId } = await createActiveTransfer();

  await network.setInRange(recipient, false);

  for (const phone of network.phones) {
    const { transfer, transferredBytes } = getAttachment(phone, messageId);
    expect(transfer).toBe('sending');
    expect(Math.abs(transferredBytes - 0.6 * bytes.length)).toBeLessThanOrEqual(64 * 1024);
  }
});

test.each([
  ['sender', [0, 16_384, 32_768, 'ended']],
  ['recipient', [16_384, 32_768, 40_000, 'ended']],
] as const)('reports each chunk and then the end to the %s', async (role, expectedEvents) => {
  const pair = await createConnectedPair();
  const events = [];
  pair[role].events.on('transferProgressed', ({ byteOffset }) => events.push(byteOffset));
  pair[role].events.on('transferEnded', () => events.push('ended'));

  await sendTestFile(pair.sender, pair.chatId, { bytes: createTestBytes(40_000) });
  await pair.network.settleTraffic();

  expect(events).toEqual(expectedEvents);
});

test('keeps the position of an attachment among texts', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  await network.setInRange(recipient, false);
  sender.messages.sendText(chatId, 'before');
  await sendTestFile(sender, chatId);
  sender.messages.sendText(chatId, 'after');

  await network.setInRange(recipient, true);

  expect(listMessages(recipient, chatId).map(({ previewText }) => previewText)).toEqual([
    'before',
    'map.pdf',
    'after',
  ]);
});

test('delivers a text within 1 s during a transfer on the slow link', async () => {
  const { network, sender, chatId } = await createConnectedPair({ linkProfile: 'bluetooth' });
  const fileId = await sendTestFile(sender, chatId, { bytes: createTestBytes(500_000) });
  await network.advanceTime(1_000);

  const textId = sender.messages.sendText(chatId, 'hi');
  await network.advanceTime(1_000);

  expect([getStatus(sender, fileId), getStatus(sender, textId)]).toEqual(['sent', 'delivered']);
});

test('transfers in both directions at once', async () => {
  const { network, sender, recipient, chatId, bytes, messageId } = await createActiveTransfer();

  const answerId = await sendTestFile(recipient, chatId, { bytes });
  await network.settleTraffic();

  expect(hashAttachment(recipient, messageId)).toBe(hashBytes(bytes));
  expect(hashAttachment(sender, answerId)).toBe(hashBytes(bytes));
});

test('shows an attachment as read only once its bytes have arrived', async () => {
  const { network, hub, sender, recipient, chatId, messageId } = await createActiveTransfer();
  hub.setLinkProfile('bluetooth');

  recipient.messages.markRead(chatId);
  await network.advanceTime(500);
  const statusDuringTransfer = getStatus(sender, messageId);
  await network.settleTraffic();

  expect([statusDuringTransfer, getStatus(sender, messageId)]).toEqual(['sent', 'read']);
});

test('refuses to share or forward an incomplete file', async () => {
  const { recipient, chatId, messageId } = await createActiveTransfer();

  await expect(recipient.attachments.shareAttachment(messageId)).rejects.toThrow(
    matchErrorCode('fileMissing'),
  );
  await expect(recipient.messages.forwardMessage(messageId, [chatId])).rejects.toThrow(
    matchErrorCode('fileMissing'),
  );
});

test('keeps both screens awake during a transfer', async () => {
  const { network } = await createActiveTransfer();

  expect(network.phones.map(({ device }) => device.system.keepAwakeTags.size)).toEqual([1, 1]);
});

type ActiveTransfer = Awaited<ReturnType<typeof createActiveTransfer>>;

test.each<[string, (transfer: ActiveTransfer) => unknown]>([
  ['completes', ({ network }) => network.settleTraffic()],
  ['goes out of range', ({ network, recipient }) => network.setInRange(recipient, false)],
  ['is deleted for everyone', ({ sender, messageId }) => sender.messages.deleteForEveryone(messageId)],
  ['is deleted by the recipient', ({ recipient, messageId }) => recipient.messages.deleteForMe(messageId)],
  ['fills the storage', ({ recipient }) => (recipient.device.disk.availableBytes = 0)],
  [
    'loses its source',
    ({ sender, messageId }) => sender.device.fileSystem.deleteFile(getAttachment(sender, messageId).uri),
  ],
])('releases both screens and all file handles when a transfer %s', async (_outcome, endTransfer) => {
  const transfer = await createActiveTransfer();

  await endTransfer(transfer);
  await transfer.network.advanceTime(20_000);

  for (const { device } of transfer.network.phones) {
    expect([...device.system.keepAwakeTags]).toEqual([]);
    expect(device.fileSystem.openHandleCount).toBe(0);
  }
});
