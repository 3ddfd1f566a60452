import { createConnectedGroup } from '../groups/group-network';
import { findBubble, sendText } from '../helpers/chat-steps';
import { renderGroupChat } from '../helpers/group-steps';
import { listMessageTexts } from '../helpers/test-network';

test('a removed member cannot write, and a new message reaches only the remaining member', async () => {
  const { network, chatId, ...phones } = await createConnectedGroup();
  const deniz = await renderGroupChat(network, phones.deniz);
  const elif = await renderGroupChat(network, phones.elif);
  const mert = await renderGroupChat(network, phones.mert);
  expect(mert.getByLabelText('Message')).toBeOnTheScreen();

  await deniz.press('Group info');
  await deniz.press(/^Mert/);
  await deniz.press('Remove from group');
  await deniz.press('Remove');
  await deniz.press('Back');
  await sendText(deniz, 'Just us now');
  await network.settleTraffic();

  expect(await findBubble(elif, /Just us now/)).toBeOnTheScreen();
  expect(mert.getByText(/you were removed from this group/)).toBeOnTheScreen();
  expect(mert.queryByLabelText('Message')).toBeNull();
  expect(listMessageTexts(mert, chatId)).toEqual([]);
});
