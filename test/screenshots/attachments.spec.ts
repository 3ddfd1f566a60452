import { selectAttachOption } from '../e2e/helpers/attachment-steps';
import { getBubble, sendText } from '../e2e/helpers/chat-steps';
import { expect, test } from '../e2e/helpers/fixtures';
import { selectMenuItem } from '../e2e/helpers/menu-steps';
import { openChat } from '../e2e/helpers/steps';
import { capturePhone } from './helpers/capture-phone';
import { uploadPicture } from './helpers/upload-picture';

test('photos', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  await deniz.getButton(t('attachments.attach')).click();
  await capturePhone(deniz, 'attachments-menu');

  await deniz.getButton(t('attachments.menu.library')).click();
  await deniz.pickPhotos(['ridge.jpg', 'camp.jpg', 'waterfall.jpg']);
  await deniz.getButton(t('attachments.preview.position', { number: 2, total: 3 })).click();
  await capturePhone(deniz, 'attachments-preview');
  await deniz.getButton(t('attachments.preview.remove')).click();
  await deniz.app
    .getByLabel(t('attachments.preview.caption'))
    .fill('Twenty minutes past the ridge, and worth every step');
  await capturePhone(deniz, 'attachments-preview-caption');
  await deniz.getButton(t('attachments.preview.send', { count: 2 })).click();
  await expect(deniz.getButton(t('attachments.attach'))).toBeVisible();
  await capturePhone(deniz, 'attachments-photos-queued');

  await deniz.getButton(t('attachments.openPhoto')).last().click();
  await capturePhone(deniz, 'attachments-viewer');
  await deniz.app.getByRole('img', { name: t('messages.kind.photo') }).dblclick();
  await capturePhone(deniz, 'attachments-viewer-zoomed');
  await deniz.getButton(t('common.close')).click();

  for (const size of [
    { width: 300, height: 3000 },
    { width: 3000, height: 300 },
  ]) {
    await selectAttachOption(deniz, t, 'library');
    await uploadPicture(deniz, size);
    await deniz.getButton(t('attachments.preview.send', { count: 1 })).click();
  }
  await expect(deniz.getButton(t('attachments.attach'))).toBeVisible();
  await capturePhone(deniz, 'attachments-extreme-ratios');
});

test('attachment errors', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  await selectAttachOption(deniz, t, 'file');
  await deniz.pickFile('drone-footage.mov');
  await expect(deniz.getText(t('errors.fileTooLarge'))).toBeVisible();
  await capturePhone(deniz, 'attachments-too-large');
  await expect(deniz.app.getByRole('alert')).toBeHidden();

  await deniz.setPermissionDenied(true);
  await selectAttachOption(deniz, t, 'camera');
  await capturePhone(deniz, 'attachments-permission-denied');
  await deniz.getButton(t('common.cancel')).click();
  await deniz.setPermissionDenied(false);

  await selectAttachOption(deniz, t, 'camera');
  await deniz.pickFile('festival.jpg');
  const sendButton = deniz.getButton(t('attachments.preview.send', { count: 1 }));
  await expect(sendButton).toBeVisible();
  await deniz.setStorageFull(true);
  await sendButton.click();
  await capturePhone(deniz, 'attachments-storage-full');
  await expect(deniz.app.getByRole('alert')).toBeHidden();

  // Encoding ends within one frame unless the decoder is stalled.
  await sendButton.evaluate(() => {
    window.createImageBitmap = () => new Promise(() => {});
  });
  await sendButton.click();
  await capturePhone(deniz, 'attachments-preparing');
});

test('a photo that is quoted, pinned and forwarded', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  await selectMenuItem(deniz, 'Can you grab the torch too?', t('actions.menu.pin'));
  await selectAttachOption(deniz, t, 'camera');
  await deniz.pickFile('ridge.jpg');
  await deniz.getButton(t('attachments.preview.send', { count: 1 })).click();
  const photo = getBubble(deniz, t('messages.status.queued'))
    .locator('..')
    .getByRole('button', { name: t('attachments.openPhoto') });

  await deniz.longPress(photo);
  await capturePhone(deniz, 'menu-photo');
  await deniz.getButton(t('actions.menu.forward')).click();
  await capturePhone(deniz, 'forward-photo');
  await deniz.getButton(t('common.close')).click();

  await deniz.longPress(photo);
  await deniz.getButton(t('actions.menu.pin')).click();
  await capturePhone(deniz, 'chat-fourth-pin');
  await expect(deniz.app.getByRole('alert')).toBeHidden();

  await deniz.longPress(photo);
  await deniz.getButton(t('actions.menu.reply')).click();
  await capturePhone(deniz, 'chat-replying-photo');
  await sendText(deniz, 'Tomorrow?');
  await capturePhone(deniz, 'chat-photo-quote');
});
