import { attachFile } from '../helpers/attachment-steps';
import { renderOpenChat } from '../helpers/chat-steps';
import { listMessages } from '../helpers/test-network';

test('refuses a 16 MB file with "File exceeds 15 MB" and stores nothing', async () => {
  const { app, chatId } = await renderOpenChat();

  await attachFile(app, 'atlas.pdf', 16 * 1_048_576);

  expect(await app.findByText('File exceeds 15 MB')).toBeOnTheScreen();
  expect(listMessages(app, chatId)).toEqual([]);
  expect(app.device.fileSystem.listFileUris()).toEqual([]);
});
