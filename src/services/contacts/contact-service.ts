import {
  getContact,
  listContacts,
  updateContactAutoReconnect,
  upsertContactBlocked,
} from '@/database/contact-repository';
import { deriveDirectChatId } from '@/protocol/ids';
import type { Contact, Person } from '@/types/contact';

import { commitChanges, type Transaction } from '../commit-changes';
import type { ServiceContext } from '../service-context';

/** Records a change to the contact `installId` and to the direct chat that shows it. */
export function addContactChange(transaction: Transaction, installId: string): void {
  transaction.changes.contactIds.add(installId);
  transaction.changes.chatIds.add(deriveDirectChatId(transaction.installId, installId));
}

export class ContactService {
  constructor(private readonly context: ServiceContext) {}

  getContact(installId: string): Contact | null {
    return getContact(this.context.database, installId);
  }

  /** Returns known people, blocked people and fellow group members, ordered by name. */
  listContacts(): Contact[] {
    const collator = new Intl.Collator(this.context.getSettings().language);
    return listContacts(this.context.database).sort((first, second) =>
      collator.compare(first.displayName, second.displayName),
    );
  }

  /** `person` need not be a contact: a stranger can be blocked from an invite. */
  setBlocked(person: Person, blocked: boolean): void {
    commitChanges(this.context, (transaction) => {
      upsertContactBlocked(transaction.database, person, blocked);
      addContactChange(transaction, person.installId);
    });
  }

  setAutoReconnect(installId: string, autoReconnect: boolean): void {
    commitChanges(this.context, (transaction) => {
      updateContactAutoReconnect(transaction.database, installId, autoReconnect);
      addContactChange(transaction, installId);
    });
  }
}
