import { expect, type Locator } from '@playwright/test';
import type { i18n } from 'i18next';
import type { Phone } from './phone';

type Translate = i18n['t'];

export async function selectAttachOption(phone: Phone, t: Translate, option: 'camera' | 'library' | 'file') {
  await phone.getButton(t('attachments.attach')).click();
  await phone.getButton(t(`attachments.menu.${option}`)).click();
}

/** Presses the mouse button on the centre of `target`, and returns the steps that continue the gesture. */
export async function startDrag(target: Locator) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await mouse.down();
  return {
    moveBy: (deltaX: number, deltaY: number) =>
      mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 }),
    release: () => mouse.up(),
  };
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
