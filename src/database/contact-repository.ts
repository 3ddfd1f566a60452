import type { Database } from '@/platform/interfaces';
import type { Contact, Person } from '@/types/contact';

import { buildJsonBoolean, getJsonRow, getJsonRows } from './sql';

const SELECT_CONTACTS = `
  SELECT json_object(
    'installId', installId,
    'displayName', displayName,
    'known', ${buildJsonBoolean('known')},
    'blocked', ${buildJsonBoolean('blocked')},
    'autoReconnect', ${buildJsonBoolean('autoReconnect')},
    'lastSeenAt', lastSeenAt,
    'sharedGroupName', sharedGroupName
  ) AS json FROM contacts`;

export function getContact(database: Database, installId: string): Contact | null {
  return getJsonRow<Contact>(database, `${SELECT_CONTACTS} WHERE installId = ?`, [installId]);
}

export function listContacts(database: Database): Contact[] {
  return getJsonRows<Contact>(database, SELECT_CONTACTS, []);
}

/** An existing contact keeps its name, because an advertised name can be truncated. */
export function upsertKnownContact(database: Database, person: Person, lastSeenAt: number): void {
  database.runSync(
    `INSERT INTO contacts (installId, displayName, known, lastSeenAt) VALUES (?, ?, 1, ?)
     ON CONFLICT DO UPDATE SET known = 1, lastSeenAt = excluded.lastSeenAt`,
    [person.installId, person.displayName, lastSeenAt],
  );
}

/** A known contact keeps the name that it announced itself. */
export function upsertGroupContact(database: Database, person: Person, groupName: string): void {
  database.runSync(
    `INSERT INTO contacts (installId, displayName, sharedGroupName) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET
       sharedGroupName = excluded.sharedGroupName,
       displayName = iif(known, displayName, excluded.displayName)`,
    [person.installId, person.displayName, groupName],
  );
}

export function upsertContactBlocked(database: Database, person: Person, blocked: boolean): void {
  database.runSync(
    `INSERT INTO contacts (installId, displayName, blocked) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET blocked = excluded.blocked`,
    [person.installId, person.displayName, Number(blocked)],
  );
}

/** Returns whether the stored name changed. */
export function updateContactName(database: Database, { installId, displayName }: Person): boolean {
  const result = database.runSync(
    'UPDATE contacts SET displayName = ? WHERE installId = ? AND displayName != ?',
    [displayName, installId, displayName],
  );
  return result.changes > 0;
}

export function updateContactAutoReconnect(
  database: Database,
  installId: string,
  autoReconnect: boolean,
): void {
  database.runSync('UPDATE contacts SET autoReconnect = ? WHERE installId = ?', [
    Number(autoReconnect),
    installId,
  ]);
}

export function updateContactLastSeen(database: Database, installId: string, lastSeenAt: number): void {
  database.runSync('UPDATE contacts SET lastSeenAt = ? WHERE installId = ?', [lastSeenAt, installId]);
}
