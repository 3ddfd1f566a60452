import { SECURE_KEYS } from '@/services/storage-keys';

import { readFixture } from '../fixtures/read-fixture';
import { listCacheFiles } from '../helpers/attachments';
import { renderAppWithPeer, type RenderedApp, renderOnboardedApp } from '../helpers/render-app';

async function createPlainBackup(app: RenderedApp) {
  await app.openScreen('Backup');
  await app.press('Use a passphrase', 'switch');
  await app.press('Create backup');
}

async function chooseFile(app: RenderedApp, bytes: Uint8Array) {
  await app.openScreen('Restore');
  app.device.pickers.nextFile = { name: 'backup', mime: null, bytes };
  await app.press('Choose backup file');
}

/** Holds an encrypted backup at its first cipher call, and returns the function that lets it continue. */
async function startPausedBackup(app: RenderedApp) {
  let resumeBackup;
  jest
    .spyOn(app.device.cipher, 'encrypt')
    .mockReturnValueOnce(new Promise((resolve) => (resumeBackup = () => resolve(new Uint8Array(24)))));
  await app.openScreen('Backup');
  await app.enterText('Passphrase', 'lake camp 2027');
  await app.enterText('Repeat passphrase', 'lake camp 2027');
  await app.press('Create backup');
  await app.findByRole('progressbar', { name: 'Securing your backup…' });
  return resumeBackup;
}

async function renderAppWithFailingLock() {
  const { app, chatId } = await renderAppWithPeer();
  app.chats.setLocked(chatId, true);
  app.device.biometrics.result = 'failed';
  return { app, chatId };
}

describe('Back up', () => {
  test('requires a passphrase by default', async () => {
    const { app } = await renderOnboardedApp();
    await app.openScreen('Backup');

    await app.press('Create backup');

    expect(await app.findByText('Enter a passphrase')).toBeOnTheScreen();
  });

  test('warns when the passphrase is switched off', async () => {
    const { app } = await renderOnboardedApp();
    await app.openScreen('Backup');

    await app.press('Use a passphrase', 'switch');

    expect(app.getByText('Whoever has the file can read your chats and chat as you.')).toBeOnTheScreen();
  });

  test('keeps the screen awake only while it runs', async () => {
    const { app } = await renderOnboardedApp();
    const resumeBackup = await startPausedBackup(app);
    expect(app.device.system.keepAwakeTags.size).toBe(1);

    resumeBackup();
    await app.findByText('Your backup is ready');

    expect(app.device.system.keepAwakeTags.size).toBe(0);
  });

  test('returns to the filled form after Cancel', async () => {
    const { app } = await renderOnboardedApp();
    const resumeBackup = await startPausedBackup(app);

    await app.press('Cancel');
    resumeBackup();

    await app.findByRole('button', { name: 'Create backup' });
    expect(app.getByLabelText('Passphrase')).toHaveDisplayValue('lake camp 2027');
  });

  test('does not claim that a shared file was saved', async () => {
    const { app } = await renderOnboardedApp();
    await createPlainBackup(app);

    await app.press('Share');

    expect(app.getByText(/can’t tell whether the file was saved/)).toBeOnTheScreen();
  });

  test('says so when the folder refuses the file', async () => {
    const { app } = await renderOnboardedApp();
    jest.spyOn(app.device.sharing, 'saveFileToDirectory').mockRejectedValue(new Error('Permission denied'));
    await createPlainBackup(app);

    await app.press('Save to a folder');

    expect(await app.findByText('The backup wasn’t saved. Choose another folder.')).toBeOnTheScreen();
  });

  test('deletes an unsaved file when the user confirms leaving', async () => {
    const { app } = await renderOnboardedApp();
    await createPlainBackup(app);
    expect(listCacheFiles(app)).toHaveLength(1);

    await app.press('Back');
    await app.press('Discard');

    expect(listCacheFiles(app)).toEqual([]);
  });
});

describe('Restore', () => {
  test('shows a wrong passphrase at its field, with the hint', async () => {
    const { app } = await renderOnboardedApp();
    await chooseFile(app, readFixture('version-1.earshot'));

    await app.enterText('Passphrase', 'not this one');
    await app.press('Open backup');

    expect(await app.findByText(/^Wrong passphrase/)).toBeOnTheScreen();
    expect(app.getByText('Hint: Where we met')).toBeOnTheScreen();
  });

  test('names the cause when a file cannot be restored', async () => {
    const { app } = await renderOnboardedApp();

    await chooseFile(app, readFixture('version-1.zip').slice(0, 5_000));

    expect(await app.findByText('This backup is damaged')).toBeOnTheScreen();
  });

  test('tries the same file again after space is freed', async () => {
    const { app } = await renderOnboardedApp();
    const bytes = readFixture('version-1.zip');
    app.device.disk.availableBytes = bytes.length;
    await chooseFile(app, bytes);
    await app.findByText('Not enough space');

    app.device.disk.availableBytes = 1_000_000;
    await app.press('Try again');

    expect(await app.findByText('Restore this backup?')).toBeOnTheScreen();
  });

  test('names what is replaced before it changes anything', async () => {
    const { app } = await renderAppWithPeer();

    await chooseFile(app, readFixture('version-1.zip'));

    expect(
      await app.findByText(/1 chat, 0 messages, your settings and your identity as Deniz/),
    ).toBeOnTheScreen();
  });

  test('shows the chats of the backup after the confirmation', async () => {
    const { app } = await renderOnboardedApp();
    await chooseFile(app, readFixture('version-1.zip'));

    await app.press('Replace and restore');

    expect(await app.findByText('Lake camp')).toBeOnTheScreen();
  });
});

describe('with a locked chat, a failed authentication', () => {
  test('prevents a backup', async () => {
    const { app } = await renderAppWithFailingLock();

    await createPlainBackup(app);

    expect(app.device.biometrics.promptCount).toBe(1);
    expect(listCacheFiles(app)).toEqual([]);
  });

  test('prevents a restore', async () => {
    const { app, chatId } = await renderAppWithFailingLock();
    await chooseFile(app, readFixture('version-1.zip'));

    await app.press('Replace and restore');
    await app.restart();

    expect(app.chats.getChat(chatId).locked).toBe(true);
  });

  test('prevents Delete all data', async () => {
    const { app, chatId } = await renderAppWithFailingLock();
    await app.openScreen('Settings');

    await app.press('Delete all data');
    await app.press('Delete everything');
    await app.restart();

    expect(app.chats.getChat(chatId).locked).toBe(true);
  });
});

test('Delete all data leads from a missing identity key to Onboarding', async () => {
  const { app } = await renderOnboardedApp();
  await app.device.secureStorage.removeItem(SECURE_KEYS.privateKey);
  await app.restart();
  app.device.system.loggedErrors.splice(0);

  await app.press('Delete all data');
  await app.press('Delete everything');

  expect(await app.findByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
});
