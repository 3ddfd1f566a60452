import { countOutboxItems, getStatus } from '../helpers/test-network';
import { createConnectedGroup } from './group-network';

/** Elif's message has reached Deniz and is queued for Mert. */
async function createPartlyDeliveredMessage() {
  const group = await createConnectedGroup();
  await group.network.setInRange(group.mert, false);
  const messageId = group.elif.messages.sendText(group.chatId, 'hi');
  await group.network.settleTraffic();
  return { ...group, messageId };
}

test('keeps a message queued while no member is in range', async () => {
  const { network, elif, chatId } = await createConnectedGroup();
  await network.setInRange(elif, false);

  const messageId = elif.messages.sendText(chatId, 'hi');
  await network.settleTraffic();

  expect(getStatus(elif, messageId)).toBe('queued');
});

test('keeps a message sent until every member has it', async () => {
  const { network, elif, mert, messageId } = await createPartlyDeliveredMessage();
  expect(getStatus(elif, messageId)).toBe('sent');

  await network.setInRange(mert, true);

  expect(getStatus(elif, messageId)).toBe('delivered');
});

test('keeps a message delivered until every member has read it', async () => {
  const { network, deniz, elif, mert, chatId, messageId } = await createPartlyDeliveredMessage();
  deniz.messages.markRead(chatId);
  await network.setInRange(mert, true);
  expect(getStatus(elif, messageId)).toBe('delivered');

  mert.messages.markRead(chatId);
  await network.settleTraffic();

  expect(getStatus(elif, messageId)).toBe('read');
});

test('lists a receipt for each member', async () => {
  const { network, deniz, elif, chatId, messageId } = await createPartlyDeliveredMessage();

  deniz.messages.markRead(chatId);
  await network.settleTraffic();

  expect(elif.history.listReceipts(messageId)).toMatchObject([
    { displayName: 'Deniz', status: 'read', deliveredAt: expect.any(Number), readAt: expect.any(Number) },
    { displayName: 'Mert', status: 'queued', deliveredAt: null, readAt: null },
  ]);
});

test('lists the members who are still waiting', async () => {
  const { elif, mert, chatId } = await createPartlyDeliveredMessage();

  expect(elif.chats.listQueuedRecipientIds(chatId)).toEqual([mert.installId]);
});

test('stops counting a removed member towards the status', async () => {
  const { network, deniz, elif, mert, chatId, messageId } = await createPartlyDeliveredMessage();

  deniz.groups.removeMember(chatId, mert.installId);
  await network.settleTraffic();

  expect(getStatus(elif, messageId)).toBe('delivered');
});

test('drops the items that were queued for a removed member', async () => {
  const { network, deniz, elif, mert, chatId } = await createPartlyDeliveredMessage();

  deniz.groups.removeMember(chatId, mert.installId);
  await network.settleTraffic();

  expect(countOutboxItems(elif)).toBe(0);
});

test('does not report a failure in the chat list when one of two recipients is removed', async () => {
  const { network, deniz, elif, mert, chatId } = await createPartlyDeliveredMessage();

  deniz.groups.removeMember(chatId, mert.installId);
  await network.settleTraffic();

  expect(elif.chats.listChats()[0]).toMatchObject({ id: chatId, hasFailedMessage: false });
});

test('keeps a message delivered when its recipients read it after leaving', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  const messageId = deniz.messages.sendText(chatId, 'hi');
  await network.settleTraffic();

  for (const phone of [elif, mert]) {
    phone.groups.leaveGroup(chatId);
    phone.messages.markRead(chatId);
  }
  await network.settleTraffic();

  expect(getStatus(deniz, messageId)).toBe('delivered');
});

describe('a message whose recipients were all removed before it arrived', () => {
  async function createUndeliverableMessage() {
    const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
    await network.setInRange(deniz, false);
    const messageId = deniz.messages.sendText(chatId, 'hi');
    deniz.groups.removeMember(chatId, elif.installId);
    deniz.groups.removeMember(chatId, mert.installId);
    return { deniz, chatId, messageId };
  }

  test('fails', async () => {
    const { deniz, messageId } = await createUndeliverableMessage();

    expect(getStatus(deniz, messageId)).toBe('failed');
  });

  test('is reported in the chat list', async () => {
    const { deniz, chatId } = await createUndeliverableMessage();

    expect(deniz.chats.listChats()[0]).toMatchObject({ id: chatId, hasFailedMessage: true });
  });
});
