import { getPeerStatus } from '../connections/helpers/phone-state';
import { renderAppWithPeer } from '../helpers/render-app';
import { getStatus } from '../helpers/test-network';

test('a contact who returns to range is connected only after a tap', async () => {
  const { network, app, peer, chatId } = await renderAppWithPeer();
  await app.press('Settings');
  await app.press('Auto-reconnect', 'switch');
  await app.openScreen('Nearby');
  await network.setInRange(peer, false);
  const messageId = peer.messages.sendText(chatId, 'back again');

  await network.setInRange(peer, true);
  await network.settleReconnection();
  expect(getPeerStatus(app, peer)).toBe('available');
  expect(getStatus(peer, messageId)).toBe('queued');

  await app.press(/^Connect to Elif/);
  await network.settleTraffic();
  expect(getPeerStatus(app, peer)).toBe('connected');
});
