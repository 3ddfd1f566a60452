import { INVITE_TIMEOUT_MS } from '@/transport/constants';
import { expect, test } from '../e2e/helpers/fixtures';
import { onboardPhone, openNearby, sendInvite } from '../e2e/helpers/steps';
import { capturePhone } from './helpers/capture-phone';

const INVITE_RESULT_TIMEOUT = { timeout: 2 * INVITE_TIMEOUT_MS };

test('a missing Android service', async ({ openPhone }) => {
  const deniz = await openPhone('sample', { os: 'android' });
  await deniz.setMissingService('location');
  await capturePhone(deniz, 'chats-location-off');
  await deniz.setMissingService('playServices');
  await deniz.setInBackground(true);
  await deniz.setInBackground(false);
  await capturePhone(deniz, 'chats-play-services-missing');
});

test('a crowd, and an invite that cannot connect', async ({ page, openPhone, t }) => {
  const deniz = await openPhone('fresh-install');
  await onboardPhone(deniz, 'Deniz');
  await page.getByLabel('Crowd').selectOption('100');
  await openNearby(deniz);
  await capturePhone(deniz, 'nearby-crowd');

  await sendInvite(deniz, 'Ayşe Arslan');
  await expect(deniz.getText(t('nearby.status.connectionFailed'))).toBeVisible(INVITE_RESULT_TIMEOUT);
  await capturePhone(deniz, 'nearby-connection-failed');

  await deniz.app.getByRole('searchbox').fill('noor k');
  await capturePhone(deniz, 'nearby-search');
  await deniz.app.getByRole('searchbox').fill('Zeynep');
  await capturePhone(deniz, 'nearby-search-no-results');
});

test('an invite without an answer', async ({ openScenario, t }) => {
  const [deniz, jonas] = await openScenario('fresh-install');
  await onboardPhone(deniz, 'Deniz');
  await onboardPhone(jonas, 'Jonas');
  await openNearby(deniz);
  await sendInvite(deniz, 'Jonas');
  await expect(deniz.getText(t('nearby.status.noAnswer'))).toBeVisible(INVITE_RESULT_TIMEOUT);
  await capturePhone(deniz, 'nearby-no-answer');
});
