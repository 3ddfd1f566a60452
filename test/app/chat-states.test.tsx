import { Dimensions } from 'react-native';

import { getIdSuffix } from '@/utils/id-suffix';

import { createPickedPhoto } from '../helpers/attachments';
import { findBubble, renderOpenChat, sendText, waitForScroll } from '../helpers/chat-steps';
import { createAppNetwork, renderApp, renderOnboardedApp } from '../helpers/render-app';
import { ScriptedPeer } from '../helpers/scripted-peer';

const DAY_MS = 24 * 60 * 60_000;

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

// React Native's Jest preset has a font scale of 2.
beforeEach(() => setFontScale(1));

async function renderGroupChat(secondMemberName = 'Mert') {
  const network = await createAppNetwork();
  const admin = await network.addPhone('Deniz');
  const firstMember = await network.addPhone('Elif');
  const secondMember = await network.addPhone(secondMemberName);
  await network.connectPhones(admin, firstMember);
  await network.connectPhones(admin, secondMember);
  const memberIds = [firstMember.installId, secondMember.installId];
  const chatId = admin.groups.createGroup({ name: 'Lake camp', description: '' }, memberIds);
  const app = await renderApp(network, admin);
  await app.openScreen('Chat', { chatId });
  await network.settleTraffic();
  return { network, app, firstMember, secondMember, chatId };
}

async function renderScriptedChat() {
  const { network, app } = await renderOnboardedApp();
  const peer = new ScriptedPeer(network, 'Elif');
  const chatId = await peer.connectPhone(app);
  await app.openScreen('Chat', { chatId });
  return { network, app, peer, chatId };
}

