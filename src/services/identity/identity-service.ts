import { bytesToHex } from '@noble/hashes/utils.js';

import { getIdentity, upsertIdentity } from '@/database/identity-repository';
import { displayNameSchema } from '@/protocol/text-schemas';
import type { KeyPair } from '@/transport/key-pair';
import type { Identity } from '@/types/contact';

import { commitChanges } from '../commit-changes';
import { parseInput } from '../parse-input';
import type { ServiceContext } from '../service-context';
import { SECURE_KEYS } from '../storage-keys';

export class IdentityService {
  constructor(
    private readonly context: ServiceContext,
    private readonly keyPair: KeyPair,
  ) {}

  /** Returns null before onboarding. */
  getIdentity(): Identity | null {
    return getIdentity(this.context.database);
  }

  async createIdentity(displayName: string): Promise<Identity> {
    // The key is stored first, so an identity row never exists without its key.
    await this.context.adapters.secureStorage.setItem(
      SECURE_KEYS.privateKey,
      bytesToHex(this.keyPair.privateKey),
    );
    return this.setDisplayName(displayName);
  }

  setDisplayName(displayName: string): Identity {
    const { installId, adapters, events } = this.context;
    const identity = {
      installId,
      displayName: parseInput(displayNameSchema, displayName, 'displayName'),
      createdAt: this.getIdentity()?.createdAt ?? adapters.clock.getTime(),
    };
    commitChanges(this.context, ({ database, changes }) => {
      upsertIdentity(database, identity);
      changes.contactIds.add(installId);
    });
    events.emit('identityChanged', identity);
    return identity;
  }
}
