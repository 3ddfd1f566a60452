import { INVITE_TIMEOUT_MS } from '@/transport/constants';

import { setCrowdSize } from '../../dev/network/crowd';
import { declineInvites } from '../connections/helpers/phone-state';
import { renderAppWithPeer, renderOnboardedApp } from '../helpers/render-app';

const PLATFORM_TIP = 'iPhones find iPhones, and Android phones find Android phones.';

async function renderSentInvite() {
  const { network, app } = await renderOnboardedApp();
  const invitee = await network.addPhone('Jonas');
  await app.press('New chat');
  await app.press(/^Invite Jonas/);
  await network.settleTraffic();
  return { network, app, invitee };
}

test('shows the help after 10 s without a peer', async () => {
  const { network, app } = await renderOnboardedApp();
  await app.press('New chat');

  await network.advanceTime(9_000);
  expect(app.queryByText(PLATFORM_TIP)).toBeNull();
  await network.advanceTime(1_000);
  expect(app.getByText(PLATFORM_TIP)).toBeOnTheScreen();
});

test('shows the help on request', async () => {
  const { app } = await renderAppWithPeer();
  await app.press('New chat');

  await app.press('Can’t see someone?');

  expect(app.getByText(PLATFORM_TIP)).toBeOnTheScreen();
});

test('offers a new invite after a decline', async () => {
  const { app, invitee } = await renderSentInvite();

  declineInvites(invitee);

  expect(await app.findByRole('button', { name: /^Invite Jonas.*Invite declined$/ })).toBeOnTheScreen();
});

test('waits for an answer until the invite expires', async () => {
  const { network, app } = await renderSentInvite();
  expect(app.getByText('Waiting for an answer')).toBeOnTheScreen();

  await network.advanceTime(INVITE_TIMEOUT_MS);

  expect(app.getByText('No answer')).toBeOnTheScreen();
});

test('opens the chat with a known person who is out of range', async () => {
  const { network, app, peer } = await renderAppWithPeer();
  await network.setInRange(peer, false);
  await app.press('New chat');

  await app.press(/^Elif.*Last nearby/);

  expect(await app.findByText('Out of range — messages will queue')).toBeOnTheScreen();
});

describe('with 100 peers', () => {
  async function renderCrowd() {
    const { network, app } = await renderOnboardedApp();
    setCrowdSize(network.hub, 100);
    await app.press('100 people nearby');
    return app;
  }

  test('renders only the first rows', async () => {
    const app = await renderCrowd();

    expect((await app.findAllByText('Available')).length).toBeLessThan(30);
  });

  test('finds a person by name', async () => {
    const app = await renderCrowd();

    await app.enterText('Search', 'yusuf arslan');

    expect(app.getByRole('button', { name: /^Invite/ })).toHaveAccessibleName(/^Invite Yusuf Arslan/);
  });

  test('says that no name matches', async () => {
    const app = await renderCrowd();

    await app.enterText('Search', 'Zeynep');

    expect(app.getByText('Nobody found')).toBeOnTheScreen();
  });
});
