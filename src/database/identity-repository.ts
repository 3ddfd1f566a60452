import type { Database } from '@/platform/interfaces';
import type { Identity } from '@/types/contact';

export function getIdentity(database: Database): Identity | null {
  return database.getFirstSync<Identity>('SELECT installId, displayName, createdAt FROM identity', []);
}

/** An existing identity keeps its `createdAt`. */
export function upsertIdentity(database: Database, identity: Identity): void {
  database.runSync(
    `INSERT INTO identity (installId, displayName, createdAt) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET displayName = excluded.displayName`,
    [identity.installId, identity.displayName, identity.createdAt],
  );
}
