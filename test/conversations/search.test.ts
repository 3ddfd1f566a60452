import type { SimulatedPhone } from '../../dev/network/device-network';
import { createPickedPhoto, sendTestFile } from '../helpers/attachments';
import { createConnectedPair, createDeliveredMessage } from '../helpers/test-network';

const TEXTS = [
  'İpek geldi',
  'IŞIK yok',
  'Café at noon',
  '100% sure',
  'snake_case',
  "it's late",
  'say "hi"',
  'C:\\maps',
  'مَرْحَبًا',
];

async function searchTexts(phone: SimulatedPhone, query: string, limit?: number) {
  return (await phone.search.searchMessages(query, limit)).map(({ text }) => text);
}

test.each([
  ['ipek', ['İpek geldi']],
  ['isik', ['IŞIK yok']],
  ['ışık', ['IŞIK yok']],
  ['NOON cafe', ['Café at noon']],
  ['مرحبا', ['مَرْحَبًا']],
  ['%', ['100% sure']],
  ['_', ['snake_case']],
  ["'", ["it's late"]],
  ['"', ['say "hi"']],
  ['\\', ['C:\\maps']],
  ['ipek yok', []],
  [' ', []],
])('the query %j finds %j', async (query, expectedTexts) => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  for (const text of TEXTS) sender.messages.sendText(chatId, text);
  await network.settleTraffic();

  expect(await searchTexts(recipient, query)).toEqual(expectedTexts);
});

test('returns the newest matches up to the limit', async () => {
  const { sender, chatId } = await createConnectedPair();
  for (const text of ['tent 1', 'tent 2', 'tent 3']) sender.messages.sendText(chatId, text);

  expect(await searchTexts(sender, 'tent', 2)).toEqual(['tent 3', 'tent 2']);
});

test('finds captions, file names and poll options', async () => {
  const { sender, chatId } = await createConnectedPair();
  await sender.attachments.sendPhotos(chatId, [createPickedPhoto(sender)], { caption: 'On the ridge' });
  await sendTestFile(sender, chatId, { name: 'ridge.gpx' });
  sender.messages.sendPoll(chatId, { question: 'Where?', options: ['Lake', 'Ridge'], multi: false });

  const results = await sender.search.searchMessages('ridge');

  expect(results.map(({ kind }) => kind)).toEqual(['poll', 'file', 'photo']);
});

test('finds an edited message by its new text only', async () => {
  const { network, sender, recipient, messageId } = await createDeliveredMessage('lake');

  sender.messages.editMessage(messageId, 'ridge');
  await network.settleTraffic();

  expect(await searchTexts(recipient, 'lake')).toEqual([]);
  expect(await searchTexts(recipient, 'ridge')).toEqual(['ridge']);
});

test('skips a chat for as long as it is locked', async () => {
  const { sender, chatId } = await createDeliveredMessage('lake');

  sender.chats.setLocked(chatId, true);
  expect(await searchTexts(sender, 'lake')).toEqual([]);

  sender.chats.setLocked(chatId, false);
  expect(await searchTexts(sender, 'lake')).toEqual(['lake']);
});

test('accepts a pasted query of 2,000 words', async () => {
  const text = Array.from({ length: 2_000 }, (_, index) => index).join(' ');
  const { sender } = await createDeliveredMessage(text);

  expect(await searchTexts(sender, text)).toEqual([text]);
});
