import { expect, test } from './helpers/fixtures';

test('data survives a page reload', async ({ openPhone, page }) => {
  const phone = await openPhone('fresh-install');
  await phone.app.getByRole('textbox').fill('Deniz');
  await phone.getButton('Continue').click();
  await expect(phone.getText('No chats yet')).toBeVisible();

  await page.reload();
  await phone.waitUntilStarted();

  await expect(phone.getText('No chats yet')).toBeVisible();
});

test('the sample chats survive a restart', async ({ openPhone }) => {
  const deniz = await openPhone('sample');

  await deniz.restart();

  await expect(deniz.getText('3 queued')).toBeVisible();
});

test('a phone-sized window shows the selected phone at full size', async ({ openScenario, page }) => {
  const windowSize = { width: 390, height: 844 };
  await page.setViewportSize(windowSize);
  const [firstPhone, secondPhone] = await openScenario('fresh-install');

  await page.getByRole('button', { name: 'Show Device 2' }).click();

  await expect(firstPhone.screen).toBeHidden();
  await expect(secondPhone.screen).toBeVisible();
  expect(await secondPhone.screen.boundingBox()).toMatchObject(windowSize);
});
