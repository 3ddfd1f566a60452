import type { AuthenticationResult } from '@/platform/interfaces';

import { renderAppWithPeer, type RenderedApp } from './render-app';

/** A query option that also finds what is mounted but hidden. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** The app lock is on, and open. */
export async function renderAppWithAppLock() {
  const rendered = await renderAppWithPeer();
  await rendered.app.settings.updateSettings({ appLock: true });
  await rendered.network.settleTraffic();
  return rendered;
}

/** The app is on Chats. The chat with the peer is locked, and holds `text` from the peer. */
export async function renderAppWithLockedChat(text: string) {
  const rendered = await renderAppWithPeer();
  const { network, app, peer, chatId } = rendered;
  app.chats.setLocked(chatId, true);
  const messageId = peer.messages.sendText(chatId, text);
  await network.settleTraffic();
  return { ...rendered, messageId };
}

/** Leaves the app, returns and cancels the prompt, so that the lock screen stays. */
export async function returnToLockScreen(app: RenderedApp) {
  app.device.biometrics.result = 'cancelled';
  await app.setInBackground(true);
  await app.setInBackground(false);
}

export async function pressUnlock(app: RenderedApp) {
  app.device.biometrics.result = 'success';
  await app.press('Unlock');
}

/** Keeps the next prompt open until the returned function is called. */
export function deferPromptResult(app: RenderedApp) {
  let resolveResult: (result: AuthenticationResult) => void;
  app.device.biometrics.result = new Promise((resolve) => (resolveResult = resolve));
  return (result: AuthenticationResult) => resolveResult(result);
}

/** Returns every mounted element, hidden or not, whose text or label matches `pattern`. */
export function listMountedElements(app: RenderedApp, pattern: RegExp) {
  return [
    ...app.queryAllByText(pattern, INCLUDE_HIDDEN),
    ...app.queryAllByLabelText(pattern, INCLUDE_HIDDEN),
  ];
}
