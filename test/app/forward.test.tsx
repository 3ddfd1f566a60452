import { addContact, GROUP_DETAILS } from '../groups/group-network';
import { findBubble } from '../helpers/chat-steps';
import { renderChatWithMessage, selectMenuItem } from '../helpers/menu-steps';
import type { RenderedApp } from '../helpers/render-app';
import { listMessages } from '../helpers/test-network';

/** Deniz forwards Elif's message. His chats are Ridge hike, İpek and Elif. */
async function renderPicker() {
  const setup = await renderChatWithMessage('peer');
  const { app, network } = setup;
  const ipek = await addContact(network, app, 'İpek');
  const groupId = ipek.groups.createGroup(GROUP_DETAILS, [app.installId]);
  await network.settleTraffic();
  await selectMenuItem(app, /torch/, 'Forward');
  return { ...setup, ipek, groupId, ipekChatId: ipek.chats.ensureDirectChat(app.installId) };
}

function listChatLabels(app: RenderedApp) {
  return app.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
}

test('forwards a marked copy to each selected chat', async () => {
  const { app, network, ipek, ipekChatId, groupId } = await renderPicker();

  await app.press(/^İpek/, 'checkbox');
  await app.press(/^Ridge hike/, 'checkbox');
  await app.press('Forward');
  await network.settleTraffic();

  expect(await findBubble(app, /^Elif, Bring the torch/)).toBeOnTheScreen();
  for (const chatId of [ipekChatId, groupId]) {
    expect(listMessages(ipek, chatId).at(-1)).toMatchObject({ text: 'Bring the torch', forwarded: true });
  }
});

test('Forward is disabled after the only selected chat is deselected', async () => {
  const { app } = await renderPicker();

  await app.press(/^İpek/, 'checkbox');
  await app.press(/^İpek/, 'checkbox');

  expect(app.getByRole('button', { name: 'Forward' })).toBeDisabled();
});

test('search ignores case and diacritics', async () => {
  const { app } = await renderPicker();

  await app.enterText('Search', 'ipek');

  expect(listChatLabels(app)).toEqual(['İpek, Connected']);
});

test('the selection count includes a chat that the search hides', async () => {
  const { app } = await renderPicker();

  await app.press(/^Ridge hike/, 'checkbox');
  await app.enterText('Search', 'ipek');
  await app.press(/^İpek/, 'checkbox');

  expect(app.getByText('2 chats selected')).toBeOnTheScreen();
});

test('a selected group disappears when the user is removed from it', async () => {
  const { app, network, ipek, groupId } = await renderPicker();
  await app.press(/^Ridge hike/, 'checkbox');

  ipek.groups.removeMember(groupId, app.installId);
  await network.settleTraffic();

  expect(app.queryByRole('checkbox', { name: /^Ridge hike/ })).toBeNull();
  expect(app.getByRole('button', { name: 'Forward' })).toBeDisabled();
});

test('a locked chat shows its name only', async () => {
  const { app, groupId } = await renderPicker();

  app.chats.setLocked(groupId, true);

  expect(await app.findByRole('checkbox', { name: 'Ridge hike, Locked chat' })).toHaveTextContent(
    /Ridge hikeLocked chat\W*$/,
  );
});

test('says so when every chat is read-only', async () => {
  const { app, peer } = await renderChatWithMessage('peer');
  app.contacts.setBlocked(peer, true);

  await selectMenuItem(app, /torch/, 'Forward');

  expect(app.getByText('No chats to forward to')).toBeOnTheScreen();
});

test('says so when the sender deletes the message', async () => {
  const { app, peer, messageId } = await renderPicker();

  peer.messages.deleteForEveryone(messageId);

  expect(await app.findByText('This message was deleted')).toBeOnTheScreen();
});
