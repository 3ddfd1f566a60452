import { MAX_VOICE_DURATION_MS } from '@/protocol/limits';
import { holdRecordButton, startLockedRecording } from '../e2e/helpers/attachment-steps';
import { expect, test } from '../e2e/helpers/fixtures';
import { openChat } from '../e2e/helpers/steps';
import { capturePhone } from './helpers/capture-phone';

test('voice', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  await deniz.getButton(t('voice.play')).click();
  await deniz.getButton(new RegExp(t('voice.speed'))).click();
  await deniz.app.getByRole('slider').click();
  await capturePhone(deniz, 'voice-playing');

  const hold = await holdRecordButton(deniz, t);
  await capturePhone(deniz, 'voice-recording');
  await hold.moveBy(-50, 0);
  await capturePhone(deniz, 'voice-sliding');
  await hold.moveBy(-150, 0);
  await hold.release();
  await capturePhone(deniz, 'voice-cancelled');

  await deniz.longPress(deniz.getButton(t('voice.record')));
  await capturePhone(deniz, 'voice-too-short');
  await expect(deniz.app.getByRole('alert')).toBeHidden();

  await startLockedRecording(deniz, t);
  await capturePhone(deniz, 'voice-locked');
  await deniz.interruptRecording();
  await expect(deniz.getText(t('voice.draft.interrupted'))).toBeVisible();
  await capturePhone(deniz, 'voice-interrupted');
  await deniz.getButton(t('voice.send')).click();

  await deniz.setPermissionDenied(true);
  await deniz.longPress(deniz.getButton(t('voice.record')));
  await capturePhone(deniz, 'voice-permission-denied');
  await deniz.getButton(t('common.cancel')).click();
  await deniz.setPermissionDenied(false);

  await startLockedRecording(deniz, t);
  await deniz.app.getByRole('timer').evaluate((_element, offsetMs) => {
    const { now } = Date;
    Date.now = () => now() + offsetMs;
  }, MAX_VOICE_DURATION_MS);
  await expect(deniz.getText(t('voice.draft.timeLimit'))).toBeVisible();
  await capturePhone(deniz, 'voice-time-limit');
});
