import { getDeferredUsage, insertDeferredEnvelope } from '@/database/envelope-repository';
import { runTransaction } from '@/database/transaction';
import type { ChatEnvelope } from '@/protocol/envelope';
import { createGroupId } from '@/protocol/ids';
import { MAX_DEFERRED_BYTES, MAX_DEFERRED_ENVELOPES } from '@/protocol/limits';

import { getDatabase, type SimulatedPhone } from '../../dev/network/device-network';
import { createScriptedPair, ScriptedPeer } from '../helpers/scripted-peer';
import { dumpTables, listMessageTexts } from '../helpers/test-network';
import {
  addContact,
  createConnectedGroup,
  createGroupWithScriptedMember,
  createGroupWithUnannouncedMember,
} from './group-network';

function insertDeferredEnvelopes(phone: SimulatedPhone, envelopes: object[]) {
  const database = getDatabase(phone);
  runTransaction(database, () => {
    for (const envelope of envelopes) insertDeferredEnvelope(database, envelope as ChatEnvelope);
  });
}

function createUnknownGroupText(phone: SimulatedPhone, peer: ScriptedPeer, text = 'hi') {
  return peer.createTextEnvelope(createGroupId(phone.device.random), text, { groupRevision: 1 });
}

test("shows a new member's messages, in order, once the update that added them arrives", async () => {
  const { network, deniz, mert, jonas, chatId } = await createGroupWithUnannouncedMember();
  jonas.messages.sendText(chatId, 'first');
  jonas.messages.sendText(chatId, 'second');
  await network.settleTraffic();
  expect(listMessageTexts(mert, chatId)).toEqual([]);

  await network.setInRange(jonas, false);
  await network.restartPhone(mert);
  await network.setLinkInRange(deniz, mert, true);

  expect(listMessageTexts(mert, chatId)).toEqual(['first', 'second']);
});

test('shows a message that reached a new member before the group did', async () => {
  const { network, deniz, elif, chatId } = await createConnectedGroup();
  const jonas = await addContact(network, deniz, 'Jonas');
  await network.setLinkInRange(deniz, jonas, false);
  deniz.groups.addMembers(chatId, [jonas.installId]);
  await network.acceptInvites();
  elif.messages.sendText(chatId, 'welcome');
  await network.settleTraffic();
  expect(jonas.chats.getChat(chatId)).toBeNull();

  await network.setInRange(elif, false);
  await network.setLinkInRange(deniz, jonas, true);

  expect(listMessageTexts(jonas, chatId)).toEqual(['welcome']);
});

test('erases a deferred message that is deleted for everyone', async () => {
  const { network, mert, jonas, chatId } = await createGroupWithUnannouncedMember();
  const messageId = jonas.messages.sendText(chatId, 'secret');
  await network.settleTraffic();
  expect(JSON.stringify(dumpTables(mert))).toContain('secret');

  jonas.messages.deleteForEveryone(messageId);
  await network.settleTraffic();

  expect(JSON.stringify(dumpTables(mert))).not.toContain('secret');
});

test('keeps the position of a deferred message that is deleted for everyone', async () => {
  const { network, deniz, mert, jonas, chatId } = await createGroupWithUnannouncedMember();
  const messageId = jonas.messages.sendText(chatId, 'first');
  jonas.messages.sendText(chatId, 'second');
  await network.settleTraffic();
  jonas.messages.deleteForEveryone(messageId);
  await network.settleTraffic();

  await network.setLinkInRange(deniz, mert, true);

  expect(listMessageTexts(mert, chatId)).toEqual([null, 'second']);
});

test('discards a deferred message when the named revision does not list its sender', async () => {
  const { network, deniz, elif, peer, chatId, snapshot } = await createGroupWithScriptedMember();
  const nonMember = new ScriptedPeer(network, 'Oscar');
  await nonMember.connectPhone(elif);
  await nonMember.sendPackets(
    elif,
    nonMember.createTextEnvelope(chatId, 'intrusion', { groupRevision: snapshot.revision + 1 }),
  );
  expect(JSON.stringify(dumpTables(elif))).toContain('intrusion');

  deniz.groups.removeMember(chatId, peer.installId);
  await network.settleTraffic();

  expect(JSON.stringify(dumpTables(elif))).not.toContain('intrusion');
});

test('rejects a group envelope without groupRevision', async () => {
  const { elif, peer, chatId } = await createGroupWithScriptedMember();
  const envelope = peer.createTextEnvelope(chatId, 'hi');

  await peer.sendPackets(elif, envelope);

  expect(peer.listAcknowledgedIds('rejected')).toEqual([envelope.id]);
});

describe('quota', () => {
  test('rejects the envelope that exceeds MAX_DEFERRED_ENVELOPES', async () => {
    const { phone, peer } = await createScriptedPair();
    const [last, excess, ...earlier] = Array.from({ length: MAX_DEFERRED_ENVELOPES + 1 }, () =>
      createUnknownGroupText(phone, peer),
    );
    insertDeferredEnvelopes(phone, earlier);

    await peer.sendPackets(phone, last, excess);

    expect(peer.listAcknowledgedIds('delivered')).toEqual([last.id]);
    expect(peer.listAcknowledgedIds('rejected')).toEqual([excess.id]);
  });

  test('rejects the envelope that exceeds MAX_DEFERRED_BYTES', async () => {
    const { phone, peer } = await createScriptedPair();
    insertDeferredEnvelopes(phone, [
      createUnknownGroupText(phone, peer, 'a'.repeat(MAX_DEFERRED_BYTES - 1_000)),
    ]);
    const last = createUnknownGroupText(phone, peer);
    const excess = createUnknownGroupText(phone, peer, 'a'.repeat(1_000));

    await peer.sendPackets(phone, last, excess);

    expect(peer.listAcknowledgedIds('delivered')).toEqual([last.id]);
    expect(peer.listAcknowledgedIds('rejected')).toEqual([excess.id]);
  });

  test('applies to each sender separately', async () => {
    const { network, phone, peer } = await createScriptedPair();
    insertDeferredEnvelopes(phone, [createUnknownGroupText(phone, peer, 'a'.repeat(MAX_DEFERRED_BYTES))]);
    const otherPeer = new ScriptedPeer(network, 'Jonas');
    await otherPeer.connectPhone(phone);
    const envelope = createUnknownGroupText(phone, otherPeer);

    await otherPeer.sendPackets(phone, envelope);

    expect(otherPeer.listAcknowledgedIds('delivered')).toEqual([envelope.id]);
  });

  test('counts a duplicate once', async () => {
    const { phone, peer } = await createScriptedPair();
    const envelope = createUnknownGroupText(phone, peer);

    await peer.sendPackets(phone, envelope, envelope);

    expect(getDeferredUsage(getDatabase(phone), peer.installId).envelopeCount).toBe(1);
  });

  test('lets a member leave when another has filled it with snapshots', async () => {
    const { elif, peer, chatId, snapshot } = await createGroupWithScriptedMember();
    const updates = Array.from({ length: MAX_DEFERRED_ENVELOPES }, (_, index) => {
      const body = { ...snapshot, members: [], revision: Date.now() + 1 + index };
      return peer.createEnvelope({ chatId, groupRevision: body.revision, type: 'group_update', body });
    });
    insertDeferredEnvelopes(elif, updates);

    elif.groups.leaveGroup(chatId);

    expect(elif.chats.getChat(chatId)).toMatchObject({ membership: 'left' });
  });
});
