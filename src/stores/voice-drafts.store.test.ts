import { createRecording } from '../../test/helpers/attachments';
import { createConnectedPair, listMessages } from '../../test/helpers/test-network';
import { VoiceDrafts } from './voice-drafts.store';

async function createDraft({ isDiskFull = false } = {}) {
  const { network, sender: phone, chatId } = await createConnectedPair();
  const voiceDrafts = new VoiceDrafts(phone.device, phone);
  const recording = createRecording(phone);
  phone.device.disk.isFull = isDiskFull;
  await voiceDrafts.keepRecording({ ...recording, chatId, reason: 'interrupted' });
  phone.device.disk.isFull = false;
  return {
    network,
    phone,
    chatId,
    voiceDrafts,
    draft: voiceDrafts.store.getState().drafts[0],
    loadDrafts: () => new VoiceDrafts(phone.device, phone).store.getState().drafts,
    listDraftFiles: () =>
      phone.device.fileSystem.listFileUris().filter((uri) => uri.includes('voice-drafts')),
  };
}

test('loads a draft after a restart', async () => {
  const { network, phone, draft, loadDrafts } = await createDraft();

  await network.restartPhone(phone);

  expect(loadDrafts()).toEqual([draft]);
});

test('sends a draft once when Send is pressed twice', async () => {
  const { phone, chatId, voiceDrafts, draft } = await createDraft();

  await Promise.all([voiceDrafts.sendDraft(draft), voiceDrafts.sendDraft(draft)]);

  expect(listMessages(phone, chatId)).toHaveLength(1);
});

test('deletes the files of a sent draft', async () => {
  const { voiceDrafts, draft, listDraftFiles } = await createDraft();
  expect(listDraftFiles()).toHaveLength(2);

  await voiceDrafts.sendDraft(draft);

  expect(listDraftFiles()).toEqual([]);
});

test('keeps a draft that cannot be sent', async () => {
  const { phone, voiceDrafts, draft } = await createDraft();
  phone.device.disk.isFull = true;

  await expect(voiceDrafts.sendDraft(draft)).rejects.toThrow();

  expect(voiceDrafts.store.getState().drafts).toEqual([draft]);
});

test('can send a recording that was kept on a full disk', async () => {
  const { phone, chatId, voiceDrafts, draft } = await createDraft({ isDiskFull: true });

  await voiceDrafts.sendDraft(draft);

  expect(listMessages(phone, chatId)).toMatchObject([{ kind: 'voice' }]);
});

test('Clear chat deletes the draft of that chat', async () => {
  const { phone, chatId, voiceDrafts, listDraftFiles } = await createDraft();

  phone.chats.clearChat(chatId);

  expect(voiceDrafts.store.getState().drafts).toEqual([]);
  expect(listDraftFiles()).toEqual([]);
});

test('Delete all data deletes the drafts', async () => {
  const { network, phone, listDraftFiles } = await createDraft();

  await phone.backup.stageDeletion();
  await network.restartPhone(phone);

  expect(listDraftFiles()).toEqual([]);
});

test('deletes the metadata of a missing recording at startup', async () => {
  const { phone, draft, loadDrafts, listDraftFiles } = await createDraft();
  phone.device.fileSystem.deleteFile(draft.uri);

  expect(loadDrafts()).toEqual([]);
  expect(listDraftFiles()).toEqual([]);
});

test('starts without a draft whose metadata is damaged', async () => {
  const { phone, draft, loadDrafts } = await createDraft();
  phone.device.fileSystem.createFile(`${draft.uri}.json`);

  expect(loadDrafts()).toEqual([]);
  expect(phone.device.system.loggedErrors.splice(0)).toHaveLength(1);
});
