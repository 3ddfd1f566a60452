import type { Database } from '@/platform/interfaces';
import type { GroupSnapshot } from '@/protocol/body-schemas';
import type { MembershipState } from '@/types/chat';

import { NEXT_ACTIVITY_ORDER } from './chat-repository';
import { buildDisplayName, getJsonRow } from './sql';

/** The stored snapshot without the members whose leave has arrived. */
export interface Group extends GroupSnapshot {
  id: string;
  /** The earliest member of the stored snapshot, even one who has left; null when it lists nobody. */
  adminId: string | null;
  membership: MembershipState;
}

export function getGroup(database: Database, chatId: string): Group | null {
  return getJsonRow<Group>(
    database,
    `SELECT json_object(
       'id', id, 'revision', revision, 'name', name, 'description', description, 'adminId', adminId,
       'membership', membership,
       'members', json((
         SELECT json_group_array(json_object(
           'installId', memberId, 'displayName', ${buildDisplayName('memberId')}, 'joinedAt', joinedAt))
         FROM active_memberships WHERE chatId = chats.id))
     ) AS json FROM chats WHERE id = ? AND type = 'group'`,
    [chatId],
  );
}

/** A new group is hidden until its first message, and has no active membership until one is set. */
export function saveGroupSnapshot(
  database: Database,
  chatId: string,
  snapshot: GroupSnapshot,
  adminId: string | null,
): void {
  database.runSync(
    `INSERT INTO chats
       (id, name, description, revision, adminId, type, membership, hidden, lastActivityAt, activityOrder)
     VALUES (?, ?, ?, ?, ?, 'group', 'removed', 1, 0, ${NEXT_ACTIVITY_ORDER})
     ON CONFLICT DO UPDATE SET name = excluded.name, description = excluded.description,
       revision = excluded.revision, adminId = excluded.adminId`,
    [chatId, snapshot.name, snapshot.description, snapshot.revision, adminId],
  );
  database.runSync('DELETE FROM memberships WHERE chatId = ?', [chatId]);
  database.runSync(
    `INSERT INTO memberships (chatId, memberId, joinedAt)
     SELECT ?, value ->> 'installId', value ->> 'joinedAt' FROM json_each(?)`,
    [chatId, JSON.stringify(snapshot.members)],
  );
}

export function updateOwnMembership(database: Database, chatId: string, membership: MembershipState): void {
  database.runSync('UPDATE chats SET membership = ? WHERE id = ?', [membership, chatId]);
}

export function insertEndedMembership(
  database: Database,
  chatId: string,
  memberId: string,
  joinedAt: number,
): void {
  database.runSync('INSERT OR IGNORE INTO ended_memberships (chatId, memberId, joinedAt) VALUES (?, ?, ?)', [
    chatId,
    memberId,
    joinedAt,
  ]);
}

export interface GroupAccess extends Pick<Group, 'revision' | 'adminId' | 'membership'> {
  isSenderMember: 0 | 1;
}

/** Returns the fields that authorize an envelope from `senderId`, without reading the member list. */
export function getGroupAccess(database: Database, chatId: string, senderId: string): GroupAccess | null {
  return database.getFirstSync<GroupAccess>(
    `SELECT revision, adminId, membership,
       EXISTS (SELECT 1 FROM active_memberships WHERE chatId = chats.id AND memberId = ?) AS isSenderMember
     FROM chats WHERE id = ?`,
    [senderId, chatId],
  );
}
