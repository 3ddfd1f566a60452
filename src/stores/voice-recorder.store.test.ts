import { MAX_VOICE_DURATION_MS } from '@/protocol/limits';

import { listCacheFiles } from '../../test/helpers/attachments';
import { createConnectedPair, listMessages } from '../../test/helpers/test-network';
import { VoiceDrafts } from './voice-drafts.store';
import { VoiceRecorder } from './voice-recorder.store';

const grantPermission = async () => true;

async function createRecorder() {
  const { sender: phone, chatId } = await createConnectedPair();
  await phone.device.permissions.requestMicrophonePermission();
  const { device } = phone;
  const voiceDrafts = new VoiceDrafts(device, phone);
  return { phone, device, chatId, voiceDrafts, recorder: new VoiceRecorder(device, phone, voiceDrafts) };
}

async function createRunningRecorder(durationMs = 3000) {
  const setup = await createRecorder();
  await setup.recorder.startRecording(setup.chatId, 'held', grantPermission);
  await jest.advanceTimersByTimeAsync(durationMs);
  return setup;
}

test('sends the duration and the levels', async () => {
  const { phone, chatId, recorder } = await createRunningRecorder();

  await recorder.sendRecording();

  const { durationMs, levels } = listMessages(phone, chatId)[0].attachment;
  expect(durationMs).toBe(3000);
  expect(new Set(levels).size).toBeGreaterThan(10);
});

test('deletes a recording that is too short to send', async () => {
  const { phone, chatId, recorder } = await createRunningRecorder(900);

  expect(await recorder.sendRecording()).toBe(false);
  expect(listMessages(phone, chatId)).toEqual([]);
  expect(listCacheFiles(phone)).toEqual([]);
});

test('keeps the screen awake only while recording', async () => {
  const { device, recorder } = await createRunningRecorder();
  expect(device.system.keepAwakeTags.size).toBe(1);

  await recorder.discardRecording();

  expect(device.system.keepAwakeTags.size).toBe(0);
});

test('does not open the microphone after a release during the permission prompt', async () => {
  const { device, chatId, recorder } = await createRecorder();
  const startRecording = jest.spyOn(device.audio, 'startRecording');

  await recorder.startRecording(chatId, 'held', async () => {
    await recorder.sendRecording();
    return true;
  });

  expect(startRecording).not.toHaveBeenCalled();
});

describe('with a recorder that takes 500 ms to start', () => {
  async function createStartingRecorder() {
    const setup = await createRecorder();
    const { audio } = setup.device;
    const startRecording = audio.startRecording.bind(audio);
    jest.spyOn(audio, 'startRecording').mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      return startRecording();
    });
    void setup.recorder.startRecording(setup.chatId, 'held', grantPermission);
    await jest.advanceTimersByTimeAsync(100);
    return setup;
  }

  test('closes the microphone after an early release', async () => {
    const { phone, device, recorder } = await createStartingRecorder();

    await recorder.sendRecording();
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.audio.isMicrophoneInUse).toBe(false);
    expect(listCacheFiles(phone)).toEqual([]);
  });

  test('records a second hold that follows an early release', async () => {
    const { chatId, recorder } = await createStartingRecorder();
    await recorder.sendRecording();

    void recorder.startRecording(chatId, 'held', grantPermission);
    await jest.advanceTimersByTimeAsync(3000);

    expect(await recorder.sendRecording()).toBe(true);
  });
});

test('returns to idle when the recorder cannot start', async () => {
  const { device, chatId, recorder } = await createRecorder();
  jest.spyOn(device.audio, 'startRecording').mockRejectedValue(new Error('microphone is busy'));

  await expect(recorder.startRecording(chatId, 'held', grantPermission)).rejects.toThrow('busy');
  expect(recorder.store.getState().mode).toBeNull();
});

test('keeps the recording when the app moves to the background', async () => {
  const { device, voiceDrafts } = await createRunningRecorder();

  device.appState.setStatus('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.audio.isMicrophoneInUse).toBe(false);
  expect(voiceDrafts.store.getState().drafts).toMatchObject([{ reason: 'interrupted', durationMs: 3000 }]);
});

test('keeps the recording at the time limit', async () => {
  const { device, voiceDrafts } = await createRunningRecorder(MAX_VOICE_DURATION_MS + 5000);

  expect(device.audio.isMicrophoneInUse).toBe(false);
  expect(voiceDrafts.store.getState().drafts).toMatchObject([
    { reason: 'timeLimit', durationMs: MAX_VOICE_DURATION_MS },
  ]);
});

test('keeps a recording that cannot be sent', async () => {
  const { phone, recorder, voiceDrafts } = await createRunningRecorder();
  jest.spyOn(phone.device.fileSystem, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(recorder.sendRecording()).rejects.toThrow('ENOSPC');
  expect(voiceDrafts.store.getState().drafts).toMatchObject([{ durationMs: 3000 }]);
});
