import { formatInstallId } from '@/components/chat-info/format-install-id';

import { getPeerStatus } from '../connections/helpers/phone-state';
import { renderAppWithPeer } from '../helpers/render-app';
import { listMessageTexts } from '../helpers/test-network';

async function renderChatInfo() {
  const rendered = await renderAppWithPeer();
  await rendered.app.openScreen('ChatInfo', { chatId: rendered.chatId });
  return rendered;
}

test('shows both full ids', async () => {
  const { app, peer } = await renderChatInfo();

  expect(app.getByText(formatInstallId(peer.installId))).toBeOnTheScreen();
  expect(app.getByText(formatInstallId(app.installId))).toBeOnTheScreen();
});

test('a press on an id copies it', async () => {
  const { app } = await renderChatInfo();

  await app.press(/^You, /);

  expect(app.device.system.clipboardText).toBe(formatInstallId(app.installId));
});

test('blocking disconnects at once', async () => {
  const { app, peer } = await renderChatInfo();

  await app.press('Block Elif');
  await app.press('Block');

  expect(getPeerStatus(peer, app)).not.toBe('connected');
  expect(app.getByRole('button', { name: 'Unblock Elif' })).toBeOnTheScreen();
});

test('a contact whose auto-reconnect is off stays unconnected on return', async () => {
  const { network, app, peer } = await renderChatInfo();

  await app.press('Auto-reconnect', 'switch');
  await network.setInRange(peer, false);
  await network.setInRange(peer, true);

  expect(getPeerStatus(app, peer)).toBe('available');
});

test('the auto-reconnect switch is disabled while the setting is off for everyone', async () => {
  const { app } = await renderChatInfo();

  await app.settings.updateSettings({ autoReconnect: false });

  expect(await app.findByText('Off for everyone in Settings')).toBeOnTheScreen();
  expect(app.getByRole('switch', { name: 'Auto-reconnect' })).toBeDisabled();
});

test('clearing cancels a queued message, as its confirmation says', async () => {
  const { network, app, peer, chatId } = await renderChatInfo();
  await network.setInRange(peer, false);
  app.messages.sendText(chatId, 'queued');

  await app.press('Clear chat');
  expect(app.getByText('1 queued message won’t be sent.')).toBeOnTheScreen();
  await app.press('Clear chat');
  await network.setInRange(peer, true);

  expect(listMessageTexts(app, chatId)).toEqual([]);
  expect(listMessageTexts(peer, chatId)).toEqual([]);
});
