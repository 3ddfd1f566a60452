import { within } from '@testing-library/react-native';

import { findBubble, sendText, swipeMessage } from '../helpers/chat-steps';
import { renderConnectedApps } from '../helpers/render-app';

test('a right swipe quotes the message in the composer, and the reply quotes it on the other phone', async () => {
  const { network, deniz, elif, chatId } = await renderConnectedApps();
  await deniz.openScreen('Chat', { chatId });
  const messageId = elif.messages.sendText(chatId, 'Did you find the tent?');
  await network.settleTraffic();

  await swipeMessage(messageId, 100);
  expect(deniz.getByText('Replying to Elif')).toBeOnTheScreen();
  expect(deniz.getAllByText('Did you find the tent?')).toHaveLength(2);
  await sendText(deniz, 'Row F');

  await elif.openScreen('Chat', { chatId });
  const reply = await findBubble(elif, /Row F/);
  expect(within(reply).getByText('Did you find the tent?')).toBeOnTheScreen();
});
