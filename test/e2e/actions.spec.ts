import { getBubble, getComposerInput } from './helpers/chat-steps';
import { expect, test } from './helpers/fixtures';
import { openMenu, selectMenuItem } from './helpers/menu-steps';
import type { Phone } from './helpers/phone';
import { goBack, openChat } from './helpers/steps';

test.describe('in a direct chat', () => {
  let deniz: Phone;
  let elif: Phone;

  test.beforeEach(async ({ openScenario }) => {
    [deniz, elif] = await openScenario('sample');
    await openChat(deniz, 'Elif');
    await openChat(elif, 'Deniz');
  });

  test('Delete for everyone shows "Message deleted" on both phones', async () => {
    await selectMenuItem(deniz, 'Five minutes', 'Delete for everyone');
    await expect(deniz.getText('Delete for everyone?')).toBeVisible();
    await deniz.getButton('Delete for everyone').click();

    for (const phone of [deniz, elif]) {
      await expect(getBubble(phone, 'Message deleted')).toBeVisible();
      await expect(phone.getText('Five minutes')).toHaveCount(0);
    }
  });

  test('a second tap removes a reaction from both phones', async () => {
    await selectMenuItem(deniz, 'grab the torch', 'More reactions');
    await deniz.app.getByRole('tab', { name: 'Food and drink' }).click();
    await deniz.getButton('React with 🍉').click();
    await expect(elif.getButton('🍉, Deniz')).toBeVisible();

    await deniz.getButton('🍉, You').click();

    await expect(elif.getButton('🍉, Deniz')).toBeHidden();
  });

  test('an edit is marked on both phones', async () => {
    await selectMenuItem(deniz, 'Five minutes', 'Edit');
    await expect(getComposerInput(deniz)).toHaveValue('Five minutes');
    await getComposerInput(deniz).fill('Ten minutes');
    await deniz.getButton('Save').click();

    for (const phone of [deniz, elif]) await expect(getBubble(phone, 'Ten minutes, edited')).toBeVisible();
  });

  test('a pin appears on the other phone', async () => {
    await selectMenuItem(deniz, 'Five minutes', 'Pin');

    await expect(elif.getButton(/^Pinned 1 of 3.*Five minutes/)).toBeVisible();
  });

  test('a forwarded copy arrives with its mark', async () => {
    await goBack(elif);
    await openChat(elif, 'Lake camp');

    await selectMenuItem(deniz, 'grab the torch', 'Forward');
    await deniz.app.getByRole('checkbox', { name: 'Lake camp' }).click();
    await deniz.getButton('Forward').click();

    await expect(getBubble(elif, 'Deniz, Forwarded, Can you grab the torch too?')).toBeVisible();
  });

  test('the author of a poll sees a vote as it is cast', async () => {
    await deniz.getButton('Attach').click();
    await deniz.getButton('Poll').click();
    await deniz.app.getByRole('textbox', { name: 'Question' }).fill('Which stage?');
    await deniz.app.getByRole('textbox', { name: 'Option 1' }).fill('Main');
    await deniz.app.getByRole('textbox', { name: 'Option 2' }).fill('Forest');
    await deniz.getButton('Send poll').click();

    await elif.app.getByRole('radio', { name: 'Forest' }).click();

    await expect(deniz.app.getByRole('radio', { name: 'Forest, 1 vote' })).toBeVisible();
  });
});

test('the menu of the lowest bubble stays on screen', async ({ openPhone }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');

  await openMenu(deniz, 'grab the torch');

  await expect(deniz.getButton('More reactions')).toBeInViewport({ ratio: 1 });
  await expect(deniz.getButton('Delete for me')).toBeInViewport({ ratio: 1 });
});
