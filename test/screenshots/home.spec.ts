import { selectAttachOption } from '../e2e/helpers/attachment-steps';
import { sendText } from '../e2e/helpers/chat-steps';
import { expect, test } from '../e2e/helpers/fixtures';
import { createGroup, getCandidate, inviteCandidate } from '../e2e/helpers/group-steps';
import { connectPhones, goBack, onboardPhone, openChat, openNearby, sendInvite } from '../e2e/helpers/steps';
import { capturePhone } from './helpers/capture-phone';

test('onboarding and the first search for people', async ({ openScenario, t }) => {
  const [phone] = await openScenario('fresh-install');
  const nameInput = phone.app.getByLabel(t('onboarding.nameLabel'), { exact: true });
  await capturePhone(phone, 'onboarding-empty');
  await phone.getButton(t('common.continue')).click();
  await capturePhone(phone, 'onboarding-invalid-name');
  await nameInput.fill('Deniz');
  await capturePhone(phone, 'onboarding');

  await phone.setPermissionDenied(true);
  await onboardPhone(phone, 'Deniz');
  await capturePhone(phone, 'chats-permission-denied');
  await openNearby(phone);
  await capturePhone(phone, 'nearby-permission-denied');
  await phone.setPermissionDenied(false);
  await capturePhone(phone, 'nearby-searching');
  await expect(phone.getText(t('nearby.nobody'))).toBeVisible();
  await capturePhone(phone, 'nearby-nobody');
  await goBack(phone);
  await capturePhone(phone, 'chats-empty');
});

test('Android', async ({ openScenario }) => {
  const [phone] = await openScenario('fresh-install', { os: 'android' });
  await capturePhone(phone, 'onboarding-android');
  await onboardPhone(phone, 'Deniz');
  await phone.setRadiosOff(true);
  await capturePhone(phone, 'chats-bluetooth-off');
});

test('chats and search', async ({ openScenario, t }) => {
  const [deniz] = await openScenario('sample');
  await expect(deniz.getText(t('chats.summary.connected', { count: 1 }))).toBeVisible();
  await capturePhone(deniz, 'chats');
  await deniz.setRadiosOff(true);
  await capturePhone(deniz, 'chats-wifi-off');
  await deniz.setInRange(false);
  await deniz.setRadiosOff(false);
  await expect(deniz.getText(t('chats.summary.nobody'))).toBeVisible();
  await capturePhone(deniz, 'chats-nobody-nearby');
  await deniz.screen.hover();
  await deniz.screen.page().mouse.wheel(0, 2000);
  await capturePhone(deniz, 'chats-end');

  const searchInput = deniz.app.getByRole('searchbox');
  await searchInput.fill('lake');
  await capturePhone(deniz, 'search-results');
  await searchInput.fill('submarine');
  await capturePhone(deniz, 'search-no-results');
});

test('nearby and invites', async ({ openScenario, t }) => {
  const [deniz, elif, jonas] = await openScenario('sample');
  await openNearby(deniz);
  await expect(deniz.getText(t('nearby.status.connected'))).toBeVisible();
  await capturePhone(deniz, 'nearby');
  await sendInvite(deniz, 'Jonas');
  await capturePhone(deniz, 'nearby-inviting');
  await capturePhone(jonas, 'invite');

  await openNearby(elif);
  await sendInvite(elif, 'Jonas');
  await expect(jonas.getText(t('nearby.incoming.waiting', { count: 1 }))).toBeVisible();
  await capturePhone(jonas, 'invite-several');
  await jonas.getButton(t('nearby.incoming.decline')).click();
  await capturePhone(deniz, 'nearby-declined');
  await elif.setInRange(false);
  await capturePhone(jonas, 'invite-ended');

  await deniz.getButton(t('nearby.help.title')).click();
  await capturePhone(deniz, 'nearby-help');
});

test('an invite from a stranger with the name of a contact', async ({ openScenario, t }) => {
  const [deniz, contact, stranger] = await openScenario('fresh-install');
  const displayName = 'Alexandra Karaosmanoğlu-Weiss';
  await onboardPhone(deniz, 'Deniz');
  await onboardPhone(contact, displayName);
  await connectPhones(deniz, contact, displayName);
  await goBack(deniz);
  await capturePhone(deniz, 'chats-long-name');

  await onboardPhone(stranger, displayName);
  await openNearby(deniz);
  await capturePhone(deniz, 'nearby-same-names');
  await openNearby(stranger);
  await sendInvite(stranger, 'Deniz');
  await expect(deniz.getButton(t('nearby.incoming.accept'))).toBeEnabled();
  await capturePhone(deniz, 'invite-same-name');
});

test('a message notice and the privacy settings', async ({ openScenario, t }) => {
  const [deniz, elif] = await openScenario('sample');
  await deniz.getButton(t('chats.settings')).click();
  await openChat(elif, 'Deniz');
  await sendText(elif, 'Found the torch, never mind');
  await capturePhone(deniz, 'notice-message');

  await deniz.app.getByRole('switch', { name: t('settings.nearby.visible') }).click();
  await deniz.app.getByRole('switch', { name: t('settings.privacy.hidePreviews') }).click();
  await goBack(deniz);
  await expect(deniz.getText('Found the torch')).toBeHidden();
  await capturePhone(deniz, 'chats-hidden');
  await openNearby(deniz);
  await capturePhone(deniz, 'nearby-hidden');
});

test('an invite from a fellow group member', async ({ openScenario, t }) => {
  const [deniz, elif, jonas] = await openScenario('sample');
  await deniz.getButton(t('chats.newGroup')).click();
  await getCandidate(deniz, 'Elif').click();
  await deniz.app.getByRole('searchbox').fill('Jonas');
  await inviteCandidate(deniz, jonas, 'Jonas');
  await createGroup(deniz, t, 'Ridge hike');

  // Both members send an introduction, and the radio decides which one prompts.
  const text = t('nearby.incoming.groupText', { groupName: 'Ridge hike' });
  await expect
    .poll(() => Promise.all([elif, jonas].map((phone) => phone.getText(text).isVisible())))
    .toContain(true);
  await capturePhone((await elif.getText(text).isVisible()) ? elif : jonas, 'invite-group-member');
});

test('a chat with a failed message', async ({ page, openScenario, t }) => {
  const [deniz, elif] = await openScenario('sample');
  await page.getByLabel('Link').selectOption('bluetooth');
  await openChat(deniz, 'Elif');
  await selectAttachOption(deniz, t, 'file');
  await deniz.pickFile('trail-map.pdf');
  await expect(elif.getText('trail-map.pdf')).toBeVisible();
  await elif.setStorageFull(true);
  await goBack(deniz);
  await expect(deniz.getText(t('messages.status.failed'))).toBeVisible();
  await capturePhone(deniz, 'chats-failed');
});
