import { Image } from 'expo-image';

import { attachPhotos } from '../helpers/attachment-steps';
import { createPickedPhoto, listCacheFiles } from '../helpers/attachments';
import { renderOpenChat } from '../helpers/chat-steps';
import { listMessages } from '../helpers/test-network';

const LANDSCAPE = { width: 800, height: 600 };
const PORTRAIT = { width: 600, height: 800 };

async function renderViewer() {
  const setup = await renderOpenChat();
  const [messageId] = await setup.peer.attachments.sendPhotos(setup.chatId, [createPickedPhoto(setup.peer)]);
  await setup.app.press('Open photo');
  return { ...setup, messageId };
}

test('sends several photos with the caption on the last', async () => {
  const { network, app, peer, chatId } = await renderOpenChat();
  await attachPhotos(app, [LANDSCAPE, PORTRAIT]);

  await app.enterText('Add a caption', 'From the ridge');
  await app.press('Send photos');
  await network.settleTraffic();

  expect(await app.findAllByRole('button', { name: 'Open photo' })).toHaveLength(2);
  expect(listMessages(peer, chatId)).toMatchObject([
    { text: null, attachment: LANDSCAPE },
    { text: 'From the ridge', attachment: PORTRAIT },
  ]);
});

test('neither sends nor keeps a photo that was removed from the preview', async () => {
  const { app, chatId } = await renderOpenChat();
  await attachPhotos(app, [LANDSCAPE, PORTRAIT]);

  await app.press('Photo 2 of 2');
  await app.press('Remove this photo');
  await app.press('Send photo');

  expect(listMessages(app, chatId)).toMatchObject([{ attachment: LANDSCAPE }]);
  expect(listCacheFiles(app)).toEqual([]);
});

test('deletes the temporary copies when the preview is closed', async () => {
  const { app } = await renderOpenChat();
  await attachPhotos(app, [LANDSCAPE], 'Camera');
  app.device.pickers.nextPhotos = [PORTRAIT];
  await app.press('Add photos');
  expect(listCacheFiles(app)).toHaveLength(2);

  await app.press('Close');

  expect(listCacheFiles(app)).toEqual([]);
});

test('keeps the photo and the caption for another attempt when storage is full', async () => {
  const { app, chatId } = await renderOpenChat();
  await attachPhotos(app, [LANDSCAPE]);
  await app.enterText('Add a caption', 'From the ridge');
  app.device.disk.isFull = true;
  await app.press('Send photo');
  await app.findByText(/storage is full/);

  app.device.disk.isFull = false;
  await app.press('Send photo');

  expect(listMessages(app, chatId)).toMatchObject([{ text: 'From the ridge' }]);
});

test('says that a caption is too long', async () => {
  const { app } = await renderOpenChat();
  await attachPhotos(app, [LANDSCAPE]);

  await app.enterText('Add a caption', 'a'.repeat(10_001));
  await app.press('Send photo');

  expect(await app.findByText('This text is too long')).toBeOnTheScreen();
});

test('leads to the settings when the camera permission is denied', async () => {
  const { app } = await renderOpenChat();
  app.device.permissions.answers.camera = false;

  await attachPhotos(app, [], 'Camera');
  await app.press('Open settings');

  expect(app.device.system.openedSettingsPages).toEqual(['app']);
});

test('shares a photo from the viewer', async () => {
  const { app } = await renderViewer();

  await app.press('Share');

  expect(app.device.sharing.sharedFiles).toMatchObject([{ mime: 'image/jpeg' }]);
});

test('keeps no photo in the disk cache of the image library', async () => {
  const { app } = await renderViewer();

  expect(new Set(app.UNSAFE_getAllByType(Image).map((image) => image.props.cachePolicy))).toEqual(
    new Set(['memory']),
  );
});

test('removes a photo from the open viewer when its sender deletes it', async () => {
  const { app, peer, messageId } = await renderViewer();

  peer.messages.deleteForEveryone(messageId);

  expect(await app.findByText('This message is no longer available')).toBeOnTheScreen();
  expect(app.queryByRole('img', { name: 'Photo' })).toBeNull();
});
