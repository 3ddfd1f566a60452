import { AccessibilityInfo } from 'react-native';

import { INCLUDE_HIDDEN, listMountedElements, renderAppWithLockedChat } from '../helpers/locks';
import { listMessageTexts } from '../helpers/test-network';

const SECRET = 'the gate code is 4711';

test('its row shows neither the last message nor the draft', async () => {
  const { network, app, chatId } = await renderAppWithLockedChat(SECRET);
  expect(listMountedElements(app, /4711/)).toHaveLength(0);

  app.chats.saveDraft(chatId, { text: SECRET, replyToId: null });
  await network.settleTraffic();

  expect(app.getByRole('button', { name: /^Elif.*Locked/ })).toBeOnTheScreen();
  expect(listMountedElements(app, /4711/)).toHaveLength(0);
});

test('a new message is neither shown in a notice nor spoken', async () => {
  const { network, app, peer, chatId } = await renderAppWithLockedChat('hi');
  await app.openScreen('Settings');

  peer.messages.sendText(chatId, SECRET);
  await network.settleTraffic();

  expect(listMountedElements(app, /4711/)).toHaveLength(0);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    expect.stringContaining('4711'),
  );
});

test('forwarding to it shows none of its messages', async () => {
  const { network, app, chatId } = await renderAppWithLockedChat(SECRET);
  const openChatId = await network.connectPhones(app, await network.addPhone('Mert'));
  const messageId = app.messages.sendText(openChatId, 'meet at the lake');
  app.device.biometrics.result = 'cancelled';
  await app.openScreen('Forward', { chatId: openChatId, messageId });

  await app.press(/^Elif/, 'checkbox');
  expect(listMountedElements(app, /4711/)).toHaveLength(0);
  await app.press(/^(Forward|Send)/);
  await network.settleTraffic();

  expect(listMessageTexts(app, chatId)).toContain('meet at the lake');
  expect(listMountedElements(app, /4711/)).toHaveLength(0);
});

test.each(['ChatInfo', 'MessageInfo', 'Forward'] as const)(
  'its %s screen is behind the lock',
  async (routeName) => {
    const { app, chatId, messageId } = await renderAppWithLockedChat(SECRET);
    app.device.biometrics.result = 'failed';

    await app.openScreen(routeName, { chatId, messageId });

    expect(app.getByText('This chat is locked')).toBeOnTheScreen();
    expect(app.queryByRole('switch', INCLUDE_HIDDEN)).toBeNull();
    expect(listMountedElements(app, /4711/)).toHaveLength(0);
  },
);
