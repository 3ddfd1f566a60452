import { holdRecordButton, selectAttachOption, startLockedRecording } from './helpers/attachment-steps';
import { getBubble } from './helpers/chat-steps';
import { test as previewTest, expect } from './helpers/fixtures';
import type { Phone } from './helpers/phone';
import { startDrag } from './helpers/start-drag';
import { openChat } from './helpers/steps';

const test = previewTest.extend<{ phones: { deniz: Phone; elif: Phone } }>({
  phones: async ({ openScenario }, provide) => {
    const [deniz, elif] = await openScenario('sample');
    await openChat(deniz, 'Elif');
    await openChat(elif, 'Deniz');
    await provide({ deniz, elif });
  },
});

test('check 4: a 16 MB file is refused with "File exceeds 15 MB"', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  await selectAttachOption(deniz, t, 'file');
  await deniz.pickFile('drone-footage.mov');

  await expect(deniz.getText('File exceeds 15 MB')).toBeVisible();
  await expect(deniz.getText('drone-footage.mov')).toBeHidden();
});

test('a photo arrives with its caption and opens in the viewer', async ({ phones: { deniz, elif }, t }) => {
  await selectAttachOption(deniz, t, 'library');
  await deniz.pickPhotos(['waterfall.jpg']);
  await deniz.app.getByLabel('Add a caption').fill('Worth the climb');
  await deniz.getButton('Send photo').click();
  await expect(getBubble(deniz, /Worth the climb.*(Delivered|Read)$/)).toBeInViewport();

  await elif.getButton('Open photo').last().click();

  await expect(elif.getText('Worth the climb')).toBeVisible();
  await expect(elif.app.getByRole('img', { name: 'Photo' }).locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('a file pauses out of range and completes back in range', async ({
  page,
  phones: { deniz, elif },
  t,
}) => {
  await page.getByLabel('Link').selectOption('bluetooth');
  await selectAttachOption(deniz, t, 'file');
  await deniz.uploadFile({
    name: 'Yol haritası.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(2 * 1_048_576),
  });
  await expect(deniz.app.getByRole('progressbar', { name: 'Sending' })).toBeVisible();
  await expect(elif.app.getByRole('progressbar', { name: 'Receiving' })).toBeVisible();

  await elif.setInRange(false);
  await expect(elif.getText('Paused, out of range')).toBeVisible();
  await page.getByLabel('Link').selectOption('wifi');
  await elif.setInRange(true);

  await expect(elif.getButton('Open Yol haritası.pdf, PDF, 2 MB')).toBeVisible({ timeout: 60_000 });
});

test('a held recording is sent on release and plays to its end', async ({ phones: { deniz, elif }, t }) => {
  const hold = await holdRecordButton(deniz, t);
  await hold.release();

  const bubble = getBubble(elif, /^Deniz, Voice message/).locator('..');
  await bubble.getByRole('button', { name: 'Play voice message' }).click();

  await expect(bubble.getByText(/^0:01 \//)).toBeVisible();
  await expect(bubble.getByRole('button', { name: 'Play voice message' })).toBeVisible();
});

test('a slide to the left discards the recording', async ({ openPhone, t }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  const hold = await holdRecordButton(deniz, t);

  await hold.moveBy(-150, 0);
  await hold.release();

  await expect(deniz.getText('Recording discarded')).toBeVisible();
  await expect(getBubble(deniz, /^You, Voice message/)).toBeHidden();
});

test('a locked recording can be sent after an interruption', async ({ phones: { deniz, elif }, t }) => {
  await startLockedRecording(deniz, t);
  await deniz.interruptRecording();
  await expect(deniz.getText('Recording interrupted.')).toBeVisible();

  await deniz.getButton('Send voice message').click();

  await expect(getBubble(elif, /^Deniz, Voice message, 0:\d\d/)).toBeVisible();
});

test('a drag on the scrubber seeks and does not start a reply', async ({ openPhone }) => {
  const deniz = await openPhone('sample');
  await openChat(deniz, 'Elif');
  const drag = await startDrag(deniz.app.getByRole('slider'));

  await drag.moveBy(120, 0);
  await drag.release();

  await expect(deniz.getText('0:24 / 0:24')).toBeVisible();
  await expect(deniz.getButton('Cancel reply')).toBeHidden();
});
