import { getBubble, getComposerInput, sendText } from './helpers/chat-steps';
import { expect, test } from './helpers/fixtures';
import { acceptIntroduction, createGroup, getCandidate, inviteCandidate } from './helpers/group-steps';
import { goBack, openChat } from './helpers/steps';

test('a removed member cannot write, and a new message reaches only the remaining member', async ({
  openScenario,
  t,
}) => {
  const [deniz, elif, jonas] = await openScenario('sample');
  await deniz.getButton('New group').click();
  await getCandidate(deniz, 'Elif').click();
  await inviteCandidate(deniz, jonas, 'Jonas');
  await goBack(jonas);
  await createGroup(deniz, t, 'Ridge hike');
  await acceptIntroduction([elif, jonas], t);
  await openChat(elif, 'Ridge hike');
  await openChat(jonas, 'Ridge hike');
  await expect(getComposerInput(jonas)).toBeVisible();

  await deniz.getButton('Group info').click();
  await deniz.getButton(/^Jonas/).click();
  await deniz.getButton('Remove from group').click();
  await deniz.getButton('Remove').click();
  await goBack(deniz);
  await sendText(deniz, 'Just us now');

  await expect(getBubble(elif, /Just us now/)).toBeVisible();
  await expect(getBubble(deniz, /Just us now.*Read$/)).toBeVisible();
  await expect(jonas.getText(t('chat.readOnly.removed'))).toBeVisible();
  await expect(getComposerInput(jonas)).toBeHidden();
  await expect(jonas.getText('Just us now')).toBeHidden();
});

test('a member leaves and deletes the chat', async ({ openPhone }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Lake camp');
  await deniz.getButton('Group info').click();

  for (const buttonName of ['Leave group', 'Leave', 'Delete chat', 'Delete']) {
    await deniz.getButton(buttonName).click();
  }

  await expect(deniz.getButton('New group')).toBeVisible();
  await expect(deniz.getText('Lake camp')).toBeHidden();
});
