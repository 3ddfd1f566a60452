import { selectAttachOption } from '../e2e/helpers/attachment-steps';
import { getBubble, sendText } from '../e2e/helpers/chat-steps';
import { expect, test } from '../e2e/helpers/fixtures';
import { dismissOverlay, openMenu, selectMenuItem } from '../e2e/helpers/menu-steps';
import { connectPhones, goBack, onboardPhone, openChat } from '../e2e/helpers/steps';
import { capturePhone } from './helpers/capture-phone';

const LONG_TEXT = 'Follow the shore past the boathouse, then take the second path on the left. '.repeat(8);

test('message menu', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  await openMenu(deniz, 'Five minutes');
  await capturePhone(deniz, 'menu-own');
  await dismissOverlay(deniz);

  await openMenu(deniz, 'Can you grab the torch too?');
  await capturePhone(deniz, 'menu-incoming');
  await deniz.getButton(t('actions.reactions.more')).click();
  await capturePhone(deniz, 'menu-emoji-picker');
  await deniz.getButton(new RegExp(t('actions.emojiPicker.skinTone'))).click({ clickCount: 3 });
  await deniz.app.getByRole('searchbox').fill('hand');
  await capturePhone(deniz, 'menu-emoji-search');
  await deniz.app.getByRole('searchbox').fill('xyzzy');
  await capturePhone(deniz, 'menu-emoji-no-results');
  await dismissOverlay(deniz);

  await sendText(deniz, LONG_TEXT);
  await openMenu(deniz, 'Follow the shore');
  await capturePhone(deniz, 'menu-long-text');
  await deniz.getButton(t('actions.menu.deleteForMe')).click();
  await capturePhone(deniz, 'menu-delete-for-me');
  await deniz.getButton(t('common.cancel')).click();

  await selectMenuItem(deniz, 'Follow the shore', t('actions.menu.deleteForEveryone'));
  await capturePhone(deniz, 'menu-delete-for-everyone');
  await deniz.getButton(t('actions.menu.deleteForEveryone')).click();
  await openMenu(deniz, t('messages.deleted'));
  await capturePhone(deniz, 'menu-deleted');
});

test('forward picker', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  await selectMenuItem(deniz, 'Can you grab the torch too?', t('actions.menu.forward'));
  await capturePhone(deniz, 'forward');
  await deniz.app.getByRole('searchbox').fill('Zeynep');
  await capturePhone(deniz, 'forward-no-results');
  await deniz.getButton(t('common.clearSearch')).click();
  await deniz.app.getByRole('checkbox', { name: 'Lake camp' }).click();
  await deniz.app.getByRole('checkbox', { name: 'Mert' }).click();
  await capturePhone(deniz, 'forward-selection');
  await deniz.getButton(t('actions.forward.send')).click();
  await capturePhone(deniz, 'forward-done');
});

test('polls', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  const getOption = (position: number) =>
    deniz.app.getByRole('textbox', { name: t('polls.composer.option', { position }) });
  await openChat(deniz, 'Lake camp');
  await deniz.getButton(t('polls.viewVotes', { count: 4 })).scrollIntoViewIfNeeded();
  await capturePhone(deniz, 'poll-incoming');
  await deniz.getButton(t('polls.viewVotes', { count: 4 })).click();
  await capturePhone(deniz, 'poll-votes');
  await dismissOverlay(deniz);
  await deniz.longPress(deniz.app.getByRole('radio', { name: 'After breakfast' }));
  await capturePhone(deniz, 'menu-poll');
  await dismissOverlay(deniz);

  await selectAttachOption(deniz, t, 'poll');
  await capturePhone(deniz, 'poll-composer');
  await getOption(1).fill('Pasta');
  await deniz.getButton(t('polls.composer.send')).click();
  await capturePhone(deniz, 'poll-composer-incomplete');
  await deniz.app
    .getByRole('textbox', { name: t('polls.composer.question') })
    .fill('What do we cook tonight?');
  await getOption(2).fill('Whatever Mert catches, if he catches anything');
  await deniz.getButton(t('polls.composer.addOption')).click();
  await getOption(3).fill('Pasta');
  await capturePhone(deniz, 'poll-composer-duplicate');
  await deniz.getButton(t('common.close')).click();
  await capturePhone(deniz, 'poll-composer-discard');
  await deniz.getButton(t('common.discard.cancel')).click();

  await getOption(3).fill('Menemen');
  await deniz.app.getByRole('switch').click();
  await deniz.getButton(t('polls.composer.send')).click();
  await capturePhone(deniz, 'poll-no-votes');
  await deniz.app.getByRole('checkbox', { name: 'Pasta' }).click();
  await deniz.app.getByRole('checkbox', { name: 'Menemen' }).click();
  await capturePhone(deniz, 'poll-multiple-choice');
});

test('reactions and message info', async ({ openScenario, t }) => {
  const [deniz, elif] = await openScenario('sample');
  await openChat(deniz, 'Lake camp');
  await openChat(elif, 'Lake camp');
  await sendText(elif, 'Anyone around?');
  await sendText(deniz, 'Fire’s lit, bring the marshmallows');
  await expect(getBubble(elif, 'Fire’s lit')).toBeVisible();
  await selectMenuItem(elif, 'Fire’s lit', t('actions.reactions.react', { emoji: '❤️' }));
  await selectMenuItem(deniz, 'Fire’s lit', t('actions.reactions.react', { emoji: '❤️' }));
  await selectMenuItem(deniz, 'Anyone around?', t('actions.reactions.react', { emoji: '👍' }));
  await capturePhone(elif, 'reactions');
  await deniz.longPress(deniz.getButton(/^❤️.*Elif/));
  await capturePhone(deniz, 'reactions-people');
  await dismissOverlay(deniz);

  await openMenu(deniz, 'Fire’s lit');
  await capturePhone(deniz, 'reactions-selected');
  await deniz.getButton(t('actions.menu.info')).click();
  await capturePhone(deniz, 'message-info');
  await selectMenuItem(elif, 'Fire’s lit', t('actions.menu.info'));
  await capturePhone(elif, 'message-info-incoming');

  await goBack(deniz);
  await selectMenuItem(deniz, 'Fire’s lit', t('actions.menu.deleteForEveryone'));
  await deniz.getButton(t('actions.menu.deleteForEveryone')).click();
  await capturePhone(elif, 'message-info-deleted');
});

test('a blocked chat', async ({ openScenario, t }) => {
  const [deniz, elif] = await openScenario('fresh-install');
  await onboardPhone(deniz, 'Deniz');
  await onboardPhone(elif, 'Elif');
  await connectPhones(deniz, elif, 'Elif');
  await elif.setInRange(false);
  await sendText(deniz, 'Please stop writing');
  await deniz.getButton(t('chat.header.chatInfo')).click();
  await deniz.getButton(t('settings.blocked.blockPerson', { name: 'Elif' })).click();
  await deniz.getButton(t('settings.blocked.block')).click();
  await goBack(deniz);

  await openMenu(deniz, 'Please stop writing');
  await capturePhone(deniz, 'menu-read-only');
  await deniz.getButton(t('actions.menu.info')).click();
  await capturePhone(deniz, 'message-info-blocked');
  await goBack(deniz);
  await selectMenuItem(deniz, 'Please stop writing', t('actions.menu.forward'));
  await capturePhone(deniz, 'forward-no-chats');
});
