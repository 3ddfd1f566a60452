import { listVisibleTexts, sendText, waitForScroll } from '../helpers/chat-steps';
import { renderConnectedApps } from '../helpers/render-app';

const TEXTS = ['first', 'second', 'third'];

test('messages queue while the recipient is out of range, then arrive in order', async () => {
  const { network, deniz, elif, chatId } = await renderConnectedApps();
  await deniz.openScreen('Chat', { chatId });
  await network.setInRange(elif, false);
  for (const text of TEXTS) await sendText(deniz, text);
  expect(deniz.getByText('Out of range — messages will queue')).toBeOnTheScreen();
  expect(deniz.getAllByRole('article', { name: /Queued$/ })).toHaveLength(3);

  await network.setInRange(elif, true);

  expect(deniz.getAllByRole('article', { name: /Delivered$/ })).toHaveLength(3);
  await elif.openScreen('Chat', { chatId });
  await waitForScroll();
  expect(listVisibleTexts(elif)).toEqual(TEXTS);
});
