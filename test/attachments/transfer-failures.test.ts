import { MAX_ATTACHMENT_BYTES } from '@/protocol/limits';
import { MAX_TRANSFER_FAILURES } from '@/services/delivery/constants';

import {
  createActiveTransfer,
  createTestBytes,
  getAttachment,
  hashAttachment,
  hashBytes,
  sendTestFile,
} from '../helpers/attachments';
import { createScriptedPair, ScriptedPeer } from '../helpers/scripted-peer';
import { countOutboxItems, createConnectedPair, getStatus, listMessageTexts } from '../helpers/test-network';

describe('from a faulty sender', () => {
  async function createAnnouncedFile(sizeBytes = 10) {
    const pair = await createScriptedPair();
    const body = { kind: 'file', attachment: { fileName: 'map.pdf', mime: 'application/pdf', sizeBytes } };
    const messageId = await pair.peer.sendEnvelope(pair.phone, { chatId: pair.chatId, type: 'msg', body });
    return { ...pair, messageId };
  }

  test('rejects a declared size over the limit', async () => {
    const { phone, peer, messageId } = await createAnnouncedFile(MAX_ATTACHMENT_BYTES + 1);

    expect(peer.listAcknowledgedIds('rejected')).toEqual([messageId]);
    expect(phone.history.getMessage(messageId)).toBeNull();
  });

  test('fails a transfer with bytes beyond the declared size, and receives the next message', async () => {
    const { phone, peer, chatId, messageId } = await createAnnouncedFile(10);

    await peer.sendChunk(phone, { messageId, byteOffset: 0, bytes: createTestBytes(11) });
    await peer.sendPackets(phone, peer.createTextEnvelope(chatId, 'next'));

    expect(getAttachment(phone, messageId)).toMatchObject({
      transfer: 'failed',
      failure: 'invalidData',
      transferredBytes: 0,
    });
    expect(peer.listAcknowledgedIds('rejected')).toEqual([messageId]);
    expect(listMessageTexts(phone, chatId)).toContain('next');
  });

  test.each([0, 2, 6])('answers a chunk at offset %d with the stored offset 4', async (byteOffset) => {
    const { phone, peer, messageId } = await createAnnouncedFile(10);
    const bytes = createTestBytes(4);
    await peer.sendChunk(phone, { messageId, byteOffset: 0, bytes });

    await peer.sendChunk(phone, { messageId, byteOffset, bytes: new Uint8Array(4) });

    expect(peer.listReceipts()).toMatchObject([{ byteOffset: 0 }, { byteOffset: 4 }, { byteOffset: 4 }]);
    expect(hashAttachment(phone, messageId)).toBe(hashBytes(bytes));
  });

  test("ignores a chunk for someone else's attachment", async () => {
    const { network, phone, messageId } = await createAnnouncedFile(10);
    const otherPeer = new ScriptedPeer(network, 'Trudy');
    await otherPeer.connectPhone(phone);

    await otherPeer.sendChunk(phone, { messageId, byteOffset: 0, bytes: createTestBytes(10) });

    expect(getAttachment(phone, messageId).transfer).toBe('pending');
    expect(phone.device.fileSystem.listFileUris()).toEqual([]);
  });

  test("does not fail someone else's attachment when its own outbox is empty", async () => {
    const { network, phone, messageId } = await createAnnouncedFile();
    const otherPeer = new ScriptedPeer(network, 'Trudy');
    await otherPeer.connectPhone(phone);

    await otherPeer.sendEnvelope(phone, {
      type: 'hello',
      body: { displayName: 'Trudy', isOutboxEmpty: true },
    });

    expect(getAttachment(phone, messageId).transfer).toBe('pending');
  });
});

test('fails a message whose recipient reports an offset beyond the file', async () => {
  const { network, phone, peer, chatId } = await createScriptedPair();
  const messageId = await sendTestFile(phone, chatId, { bytes: createTestBytes(10) });
  await network.settleTraffic();

  await peer.sendAcknowledgement(phone, { status: 'progress', messageId, byteOffset: 11 });

  expect(getStatus(phone, messageId)).toBe('failed');
  expect(countOutboxItems(phone)).toBe(0);
});

test('fails a message whose file is missing, and sends the next one', async () => {
  const { network, sender, chatId } = await createConnectedPair();
  const missingId = await sendTestFile(sender, chatId);
  const nextId = await sendTestFile(sender, chatId);

  sender.device.fileSystem.deleteFile(getAttachment(sender, missingId).uri);
  await network.settleTraffic();

  expect(getAttachment(sender, missingId)).toMatchObject({ transfer: 'failed', isFileMissing: true });
  expect(getStatus(sender, nextId)).toBe('delivered');
});

