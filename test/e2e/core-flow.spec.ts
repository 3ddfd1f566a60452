import { getBubble, listBubbleLabels, sendText } from './helpers/chat-steps';
import { expect, test } from './helpers/fixtures';
import { connectPhones, goBack, onboardPhone, openChat } from './helpers/steps';

const QUEUED_TEXTS = ['first', 'second', 'third'];

test('two new phones meet, chat, and deliver a queue across a restart', async ({ openScenario }) => {
  const [deniz, elif] = await openScenario('fresh-install');

  await test.step('both enter a name, one invites and the other accepts', async () => {
    await onboardPhone(deniz, 'Deniz');
    await onboardPhone(elif, 'Elif');
    await connectPhones(deniz, elif, 'Elif');
  });

  await test.step('"hi" arrives and turns to read', async () => {
    await sendText(deniz, 'hi');
    await expect(getBubble(elif, /^Deniz, hi,/)).toBeInViewport();
    await expect(getBubble(deniz, /^You, hi, .*, Read$/)).toBeInViewport();
  });

  await test.step('three messages queue out of range', async () => {
    await goBack(elif);
    await elif.setInRange(false);
    await expect(deniz.getText('Out of range — messages will queue')).toBeVisible();
    for (const text of QUEUED_TEXTS) await sendText(deniz, text);
    await expect(deniz.getText('3 messages queued.')).toBeInViewport();
  });

  await test.step('the queue survives a restart of the sender', async () => {
    await deniz.restart();
    await openChat(deniz, 'Elif');
    await expect(getBubble(deniz, /Queued$/)).toHaveCount(3);
  });

  await test.step('back in range, all three arrive once and in order', async () => {
    await elif.setInRange(true);
    await expect(getBubble(deniz, /Delivered$/)).toHaveCount(3);
    await openChat(elif, 'Deniz');
    await expect
      .poll(() => listBubbleLabels(elif))
      .toEqual(['hi', ...QUEUED_TEXTS].map((text) => expect.stringContaining(`Deniz, ${text},`)));
  });
});
