import { fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createRecording, listCacheFiles } from '../helpers/attachments';
import { renderOpenChat } from '../helpers/chat-steps';
import { renderChatWithMessage, selectMenuItem } from '../helpers/menu-steps';
import type { RenderedApp } from '../helpers/render-app';
import { listMessages } from '../helpers/test-network';

/** `fireGestureHandler` always completes a gesture, so it cannot hold one while time passes. */
async function emitHoldEvent(event: {
  state: State;
  oldState?: State;
  translationX?: number;
  translationY?: number;
}) {
  const { handlerTag } = getByGestureTestId('record-button');
  const eventName = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  DeviceEventEmitter.emit(eventName, { handlerTag, translationX: 0, translationY: 0, ...event });
  await jest.advanceTimersByTimeAsync(100);
}

async function renderHeldRecording(durationMs = 2000) {
  const setup = await renderOpenChat();
  await emitHoldEvent({ oldState: State.BEGAN, state: State.ACTIVE });
  await jest.advanceTimersByTimeAsync(durationMs);
  return setup;
}

function releaseHold() {
  return emitHoldEvent({ oldState: State.ACTIVE, state: State.END });
}

async function recordWithScreenReader(app: RenderedApp) {
  const button = await app.findByRole('button', { name: 'Record voice message' });
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await jest.advanceTimersByTimeAsync(2000);
}

async function renderPlayingMessage() {
  const { app, peer, chatId } = await renderOpenChat();
  await peer.attachments.sendVoice(chatId, createRecording(peer));
  await app.press('Play voice message');
  return { app, playback: app.device.audio.playbacks[0] };
}

describe('recording', () => {
  test('sends on release', async () => {
    const { app, chatId } = await renderHeldRecording();
    expect(app.getByRole('timer', { name: 'Recording, 0:02' })).toBeOnTheScreen();

    await releaseHold();

    expect(listMessages(app, chatId)).toMatchObject([{ kind: 'voice' }]);
  });

  test('explains a hold that is too short', async () => {
    const { app } = await renderHeldRecording(200);

    await releaseHold();

    expect(await app.findByText(/too short/)).toBeOnTheScreen();
  });

  test('discards after a slide to the left', async () => {
    const { app, chatId } = await renderHeldRecording();

    await emitHoldEvent({ state: State.ACTIVE, translationX: -150 });
    await releaseHold();

    expect(app.getByText('Recording discarded')).toBeOnTheScreen();
    expect(listMessages(app, chatId)).toEqual([]);
    expect(listCacheFiles(app)).toEqual([]);
  });

  test('continues without a hold after a slide up', async () => {
    const { app } = await renderHeldRecording();

    await emitHoldEvent({ state: State.ACTIVE, translationY: -100 });

    expect(await app.findByRole('timer', { name: 'Recording, 0:04' })).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Send voice message' })).toBeOnTheScreen();
  });

  test('keeps the recording when the system cancels the touch', async () => {
    const { app } = await renderHeldRecording();

    await emitHoldEvent({ oldState: State.ACTIVE, state: State.CANCELLED });

    expect(await app.findByText('Recording interrupted.')).toBeOnTheScreen();
  });

  test('keeps the recording unsent when a call interrupts it', async () => {
    const { app, chatId } = await renderHeldRecording();

    app.device.audio.interruptRecording();

    expect(await app.findByText('Recording interrupted.')).toBeOnTheScreen();
    expect(listMessages(app, chatId)).toEqual([]);
  });

  test('can be sent after leaving the chat and returning', async () => {
    const { app, chatId } = await renderOpenChat();
    await recordWithScreenReader(app);
    await app.press('Back');
    expect(app.device.audio.isMicrophoneInUse).toBe(false);

    await app.openScreen('Chat', { chatId });
    await app.press('Send voice message');

    expect(listMessages(app, chatId)).toMatchObject([{ kind: 'voice' }]);
  });

  test('can be sent after the app is killed in the background', async () => {
    const { app, chatId } = await renderOpenChat();
    await recordWithScreenReader(app);
    await app.setInBackground(true);

    await app.restart();
    await app.setInBackground(false);
    await app.openScreen('Chat', { chatId });
    await app.press('Send voice message');

    expect(listMessages(app, chatId)).toMatchObject([{ kind: 'voice' }]);
  });

  test('is kept through an edit, which needs the text input', async () => {
    const { app } = await renderChatWithMessage('app');
    await recordWithScreenReader(app);

    await selectMenuItem(app, /Bring the torch/, 'Edit');
    await app.press('Save');

    expect(await app.findByText('Recording interrupted.')).toBeOnTheScreen();
  });

  test('stops when another screen covers the chat', async () => {
    const { app } = await renderOpenChat();
    await recordWithScreenReader(app);

    await app.openScreen('Settings');

    expect(app.device.audio.isMicrophoneInUse).toBe(false);
  });

  test('is kept through the app lock', async () => {
    const { app } = await renderOpenChat();
    await app.settings.updateSettings({ appLock: true });
    await recordWithScreenReader(app);

    await app.setInBackground(true);
    await app.setInBackground(false);

    expect(await app.findByText('Recording interrupted.')).toBeOnTheScreen();
    expect(app.device.biometrics.promptCount).toBe(1);
  });

  test('deletes a stopped recording when it is discarded', async () => {
    const { app } = await renderOpenChat();
    await recordWithScreenReader(app);
    await app.press('Stop recording');

    await app.press('Discard recording');

    expect(app.device.fileSystem.listFileUris()).toEqual([]);
  });

  test('leads to the settings when the microphone permission is denied', async () => {
    const { app } = await renderOpenChat();
    app.device.permissions.answers.microphone = false;

    await recordWithScreenReader(app);
    await app.press('Open settings');

    expect(app.device.system.openedSettingsPages).toEqual(['app']);
  });
});

describe('playback', () => {
  test('seeks with the scrubber', async () => {
    const { app } = await renderPlayingMessage();
    await app.press('Pause voice message');

    fireEvent(app.getByLabelText('Playback position'), 'slidingComplete', 0.8);

    expect(await app.findByText(/^0:10/)).toBeOnTheScreen();
  });

  test('changes speed', async () => {
    const { app, playback } = await renderPlayingMessage();

    await app.press('Playback speed, 1×');

    expect(playback.rate).toBe(1.5);
  });

  test('stops on leaving the chat', async () => {
    const { app, playback } = await renderPlayingMessage();

    await app.press('Back');

    expect(playback.isReleased).toBe(true);
  });

  test('stops when a recording starts', async () => {
    const { app, playback } = await renderPlayingMessage();

    await recordWithScreenReader(app);

    expect(playback.isReleased).toBe(true);
  });
});
