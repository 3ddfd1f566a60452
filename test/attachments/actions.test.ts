import type { SimulatedPhone } from '../../dev/network/device-network';
import {
  createActiveTransfer,
  createPickedPhoto,
  createRecording,
  hashAttachment,
  sendTestFile,
} from '../helpers/attachments';
import {
  countOutboxItems,
  createConnectedPair,
  createDeliveredMessage,
  getStatus,
  listMessages,
} from '../helpers/test-network';

type SendAttachment = (phone: SimulatedPhone, chatId: string, replyToId?: string) => Promise<string>;

const SENDERS: Record<string, SendAttachment> = {
  photo: async (phone, chatId, replyToId) =>
    (await phone.attachments.sendPhotos(chatId, [createPickedPhoto(phone)], { replyToId }))[0],
  voice: (phone, chatId, replyToId) => phone.attachments.sendVoice(chatId, createRecording(phone), replyToId),
  file: (phone, chatId, replyToId) => sendTestFile(phone, chatId, { replyToId }),
};

function countFiles(phone: SimulatedPhone) {
  return phone.device.fileSystem.listFileUris().length;
}

describe.each(Object.entries(SENDERS))('a %s message', (kind, sendAttachment) => {
  async function createDeliveredAttachment() {
    const pair = await createConnectedPair();
    const messageId = await sendAttachment(pair.sender, pair.chatId);
    await pair.network.settleTraffic();
    return { ...pair, messageId };
  }

  test('can quote and be quoted', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();

    sender.messages.sendText(chatId, 'this one', await sendAttachment(sender, chatId, messageId));
    await network.settleTraffic();

    expect(listMessages(recipient, chatId).map(({ replyTo }) => replyTo?.kind)).toEqual([
      undefined,
      'text',
      kind,
    ]);
  });

  test('can be pinned', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredAttachment();

    recipient.messages.setPinned(messageId, true);
    await network.settleTraffic();

    expect(sender.history.listPinnedMessages(chatId)).toMatchObject([{ id: messageId, kind }]);
  });

  test('is forwarded as a copy that outlives the original', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredAttachment();
    const expectedHash = hashAttachment(sender, messageId);

    const [copyId] = await recipient.messages.forwardMessage(messageId, [chatId]);
    recipient.messages.deleteForMe(messageId);
    await network.settleTraffic();

    expect(sender.history.getMessage(copyId)).toMatchObject({ kind, forwarded: true });
    expect(hashAttachment(sender, copyId)).toBe(expectedHash);
  });

  test('loses its file on one phone after Delete for me', async () => {
    const { network, sender, messageId } = await createDeliveredAttachment();

    sender.messages.deleteForMe(messageId);
    await network.settleTraffic();

    expect(network.phones.map(countFiles)).toEqual([0, 1]);
  });

  test('loses its file and its share copy on both phones after Delete for everyone', async () => {
    const { network, sender, recipient, messageId } = await createDeliveredAttachment();
    await recipient.attachments.shareAttachment(messageId);

    sender.messages.deleteForEveryone(messageId);
    await network.settleTraffic();

    expect(network.phones.map(countFiles)).toEqual([0, 0]);
  });
});

describe('during a transfer', () => {
  test.each<[string, (sender: SimulatedPhone, chatId: string, messageId: string) => void]>([
    ['Delete for everyone', (sender, _chatId, messageId) => sender.messages.deleteForEveryone(messageId)],
    ['Delete for me', (sender, _chatId, messageId) => sender.messages.deleteForMe(messageId)],
    ['Clear chat', (sender, chatId) => sender.chats.clearChat(chatId)],
  ])("the sender's %s cancels it and removes both files", async (_action, deleteMessage) => {
    const { network, sender, recipient, chatId, messageId } = await createActiveTransfer();

    deleteMessage(sender, chatId, messageId);
    await network.settleTraffic();

    expect(recipient.history.getMessage(messageId).deleted).toBe(true);
    expect(network.phones.map(countFiles)).toEqual([0, 0]);
    expect(countOutboxItems(sender)).toBe(0);
  });

  test("the recipient's Delete for me ends it and removes the partial file", async () => {
    const { network, sender, recipient, messageId } = await createActiveTransfer();

    recipient.messages.deleteForMe(messageId);
    await network.settleTraffic();

    expect(countFiles(recipient)).toBe(0);
    expect(getStatus(sender, messageId)).toBe('delivered');
  });

  test('a deletion lets the next attachment start', async () => {
    const { network, sender, chatId, messageId } = await createActiveTransfer();
    const nextId = await sendTestFile(sender, chatId);

    sender.messages.deleteForEveryone(messageId);
    await network.settleTraffic();

    expect(getStatus(sender, nextId)).toBe('delivered');
  });
});

test('withdraws an attachment that is cancelled while its envelope is being written', async () => {
  const { network, hub, sender, recipient, chatId } = await createConnectedPair();
  const messageId = await sendTestFile(sender, chatId);

  hub.observeBytes(() => sender.messages.deleteForMe(messageId));
  await network.settleTraffic();

  expect(recipient.history.getMessage(messageId).deleted).toBe(true);
});

test('sends nothing for an attachment that is cancelled before it leaves', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  await network.setInRange(recipient, false);

  sender.messages.deleteForMe(await sendTestFile(sender, chatId));
  await network.setInRange(recipient, true);

  expect(listMessages(recipient, chatId)).toEqual([]);
});
