import { sendText } from './helpers/chat-steps';
import { expect, test } from './helpers/fixtures';
import { connectPhones, goBack, onboardPhone, openChat, openNearby } from './helpers/steps';

test('finishing Onboarding shows the empty Chats screen with the hint', async ({ openScenario }) => {
  const [phone] = await openScenario('fresh-install');

  await onboardPhone(phone, 'Deniz');

  await expect(phone.getText('No chats yet — find people nearby.')).toBeVisible();
});

test('two peers named Alex have different ID suffixes, and each leads to its own chat', async ({
  openScenario,
}) => {
  const [deniz, ...peers] = await openScenario('fresh-install');
  await onboardPhone(deniz, 'Deniz');
  const suffixes: string[] = [];

  for (const peer of peers) {
    await onboardPhone(peer, 'Alex');
    await openNearby(peer);
    const suffix = await peer
      .getText(/^[0-9A-F]{4}$/)
      .first()
      .innerText();
    suffixes.push(suffix);
    await connectPhones(deniz, peer, 'Alex');
    await goBack(deniz);
    await sendText(peer, `This is ${suffix}`);
    await expect(deniz.getText(`This is ${suffix}`)).toBeVisible();
  }

  for (const suffix of suffixes) {
    await openNearby(deniz);
    await openChat(deniz, `Alex, ${suffix}`);
    await expect(deniz.getText('This is')).toContainText(suffix);
    await goBack(deniz);
  }
});

test('a search result opens the chat at its message', async ({ openScenario }) => {
  const [deniz] = await openScenario('sample');

  await deniz.app.getByRole('searchbox').fill('SETTING up');
  await deniz.getButton(/setting up for tomorrow/).click();

  await expect(deniz.app.getByRole('searchbox')).toBeHidden();
  await expect(deniz.getText('They’re setting up for tomorrow')).toBeInViewport();
});
