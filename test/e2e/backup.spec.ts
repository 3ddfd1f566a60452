import { expect, test } from './helpers/fixtures';

const PASSPHRASE = 'lake camp 2027';

test('Back up, Delete all data, Restore from the file: the chats and media reappear', async ({
  openPhone,
}) => {
  const deniz = await openPhone('sample');
  await deniz.getButton('Settings').click();
  await deniz.getButton(/^Back up/).click();
  await deniz.app.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await deniz.app.getByLabel('Repeat passphrase').fill(PASSPHRASE);
  await deniz.getButton('Create backup').click();
  await deniz.getButton('Save to a folder').click();
  await deniz.getButton('Done').click();

  await deniz.getButton('Delete all data').click();
  await deniz.getButton('Delete everything').click();

  await deniz.getButton('Restore from a backup').click();
  await deniz.getButton('Choose backup file').click();
  await deniz.pickFile(/\.earshot/);
  await deniz.app.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await deniz.getButton('Open backup').click();
  await deniz.getButton('Restore backup').click();

  await deniz.getButton(/^Lake camp/).click();
  await expect(deniz.getText('View from the ridge').first()).toBeVisible();
  await expect(deniz.app.locator('img[src^="blob:"]').first()).not.toHaveJSProperty('naturalWidth', 0);
});
