import type { AppErrorCode } from '@/utils/app-error';

import {
  DeviceNetwork,
  getDatabase,
  type NetworkOptions,
  type SimulatedPhone,
} from '../../dev/network/device-network';
import { loadSqlJs } from './load-sql-js';

const networks: DeviceNetwork[] = [];

afterEach(async () => {
  const phones = networks.flatMap((network) => network.phones);
  for (const network of networks.splice(0)) await network.dispose();
  expect(phones.flatMap((phone) => phone.device.system.loggedErrors)).toEqual([]);
});

/** Enables fake timers. After the test the network is disposed, and any logged error fails the test. */
export async function createTestNetwork(options?: NetworkOptions) {
  jest.useFakeTimers();
  const network = new DeviceNetwork(await loadSqlJs(), jest.advanceTimersByTimeAsync, options);
  networks.push(network);
  return network;
}

export async function createConnectedPair(options?: NetworkOptions) {
  const network = await createTestNetwork(options);
  const sender = await network.addPhone('Deniz');
  const recipient = await network.addPhone('Elif');
  const chatId = await network.connectPhones(sender, recipient);
  return { network, hub: network.hub, sender, recipient, chatId };
}

/** Returns a connected pair whose recipient has received one text from the sender. */
export async function createDeliveredMessage(text = 'hi') {
  const pair = await createConnectedPair();
  const messageId = pair.sender.messages.sendText(pair.chatId, text);
  await pair.network.settleTraffic();
  return { ...pair, messageId };
}

export function listMessages(phone: SimulatedPhone, chatId: string) {
  return phone.history.getMessagePage(chatId, { type: 'latest' }, Number.MAX_SAFE_INTEGER).messages;
}

/** Omits system messages. */
export function listMessageTexts(phone: SimulatedPhone, chatId: string) {
  return listMessages(phone, chatId)
    .filter((message) => message.kind !== 'system')
    .map((message) => message.text);
}

export function countOutboxItems(phone: SimulatedPhone) {
  return getDatabase(phone).getAllSync('SELECT 1 FROM outbox_items', []).length;
}

export function getStatus(phone: SimulatedPhone, messageId: string) {
  return phone.history.getMessage(messageId)?.status;
}

/** Returns every row of every table, by table name. */
export function dumpTables(phone: SimulatedPhone) {
  const database = getDatabase(phone);
  const tables = database.getAllSync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.getAllSync(`SELECT * FROM ${name}`, [])]),
  );
}

/** Matches an `AppError` in `toThrow` and `rejects.toThrow`. */
export function matchErrorCode(code: AppErrorCode) {
  return expect.objectContaining({ code });
}
