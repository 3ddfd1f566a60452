import { fireEvent } from '@testing-library/react-native';

import { findBubble, sendText } from '../helpers/chat-steps';
import { renderConnectedApps } from '../helpers/render-app';

test('Delete for everyone shows "Message deleted" on both phones', async () => {
  const { deniz, elif } = await renderConnectedApps();
  await deniz.press(/^Elif/);
  await elif.press(/^Deniz/);
  await sendText(deniz, 'Wrong chat');
  await findBubble(elif, /Wrong chat/);

  fireEvent(await findBubble(deniz, /Wrong chat/), 'longPress');
  await deniz.press('Delete for everyone');
  await deniz.findByText('Delete for everyone?');
  await deniz.press('Delete for everyone');

  for (const app of [deniz, elif]) {
    expect(await app.findByText('Message deleted')).toBeOnTheScreen();
    expect(app.queryByText('Wrong chat')).toBeNull();
  }
});
