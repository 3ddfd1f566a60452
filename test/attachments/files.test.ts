import { MAX_ATTACHMENT_BYTES } from '@/protocol/limits';

import {
  createTestBytes,
  getAttachment,
  hashAttachment,
  hashBytes,
  listCacheFiles,
  sendTestFile,
} from '../helpers/attachments';
import {
  createConnectedPair,
  dumpTables,
  getStatus,
  listMessages,
  matchErrorCode,
} from '../helpers/test-network';

test('delivers a file with its name, type and size', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();

  const messageId = await sendTestFile(sender, chatId, { bytes: createTestBytes(300) });
  await network.settleTraffic();

  const expected = { fileName: 'map.pdf', mime: 'application/pdf', sizeBytes: 300, transfer: 'done' };
  expect(getAttachment(recipient, messageId)).toMatchObject(expected);
  expect(getAttachment(sender, messageId)).toMatchObject(expected);
});

test.each([0, 1, 16_384, 16_385, MAX_ATTACHMENT_BYTES])(
  'delivers a file of %d bytes unchanged',
  async (byteCount) => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    const bytes = createTestBytes(byteCount);

    const messageId = await sendTestFile(sender, chatId, { bytes });
    await network.waitUntil(() => getStatus(sender, messageId) === 'delivered');

    expect(hashAttachment(recipient, messageId)).toBe(hashBytes(bytes));
  },
);

test('refuses one byte over the limit and stores nothing', async () => {
  const { sender, chatId } = await createConnectedPair();
  const tables = dumpTables(sender);

  const sending = sendTestFile(sender, chatId, { bytes: new Uint8Array(MAX_ATTACHMENT_BYTES + 1) });

  await expect(sending).rejects.toThrow(matchErrorCode('fileTooLarge'));
  expect(dumpTables(sender)).toEqual(tables);
  expect(sender.device.fileSystem.listFileUris()).toEqual([]);
});

test.each([
  ['no extension', 'README', 'README'],
  ['255 characters', `${'a'.repeat(251)}.pdf`, `${'a'.repeat(251)}.pdf`],
  ['Turkish letters', 'Çadır ışığı.pdf', 'Çadır ışığı.pdf'],
  ['255 Turkish letters', `${'ş'.repeat(251)}.pdf`, `${'ş'.repeat(125)}.pdf`],
  ['URI delimiters', '100% [final] #2?.txt', '100% [final] #2_.txt'],
  ['a relative path', '../../x', '.._.._x'],
  ['only dots', '..', 'file'],
])('delivers and shares a file whose name has %s', async (_description, name, sharedName) => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  const { fileSystem, sharing } = recipient.device;
  const bytes = createTestBytes(10);
  const messageId = await sendTestFile(sender, chatId, { bytes, name });
  await network.settleTraffic();

  await recipient.attachments.shareAttachment(messageId);

  expect(getAttachment(recipient, messageId)).toMatchObject({
    fileName: name,
    uri: `${fileSystem.dataDirectoryUri}attachments/${messageId}.bin`,
  });
  expect(sharing.sharedFiles).toEqual([{ name: sharedName, mime: 'application/pdf', bytes }]);
});

test('keeps two files with one name apart', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  const contents = [createTestBytes(20_000), createTestBytes(30_000)];

  for (const bytes of contents) await sendTestFile(sender, chatId, { bytes, name: 'map.pdf' });
  await network.settleTraffic();

  expect(listMessages(recipient, chatId).map(({ id }) => hashAttachment(recipient, id))).toEqual(
    contents.map(hashBytes),
  );
});

test('sends a file of unknown type as application/octet-stream', async () => {
  const { sender, chatId } = await createConnectedPair();

  const messageId = await sendTestFile(sender, chatId, { mime: null });

  expect(getAttachment(sender, messageId).mime).toBe('application/octet-stream');
});

test("removes the picker's copy", async () => {
  const { sender, chatId } = await createConnectedPair();

  await sendTestFile(sender, chatId);

  expect(listCacheFiles(sender)).toEqual([]);
});

test("removes the share sheet's copy at the next startup", async () => {
  const { network, sender, chatId } = await createConnectedPair();
  await sender.attachments.shareAttachment(await sendTestFile(sender, chatId));

  await network.restartPhone(sender);

  expect(listCacheFiles(sender)).toEqual([]);
});

test('refuses a picked file that no longer exists', async () => {
  const { sender, chatId } = await createConnectedPair();
  const uri = `${sender.device.fileSystem.cacheDirectoryUri}gone.pdf`;

  const sending = sender.attachments.sendFile(chatId, { uri, name: 'gone.pdf', mime: null });

  await expect(sending).rejects.toThrow(matchErrorCode('fileMissing'));
});

test('stores nothing when there is no room for the copy', async () => {
  const { sender, chatId } = await createConnectedPair();
  const tables = dumpTables(sender);
  sender.device.disk.availableBytes = 1_500;

  const sending = sendTestFile(sender, chatId, { bytes: createTestBytes(1_000) });

  await expect(sending).rejects.toThrow('No space left');
  expect(dumpTables(sender)).toEqual(tables);
  expect(sender.device.fileSystem.listFileUris()).toEqual([]);
});
