import { getBubble, getComposerInput, scrollMessagesBy, sendText, swipeRight } from './helpers/chat-steps';
import { expect, test } from './helpers/fixtures';
import { goBack, openChat } from './helpers/steps';

test('a right swipe starts a reply, whose quote shows on the other phone', async ({ openScenario }) => {
  const [deniz, elif] = await openScenario('sample');
  await openChat(deniz, 'Elif');
  await openChat(elif, 'Deniz');

  await swipeRight(getBubble(deniz, 'Can you grab the torch too?'));
  await expect(deniz.getText('Replying to Elif')).toBeVisible();
  await sendText(deniz, 'Got it');

  await expect(getBubble(elif, 'Got it').getByText('Can you grab the torch too?')).toBeInViewport();
});

test('the composer grows to six lines and keeps the latest message in view', async ({ openPhone }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  const latestBubble = getBubble(deniz, 'Can you grab the torch too?');
  await expect(latestBubble).toBeInViewport({ ratio: 1 });
  const input = getComposerInput(deniz);
  const measureHeight = async (lineCount: number) => {
    await input.fill(Array(lineCount).fill('line').join('\n'));
    return input.evaluate((element) => element.clientHeight);
  };

  const maxHeight = await measureHeight(6);

  expect(await measureHeight(5)).toBeLessThan(maxHeight);
  expect(await measureHeight(9)).toBe(maxHeight);
  await expect(latestBubble).toBeInViewport({ ratio: 1 });
});

test('the scroll position survives a visit to Chat info', async ({ openPhone }) => {
  const deniz = await openPhone('large-history');
  await openChat(deniz, 'Elif');
  await expect(getBubble(deniz, '#100000')).toBeInViewport();
  await expect(async () => {
    await scrollMessagesBy(deniz, -400);
    await expect(getBubble(deniz, '#99930')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await deniz.getButton('Chat info').click();
  await goBack(deniz);

  await expect(getBubble(deniz, '#99930')).toBeInViewport();
});
