import { MAX_GROUP_MEMBERS, MAX_GROUP_NAME_LENGTH } from '@/protocol/limits';
import { DECLINE_COOLDOWN_MS } from '@/services/connections/constants';
import { INVITE_TIMEOUT_MS } from '@/transport/constants';

import type { SimulatedPhone } from '../../dev/network/device-network';
import { declineInvites } from '../connections/helpers/phone-state';
import { renderAppWithPeer, type RenderedApp, renderOnboardedApp } from '../helpers/render-app';

function listGroups(phone: SimulatedPhone) {
  return phone.chats.listChats().filter((chat) => chat.type === 'group');
}

async function continueWithElif(app: RenderedApp) {
  await app.press(/^Elif/, 'checkbox');
  await app.press('Next');
}

async function renderGroupForm() {
  const setup = await renderAppWithPeer();
  await setup.app.press('New group');
  await continueWithElif(setup.app);
  return setup;
}

/** Jonas, a stranger, has not yet answered the invite from the picker. */
async function renderPendingInvite() {
  const setup = await renderAppWithPeer();
  const jonas = await setup.network.addPhone('Jonas');
  await setup.app.press('New group');
  await setup.app.press(/^Invite Jonas/);
  await setup.network.settleTraffic();
  return { ...setup, jonas };
}

describe('choosing people', () => {
  test('explains that there is nobody to choose', async () => {
    const { app } = await renderOnboardedApp();

    await app.press('New group');

    expect(app.getByText('Nobody to add yet')).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('keeps a selected person whom the search hides', async () => {
    const { app } = await renderAppWithPeer();
    await app.press('New group');
    await app.press(/^Elif/, 'checkbox');

    await app.enterText('Search', 'Mert');

    expect(app.getByText('Nobody found')).toBeOnTheScreen();
    expect(app.getByText(`1 of ${MAX_GROUP_MEMBERS - 1} selected`)).toBeOnTheScreen();
  });

  test('selects a stranger only once they accept', async () => {
    const { network, app, jonas } = await renderPendingInvite();
    expect(app.getByRole('button', { name: 'Next' })).toBeDisabled();

    await network.acceptInvites([jonas]);

    expect(app.getByRole('checkbox', { name: /^Jonas/ })).toBeChecked();
  });

  test('shows that a stranger declined', async () => {
    const { app, jonas } = await renderPendingInvite();

    declineInvites(jonas);

    expect(await app.findByText('Invite declined')).toBeOnTheScreen();
  });

  test('shows that a stranger did not answer', async () => {
    const { network, app } = await renderPendingInvite();

    await network.advanceTime(INVITE_TIMEOUT_MS);

    expect(app.getByText('No answer')).toBeOnTheScreen();
  });

  test('does not select someone who declined and later sends their own invite', async () => {
    const { network, app, jonas } = await renderPendingInvite();
    declineInvites(jonas);

    await network.connectPhones(jonas, app);

    expect(await app.findByRole('checkbox', { name: /^Jonas/ })).not.toBeChecked();
  });

  test('selects someone who accepts a second invite', async () => {
    const { network, app, jonas } = await renderPendingInvite();
    declineInvites(jonas);
    await network.advanceTime(DECLINE_COOLDOWN_MS);

    await app.press(/^Invite Jonas/);
    await network.acceptInvites([jonas]);

    expect(app.getByRole('checkbox', { name: /^Jonas/ })).toBeChecked();
  });
});

describe('naming the group', () => {
  test('sends the new group to its members and opens its chat', async () => {
    const { network, app, peer } = await renderGroupForm();
    await app.enterText('Group name', ' Lake camp ');
    await app.enterText('Description', 'Two nights');

    await app.press('Create group');
    await network.settleTraffic();

    expect(app.getByText('You created the group')).toBeOnTheScreen();
    expect(listGroups(peer)).toMatchObject([{ name: 'Lake camp', description: 'Two nights' }]);
  });

  test('Back leads from the new chat to Chats', async () => {
    const { app } = await renderGroupForm();
    await app.enterText('Group name', 'Lake camp');
    await app.press('Create group');

    await app.press('Back');

    expect(app.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });

  test('includes a stranger who accepts while the form is open', async () => {
    const { network, app, jonas } = await renderPendingInvite();
    await continueWithElif(app);
    expect(app.getByText(/^Still waiting for Jonas/)).toBeOnTheScreen();
    await app.enterText('Group name', 'Lake camp');

    await network.acceptInvites([jonas]);
    await app.press('Create group');
    await network.settleTraffic();

    expect(listGroups(jonas)).toMatchObject([{ name: 'Lake camp' }]);
  });

  test.each([
    ['blank', '   ', 'Give the group a name'],
    ['too long', 'a'.repeat(MAX_GROUP_NAME_LENGTH + 1), 'This is too long. Make it shorter.'],
  ])('refuses a name that is %s', async (_, name, expectedError) => {
    const { app } = await renderGroupForm();
    await app.enterText('Group name', name);

    await app.press('Create group');

    expect(app.getByText(expectedError)).toBeOnTheScreen();
    expect(listGroups(app)).toEqual([]);
  });

  test('keeps the input when storage is full', async () => {
    const { app } = await renderGroupForm();
    await app.enterText('Group name', 'Lake camp');
    app.device.disk.isFull = true;

    await app.press('Create group');

    expect(await app.findByText(/storage is full/)).toBeOnTheScreen();
    expect(app.getByLabelText('Group name')).toHaveDisplayValue('Lake camp');
  });

  test('asks before discarding a typed name', async () => {
    const { app } = await renderGroupForm();
    await app.enterText('Group name', 'Lake camp');

    await app.press('Back');

    expect(app.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
