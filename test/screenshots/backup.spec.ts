import type { Page } from '@playwright/test';

import { MANIFEST_PATH, MAX_ENTRY_BYTES } from '@/services/backup/backup-format';

import { writeZip } from '../backup/zip-helpers';
import { expect, test } from '../e2e/helpers/fixtures';
import type { Phone } from '../e2e/helpers/phone';
import { readFixture } from '../fixtures/read-fixture';
import { capturePhone, formatKebabCase } from './helpers/capture-phone';

const PASSPHRASE = 'lake camp 2027';
const BACKUP_TIMEOUT = { timeout: 60_000 };

/** Lengthens the pauses of key derivation, which would otherwise end before the capture. */
async function slowKeyDerivation(page: Page, delayMs: number) {
  await page.frame('device-1').evaluate((durationMs) => {
    Reflect.get(window, 'scheduler').yield = () => new Promise((resolve) => setTimeout(resolve, durationMs));
  }, delayMs);
}

function uploadBytes(phone: Phone, bytes: Uint8Array) {
  return phone.uploadFile({ name: 'Earshot.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

test('back up, delete and restore', async ({ openPhone, page, t }) => {
  test.slow();
  const phone = await openPhone('sample');
  const passphraseField = phone.app.getByLabel(t('backup.passphrase.label'), { exact: true });
  const confirmationField = phone.app.getByLabel(t('backup.create.confirmation'));
  const createButton = phone.getButton(t('backup.create.submit'));
  const protectionSwitch = phone.app.getByRole('switch', { name: t('backup.create.usePassphrase') });

  await phone.getButton(t('chats.settings')).click();
  await phone.getButton(new RegExp(`^${t('backup.create.title')}`)).click();
  await capturePhone(phone, 'backup-form');
  await protectionSwitch.click();
  await capturePhone(phone, 'backup-unprotected');
  await phone.setStorageFull(true);
  await createButton.click();
  await capturePhone(phone, 'backup-no-space');
  await phone.setStorageFull(false);
  await phone.getButton(t('common.tryAgain')).click();
  await protectionSwitch.click();
  await passphraseField.fill('lake');
  await confirmationField.fill('late');
  await createButton.click();
  await capturePhone(phone, 'backup-invalid');

  await passphraseField.fill(PASSPHRASE);
  await confirmationField.fill(PASSPHRASE);
  await phone.app.getByLabel(t('backup.create.hint')).fill('Where and when');
  await slowKeyDerivation(page, 400);
  await createButton.click();
  await capturePhone(phone, 'backup-progress');
  await slowKeyDerivation(page, 0);
  await expect(phone.getText(t('backup.result.unsaved.title'))).toBeVisible(BACKUP_TIMEOUT);
  await capturePhone(phone, 'backup-ready');
  await phone.getButton(t('common.back')).click();
  await capturePhone(phone, 'backup-leave');
  await phone.getButton(t('backup.create.leave.cancel')).click();
  await phone.getButton(t('common.share')).click();
  await capturePhone(phone, 'backup-shared');
  await phone.getButton(t('backup.result.save')).click();
  await capturePhone(phone, 'backup-saved');
  await phone.getButton(t('common.done')).click();

  await phone.getButton(t('backup.delete.action')).click();
  await capturePhone(phone, 'delete-all-data');
  await phone.getButton(t('backup.delete.confirm')).click();

  await phone.getButton(t('onboarding.restore')).click();
  await capturePhone(phone, 'restore-start');
  await phone.getButton(t('backup.restore.chooseFile')).click();
  await phone.pickFile(/\.earshot/);
  await capturePhone(phone, 'restore-passphrase');
  await passphraseField.fill('not this one');
  await phone.getButton(t('backup.restore.submit')).click();
  await expect(phone.getText(t('backup.restore.wrongPassphrase'))).toBeVisible(BACKUP_TIMEOUT);
  await capturePhone(phone, 'restore-wrong-passphrase');
  await passphraseField.fill(PASSPHRASE);
  await slowKeyDerivation(page, 400);
  await phone.getButton(t('backup.restore.submit')).click();
  await capturePhone(phone, 'restore-progress');
  await slowKeyDerivation(page, 0);
  await expect(phone.getText(t('backup.confirm.heading'))).toBeVisible(BACKUP_TIMEOUT);
  await capturePhone(phone, 'restore-confirm-new-install');
});

test('restore failures and replacement', async ({ openPhone, t }) => {
  const phone = await openPhone('sample');
  const backup = readFixture('version-1.zip');
  const invalidFiles = [
    ['notABackup', Buffer.from('packing list')],
    ['damaged', backup.slice(0, 5_000)],
    ['tooNew', await writeZip([[MANIFEST_PATH, Buffer.from('{"formatVersion":1,"schemaVersion":999}')]])],
    ['unsafePath', await writeZip([['../notes.txt', Buffer.from('notes')]])],
    ['entryTooLarge', await writeZip([[MANIFEST_PATH, new Uint8Array(MAX_ENTRY_BYTES + 1)]])],
  ] as const;

  await phone.getButton(t('chats.settings')).click();
  await phone.getButton(t('backup.restore.title')).click();
  await phone.getButton(t('backup.restore.chooseFile')).click();
  for (const [code, bytes] of invalidFiles) {
    await uploadBytes(phone, bytes);
    await expect(phone.getText(t(`backup.failure.${code}.text`))).toBeVisible();
    await capturePhone(phone, `restore-${formatKebabCase(code)}`);
    await phone.getButton(t('backup.restore.chooseAnotherFile')).click();
  }
  await uploadBytes(phone, backup);
  await expect(phone.getText(t('backup.confirm.replacesTitle'))).toBeVisible();
  await capturePhone(phone, 'restore-confirm');
  await phone.getButton(t('common.cancel')).scrollIntoViewIfNeeded();
  await capturePhone(phone, 'restore-confirm-end');
});
