import { fireEvent } from '@testing-library/react-native';

import { getIdSuffix } from '@/utils/id-suffix';

import type { DeviceNetwork, SimulatedPhone } from '../../dev/network/device-network';
import { getPeerStatus, listInvites } from '../connections/helpers/phone-state';
import { renderApp, renderAppWithPeer, renderOnboardedApp } from '../helpers/render-app';

async function sendInvite(network: DeviceNetwork, inviter: SimulatedPhone, invitee: SimulatedPhone) {
  await network.settleTraffic();
  inviter.connections.invitePeer(invitee.installId);
  await network.settleTraffic();
}

async function addInviter(network: DeviceNetwork, displayName: string, invitee: SimulatedPhone) {
  const inviter = await network.addPhone(displayName);
  await sendInvite(network, inviter, invitee);
  return inviter;
}

test('Accept opens the chat', async () => {
  const { network, app } = await renderOnboardedApp();
  await addInviter(network, 'Jonas', app);

  await app.press('Accept');
  await network.settleTraffic();

  expect(app.getByText('Connected')).toBeOnTheScreen();
  expect(app.queryByText('Chats')).toBeNull();
});

test.each(['Decline', 'Dismiss'])('%s declines the invite', async (buttonName) => {
  const { network, app } = await renderOnboardedApp();
  const inviter = await addInviter(network, 'Jonas', app);

  await app.press(buttonName);
  await network.settleTraffic();

  expect(getPeerStatus(inviter, app)).toBe('declined');
  expect(app.getByText('No chats yet — find people nearby.')).toBeOnTheScreen();
});

test('Block can be undone', async () => {
  const { network, app } = await renderOnboardedApp();
  const { installId } = await addInviter(network, 'Jonas', app);

  await app.press('Block');
  expect(app.contacts.getContact(installId)?.blocked).toBe(true);
  await app.press('Jonas is blocked, Undo');
  expect(app.contacts.getContact(installId)?.blocked).toBe(false);
});

test('keeps the invite when the storage is full', async () => {
  const { network, app } = await renderOnboardedApp();
  await addInviter(network, 'Jonas', app);
  app.device.disk.isFull = true;

  await app.press('Accept');

  expect(await app.findByText(/storage is full/)).toBeOnTheScreen();
  expect(app.getByText('Jonas wants to chat')).toBeOnTheScreen();
});

test('says that an invite has expired', async () => {
  const { network, app } = await renderOnboardedApp();
  await addInviter(network, 'Jonas', app);

  await network.advanceTime(25_000);

  expect(await app.findByText('This invite has ended')).toBeOnTheScreen();
});

test('a double tap does not answer the next invite', async () => {
  const { network, app } = await renderOnboardedApp();
  await addInviter(network, 'Jonas', app);
  const secondInviter = await addInviter(network, 'Mert', app);

  await app.press('Accept');
  fireEvent.press(app.getByRole('button', { name: 'Accept' }));
  await network.settleTraffic();

  expect(app.getByText('Mert wants to chat')).toBeOnTheScreen();
  expect(getPeerStatus(secondInviter, app)).toBe('inviting');
});

test('shows that an invite was withdrawn before it shows the next', async () => {
  const { network, app } = await renderOnboardedApp();
  const firstInviter = await addInviter(network, 'Jonas', app);
  await addInviter(network, 'Mert', app);

  await network.setInRange(firstInviter, false);

  expect(app.getByText('This invite has ended')).toBeOnTheScreen();
  expect(await app.findByText('Mert wants to chat')).toBeOnTheScreen();
});

test('warns of a stranger with the name of a contact', async () => {
  const { network, app, peer } = await renderAppWithPeer();

  await addInviter(network, 'Elif', app);

  expect(
    app.getByText(new RegExp(`The Elif you know has the ID ${getIdSuffix(peer.installId)}`)),
  ).toBeOnTheScreen();
});

test('names the group of a fellow member, and opens no chat', async () => {
  const { network, app, peer: admin } = await renderAppWithPeer();
  const member = await network.addPhone('Mert');
  await network.connectPhones(admin, member);
  const apps = [app, await renderApp(network, member)];
  admin.groups.createGroup({ name: 'Lake camp', description: '' }, [app.installId, member.installId]);
  await network.settleTraffic();
  // Both members send an introduction, and the radio decides which one prompts.
  const [promptedApp = app] = apps.filter((phone) => listInvites(phone).length > 0);
  expect(promptedApp.getByText(/You’re both in “Lake camp”/)).toBeOnTheScreen();
  for (const phone of apps) expect(phone.queryByText('This invite has ended')).toBeNull();

  await promptedApp.press('Accept');
  await network.settleTraffic();

  for (const phone of apps) expect(phone.getByText('Chats')).toBeOnTheScreen();
});

test('returns to a chat that is already open instead of opening it twice', async () => {
  const { network, app, peer, chatId } = await renderAppWithPeer();
  await app.settings.updateSettings({ autoReconnect: false });
  await network.setInRange(peer, false);
  await network.setInRange(peer, true);
  await app.press(/^Elif/);
  await app.openScreen('ChatInfo', { chatId });
  await sendInvite(network, peer, app);

  await app.press('Accept');
  await app.press('Back');

  expect(await app.findByText('Chats')).toBeOnTheScreen();
});

test('keeps a form open, and offers the chat in a notice', async () => {
  const { network, app, chatId } = await renderAppWithPeer();
  await app.openScreen('NewPoll', { chatId });
  await app.enterText('Question', 'When do we leave?');
  await addInviter(network, 'Jonas', app);

  await app.press('Accept');

  expect(await app.findByDisplayValue('When do we leave?')).toBeOnTheScreen();
  expect(await app.findByRole('button', { name: /Jonas, Open chat$/ })).toBeOnTheScreen();
});

test('keeps the input of a sheet beneath the invite', async () => {
  const { network, app } = await renderOnboardedApp();
  await app.press('Settings');
  await app.press(/Change your name/);
  await app.enterText('Your name', 'Deniz K');
  await addInviter(network, 'Jonas', app);

  await app.press('Accept');
  await network.settleTraffic();

  expect(app.getByDisplayValue('Deniz K')).toBeOnTheScreen();
});
