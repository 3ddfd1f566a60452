import { createPickedPhoto, hashAttachment, sendTestFile } from '../helpers/attachments';
import { renderAppWithPeer } from '../helpers/render-app';

test('Back up, Delete all data, Restore from the file: the chats and media reappear', async () => {
  const { network, app, peer, chatId } = await renderAppWithPeer();
  const [photoId] = await peer.attachments.sendPhotos(chatId, [createPickedPhoto(peer)]);
  const fileId = await sendTestFile(peer, chatId, { name: 'map.pdf' });
  peer.messages.sendText(chatId, 'Meet at the north gate');
  await network.settleTraffic();

  await app.press('Settings');
  await app.press(/^Back up/);
  await app.enterText('Passphrase', 'lake camp 2027');
  await app.enterText('Repeat passphrase', 'lake camp 2027');
  await app.press('Create backup');
  await app.press('Save to a folder');
  await app.press('Done');

  await app.press('Delete all data');
  await app.press('Delete everything');
  await app.press('Restore from a backup');
  expect(app.device.fileSystem.listFileUris()).toEqual([]);

  app.device.pickers.nextFile = app.device.sharing.savedFiles[0];
  await app.press('Choose backup file');
  await app.enterText('Passphrase', 'lake camp 2027');
  await app.press('Open backup');
  await app.press('Restore backup');

  expect(await app.findByRole('button', { name: /^Elif.*Meet at the north gate/ })).toBeOnTheScreen();
  expect(hashAttachment(app, photoId)).toBe(hashAttachment(peer, photoId));
  expect(hashAttachment(app, fileId)).toBe(hashAttachment(peer, fileId));
});
