import { getIdSuffix } from '@/utils/id-suffix';

import { renderOnboardedApp } from '../helpers/render-app';

test('two peers named Alex have different ID suffixes, and each leads to its own chat', async () => {
  const { network, app } = await renderOnboardedApp();
  const peers = [await network.addPhone('Alex'), await network.addPhone('Alex')];
  expect(new Set(peers.map((peer) => getIdSuffix(peer.installId))).size).toBe(2);

  for (const peer of peers) {
    const suffix = getIdSuffix(peer.installId);
    await app.press('New chat');
    await app.press(`Invite Alex, ${suffix}, Available`);
    await network.acceptInvites([peer]);
    peer.messages.sendText(peer.chats.ensureDirectChat(app.installId), `This is ${suffix}`);
    await network.settleTraffic();

    expect(app.getByText(/This is/)).toHaveTextContent(`This is ${suffix}`, { exact: false });
    await app.press('Back');
  }

  expect(await app.findAllByRole('button', { name: /^Alex, (\w{4}),.*This is \1/ })).toHaveLength(2);
});
