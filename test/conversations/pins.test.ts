import type { SimulatedPhone } from '../../dev/network/device-network';
import { createConnectedPair } from '../helpers/test-network';

/** Returns a pair that shares the messages a to e. Its functions identify a message by its text. */
async function createPinBoard() {
  const pair = await createConnectedPair();
  const { network, sender, chatId } = pair;
  const messageIds = new Map([...'abcde'].map((text) => [text, sender.messages.sendText(chatId, text)]));
  await network.settleTraffic();
  return {
    ...pair,
    pinMessages(phone: SimulatedPhone, ...texts: string[]) {
      for (const text of texts) phone.messages.setPinned(messageIds.get(text), true);
    },
    unpinMessage(phone: SimulatedPhone, text: string) {
      phone.messages.setPinned(messageIds.get(text), false);
    },
    /** Returns the pinned texts of each phone, newest first, as one string. */
    listPins: () =>
      network.phones.map(({ history }) =>
        history
          .listPinnedMessages(chatId)
          .map(({ previewText }) => previewText)
          .join(''),
      ),
  };
}

test('lists pins newest first on both phones', async () => {
  const { network, recipient, pinMessages, listPins } = await createPinBoard();

  pinMessages(recipient, 'c', 'a');
  await network.settleTraffic();

  expect(listPins()).toEqual(['ac', 'ac']);
});

test('replaces the oldest pin with a fourth', async () => {
  const { network, sender, pinMessages, listPins } = await createPinBoard();

  pinMessages(sender, 'a', 'b', 'c', 'd');
  await network.settleTraffic();

  expect(listPins()).toEqual(['dcb', 'dcb']);
});

test('does not restore a replaced pin after an unpin', async () => {
  const { network, sender, pinMessages, unpinMessage, listPins } = await createPinBoard();
  pinMessages(sender, 'a', 'b', 'c', 'd');

  unpinMessage(sender, 'd');
  await network.settleTraffic();

  expect(listPins()).toEqual(['cb', 'cb']);
});

test('lets a phone whose clock is a year behind unpin', async () => {
  const { network, sender, recipient, pinMessages, unpinMessage, listPins } = await createPinBoard();
  recipient.device.clock.offsetMs = -365 * 24 * 60 * 60 * 1000;
  pinMessages(sender, 'a');
  await network.settleTraffic();

  unpinMessage(recipient, 'a');
  await network.settleTraffic();

  expect(listPins()).toEqual(['', '']);
});

describe('after acting apart', () => {
  async function createFourConcurrentPins() {
    const board = await createPinBoard();
    const { network, sender, recipient, pinMessages } = board;
    await network.setInRange(recipient, false);
    pinMessages(sender, 'a', 'b');
    await network.settleTraffic();
    pinMessages(recipient, 'c', 'd');
    await network.setInRange(recipient, true);
    return board;
  }

  test('both phones show the three newest pins', async () => {
    const { listPins } = await createFourConcurrentPins();

    expect(listPins()).toEqual(['dcb', 'dcb']);
  });

  test('an unpin does not reveal the fourth pin', async () => {
    const { network, sender, unpinMessage, listPins } = await createFourConcurrentPins();

    unpinMessage(sender, 'c');
    await network.settleTraffic();

    expect(listPins()).toEqual(['db', 'db']);
  });

  test('both phones agree on a simultaneous pin and unpin', async () => {
    const { network, sender, recipient, pinMessages, unpinMessage, listPins } = await createPinBoard();
    await network.setInRange(recipient, false);
    pinMessages(sender, 'a');
    unpinMessage(recipient, 'a');

    await network.setInRange(recipient, true);

    const [senderPins, recipientPins] = listPins();
    expect(senderPins).toBe(recipientPins);
  });
});
