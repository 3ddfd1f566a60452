import { getBubble, sendText } from './helpers/chat-steps';
import { expect, test } from './helpers/fixtures';
import type { Phone } from './helpers/phone';
import { goBack, openChat, openNearby } from './helpers/steps';

/** Starts and ends on Chats. */
async function setSwitch(phone: Phone, name: string, isChecked: boolean) {
  const settingSwitch = phone.app.getByRole('switch', { name });
  await phone.getButton('Settings').click();
  await settingSwitch.click();
  await expect(settingSwitch).toBeChecked({ checked: isChecked });
  await goBack(phone);
}

test('a blocked person is absent from Nearby, and their invite yields nothing', async ({ openScenario }) => {
  const [deniz, elif] = await openScenario('sample');
  await openChat(deniz, 'Elif');
  await deniz.getButton('Chat info').click();
  await deniz.getButton('Block Elif').click();
  await deniz.getButton('Block').click();
  await goBack(deniz);
  await goBack(deniz);
  await openNearby(deniz);

  await openNearby(elif);
  await elif.getButton(/^Connect to Deniz/).click();

  await expect(elif.getText('Invite declined')).toBeVisible();
  await expect(deniz.getText('Jonas')).toBeVisible();
  await expect(deniz.getText('Elif')).toBeHidden();
});

test('the app lock keeps the content hidden until authentication succeeds', async ({ openPhone }) => {
  const deniz = await openPhone('sample');
  await setSwitch(deniz, 'App lock', true);
  await deniz.setBiometricResult('failed');

  await deniz.setInBackground(true);
  await deniz.setInBackground(false);
  await expect(deniz.getText('couldn’t confirm it’s you')).toBeVisible();
  await expect(deniz.getButton(/^Lake camp/)).toBeHidden();

  await deniz.restart();
  await expect(deniz.getText('couldn’t confirm it’s you')).toBeVisible();
  await expect(deniz.app.getByText('Lake camp')).not.toBeAttached();

  await deniz.setBiometricResult('success');
  await deniz.getButton('Unlock').click();
  await expect(deniz.getText('Lake camp')).toBeVisible();
});

test('a chat keeps its scroll position behind the lock', async ({ page, openPhone }) => {
  const deniz = await openPhone('sample');
  await setSwitch(deniz, 'App lock', true);
  await openChat(deniz, 'Lake camp');
  const oldMessage = deniz.getText('trail-map.pdf');
  await deniz.screen.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -200);
    await expect(oldMessage).toBeInViewport({ timeout: 500 });
  }).toPass();
  const expectedBox = await oldMessage.boundingBox();

  await deniz.setInBackground(true);
  await expect(deniz.getText('Earshot is locked')).toBeVisible();
  await deniz.setInBackground(false);

  await expect.poll(() => oldMessage.boundingBox()).toEqual(expectedBox);
});

test('a message that arrives behind the lock is shown and read after unlocking', async ({ openScenario }) => {
  const [deniz, elif] = await openScenario('sample');
  await setSwitch(deniz, 'App lock', true);
  await openChat(deniz, 'Elif');
  await deniz.setBiometricResult('cancelled');
  await deniz.setInBackground(true);
  await deniz.setInBackground(false);

  await openChat(elif, 'Deniz');
  await sendText(elif, 'Are you there');
  await expect(getBubble(elif, /Are you there.*Delivered$/)).toBeVisible();

  await deniz.setBiometricResult('success');
  await deniz.getButton('Unlock').click();
  await expect(getBubble(deniz, /Are you there/)).toBeInViewport();
  await expect(getBubble(elif, /Are you there.*Read$/)).toBeVisible();
});

test('with auto-reconnect off, a returning contact is connected only after a tap', async ({
  openScenario,
}) => {
  const [deniz, elif] = await openScenario('sample');
  await setSwitch(deniz, 'Auto-reconnect', false);
  await openNearby(deniz);
  await elif.setInRange(false);
  await expect(deniz.getButton(/^Elif.*Last nearby/)).toBeVisible();

  await elif.setInRange(true);
  await openNearby(elif);
  await expect(elif.getButton(/^Connect to Deniz/)).toBeVisible();
  await deniz.getButton(/^Connect to Elif/).click();

  await expect(deniz.getText(/^Connected$/)).toBeVisible();
});

test('the second half of a double tap does not reach the sheet that the first opened', async ({
  openPhone,
}) => {
  const deniz = await openPhone('sample');
  await deniz.getButton('Settings').click();

  await deniz.getButton('Delete all data').dblclick();

  await expect(deniz.getButton('Delete everything')).toBeInViewport({ ratio: 1 });
});
