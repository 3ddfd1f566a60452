import { fireEvent } from '@testing-library/react-native';

import { renderOpenChat } from '../helpers/chat-steps';
import { listMessages } from '../helpers/test-network';

const DUPLICATE_ERROR = 'This option is already in the poll';

async function renderComposer(...options: string[]) {
  const setup = await renderOpenChat();
  const { app } = setup;
  await app.press('Attach');
  await app.press('Poll');
  await app.enterText('Question', 'When do we set off?');
  for (const [index, option] of options.entries()) {
    if (index >= 2) await app.press('Add option');
    await app.enterText(`Option ${index + 1}`, option);
  }
  return setup;
}

async function renderIncomingPoll({ multi }: { multi: boolean }) {
  const setup = await renderOpenChat();
  const { peer, chatId, network } = setup;
  const messageId = peer.messages.sendPoll(chatId, {
    question: 'When?',
    options: ['Sunrise', 'Noon'],
    multi,
  });
  await network.settleTraffic();
  const optionIds = peer.history.getMessage(messageId)?.poll?.options.map((option) => option.id) ?? [];
  return { ...setup, messageId, optionIds };
}

test('the composer sends a multiple-choice poll without its blank option', async () => {
  const { app, peer, network, chatId } = await renderComposer('Sunrise', '', 'Noon');

  await app.press('Multiple choice', 'switch');
  await app.press('Send poll');
  await network.settleTraffic();

  expect(app.getByText('Choose one or more')).toBeOnTheScreen();
  expect(listMessages(peer, chatId)).toMatchObject([
    {
      poll: {
        question: 'When do we set off?',
        multi: true,
        options: [{ label: 'Sunrise' }, { label: 'Noon' }],
      },
    },
  ]);
});

test('sending one option says that a second is needed', async () => {
  const { app } = await renderComposer('Sunrise');

  await app.press('Send poll');

  expect(app.getByText('A poll needs at least 2 options')).toBeOnTheScreen();
});

test('a duplicate option prevents sending', async () => {
  const { app } = await renderComposer('Sunrise', 'sunrise');

  expect(app.getByText(DUPLICATE_ERROR)).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Send poll' })).toBeDisabled();
});

test('changing the first of two equal options clears the error of the second', async () => {
  const { app } = await renderComposer('Sunrise', 'Sunrise');

  await app.enterText('Option 1', 'Noon');

  expect(app.queryByText(DUPLICATE_ERROR)).toBeNull();
  expect(app.getByRole('button', { name: 'Send poll' })).toBeEnabled();
});

test('removing the first of two equal options clears the error of the second', async () => {
  const { app } = await renderComposer('Sunrise', 'Noon', 'Sunrise');

  await app.press('Remove option 1');

  expect(app.queryByText(DUPLICATE_ERROR)).toBeNull();
  expect(app.getByRole('button', { name: 'Send poll' })).toBeEnabled();
});

test('the return key in the last option adds another', async () => {
  const { app } = await renderComposer('Sunrise', 'Noon');

  fireEvent(app.getByLabelText('Option 2'), 'submitEditing');

  expect(await app.findByLabelText('Option 3')).toBeOnTheScreen();
});

test('the composer offers no eleventh option', async () => {
  const { app } = await renderComposer();

  for (let optionCount = 2; optionCount < 10; optionCount += 1) await app.press('Add option');

  expect(app.queryByRole('button', { name: 'Add option' })).toBeNull();
  expect(app.getByText('A poll can have up to 10 options.')).toBeOnTheScreen();
});

test('closing the composer asks before it discards the poll', async () => {
  const { app } = await renderComposer('Sunrise');

  await app.press('Close');
  await app.press('Keep editing');

  expect(app.getByLabelText('Option 1')).toHaveDisplayValue('Sunrise');
});

test('a failed send keeps the poll in the composer', async () => {
  const { app } = await renderComposer('Sunrise', 'Noon');
  app.device.disk.isFull = true;

  await app.press('Send poll');

  expect(await app.findByText(/storage is full/)).toBeOnTheScreen();
  expect(app.getByLabelText('Option 2')).toHaveDisplayValue('Noon');
});

test('a second choice moves the vote in a single-choice poll', async () => {
  const { app } = await renderIncomingPoll({ multi: false });

  await app.press(/^Sunrise/, 'radio');
  await app.press(/^Noon/, 'radio');

  expect(app.getByRole('radio', { checked: true })).toHaveAccessibleName('Noon, 1 vote');
});

test('a tap on the chosen option withdraws the vote', async () => {
  const { app } = await renderIncomingPoll({ multi: false });

  await app.press('Sunrise, 0 votes', 'radio');
  await app.press('Sunrise, 1 vote', 'radio');

  expect(app.getByText('No votes yet')).toBeOnTheScreen();
});

test('two taps before a render both count in a multiple-choice poll', async () => {
  const { app, peer, network, messageId, optionIds } = await renderIncomingPoll({ multi: true });

  for (const option of await app.findAllByRole('checkbox')) fireEvent.press(option);
  await network.settleTraffic();

  expect(peer.history.getMessage(messageId)?.poll?.votes).toMatchObject([{ optionIds }]);
});

test('the results show who voted for each option', async () => {
  const { app, peer, messageId, optionIds } = await renderIncomingPoll({ multi: false });
  peer.messages.setVote(messageId, optionIds.slice(1));

  await app.press('View 1 vote');

  expect(app.getByLabelText('When?')).toHaveTextContent(/Sunrise0 votesNoon1 vote.*Elif/);
});

test('a poll in a blocked chat takes no votes', async () => {
  const { app, peer } = await renderIncomingPoll({ multi: false });

  app.contacts.setBlocked(peer, true);

  expect(await app.findAllByRole('radio', { disabled: true })).toHaveLength(2);
});
