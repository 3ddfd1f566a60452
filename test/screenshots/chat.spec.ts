import {
  getBubble,
  getComposerInput,
  scrollMessagesBy,
  sendText,
  swipeRight,
} from '../e2e/helpers/chat-steps';
import { expect, test } from '../e2e/helpers/fixtures';
import { createGroup, getCandidate } from '../e2e/helpers/group-steps';
import { selectMenuItem } from '../e2e/helpers/menu-steps';
import { startDrag } from '../e2e/helpers/start-drag';
import { connectPhones, goBack, openChat } from '../e2e/helpers/steps';
import { capturePhone } from './helpers/capture-phone';

const LONG_TEXT =
  'Take the path behind the boathouse and keep the lake on your left until the wooden bridge. '.repeat(10);

test('direct chat', async ({ openScenario, t }) => {
  const [deniz, elif] = await openScenario('sample');
  await openChat(deniz, 'Elif');
  await capturePhone(deniz, 'chat-unread');

  const drag = await startDrag(getBubble(deniz, 'Can you grab the torch too?'));
  await drag.moveBy(120, 0);
  await capturePhone(deniz, 'chat-swipe');
  await drag.release();
  await getComposerInput(deniz).fill('Got it');
  await capturePhone(deniz, 'chat-replying');
  await deniz.getButton(t('common.send')).click();

  await deniz.getButton(/Meet at the north gate/).click();
  await capturePhone(deniz, 'chat-highlight');
  await openChat(elif, 'Deniz');
  await sendText(elif, 'Thank you!');
  await capturePhone(deniz, 'chat-jump-button');

  await deniz.getButton(new RegExp(t('chat.list.jumpToLatest'))).click();
  await deniz.setRadiosOff(true);
  await capturePhone(deniz, 'chat-radios-off');
});

test('queue and groups', async ({ openScenario }) => {
  const [deniz, elif] = await openScenario('sample');
  await openChat(deniz, 'Mert');
  await capturePhone(deniz, 'chat-queued');
  await goBack(deniz);
  await openChat(deniz, 'Alex, 665D');
  await capturePhone(deniz, 'chat-same-name');
  await goBack(deniz);
  await openChat(deniz, 'Lake camp');
  await capturePhone(deniz, 'chat-group');
  await scrollMessagesBy(deniz, -500);
  await capturePhone(deniz, 'chat-group-media');
  await scrollMessagesBy(deniz, -10_000);
  await capturePhone(deniz, 'chat-group-start');
  await openChat(elif, 'Lake camp');
  await capturePhone(elif, 'chat-group-queued');
});

test('new chat and kinds of text', async ({ openScenario, t }) => {
  const [deniz, , jonas] = await openScenario('sample');
  await connectPhones(deniz, jonas, 'Jonas');
  await expect(deniz.getText(t('chat.empty.title'))).toBeVisible();
  await capturePhone(deniz, 'chat-empty');

  await sendText(jonas, LONG_TEXT);
  await sendText(deniz, '👍🏕️');
  await sendText(jonas, 'نلتقي عند البوابة الشمالية بعد غروب الشمس، لا تنس المصباح');
  await capturePhone(deniz, 'chat-text-kinds');

  await getComposerInput(deniz).fill(LONG_TEXT.repeat(12));
  await capturePhone(deniz, 'chat-too-long');
  await deniz.setStorageFull(true);
  await sendText(deniz, 'See you there');
  await capturePhone(deniz, 'chat-storage-full');
});

test('edited, deleted, forwarded and blocked', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  await swipeRight(getBubble(deniz, 'Can you grab the torch too?'));
  await sendText(deniz, 'Got it');
  await deniz.longPress(getBubble(deniz, /^Elif, Can you grab/));
  await deniz.getButton(t('actions.menu.deleteForMe')).click();
  await expect(deniz.getText(t('actions.deletion.deleteForMe.title'))).toBeVisible();
  await deniz.getButton(t('actions.menu.deleteForMe')).click();
  await sendText(deniz, 'Wrong chat');
  await selectMenuItem(deniz, 'Wrong chat', t('actions.menu.deleteForEveryone'));
  await expect(deniz.getText(t('actions.deletion.deleteForEveryone.title'))).toBeVisible();
  await deniz.getButton(t('actions.menu.deleteForEveryone')).click();
  await deniz.longPress(getBubble(deniz, 'Got it'));
  await deniz.getButton(t('actions.menu.edit')).click();
  await capturePhone(deniz, 'chat-editing');
  await deniz.getButton(t('chat.composer.cancelEdit')).click();

  await deniz.longPress(getBubble(deniz, 'Got it'));
  await deniz.getButton(t('actions.menu.forward')).click();
  await deniz.app.getByRole('checkbox', { name: /^Elif/ }).click();
  await deniz.getButton(t('actions.forward.send')).click();
  await capturePhone(deniz, 'chat-forwarded');

  await deniz.getButton(t('chat.header.chatInfo')).click();
  await deniz.getButton(t('settings.blocked.blockPerson', { name: 'Elif' })).click();
  await deniz.getButton(t('settings.blocked.block')).click();
  await goBack(deniz);
  await capturePhone(deniz, 'chat-blocked');
});

test('in range without a connection', async ({ openScenario, t }) => {
  const [deniz, elif] = await openScenario('sample');
  await openChat(deniz, 'Elif');
  await openChat(elif, 'Deniz');
  await elif.setInRange(false);
  for (const phone of [deniz, elif]) {
    await phone.getButton(t('chat.header.chatInfo')).click();
    await phone.app.getByRole('switch', { checked: true }).click();
    await goBack(phone);
  }
  await elif.setInRange(true);
  await sendText(deniz, 'I can see you');
  await capturePhone(deniz, 'chat-in-range');
  await deniz.getButton(t('nearby.connect')).click();
  await capturePhone(deniz, 'chat-connecting');
  await elif.getButton(t('nearby.incoming.decline')).click();
  await capturePhone(deniz, 'chat-declined');
});

test('removed, failed and left', async ({ openScenario, t }) => {
  const [deniz, elif] = await openScenario('sample');
  await deniz.getButton(t('chats.newGroup')).click();
  await getCandidate(deniz, 'Elif').click();
  await createGroup(deniz, t, 'Ridge hike');
  await openChat(elif, 'Ridge hike');

  // A message fails when its only recipient is removed before the delivery.
  await elif.setInRange(false);
  await sendText(deniz, 'Up at five');
  await deniz.getButton(t('chat.header.groupInfo')).click();
  await deniz.getButton(/^Elif/).click();
  await deniz.getButton(t('groups.remove.action')).click();
  await deniz.getButton(t('groups.remove.confirm')).click();
  await goBack(deniz);
  await capturePhone(deniz, 'chat-failed');

  await elif.setInRange(true);
  await expect(elif.getText(t('chat.readOnly.removed'))).toBeVisible();
  await capturePhone(elif, 'chat-removed');

  await deniz.getButton(t('chat.header.groupInfo')).click();
  await deniz.getButton(t('groups.leave.action')).click();
  await deniz.getButton(t('groups.leave.confirm')).click();
  await goBack(deniz);
  await capturePhone(deniz, 'chat-left');
});
