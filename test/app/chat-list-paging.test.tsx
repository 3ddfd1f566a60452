import { FlashList } from '@shopify/flash-list';
import { fireEvent } from '@testing-library/react-native';

import { insertLargeHistory } from '../../dev/scenarios/large-history';
import { renderAppWithPeer, type RenderedApp } from '../helpers/render-app';

/** The oldest of the 45 chats is with "Ada 44". */
async function renderManyChats() {
  const setup = await renderAppWithPeer();
  insertLargeHistory(setup.app, setup.peer, { chatCount: 45, messageCount: 1 });
  await setup.app.restart();
  await setup.network.settleTraffic();
  return setup;
}

function listLoadedChats(app: RenderedApp) {
  return app.UNSAFE_getByType(FlashList).props.data;
}

test('loads older chats at the end of the list', async () => {
  const { network, app } = await renderManyChats();
  expect(listLoadedChats(app)).toHaveLength(30);

  fireEvent(app.getByText('Elif'), 'endReached');
  await network.settleTraffic();

  expect(listLoadedChats(app)).toHaveLength(45);
});

test('search finds a chat that the list has not loaded', async () => {
  const { app } = await renderManyChats();

  await app.enterText('Search', 'ada 44');

  expect(await app.findByRole('button', { name: /^Ada 44/ })).toBeOnTheScreen();
});
