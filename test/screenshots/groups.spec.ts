import { MAX_GROUP_MEMBERS } from '@/protocol/limits';
import { expect, test } from '../e2e/helpers/fixtures';
import { acceptIntroduction, createGroup, getCandidate, inviteCandidate } from '../e2e/helpers/group-steps';
import { goBack, onboardPhone, openChat, sendInvite } from '../e2e/helpers/steps';
import { capturePhone } from './helpers/capture-phone';

test('new group without people', async ({ openPhone, t }) => {
  const deniz = await openPhone('fresh-install');
  await onboardPhone(deniz, 'Deniz');
  await deniz.getButton(t('chats.newGroup')).click();
  await capturePhone(deniz, 'group-new-nobody');
});

test('new group', async ({ openScenario, t }) => {
  const [deniz, , jonas] = await openScenario('sample');
  const searchField = deniz.app.getByRole('searchbox');
  await deniz.getButton(t('chats.newGroup')).click();
  await capturePhone(deniz, 'group-new');
  await searchField.fill('Zeynep');
  await capturePhone(deniz, 'group-new-no-results');
  for (const displayName of ['Elif', 'Mert']) {
    await searchField.fill(displayName);
    await getCandidate(deniz, displayName).click();
  }
  await searchField.fill('Jo');
  await sendInvite(deniz, 'Jonas');
  await deniz.getButton(t('common.clearSearch')).click();
  await capturePhone(deniz, 'group-new-inviting');

  await deniz.getButton(t('groups.create.next')).click();
  await capturePhone(deniz, 'group-details-waiting');
  await jonas.getButton(t('nearby.incoming.decline')).click();
  await deniz.app.getByLabel(t('groups.form.description')).fill('Up at five, back by noon. Bring water.');
  await deniz.getButton(t('groups.create.action')).click();
  await capturePhone(deniz, 'group-details-invalid');
  await deniz.app.getByLabel(t('groups.form.name')).fill('Ridge hike');
  await capturePhone(deniz, 'group-details');

  await goBack(deniz);
  await deniz.getButton(t('common.discard.confirm')).click();
  await searchField.fill('Jo');
  await capturePhone(deniz, 'group-new-declined');
});

test('group info of the admin', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  await deniz.getButton(t('chat.header.chatInfo')).click();
  await deniz.getButton(t('settings.blocked.blockPerson', { name: 'Elif' })).click();
  await deniz.getButton(t('settings.blocked.block')).click();
  await goBack(deniz);
  await goBack(deniz);
  await openChat(deniz, 'Lake camp');
  await deniz.getButton(t('chat.header.groupInfo')).click();
  await capturePhone(deniz, 'group-info-blocked');

  await deniz.getButton(t('common.edit')).click();
  await capturePhone(deniz, 'group-edit');
  await deniz.getButton(t('common.close')).click();
  await deniz.getButton(t('groups.add.title')).click();
  for (const index of [0, 1]) await getCandidate(deniz, 'Alex').nth(index).click();
  await capturePhone(deniz, 'group-add');
  await deniz.getButton(t('common.close')).click();

  await deniz.getButton(/^Elif/).click();
  await capturePhone(deniz, 'group-member-blocked');
  await deniz.getButton(t('groups.remove.action')).click();
  await capturePhone(deniz, 'group-remove');
  await deniz.getButton(t('groups.remove.confirm')).click();

  await deniz.getButton(t('groups.leave.action')).click();
  await capturePhone(deniz, 'group-leave-admin');
  await deniz.getButton(t('groups.leave.confirm')).click();
  await capturePhone(deniz, 'group-info-left');
  await deniz.getButton(t('groups.delete.action')).click();
  await capturePhone(deniz, 'group-delete');
});

test('group info of a member', async ({ openScenario, t }) => {
  test.slow();
  const [deniz, elif, jonas] = await openScenario('sample');
  await deniz.getButton(t('chats.newGroup')).click();
  await getCandidate(deniz, 'Elif').click();
  await createGroup(deniz, t, 'Ridge hike');
  await deniz.getButton(t('chat.header.groupInfo')).click();
  await deniz.getButton(t('groups.add.title')).click();
  await deniz.app.getByRole('searchbox').fill('Jonas');
  await inviteCandidate(deniz, jonas, 'Jonas');
  await goBack(jonas);
  await deniz.getButton(t('groups.add.action')).click();
  await acceptIntroduction([elif, jonas], t);
  for (const member of [elif, jonas]) {
    await openChat(member, 'Ridge hike');
    await member.getButton(t('chat.header.groupInfo')).click();
  }
  await capturePhone(jonas, 'group-info-member');
  await expect(deniz.getText(t('groups.add.done'))).toBeHidden();
  await capturePhone(deniz, 'group-info-admin');

  // Deniz hands the role to Elif without knowing that she has left.
  await deniz.setInRange(false);
  await elif.getButton(t('groups.leave.action')).click();
  await capturePhone(elif, 'group-leave');
  await elif.getButton(t('groups.leave.confirm')).click();
  await expect(jonas.getButton(/^Elif/)).toBeHidden();
  await elif.setInRange(false);
  await deniz.setInRange(true);
  await deniz.getButton(t('groups.leave.action')).click();
  await deniz.getButton(t('groups.leave.confirm')).click();
  await expect(jonas.getText(t('groups.info.noAdmin.title'))).toBeVisible();
  await capturePhone(jonas, 'group-info-no-admin');
});

test('group info after a removal', async ({ openScenario, t }) => {
  const [deniz, elif] = await openScenario('sample');
  for (const member of [deniz, elif]) {
    await openChat(member, 'Lake camp');
    await member.getButton(t('chat.header.groupInfo')).click();
  }
  await capturePhone(deniz, 'group-info');
  await deniz.getButton(/^Elif/).click();
  await capturePhone(deniz, 'group-member');
  await deniz.getButton(t('groups.remove.action')).click();
  await deniz.getButton(t('groups.remove.confirm')).click();
  await expect(elif.getText(t('groups.info.removed.title'))).toBeVisible();
  await capturePhone(elif, 'group-info-removed');
});

test('full group', async ({ openPhone, t }) => {
  test.slow();
  const deniz = await openPhone('large-history');
  await deniz.getButton(t('chats.newGroup')).click();
  // Each contact's name ends with its number. The last selection exceeds the limit.
  for (let contactNumber = 100; contactNumber < 100 + MAX_GROUP_MEMBERS; contactNumber++) {
    await deniz.app.getByRole('searchbox').fill(String(contactNumber));
    await getCandidate(deniz, ` ${contactNumber}`).dispatchEvent('click');
  }
  await capturePhone(deniz, 'group-new-limit');

  await createGroup(deniz, t, 'Saturday night volunteers, north gate and lakeside stage');
  await deniz.getButton(t('chat.header.groupInfo')).click();
  await capturePhone(deniz, 'group-info-full');
  await deniz.getButton(t('groups.leave.action')).scrollIntoViewIfNeeded();
  await capturePhone(deniz, 'group-info-full-actions');
});
