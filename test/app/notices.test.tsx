import { renderConnectedApps } from '../helpers/render-app';

const STORAGE_FULL_TEXT = 'Your phone’s storage is full. Free up some space to receive messages.';

async function sendToFullPhone() {
  const { deniz, elif, chatId } = await renderConnectedApps();
  deniz.device.disk.isFull = true;
  elif.messages.sendText(chatId, 'hi');
  await deniz.findByRole('alert', { name: STORAGE_FULL_TEXT });
  return { deniz, elif };
}

test('only the phone whose storage is full shows the notice', async () => {
  const { elif } = await sendToFullPhone();

  expect(elif.queryByText(STORAGE_FULL_TEXT)).toBeNull();
});

test('a dismissed notice does not return while the sender retries', async () => {
  const { deniz } = await sendToFullPhone();

  await deniz.press(STORAGE_FULL_TEXT, 'alert');

  await expect(deniz.findByText(STORAGE_FULL_TEXT, {}, { timeout: 30_000, interval: 1000 })).rejects.toThrow(
    'Unable to find',
  );
});
