import { AccessibilityInfo, BackHandler } from 'react-native';

import {
  deferPromptResult,
  INCLUDE_HIDDEN,
  pressUnlock,
  renderAppWithAppLock,
  returnToLockScreen,
} from '../helpers/locks';
import { pressAndroidBack, testOnAndroid } from '../helpers/press-android-back';
import { renderOnboardedApp } from '../helpers/render-app';
import { getStatus } from '../helpers/test-network';

describe('the switch', () => {
  test('stays on when authentication fails', async () => {
    const { app } = await renderAppWithAppLock();
    await app.openScreen('Settings');
    app.device.biometrics.result = 'failed';

    await app.press('App lock', 'switch');

    expect(app.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  test('turns the app switcher protection on and off', async () => {
    const { app } = await renderOnboardedApp();
    await app.openScreen('Settings');

    await app.press('App lock', 'switch');
    expect(app.device.system.isAppSwitcherProtected).toBe(true);

    await app.press('App lock', 'switch');
    expect(app.device.system.isAppSwitcherProtected).toBe(false);
  });

  test('stays off on a phone without a passcode, and says why', async () => {
    const { app } = await renderOnboardedApp();
    app.device.biometrics.hasCredential = false;
    await app.openScreen('Settings');

    await app.press('App lock', 'switch');

    expect(app.getByText(/first set a passcode/)).toBeOnTheScreen();
    expect(app.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});

describe('the lock screen', () => {
  test('covers the content while inactive, with no prompt afterwards', async () => {
    const { network, app } = await renderAppWithAppLock();

    app.device.appState.setStatus('inactive');
    await network.settleTraffic();
    expect(app.queryByText('Elif')).toBeNull();

    app.device.appState.setStatus('active');
    expect(await app.findByText('Elif')).toBeOnTheScreen();
    expect(app.device.biometrics.promptCount).toBe(0);
  });

  test.each(['inactive', 'background'] as const)(
    'does not repeat a cancelled prompt that reported %s',
    async (status) => {
      const { network, app } = await renderAppWithAppLock();
      const resolvePrompt = deferPromptResult(app);
      await app.restart();

      app.device.appState.setStatus(status);
      resolvePrompt('cancelled');
      await network.settleTraffic();
      app.device.appState.setStatus('active');
      await network.settleTraffic();

      expect(app.device.biometrics.promptCount).toBe(1);
      expect(app.getByText('Tap Unlock when you’re ready.')).toBeOnTheScreen();
    },
  );

  test('opens no second prompt while one is open', async () => {
    const { app } = await renderAppWithAppLock();
    deferPromptResult(app);
    await app.restart();

    await app.press('Unlock');

    expect(app.device.biometrics.promptCount).toBe(1);
  });

  test('stays when the prompt throws', async () => {
    const { app } = await renderAppWithAppLock();
    const error = new Error('the sensor is unavailable');
    jest.spyOn(app.device.biometrics, 'authenticate').mockRejectedValue(error);

    await app.restart();

    expect(app.getByText(/couldn’t confirm it’s you/)).toBeOnTheScreen();
    expect(app.device.system.loggedErrors.splice(0)).toEqual([error]);
  });

  test('lets in someone who removed the device passcode', async () => {
    const { app } = await renderAppWithAppLock();
    app.device.biometrics.hasCredential = false;
    await app.restart();

    await app.press('Continue without the lock');

    expect(await app.findByText('Elif')).toBeOnTheScreen();
  });

  testOnAndroid('leaves the app on Back, and keeps the screen behind it', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    const { app } = await renderAppWithAppLock();
    await app.openScreen('Settings');
    await returnToLockScreen(app);

    pressAndroidBack();
    await pressUnlock(app);

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(app.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('behind the lock', () => {
  test('a message for the open chat is delivered, and read only after unlocking', async () => {
    const { network, app, peer, chatId } = await renderAppWithAppLock();
    await app.openScreen('Chat', { chatId });
    await returnToLockScreen(app);

    const messageId = peer.messages.sendText(chatId, 'the gate code is 4711');
    await network.settleReconnection();
    expect(getStatus(peer, messageId)).toBe('delivered');
    expect(app.queryByText(/4711/)).toBeNull();

    await pressUnlock(app);
    await network.settleTraffic();
    expect(getStatus(peer, messageId)).toBe('read');
  });

  test('a hardware keyboard reaches neither a button nor an input', async () => {
    const { app, chatId } = await renderAppWithAppLock();
    await app.openScreen('Chat', { chatId });

    await returnToLockScreen(app);

    expect(app.getByLabelText('Attach', INCLUDE_HIDDEN)).toHaveProp('focusable', false);
    expect(app.getByLabelText('Message', INCLUDE_HIDDEN)).toBeDisabled();
  });

  test('a notice is neither drawn nor spoken until unlocking', async () => {
    const { network, app } = await renderAppWithAppLock();
    await returnToLockScreen(app);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    app.events.emit('storageFull');
    await network.settleTraffic();
    expect(app.queryByRole('alert', INCLUDE_HIDDEN)).toBeNull();
    expect(announce).not.toHaveBeenCalled();

    await pressUnlock(app);
    expect(app.getByRole('alert')).toBeOnTheScreen();
  });

  test('an invite waits until unlocking', async () => {
    const { network, app } = await renderAppWithAppLock();
    const stranger = await network.addPhone('Jonas');
    await returnToLockScreen(app);
    await network.settleTraffic();

    stranger.connections.invitePeer(app.installId);
    await network.settleTraffic();
    expect(app.queryByText(/Jonas/, INCLUDE_HIDDEN)).toBeNull();

    await pressUnlock(app);
    expect(await app.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });
});
