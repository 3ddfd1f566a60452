import { holdRecordButton, selectAttachOption } from '../e2e/helpers/attachment-steps';
import { expect, test } from '../e2e/helpers/fixtures';
import { createGroup, getCandidate } from '../e2e/helpers/group-steps';
import { goBack, openChat } from '../e2e/helpers/steps';
import { capturePhone } from './helpers/capture-phone';
import { uploadPicture } from './helpers/upload-picture';

test('transfers', async ({ page, openScenario, t }) => {
  test.slow();
  const [deniz, elif] = await openScenario('sample');
  await openChat(deniz, 'Elif');
  await openChat(elif, 'Deniz');

  async function capturePhones(name: string) {
    await capturePhone(deniz, `transfer-${name}-sender`);
    await capturePhone(elif, `transfer-${name}-recipient`);
  }

  await page.getByLabel('Link').selectOption('bluetooth');
  await selectAttachOption(deniz, t, 'file');
  await deniz.pickFile('trail-map.pdf');
  await selectAttachOption(deniz, t, 'camera');
  await deniz.pickFile('camp.jpg');
  await deniz.getButton(t('attachments.preview.send', { count: 1 })).click();
  const hold = await holdRecordButton(deniz, t);
  await hold.release();
  await expect(elif.getText(t('attachments.transfer.waiting'))).toHaveCount(2);
  await capturePhones('progress');

  await elif.setInRange(false);
  await expect(elif.getText(t('attachments.transfer.paused'))).toHaveCount(3);
  await capturePhones('paused');

  await elif.setInRange(true);
  await expect(elif.getText(t('attachments.transfer.waiting'))).toHaveCount(2);
  await elif.setStorageFull(true);
  await page.getByLabel('Link').selectOption('wifi');
  await expect(deniz.getText(t('attachments.transfer.failed'))).toHaveCount(3);
  await capturePhones('failed');
  await deniz.longPress(deniz.getButton(/trail-map/));
  await capturePhone(deniz, 'menu-retry');
  await deniz.getButton(t('actions.menu.info')).click();
  await capturePhone(deniz, 'message-info-failed');
  await goBack(deniz);

  await elif.setStorageFull(false);
  for (const failedCount of [2, 1, 0]) {
    await deniz
      .getButton(new RegExp(t('common.retry')))
      .first()
      .click();
    await expect(deniz.getText(t('attachments.transfer.failed'))).toHaveCount(failedCount);
  }
  const pendingTransfers = deniz
    .getText(t('attachments.transfer.waiting'))
    .or(deniz.app.getByRole('progressbar'));
  await expect(pendingTransfers).toHaveCount(0, { timeout: 90_000 });
  await capturePhones('done');

  await elif.deleteAttachmentFiles();
  await elif.restart();
  await openChat(elif, 'Deniz');
  await expect(elif.getText(t('attachments.transfer.missing')).last()).toBeVisible();
  await capturePhone(elif, 'transfer-file-missing');

  await page.getByLabel('Link').selectOption('bluetooth');
  await selectAttachOption(deniz, t, 'library');
  await uploadPicture(deniz, { width: 2048, height: 2048 });
  await deniz.getButton(t('attachments.preview.send', { count: 1 })).click();
  await expect(elif.app.getByRole('progressbar')).toBeVisible();
  await capturePhones('photo');
});

test('a transfer to a member who is removed', async ({ page, openScenario, t }) => {
  const [deniz, elif] = await openScenario('sample');
  await deniz.getButton(t('chats.newGroup')).click();
  await getCandidate(deniz, 'Elif').click();
  await createGroup(deniz, t, 'Ridge hike');
  await openChat(elif, 'Ridge hike');
  await page.getByLabel('Link').selectOption('bluetooth');
  await selectAttachOption(deniz, t, 'file');
  await deniz.pickFile('trail-map.pdf');
  await expect(elif.app.getByRole('progressbar')).toBeVisible();

  await deniz.getButton(t('chat.header.groupInfo')).click();
  await deniz.getButton(/^Elif/).click();
  await deniz.getButton(t('groups.remove.action')).click();
  await deniz.getButton(t('groups.remove.confirm')).click();
  await goBack(deniz);
  await expect(elif.getText(t('attachments.transfer.damaged'))).toBeVisible();
  await capturePhone(elif, 'transfer-damaged');

  await deniz.longPress(deniz.getButton(/trail-map/));
  await deniz.getButton(t('actions.menu.info')).click();
  await capturePhone(deniz, 'message-info-departed');
});
