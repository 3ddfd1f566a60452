import { attachFile } from '../helpers/attachment-steps';
import { createTestBytes, getAttachment, sendTestFile } from '../helpers/attachments';
import { renderOpenChat } from '../helpers/chat-steps';
import { renderAppWithPeer } from '../helpers/render-app';
import { listMessages } from '../helpers/test-network';

async function renderIncomingTransfer() {
  const setup = await renderAppWithPeer({ linkProfile: 'bluetooth' });
  await setup.app.openScreen('Chat', { chatId: setup.chatId });
  await sendTestFile(setup.peer, setup.chatId, { bytes: createTestBytes(512_000) });
  await setup.app.findByText(/^[1-9]\d* KB of 500 KB$/);
  return setup;
}

test('sends a picked file and shows its name, type and size', async () => {
  const { network, app, peer, chatId } = await renderOpenChat();

  await attachFile(app, 'map.pdf', 2048);
  await network.settleTraffic();

  expect(app.getByRole('button', { name: 'Open map.pdf, PDF, 2 KB' })).toBeOnTheScreen();
  expect(listMessages(peer, chatId)).toMatchObject([
    { attachment: { fileName: 'map.pdf', transfer: 'done' } },
  ]);
});

test('opens a received file in the share sheet under its own name', async () => {
  const { app, peer, chatId } = await renderOpenChat();
  await sendTestFile(peer, chatId, { name: 'İzmir #2.pdf' });

  await app.press(/^Open İzmir #2.pdf/);

  expect(app.device.sharing.sharedFiles.map((file) => file.name)).toEqual(['İzmir #2.pdf']);
});

test('says that storage is full when a picked file does not fit', async () => {
  const { app } = await renderOpenChat();
  app.device.disk.availableBytes = 3000;

  await attachFile(app, 'map.pdf', 2048);

  expect(await app.findByText(/storage is full/)).toBeOnTheScreen();
});

test('does not offer to open a file that is still arriving', async () => {
  const { app } = await renderIncomingTransfer();

  expect(app.getByRole('progressbar', { name: 'Receiving' })).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: /^Open map.pdf/ })).toBeNull();
});

test('pauses a transfer out of range and completes it back in range', async () => {
  const { network, app, peer } = await renderIncomingTransfer();

  await network.setInRange(peer, false);
  expect(await app.findByText('Paused, out of range')).toBeOnTheScreen();
  await network.setInRange(peer, true);

  expect(await app.findByRole('button', { name: /^Open map.pdf/ })).toBeOnTheScreen();
});

test('says that storage is full when even the failure cannot be stored', async () => {
  const { app } = await renderIncomingTransfer();

  app.device.disk.isFull = true;

  expect(await app.findByText(/^Storage full\./)).toBeOnTheScreen();
});

test('marks a file that is no longer stored', async () => {
  const { network, app, peer, chatId } = await renderAppWithPeer();
  const messageId = await sendTestFile(peer, chatId);
  await network.settleTraffic();
  app.device.fileSystem.deleteFile(getAttachment(app, messageId).uri);

  await app.openScreen('Chat', { chatId });

  expect(await app.findByText('No longer on this phone')).toBeOnTheScreen();
});
