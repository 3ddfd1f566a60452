import { screen } from '@testing-library/react-native';

import { MessageBubble } from '@/components/chat/MessageBubble';
import { Composer } from '@/components/composer/Composer';

import { renderOpenChat, sendText } from '../helpers/chat-steps';
import type { RenderedApp } from '../helpers/render-app';

/** Returns a function that lists the elements rendered since, each of which has a new props object. */
function trackRenders(app: RenderedApp) {
  const listElements = () => screen.getByTestId(app.deviceId).findAll(() => true);
  const previousProps = new Set(listElements().map((element) => element.props));
  return () => listElements().filter((element) => !previousProps.has(element.props));
}

test('a receipt renders only the bubble that it concerns', async () => {
  const { network, app, peer } = await renderOpenChat(200);
  await network.setInRange(peer, false);
  await sendText(app, 'hi');
  await network.settleTraffic();
  const listRenderedElements = trackRenders(app);

  await network.setInRange(peer, true);

  const bubbles = listRenderedElements().filter((element) => element.type === MessageBubble);
  expect(bubbles.map((bubble) => bubble.props.message)).toMatchObject([{ text: 'hi', status: 'delivered' }]);
});

test('typing renders only the composer', async () => {
  const { network, app } = await renderOpenChat(200);
  await network.settleTraffic();
  const listRenderedElements = trackRenders(app);

  for (const text of ['h', 'hi']) await app.enterText('Message', text);
  await network.settleTraffic();

  const composerElements = app.UNSAFE_getByType(Composer).findAll(() => true);
  const renderedElements = listRenderedElements();
  expect(renderedElements.length).toBeGreaterThan(0);
  expect(renderedElements.filter((element) => !composerElements.includes(element)).length).toBe(0);
});