describe('direct chat', () => {
  test('a chat without messages says so', async () => {
    const { app } = await renderOpenChat();

    expect(app.getByText('No messages yet')).toBeOnTheScreen();
  });

  test('the connection service has no open chat after the screen loses focus', async () => {
    const { app } = await renderOpenChat();
    const setOpenChat = jest.spyOn(app.connections, 'setOpenChat');

    await app.press('Back');

    expect(setOpenChat).toHaveBeenLastCalledWith(null);
  });

  test('Connect forms a session when automatic invites are off', async () => {
    const { network, app, peer } = await renderOpenChat();
    app.contacts.setAutoReconnect(peer.installId, false);
    peer.contacts.setAutoReconnect(app.installId, false);
    await network.setInRange(peer, false);
    await network.setInRange(peer, true);

    await app.press('Connect');
    await network.acceptInvites([peer]);

    expect(app.getByRole('button', { name: 'Elif, Connected' })).toBeOnTheScreen();
  });

  test('the queue banner says what a queued message needs', async () => {
    const { network, app, peer } = await renderOpenChat();
    await network.setInRange(peer, false);

    await sendText(app, 'hi');

    expect(
      app.getByText('1 message queued. It sends when you’re near Elif and you both have Earshot open.'),
    ).toBeOnTheScreen();
  });

  test('at a large text size the queue banner explains itself after a press', async () => {
    setFontScale(2);
    const { network, app, peer } = await renderOpenChat();
    await network.setInRange(peer, false);
    await sendText(app, 'hi');

    await app.press('1 message queued.');

    expect(app.getByText(/It sends when you’re near Elif/)).toBeOnTheScreen();
  });

  test('messages that wait for the link to a connected person show no queue banner', async () => {
    const { app, chatId } = await renderScriptedChat();

    // The peer acknowledges nothing, so the texts beyond the send window stay queued.
    for (let index = 0; index < 600; index++) app.messages.sendText(chatId, 'hi');
    await waitForScroll();

    expect(app.chats.getChat(chatId)?.queuedCount).toBeGreaterThan(0);
    expect(app.queryByText(/messages queued/)).toBeNull();
  });

  test('Retry sends a failed message again', async () => {
    const { network, app, peer, chatId } = await renderScriptedChat();
    const messageId = app.messages.sendText(chatId, 'hi');
    await network.settleTraffic();
    await peer.sendAcknowledgement(app, { status: 'rejected', envelopeIds: [messageId] });

    await app.press('Retry');

    expect(await findBubble(app, /^You, hi, .*, Sent$/)).toBeOnTheScreen();
  });

  test('Read more shows the whole text', async () => {
    const { app, peer, chatId } = await renderOpenChat();
    peer.messages.sendText(chatId, `${'word '.repeat(200)}end`);
    await findBubble(app, /word/);
    expect(app.queryByText(/word end$/)).toBeNull();

    await app.press('Read more');

    expect(app.getByText(/word end$/)).toBeOnTheScreen();
  });

  test('a denied permission is named as the cause', async () => {
    const { network, app } = await renderOpenChat();

    network.hub.setPermissionDenied(app.deviceId, true);

    expect(await app.findByRole('button', { name: /settings/i })).toBeOnTheScreen();
  });

  test('Unblock brings the composer back', async () => {
    const { network, app, peer } = await renderOpenChat();
    app.contacts.setBlocked(peer, true);
    await network.settleTraffic();
    expect(app.queryByLabelText('Message')).toBeNull();

    await app.press('Unblock');

    expect(await app.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('a quote of a photo shows its thumbnail', async () => {
    const { app, chatId } = await renderOpenChat();
    const [photoId] = await app.attachments.sendPhotos(chatId, [createPickedPhoto(app)]);

    app.messages.sendText(chatId, 'Tomorrow?', photoId);

    expect(await app.findByTestId('message-thumbnail')).toBeOnTheScreen();
  });

  test('a quote says when its original is not on the phone', async () => {
    const { app, chatId } = await renderOpenChat();
    const originalId = app.messages.sendText(chatId, 'Row E');
    app.messages.sendText(chatId, 'I meant F', originalId);

    app.messages.deleteForMe(originalId);

    expect(await app.findByText('The original message isn’t on this phone')).toBeOnTheScreen();
  });

  test('a message that arrives on a later day shows the day of sending', async () => {
    const { app, peer, chatId } = await renderOpenChat();
    peer.device.clock.offsetMs = -2 * DAY_MS;

    peer.messages.sendText(chatId, 'hi');

    expect(await findBubble(app, /^Elif, hi, (Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d/)).toBeOnTheScreen();
  });
});

describe('group chat', () => {
  test('the header counts the connected members', async () => {
    const { network, app, secondMember } = await renderGroupChat();

    await network.setInRange(secondMember, false);

    expect(app.getByText('1 of 2 people connected')).toBeOnTheScreen();
  });

  test('the queue banner names the member who is still waiting', async () => {
    const { network, app, secondMember } = await renderGroupChat();
    await network.setInRange(secondMember, false);

    await sendText(app, 'hi');

    expect(app.getByText(/^1 message queued\. Waiting for Mert to/)).toBeOnTheScreen();
  });

  test('a failed message offers no Retry once its recipients are removed', async () => {
    const { network, app, firstMember, secondMember, chatId } = await renderGroupChat();
    await network.setInRange(app, false);
    await sendText(app, 'hi');

    for (const { installId } of [firstMember, secondMember]) app.groups.removeMember(chatId, installId);

    expect(await app.findByText('Not sent')).toBeOnTheScreen();
    expect(app.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('a sender who shares a name has a suffix', async () => {
    const { app, secondMember, chatId } = await renderGroupChat('Elif');

    secondMember.messages.sendText(chatId, 'hi');

    expect(await app.findByText(getIdSuffix(secondMember.installId))).toBeOnTheScreen();
  });

  test('a chat opened over the group becomes the open chat of the connection service', async () => {
    const { app, firstMember } = await renderGroupChat();
    const setOpenChat = jest.spyOn(app.connections, 'setOpenChat');
    const directChatId = firstMember.chats.ensureDirectChat(app.installId);
    firstMember.messages.sendText(directChatId, 'Just between us');

    await app.press(/Just between us/);

    expect(setOpenChat).toHaveBeenLastCalledWith(directChatId);
  });

  test('after leaving, the reason replaces the composer', async () => {
    const { app, chatId } = await renderGroupChat();

    app.groups.leaveGroup(chatId);

    expect(await app.findByText(/because you left this group/)).toBeOnTheScreen();
    expect(app.queryByLabelText('Message')).toBeNull();
  });
});
