import { expect } from '@playwright/test';
import type { i18n } from 'i18next';
import type { Phone } from './phone';
import { startDrag } from './start-drag';

type Translate = i18n['t'];

export async function selectAttachOption(
  phone: Phone,
  t: Translate,
  option: 'camera' | 'library' | 'file' | 'poll',
) {
  await phone.getButton(t('attachments.attach')).click();
  await phone.getButton(t(`attachments.menu.${option}`)).click();
}

/** Resolves when the recording is long enough to send, with the button still held. */
export async function holdRecordButton(phone: Phone, t: Translate) {
  const hold = await startDrag(phone.getButton(t('voice.record')));
  await expect(phone.app.getByRole('timer')).not.toHaveText(/0:0[01]/);
  return hold;
}

export async function startLockedRecording(phone: Phone, t: Translate) {
  const hold = await holdRecordButton(phone, t);
  await hold.moveBy(0, -100);
  await hold.release();
}
