import { expect, test } from '../e2e/helpers/fixtures';
import { capturePhone } from './helpers/capture-phone';

test('settings', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  const dismissSheet = () => deniz.getButton(t('common.dismiss')).click({ position: { x: 20, y: 60 } });
  await deniz.getButton(t('chats.settings')).click();
  await capturePhone(deniz, 'settings');

  await deniz.getButton(/^Deniz/).click();
  await capturePhone(deniz, 'settings-name');
  await deniz.app.getByRole('textbox').fill('');
  await deniz.getButton(t('common.save')).click();
  await capturePhone(deniz, 'settings-name-invalid');
  await dismissSheet();
  await capturePhone(deniz, 'settings-name-discard');
  await deniz.getButton(t('common.discard.confirm')).click();

  await deniz.getButton(t('settings.blocked.title')).click();
  await capturePhone(deniz, 'settings-blocked-empty');
  await deniz.getButton(t('common.back')).click();

  await deniz.getButton(new RegExp(`^${t('settings.display.language')},`)).click();
  await capturePhone(deniz, 'settings-language');
  await dismissSheet();
  await deniz.getButton(new RegExp(`^${t('settings.display.appearance')},`)).click();
  await capturePhone(deniz, 'settings-appearance');
  await dismissSheet();

  await deniz.getText(/\d+\.\d+\.\d+/).scrollIntoViewIfNeeded();
  await capturePhone(deniz, 'settings-about');
});

test('chat info', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await deniz.getButton(/^Mert/).click();
  await deniz.getButton(t('chat.header.chatInfo')).click();
  await capturePhone(deniz, 'chat-info');

  await deniz.getButton(t('settings.clearChat.action')).click();
  await capturePhone(deniz, 'chat-info-clear');
  await deniz.getButton(t('common.cancel')).click();

  await deniz.getButton(t('settings.blocked.blockPerson', { name: 'Mert' })).click();
  await capturePhone(deniz, 'chat-info-block');
  await deniz.getButton(t('settings.blocked.block')).click();
  await capturePhone(deniz, 'chat-info-blocked');

  await deniz.getButton(t('common.back')).click();
  await deniz.getButton(t('common.back')).click();
  await deniz.getButton(t('chats.settings')).click();
  await deniz.getButton(`${t('settings.blocked.title')}, 1`).click();
  await capturePhone(deniz, 'settings-blocked');
});

test('locks', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await deniz.setBiometricResult('cancelled');
  await deniz.getButton(/^Selin/).click();
  await capturePhone(deniz, 'lock-chat');
  await deniz.setBiometricResult('no passcode');
  await deniz.getButton(t('common.back')).click();

  const appLockSwitch = deniz.app.getByRole('switch', { name: t('lock.app.toggle') });
  await deniz.getButton(t('chats.settings')).click();
  await appLockSwitch.click();
  await capturePhone(deniz, 'lock-passcode-required');

  await deniz.setBiometricResult('success');
  await appLockSwitch.click();
  await expect(appLockSwitch).toBeChecked();
  await deniz.setInBackground(true);
  await capturePhone(deniz, 'lock-app-switcher');

  await deniz.setBiometricResult('failed');
  await deniz.setInBackground(false);
  await capturePhone(deniz, 'lock-failed');
  await deniz.setBiometricResult('cancelled');
  await deniz.getButton(t('lock.unlock')).click();
  await capturePhone(deniz, 'lock-cancelled');
  await deniz.setBiometricResult('no passcode');
  await deniz.getButton(t('lock.unlock')).click();
  await capturePhone(deniz, 'lock-no-passcode');
});
