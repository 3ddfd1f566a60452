import type { DeviceNetwork, SimulatedPhone } from '../network/device-network';
import { createTrailMap } from '../samples/documents';
import { Timeline } from './timeline';

type People = Record<'deniz' | 'elif' | 'mert' | 'selin' | 'flightAlex' | 'ferryAlex', SimulatedPhone>;

const TRAIL_MAP_BYTES = 184 * 1024;

/** Gives `deniz` chats of every kind. The people added here have no phone in the preview. */
export async function createSampleChats(
  network: DeviceNetwork,
  deniz: SimulatedPhone,
  elif: SimulatedPhone,
): Promise<void> {
  const people = {
    deniz,
    elif,
    mert: await network.addPhone('Mert'),
    selin: await network.addPhone('Selin'),
    flightAlex: await network.addPhone('Alex'),
    ferryAlex: await network.addPhone('Alex'),
  };
  const timeline = new Timeline(network);
  await addTravelChats(timeline, people);
  const groupId = await addGroup(timeline, people);
  await addYesterdayMessages(timeline, people);
  await addLockedChat(timeline, people);
  await addRecentGroupMessages(timeline, people, groupId);
  await addQueuedMessages(timeline, people, groupId);
  await addRecentDirectMessages(timeline, people);
}

async function addTravelChats(timeline: Timeline, { deniz, flightAlex, ferryAlex }: People): Promise<void> {
  timeline.setPastDay(7, 11, 20);
  const flightChatId = await timeline.network.connectPhones(flightAlex, deniz);
  await timeline.sendText(flightAlex, flightChatId, 'Is that your tent in the overhead bin?');
  await timeline.sendText(deniz, flightChatId, 'Guilty. We’re camping at the lake next week');
  timeline.setPastDay(7, 11, 26);
  await timeline.sendText(flightAlex, flightChatId, 'I have a map you can keep. Where are you sitting?');
  await timeline.markRead(flightChatId, [deniz]);
  deniz.chats.saveDraft(flightChatId, { text: 'Seat 23C, come say hi', replyToId: null });
  await timeline.network.setInRange(flightAlex, false);

  timeline.setPastDay(3, 15, 42);
  const ferryChatId = await timeline.network.connectPhones(deniz, ferryAlex);
  await timeline.sendPhoto(ferryAlex, ferryChatId, 'waterfall.jpg', 'This is the one I told you about');
  await timeline.sendText(ferryAlex, ferryChatId, 'How do I get to your camp from the ferry?');
  timeline.setPastDay(3, 15, 47);
  await timeline.sendVoice(deniz, ferryChatId, 12_000);
  await timeline.markRead(ferryChatId, [ferryAlex]);
  await timeline.network.setInRange(ferryAlex, false);
}

async function addGroup(timeline: Timeline, { deniz, elif, mert, selin }: People): Promise<string> {
  const members = [deniz, elif, mert, selin];
  timeline.setPastDay(2, 9, 5);
  for (const [index, inviter] of members.entries()) {
    for (const invitee of members.slice(index + 1)) await timeline.network.connectPhones(inviter, invitee);
  }
  const groupId = deniz.groups.createGroup(
    { name: 'Lake camp', description: 'Three nights at the north shore. No signal past the car park.' },
    [elif.installId, mert.installId, selin.installId],
  );
  await timeline.sendText(deniz, groupId, 'No signal from here on, so let’s use this');
  await timeline.sendFile(deniz, groupId, createTrailMap(TRAIL_MAP_BYTES));
  timeline.setPastDay(2, 9, 12);
  const waterMessageId = await timeline.sendText(selin, groupId, 'Drinking water is behind the boathouse');
  elif.messages.setPinned(waterMessageId, true);
  await timeline.markRead(groupId, members);

  timeline.setPastDay(2, 21, 48);
  const photoId = await timeline.sendPhoto(elif, groupId, 'camp.jpg');
  for (const member of [deniz, mert]) member.messages.setReaction(photoId, '❤️');
  selin.messages.setReaction(photoId, '😮');
  await timeline.sendText(mert, groupId, '🔥🏕️');
  await timeline.markRead(groupId, members);
  return groupId;
}

