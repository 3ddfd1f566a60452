import { createGroupId } from '@/protocol/ids';
import { MAX_DEFERRED_BYTES } from '@/protocol/limits';
import { ATTACHMENT_DIRECTORY } from '@/services/attachments/attachment-files';

import type { SimulatedPhone } from '../../dev/network/device-network';
import {
  createTestBytes,
  getAttachment,
  hashAttachment,
  hashBytes,
  sendTestFile,
} from '../helpers/attachments';
import { createScriptedPair } from '../helpers/scripted-peer';
import { getStatus } from '../helpers/test-network';
import { createConnectedGroup, createGroupWithUnannouncedMember } from './group-network';

/** Takes 10 s on the `bluetooth` profile. */
const SLOW_FILE_BYTES = 1_000_000;

function listAttachmentFiles({ device: { fileSystem } }: SimulatedPhone) {
  return fileSystem.listFileUris(fileSystem.dataDirectoryUri + ATTACHMENT_DIRECTORY);
}

test('stores an attachment once, however many members wait for it', async () => {
  const { network, deniz, chatId } = await createConnectedGroup();
  await network.setInRange(deniz, false);

  await sendTestFile(deniz, chatId);

  expect(deniz.chats.listQueuedRecipientIds(chatId)).toHaveLength(2);
  expect(deniz.device.fileSystem.listFileUris()).toHaveLength(1);
});

test('delivers the same bytes to every member', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  const bytes = createTestBytes();

  const messageId = await sendTestFile(deniz, chatId, { bytes });
  await network.settleTraffic();

  for (const phone of [elif, mert]) expect(hashAttachment(phone, messageId)).toBe(hashBytes(bytes));
});

test('receives the bytes of a deferred attachment', async () => {
  const { network, deniz, mert, jonas, chatId } = await createGroupWithUnannouncedMember();
  const messageId = await sendTestFile(jonas, chatId);
  await network.settleTraffic();
  expect(mert.history.getMessage(messageId)).toBeNull();

  await network.setInRange(jonas, false);
  await network.restartPhone(mert);
  await network.setLinkInRange(deniz, mert, true);

  expect(getAttachment(mert, messageId).transfer).toBe('done');
  expect(hashAttachment(mert, messageId)).toBe(hashAttachment(jonas, messageId));
});

test('completes a transfer that began while its message was deferred', async () => {
  const { network, deniz, mert, jonas, chatId } = await createGroupWithUnannouncedMember({
    linkProfile: 'bluetooth',
  });
  const messageId = await sendTestFile(jonas, chatId, { bytes: createTestBytes(SLOW_FILE_BYTES) });
  await network.settleTraffic();
  await network.setLinkInRange(deniz, mert, true);
  expect(getAttachment(mert, messageId).transfer).toBe('sending');

  await network.waitUntil(() => getStatus(jonas, messageId) === 'delivered');

  expect(hashAttachment(mert, messageId)).toBe(hashAttachment(jonas, messageId));
});

test('counts the size of a deferred attachment towards MAX_DEFERRED_BYTES', async () => {
  const { phone, peer } = await createScriptedPair();
  const attachment = { fileName: 'map.pdf', mime: 'application/pdf', sizeBytes: MAX_DEFERRED_BYTES / 2 };
  const chatId = createGroupId(phone.device.random);
  const fields = { chatId, groupRevision: 1, type: 'msg', body: { kind: 'file', attachment } };
  await peer.sendEnvelope(phone, fields);

  const excessId = await peer.sendEnvelope(phone, fields);

  expect(peer.listAcknowledgedIds('rejected')).toEqual([excessId]);
});

test('removes a partial file whose sender left and deleted the chat', async () => {
  const { network, elif, mert, chatId } = await createConnectedGroup({ linkProfile: 'bluetooth' });
  const messageId = await sendTestFile(mert, chatId, { bytes: createTestBytes(SLOW_FILE_BYTES) });
  await network.settleTraffic();

  mert.groups.leaveGroup(chatId);
  mert.groups.deleteGroupChat(chatId);
  await network.settleTraffic();

  expect(elif.history.getMessage(messageId)).toMatchObject({ deleted: true });
  expect(listAttachmentFiles(elif)).toEqual([]);
});

describe('when the recipient departs during a transfer', () => {
  /** Mert has a part of a file from Elif. */
  async function createActiveGroupTransfer() {
    const group = await createConnectedGroup({ linkProfile: 'bluetooth' });
    const messageId = await sendTestFile(group.elif, group.chatId, {
      bytes: createTestBytes(SLOW_FILE_BYTES),
    });
    await group.network.settleTraffic();
    return { ...group, messageId };
  }

  test('a leave fails the partial file', async () => {
    const { network, mert, chatId, messageId } = await createActiveGroupTransfer();

    mert.groups.leaveGroup(chatId);
    await network.settleTraffic();

    expect(getAttachment(mert, messageId)).toMatchObject({ transfer: 'failed', failure: 'aborted' });
  });

  test('a removal fails the partial file while its sender is out of range', async () => {
    const { network, deniz, elif, mert, chatId, messageId } = await createActiveGroupTransfer();
    await network.setInRange(elif, false);

    deniz.groups.removeMember(chatId, mert.installId);
    await network.settleTraffic();

    expect(getAttachment(mert, messageId)).toMatchObject({ transfer: 'failed', failure: 'aborted' });
  });

  test('the partial file stays failed after a re-add', async () => {
    const { network, deniz, mert, chatId, messageId } = await createActiveGroupTransfer();
    deniz.groups.removeMember(chatId, mert.installId);

    deniz.groups.addMembers(chatId, [mert.installId]);
    await network.settleTraffic();

    expect(getAttachment(mert, messageId)).toMatchObject({ transfer: 'failed', failure: 'aborted' });
  });
});
