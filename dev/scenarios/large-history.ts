import { insertDirectChat, updateChatActivity } from '@/database/chat-repository';
import { upsertKnownContact } from '@/database/contact-repository';
import { insertReceivedEnvelope } from '@/database/envelope-repository';
import { insertMessage } from '@/database/message-repository';
import {
  markReceiptsDelivered,
  markReceiptsRead,
  markReceiptsSent,
  upsertQueuedReceipts,
} from '@/database/receipt-repository';
import { upsertSearchText } from '@/database/search-repository';
import { runTransaction } from '@/database/transaction';
import { createEnvelopeId, createRandomId, deriveDirectChatId } from '@/protocol/ids';
import type { Person } from '@/types/contact';
import { foldForSearch } from '@/utils/text';
import { getDatabase, type SimulatedPhone } from '../network/device-network';

const SHORT_CHAT_MESSAGE_COUNT = 4;
const MESSAGE_INTERVAL_MS = 2 * 60_000;
const CHAT_INTERVAL_MS = 437 * 60_000;

const FIRST_NAMES = [
  'Ada',
  'Burak',
  'Clara',
  'Çağla',
  'Emre',
  'Hana',
  'İpek',
  'Luca',
  'Noor',
  'Omar',
  'Zeynep',
];
const TEXTS = [
  'On my way',
  'Did you find the tent?',
  'The queue for coffee goes all the way round the boathouse, so start without me',
  'Işıklar açılınca sahnenin önünde buluşalım',
  'Sounds good 👍',
  'Bring a jacket, it gets cold by the water',
  'Where are you?',
];

type TextFactory = (messageNumber: number) => string;

interface HistoryOptions {
  chatCount?: number;
  messageCount?: number;
  createText?: TextFactory;
}

function createNumberedText(messageNumber: number): string {
  return `${TEXTS[messageNumber % TEXTS.length]} #${messageNumber}`;
}

/**
 * Fills `phone` with `chatCount` direct chats, of which the one with `peer` is the newest and has
 * `messageCount` read messages. By default a text ends with its number, as in "#42". Returns that chat's id.
 */
export function insertLargeHistory(
  phone: SimulatedPhone,
  peer: Person,
  { chatCount = 500, messageCount = 100_000, createText = createNumberedText }: HistoryOptions = {},
): string {
  const { clock, random } = phone.device;
  return runTransaction(getDatabase(phone), () => {
    for (let chatIndex = chatCount - 1; chatIndex > 0; chatIndex--) {
      const displayName = `${FIRST_NAMES[chatIndex % FIRST_NAMES.length]} ${chatIndex}`;
      const endTime = clock.getTime() - chatIndex * CHAT_INTERVAL_MS;
      insertChatHistory(
        phone,
        { installId: createRandomId(random), displayName },
        SHORT_CHAT_MESSAGE_COUNT,
        endTime,
        createText,
      );
    }
    return insertChatHistory(phone, peer, messageCount, clock.getTime(), createText);
  });
}

function insertChatHistory(
  phone: SimulatedPhone,
  peer: Person,
  messageCount: number,
  endTime: number,
  createText: TextFactory,
): string {
  const database = getDatabase(phone);
  const chatId = deriveDirectChatId(phone.installId, peer.installId);
  upsertKnownContact(database, peer, endTime);
  insertDirectChat(database, chatId, peer.installId, endTime);
  updateChatActivity(database, chatId, endTime);

  const ownMessageIds: string[] = [];
  for (let messageNumber = 1; messageNumber <= messageCount; messageNumber++) {
    const isOwn = messageNumber % 5 < 2;
    const senderId = isOwn ? phone.installId : peer.installId;
    const id = createEnvelopeId(phone.device.random, senderId);
    const sentAt = endTime - (messageCount - messageNumber) * MESSAGE_INTERVAL_MS;
    const text = createText(messageNumber);
    const sequenceNumber = insertMessage(database, {
      id,
      chatId,
      senderId,
      kind: 'text',
      text,
      sentAt,
      receivedAt: sentAt,
    });
    upsertSearchText(database, sequenceNumber, foldForSearch(text));
    if (isOwn) {
      upsertQueuedReceipts(database, chatId, id, [peer.installId]);
      ownMessageIds.push(id);
    } else {
      insertReceivedEnvelope(database, id);
    }
  }
  markReceiptsSent(database, peer.installId, ownMessageIds, endTime);
  markReceiptsDelivered(database, peer.installId, ownMessageIds, endTime);
  markReceiptsRead(database, chatId, peer.installId, ownMessageIds, endTime);
  return chatId;
}