async function addYesterdayMessages(timeline: Timeline, { deniz, elif, mert, selin }: People): Promise<void> {
  timeline.setPastDay(1, 13, 31);
  const elifSelinChatId = elif.chats.ensureDirectChat(selin.installId);
  await timeline.sendText(selin, elifSelinChatId, 'Göle giriyoruz, geliyor musun?');
  await timeline.sendText(elif, elifSelinChatId, 'Havlumu alıp geliyorum');
  await timeline.markRead(elifSelinChatId, [selin]);

  timeline.setPastDay(1, 19, 52);
  const denizElifChatId = deniz.chats.ensureDirectChat(elif.installId);
  await timeline.sendPhoto(deniz, denizElifChatId, 'festival.jpg', 'They’re setting up for tomorrow');
  deniz.messages.setPinned(await timeline.sendText(deniz, denizElifChatId, 'Our locker is number 214'), true);
  elif.messages.setPinned(
    await timeline.sendText(elif, denizElifChatId, 'Meet at the north gate at 19:00'),
    true,
  );
  await timeline.markRead(denizElifChatId, [deniz]);

  timeline.setPastDay(1, 22, 40);
  const elifMertChatId = elif.chats.ensureDirectChat(mert.installId);
  await timeline.sendText(elif, elifMertChatId, 'Have you got my power bank?');
  await timeline.sendText(mert, elifMertChatId, 'It’s in the blue bag');
  await timeline.markRead(elifMertChatId, [elif]);

  timeline.setPastDay(1, 23, 14);
  const denizMertChatId = deniz.chats.ensureDirectChat(mert.installId);
  await timeline.sendText(deniz, denizMertChatId, 'Good night, see you at the lake');
  await timeline.markRead(denizMertChatId, [mert]);
}

async function addLockedChat(timeline: Timeline, { deniz, selin }: People): Promise<void> {
  const chatId = deniz.chats.ensureDirectChat(selin.installId);
  timeline.setMinutesAgo(246);
  await timeline.sendText(deniz, chatId, 'Did you get the cake for Elif?');
  timeline.setMinutesAgo(244);
  await timeline.sendText(selin, chatId, 'It’s in the cool box. Not a word until midnight');
  await timeline.markRead(chatId, [deniz]);
  deniz.chats.setLocked(chatId, true);
}

async function addRecentGroupMessages(
  timeline: Timeline,
  { deniz, elif, mert, selin }: People,
  groupId: string,
): Promise<void> {
  timeline.setMinutesAgo(93);
  const photoId = await timeline.sendPhoto(mert, groupId, 'ridge.jpg', 'View from the ridge');
  timeline.setMinutesAgo(90);
  await timeline.sendText(deniz, groupId, 'We all have to go up there tomorrow', photoId);
  timeline.setMinutesAgo(82);
  await timeline.sendPoll(elif, groupId, 'When do we set off?', {
    Sunrise: [deniz, elif, selin],
    'After breakfast': [mert],
  });
  await timeline.markRead(groupId, [deniz, mert, selin]);
}

async function addQueuedMessages(
  timeline: Timeline,
  { deniz, elif, mert, selin }: People,
  groupId: string,
): Promise<void> {
  const chatId = deniz.chats.ensureDirectChat(mert.installId);
  timeline.setMinutesAgo(72);
  await timeline.sendText(mert, chatId, 'Going to look for food. Want anything?');
  timeline.setMinutesAgo(71);
  mert.messages.setReaction(await timeline.sendText(deniz, chatId, 'Anything with cheese'), '👍');
  await timeline.markRead(chatId, [mert]);
  await timeline.network.setInRange(mert, false);
  timeline.setMinutesAgo(53);
  await timeline.sendText(deniz, chatId, 'And a lemonade');
  timeline.setMinutesAgo(45);
  await timeline.sendText(deniz, chatId, 'We had to move');
  timeline.setMinutesAgo(44);
  await timeline.sendText(deniz, chatId, 'We’re by the main stage');

  timeline.setMinutesAgo(24);
  await timeline.sendText(selin, groupId, 'Sunrise it is');
  await timeline.sendText(selin, groupId, 'Who’s waking Mert?');
  timeline.setMinutesAgo(22);
  await timeline.sendText(elif, groupId, 'I’ll bring him coffee');
  await timeline.network.setInRange(selin, false);
}

async function addRecentDirectMessages(timeline: Timeline, { deniz, elif }: People): Promise<void> {
  const chatId = deniz.chats.ensureDirectChat(elif.installId);
  timeline.setMinutesAgo(12);
  await timeline.sendText(elif, chatId, 'No signal at all out here');
  const questionId = await timeline.sendText(elif, chatId, 'Did you find the tent?');
  timeline.setMinutesAgo(11);
  elif.messages.setReaction(
    await timeline.sendText(deniz, chatId, 'Yes! Row F, by the flag', questionId),
    '❤️',
  );
  timeline.setMinutesAgo(9);
  await timeline.sendVoice(elif, chatId, 24_000);
  timeline.setMinutesAgo(8);
  const editedMessageId = await timeline.sendText(deniz, chatId, 'Bringing water');
  deniz.messages.editMessage(editedMessageId, 'Bringing water and your jacket');
  timeline.setMinutesAgo(7);
  await timeline.sendText(deniz, chatId, 'Five minutes');
  await timeline.sendText(elif, chatId, 'You’re the best');
  await timeline.sendText(elif, chatId, 'Can you grab the torch too?');
}
