import { MAX_VOICE_DURATION_MS } from '@/protocol/limits';

import { createPickedPhoto, createRecording, getAttachment, listCacheFiles } from '../helpers/attachments';
import {
  createConnectedPair,
  createDeliveredMessage,
  listMessages,
  matchErrorCode,
} from '../helpers/test-network';

describe('photos', () => {
  test.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [2048, 2048, 2048, 2048],
    [640, 480, 640, 480],
    [20_000, 2, 2048, 1],
  ])('encodes %d × %d as %d × %d at quality 0.8', async (sourceWidth, sourceHeight, width, height) => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    const photo = createPickedPhoto(sender, { width: sourceWidth, height: sourceHeight });

    const [messageId] = await sender.attachments.sendPhotos(chatId, [photo]);
    await network.settleTraffic();

    expect(sender.device.imageEncoder.encodedImages).toEqual([{ width, height, quality: 0.8 }]);
    expect(getAttachment(recipient, messageId)).toMatchObject({
      width,
      height,
      mime: 'image/jpeg',
      transfer: 'done',
    });
  });

  test('puts the quote on the first of several photos and the caption on the last', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();
    const photos = [createPickedPhoto(sender), createPickedPhoto(sender)];

    await sender.attachments.sendPhotos(chatId, photos, { caption: 'The ridge', replyToId: messageId });
    await network.settleTraffic();

    expect(listMessages(recipient, chatId).slice(1)).toMatchObject([
      { kind: 'photo', text: null, replyToId: messageId },
      { kind: 'photo', text: 'The ridge', replyToId: null },
    ]);
  });

  test("removes the picker's and the encoder's copies", async () => {
    const { sender, chatId } = await createConnectedPair();

    await sender.attachments.sendPhotos(chatId, [createPickedPhoto(sender), createPickedPhoto(sender)]);

    expect(listCacheFiles(sender)).toEqual([]);
  });

  test('sends none and keeps the sources when one photo is unreadable', async () => {
    const { sender, chatId } = await createConnectedPair();
    const photos = [createPickedPhoto(sender), createPickedPhoto(sender)];
    sender.device.fileSystem.writeFile(photos[1].uri, new Uint8Array(100));

    const sending = sender.attachments.sendPhotos(chatId, photos);

    await expect(sending).rejects.toThrow(matchErrorCode('imageUnreadable'));
    expect(listMessages(sender, chatId)).toEqual([]);
    expect(sender.device.fileSystem.listFileUris()).toEqual(photos.map(({ uri }) => uri));
  });
});

describe('voice messages', () => {
  test('delivers the duration and the levels', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    const recording = createRecording(sender);

    const messageId = await sender.attachments.sendVoice(chatId, recording);
    await network.settleTraffic();

    const { durationMs, levels } = recording;
    expect(getAttachment(recipient, messageId)).toMatchObject({ durationMs, levels, transfer: 'done' });
  });

  test('accepts a recording that ran slightly over the limit', async () => {
    const { sender, chatId } = await createConnectedPair();
    const recording = { ...createRecording(sender), durationMs: MAX_VOICE_DURATION_MS + 80.5 };

    const messageId = await sender.attachments.sendVoice(chatId, recording);

    expect(getAttachment(sender, messageId).durationMs).toBe(MAX_VOICE_DURATION_MS);
  });

  test("removes the recorder's file", async () => {
    const { sender, chatId } = await createConnectedPair();

    await sender.attachments.sendVoice(chatId, createRecording(sender));

    expect(listCacheFiles(sender)).toEqual([]);
  });

  test('keeps only the recording when the send is refused', async () => {
    const { sender, recipient, chatId } = await createConnectedPair();
    const recording = createRecording(sender);
    sender.contacts.setBlocked(recipient, true);

    const sending = sender.attachments.sendVoice(chatId, recording);

    await expect(sending).rejects.toThrow(matchErrorCode('chatReadOnly'));
    expect(sender.device.fileSystem.listFileUris()).toEqual([recording.uri]);
  });
});
