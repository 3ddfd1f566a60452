import { FlashList } from '@shopify/flash-list';
import { fireEvent } from '@testing-library/react-native';

import { pressAndroidBack, testOnAndroid } from '../helpers/press-android-back';
import { renderAppWithPeer } from '../helpers/render-app';

async function renderWithMessages(texts: string[]) {
  const { network, app, peer, chatId } = await renderAppWithPeer();
  for (const text of texts) app.messages.sendText(chatId, text);
  await network.settleTraffic();
  return { network, app, peer, chatId };
}

test('finds a name whatever its case and diacritics', async () => {
  const { network, app, peer } = await renderAppWithPeer();
  peer.identity.setDisplayName('İpek');
  await network.settleTraffic();

  await app.enterText('Search', 'ipek');

  expect(app.getByText('CHATS')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: /^İpek/ })).toBeOnTheScreen();
});

test('finds message text, and marks the match as it was written', async () => {
  const { app } = await renderWithMessages(['Çadırda IŞIK yok', 'Geliyorum']);

  await app.enterText('Search', 'isik');

  expect(await app.findByText('IŞIK')).toBeOnTheScreen();
});

test('finds nothing in a locked chat, and says why', async () => {
  const { app, chatId } = await renderWithMessages(['secret message']);
  app.chats.setLocked(chatId, true);

  await app.enterText('Search', 'secret');

  expect(await app.findByText('No results')).toBeOnTheScreen();
  expect(app.getByText('Messages in locked chats aren’t searched.')).toBeOnTheScreen();
});

test('removes a result that its sender deletes for everyone', async () => {
  const { app, peer, chatId } = await renderAppWithPeer();
  const messageId = peer.messages.sendText(chatId, 'north gate');
  await app.enterText('Search', 'gate');
  await app.findByText('north gate');

  peer.messages.deleteForEveryone(messageId);

  expect(await app.findByText('No results')).toBeOnTheScreen();
});

test('loads older results at the end of the list', async () => {
  const { network, app } = await renderWithMessages(
    Array.from({ length: 60 }, (_, index) => `note ${index}`),
  );
  const getLastResultText = () => app.UNSAFE_getByType(FlashList).props.data.at(-1).message.text;
  await app.enterText('Search', 'note');
  expect(getLastResultText()).toBe('note 10');

  fireEvent(app.getByText('MESSAGES'), 'endReached');
  await network.settleTraffic();

  expect(getLastResultText()).toBe('note 0');
});

test('opens the chat at an old message', async () => {
  const { app } = await renderWithMessages(['north gate', ...Array<string>(200).fill('filler')]);
  await app.enterText('Search', 'gate');

  await app.press(/north gate/);

  expect(app.queryByLabelText('Search')).toBeNull();
  expect(await app.findByText(/north gate/)).toBeOnTheScreen();
});

testOnAndroid('Back leaves search', async () => {
  const { app } = await renderAppWithPeer();
  await app.enterText('Search', 'gate');

  pressAndroidBack();

  expect(await app.findByRole('button', { name: /^Elif/ })).toBeOnTheScreen();
  expect(app.getByLabelText('Search')).toHaveDisplayValue('');
});

testOnAndroid('Back returns from a result to the results', async () => {
  const { app } = await renderWithMessages(['north gate']);
  await app.enterText('Search', 'gate');
  await app.press(/north gate/);

  pressAndroidBack();

  expect(await app.findByLabelText('Search')).toHaveDisplayValue('gate');
});
