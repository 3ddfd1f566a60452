import { findBubble, sendText } from '../helpers/chat-steps';
import { createAppNetwork, renderApp } from '../helpers/render-app';

test('after an accepted invite, "hi" arrives and its tick turns to read', async () => {
  const network = await createAppNetwork();
  const deniz = await renderApp(network, await network.addPhone('Deniz'));
  const elif = await renderApp(network, await network.addPhone('Elif'));
  await deniz.openScreen('Nearby');
  await deniz.press(/^Invite Elif/);
  await elif.press('Accept');

  await sendText(deniz, 'hi');

  expect(await findBubble(elif, /^Deniz, hi,/)).toBeOnTheScreen();
  expect(await findBubble(deniz, /^You, hi, .*, Read$/)).toBeOnTheScreen();
});
