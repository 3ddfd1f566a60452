import { createConnectedGroup } from '../groups/group-network';
import { renderChatWithMessage, selectMenuItem } from '../helpers/menu-steps';
import { createAppNetwork, renderApp, type RenderedApp } from '../helpers/render-app';
import { ScriptedPeer } from '../helpers/scripted-peer';

/** Shows the info of Deniz's group message, which Elif has received and which is queued for Mert. */
async function renderGroupMessageInfo() {
  const group = await createConnectedGroup();
  const { network, deniz, mert, chatId } = group;
  await network.setInRange(mert, false);
  const app = await renderApp(network, deniz);
  const messageId = app.messages.sendText(chatId, 'Fire’s lit');
  await network.settleTraffic();
  await app.openScreen('MessageInfo', { chatId, messageId });
  return { ...group, app };
}

async function renderRejectedMessage() {
  const network = await createAppNetwork();
  const phone = await network.addPhone('Deniz');
  const peer = new ScriptedPeer(network, 'Jonas');
  const chatId = await peer.connectPhone(phone);
  const messageId = phone.messages.sendText(chatId, 'Fire’s lit');
  await network.settleTraffic();
  await peer.sendAcknowledgement(phone, { status: 'rejected', envelopeIds: [messageId] });
  const app = await renderApp(network, phone);
  await app.openScreen('Chat', { chatId });
  return { app };
}

function listHeadings(app: RenderedApp) {
  return app.getAllByRole('heading').map((heading) => heading.props.children);
}

test('groups the recipients by status', async () => {
  const { app } = await renderGroupMessageInfo();

  expect(listHeadings(app)).toEqual(['Message info', 'DELIVERED', 'QUEUED', 'DETAILS']);
});

test('adds the read time when a recipient reads the message', async () => {
  const { app, elif, chatId } = await renderGroupMessageInfo();

  elif.messages.markRead(chatId);

  expect(await app.findByText(/^Delivered \d+:\d+.* Read \d+:\d+/)).toBeOnTheScreen();
});

test('says since when a queued recipient has been out of range', async () => {
  const { app } = await renderGroupMessageInfo();

  expect(app.getByText(/^Out of range since \d+:\d+/)).toBeOnTheScreen();
});

test('says that a message to a blocked member waits for unblocking', async () => {
  const { app, mert } = await renderGroupMessageInfo();

  app.contacts.setBlocked(mert, true);

  expect(await app.findByText('Blocked. It sends after you unblock them.')).toBeOnTheScreen();
});

test('lists a removed member as no longer waiting', async () => {
  const { app, mert, chatId } = await renderGroupMessageInfo();

  app.groups.removeMember(chatId, mert.installId);

  expect(await app.findByText('Didn’t receive it')).toBeOnTheScreen();
  expect(listHeadings(app)).toEqual(['Message info', 'DELIVERED', 'NO LONGER IN THE GROUP', 'DETAILS']);
});

test('shows the recipient for whom the message failed', async () => {
  const { app } = await renderRejectedMessage();

  await selectMenuItem(app, /Fire’s lit/, 'Info');

  expect(app.getByText('Couldn’t be delivered')).toBeOnTheScreen();
});

test('shows a failed message as sent after Retry in the menu', async () => {
  const { app } = await renderRejectedMessage();

  await selectMenuItem(app, /Fire’s lit/, 'Retry');
  await selectMenuItem(app, /Fire’s lit/, 'Info');

  expect(listHeadings(app)).toContain('SENT');
});

test('shows the sender and the arrival time of an incoming message', async () => {
  const { app } = await renderChatWithMessage('peer');

  await selectMenuItem(app, /torch/, 'Info');

  expect(app.getByText('Elif')).toBeOnTheScreen();
  expect(app.getByLabelText(/^Received, Today \d+:\d+/)).toBeOnTheScreen();
});