test("fails the recipient's copy when the sender's file is missing", async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  const messageId = await sendTestFile(sender, chatId);

  sender.device.fileSystem.deleteFile(getAttachment(sender, messageId).uri);
  await network.settleTraffic();

  expect(getAttachment(recipient, messageId)).toMatchObject({ transfer: 'failed', failure: 'aborted' });
});

test("clears the recipient's failure while a retried file waits behind another", async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair({ linkProfile: 'bluetooth' });
  const bytes = createTestBytes(100);
  const messageId = await sendTestFile(sender, chatId, { bytes });
  const { uri } = getAttachment(sender, messageId);
  sender.device.fileSystem.deleteFile(uri);
  await network.settleTraffic();
  sender.device.fileSystem.writeFile(uri, bytes);
  await sendTestFile(sender, chatId, { bytes: createTestBytes(1_000_000) });

  sender.messages.retryMessage(messageId);
  await network.settleTraffic();

  expect(getAttachment(recipient, messageId)).toMatchObject({ transfer: 'pending', failure: null });
});

test("does not fail the recipient's copy of a file that waits behind another after a reconnection", async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair({ linkProfile: 'bluetooth' });
  await sendTestFile(sender, chatId, { bytes: createTestBytes(1_000_000) });
  const waitingId = await sendTestFile(sender, chatId);
  await network.settleTraffic();

  await network.setInRange(recipient, false);
  await network.setInRange(recipient, true);

  expect(getAttachment(recipient, waitingId).transfer).toBe('pending');
});

test('fails a message at the fifth transfer that ends without new bytes', async () => {
  const { network, phone, peer, chatId } = await createScriptedPair();
  const messageId = await sendTestFile(phone, chatId);
  const statuses = [];

  for (let attempt = 0; attempt < MAX_TRANSFER_FAILURES; attempt++) {
    await network.setInRange(phone, true);
    await peer.sendAcknowledgement(phone, { status: 'progress', messageId, byteOffset: 0 });
    await network.setInRange(phone, false);
    statuses.push(getStatus(phone, messageId));
  }

  expect(statuses).toEqual(['queued', 'queued', 'queued', 'queued', 'failed']);
});

test('does not count an interrupted transfer that stored new bytes', async () => {
  const { network, hub, sender, recipient, chatId } = await createConnectedPair({ linkProfile: 'bluetooth' });
  const messageId = await sendTestFile(sender, chatId, { bytes: createTestBytes(500_000) });

  for (let attempt = 0; attempt <= MAX_TRANSFER_FAILURES; attempt++) {
    hub.setInRange(recipient.deviceId, true);
    await network.waitUntil(() => getStatus(sender, messageId) === 'sent');
    await network.advanceTime(500);
    await network.setInRange(recipient, false);
  }

  expect(getStatus(sender, messageId)).toBe('queued');
});

describe("when a file fills the recipient's storage", () => {
  async function createFailedTransfer() {
    const transfer = await createActiveTransfer();
    transfer.recipient.device.disk.availableBytes = 0;
    await transfer.network.settleTraffic();
    return transfer;
  }

  test('shows the failure on both phones', async () => {
    const { sender, recipient, messageId } = await createFailedTransfer();

    expect(getStatus(sender, messageId)).toBe('failed');
    expect(getAttachment(recipient, messageId)).toMatchObject({ transfer: 'failed', failure: 'storageFull' });
  });

  test('still delivers a text', async () => {
    const { network, sender, chatId } = await createFailedTransfer();

    const textId = sender.messages.sendText(chatId, 'hi');
    await network.settleTraffic();

    expect(getStatus(sender, textId)).toBe('delivered');
  });

  test('resumes from the stored offset on Retry', async () => {
    const { network, sender, recipient, bytes, messageId } = await createFailedTransfer();
    const { transferredBytes } = getAttachment(recipient, messageId);
    const offsets = [];
    sender.events.on('transferProgressed', ({ byteOffset }) => offsets.push(byteOffset));
    recipient.device.disk.availableBytes = bytes.length;

    sender.messages.retryMessage(messageId);
    await network.settleTraffic();

    expect(offsets[0]).toBe(transferredBytes);
    expect(getAttachment(recipient, messageId)).toMatchObject({ transfer: 'done', failure: null });
    expect(hashAttachment(recipient, messageId)).toBe(hashBytes(bytes));
  });
});
