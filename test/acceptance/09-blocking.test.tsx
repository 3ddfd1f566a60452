import { renderConnectedApps } from '../helpers/render-app';

test('a blocked person is absent from Nearby, and their invite yields nothing', async () => {
  const { network, deniz, elif, chatId } = await renderConnectedApps();
  await deniz.openScreen('ChatInfo', { chatId });
  await deniz.press('Block Elif');
  await deniz.press('Block');
  await deniz.openScreen('Nearby');
  await elif.openScreen('Nearby');
  await network.settleTraffic();

  await elif.press(/^Connect to Deniz/);

  expect(await elif.findByText('Invite declined')).toBeOnTheScreen();
  expect(deniz.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  expect(deniz.queryByText(/Elif/)).toBeNull();
});
