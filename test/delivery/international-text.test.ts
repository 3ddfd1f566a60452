import * as limits from '@/protocol/limits';
import { countUtf8Bytes } from '@/utils/text';

import { createConnectedPair, listMessageTexts, matchErrorCode } from '../helpers/test-network';

/** Returns the longest repetition of `grapheme` within both limits. */
function repeatToLimit(grapheme: string, maxLength: number, maxBytes: number) {
  return grapheme.repeat(Math.min(maxLength, Math.floor(maxBytes / countUtf8Bytes(grapheme))));
}

describe.each([
  ['Turkish', 'İ'],
  ['Arabic', 'بِّ'],
  ['an emoji sequence', '👩🏽‍👩🏻‍👧🏿‍👦🏼'],
  ['combining marks', 'e\u0301\u0323\u0308'],
])('in %s', (_name, grapheme) => {
  // The byte limit of a text includes the two quotes of its JSON form.
  const text = repeatToLimit(grapheme, limits.MAX_MESSAGE_TEXT_LENGTH, limits.MAX_MESSAGE_TEXT_BYTES - 2);
  const name = repeatToLimit(grapheme, limits.MAX_DISPLAY_NAME_LENGTH, limits.MAX_DISPLAY_NAME_BYTES);

  test('delivers the longest text as a reply and as an edit', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    const messageId = sender.messages.sendText(chatId, 'original');

    sender.messages.sendText(chatId, text, messageId);
    sender.messages.editMessage(messageId, text);
    await network.settleTraffic();

    expect(listMessageTexts(recipient, chatId)).toEqual([text, text]);
    expect(() => sender.messages.sendText(chatId, text + grapheme)).toThrow(matchErrorCode('textTooLong'));
  });

  test('delivers the longest display name', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();

    sender.identity.setDisplayName(name);
    await network.settleTraffic();

    expect(recipient.chats.getChat(chatId).name).toBe(name);
    expect(() => sender.identity.setDisplayName(name + grapheme)).toThrow(matchErrorCode('textTooLong'));
  });

  test('delivers the largest poll', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    const question = repeatToLimit(grapheme, limits.MAX_POLL_QUESTION_LENGTH, limits.MAX_POLL_QUESTION_BYTES);
    const label = repeatToLimit(grapheme, limits.MAX_POLL_OPTION_LENGTH, limits.MAX_POLL_OPTION_BYTES);
    const options = Array.from({ length: limits.MAX_POLL_OPTIONS }, () => label);

    const messageId = sender.messages.sendPoll(chatId, { question, options, multi: true });
    await network.settleTraffic();

    expect(recipient.history.getMessage(messageId).poll).toMatchObject({
      question,
      options: options.map(() => ({ label })),
    });
  });
});

test('delivers SQL, JSON and control characters as text', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  const texts = ["'); DROP TABLE messages; --", '{"a":["\\n"]}', 'null', '007', 'a\n\tb\u0001\u2028c'];

  for (const text of texts) sender.messages.sendText(chatId, text);
  await network.settleTraffic();

  expect(listMessageTexts(recipient, chatId)).toEqual(texts);
});

test('gives a new display name to a contact who was out of range', async () => {
  const { network, sender, recipient } = await createConnectedPair();
  await network.setInRange(recipient, false);
  sender.identity.setDisplayName('Deniz Yılmaz');

  await network.setInRange(recipient, true);

  expect(recipient.contacts.listContacts()).toMatchObject([
    { installId: sender.installId, displayName: 'Deniz Yılmaz' },
  ]);
});
