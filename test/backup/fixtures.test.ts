import { DATABASE_NAME } from '@/database/open-database';
import { MANIFEST_PATH } from '@/services/backup/backup-format';
import { createServices } from '@/services/create-services';
import { SECURE_KEYS } from '@/services/storage-keys';

import type { SimulatedPhone } from '../../dev/network/device-network';
import { readFixture } from '../fixtures/read-fixture';
import { createTestNetwork, listMessages } from '../helpers/test-network';
import { PROTECTION, restoreBytes } from './backup-helpers';
import { readJsonEntry, readZip } from './zip-helpers';

const EXPECTED_CHATS = {
  Elif: {
    draftText: 'A draft',
    pins: [{ previewText: 'Göle gidiyoruz 🏕️' }],
    messages: expect.arrayContaining(
      [
        { text: 'Göle gidiyoruz 🏕️', reactions: [expect.objectContaining({ emoji: '👍' })] },
        { text: 'It\'s "on"\nmy way', editedAt: expect.any(Number), replyTo: expect.anything() },
        { kind: 'photo', text: 'The lake' },
        { kind: 'voice', attachment: expect.objectContaining({ levels: [10, 90] }) },
        { kind: 'file', attachment: expect.objectContaining({ fileName: 'map.pdf' }) },
        { deleted: true },
        { text: 'Still queued', status: 'queued' },
      ].map((fields) => expect.objectContaining(fields)),
    ),
  },
  Jonas: { locked: true, blocked: true, messages: [{ text: 'The cake is a secret' }] },
  'Lake camp': { messages: [{ poll: { votes: [{ voter: { displayName: 'Elif' } }] } }] },
};

function readChatsByName(phone: SimulatedPhone) {
  return Object.fromEntries(
    phone.chats.listChats().map((chat) => {
      const messages = listMessages(phone, chat.id).filter((message) => message.kind !== 'system');
      return [chat.name, { ...chat, messages, pins: phone.history.listPinnedMessages(chat.id) }];
    }),
  );
}

test('opens the version 1 database', async () => {
  const network = await createTestNetwork();
  const phone = await network.addPhone('Mert');
  const { privateKey } = readJsonEntry(await readZip(readFixture('version-1.zip')), MANIFEST_PATH);
  await phone.dispose();
  phone.device.databaseStorage.importDatabase(DATABASE_NAME, readFixture('version-1.db'));
  await phone.device.secureStorage.setItem(SECURE_KEYS.privateKey, privateKey);

  Object.assign(
    phone,
    await createServices({ ...phone.device, nearby: network.hub.createModule(phone.deviceId) }),
  );

  expect(readChatsByName(phone)).toMatchObject(EXPECTED_CHATS);
});

test.each(['version-1.zip', 'version-1.earshot'] as const)('restores %s', async (name) => {
  const network = await createTestNetwork();
  const phone = await network.addPhone('Mert');

  await restoreBytes(network, phone, readFixture(name), PROTECTION.passphrase);

  expect(readChatsByName(phone)).toMatchObject(EXPECTED_CHATS);
});
