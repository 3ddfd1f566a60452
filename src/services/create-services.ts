import { createNanoEvents, type Emitter } from 'nanoevents';

import { DATABASE_NAME, openMigratedDatabase } from '@/database/open-database';
import type { Database, PlatformAdapters } from '@/platform/interfaces';
import { deriveInstallId } from '@/protocol/ids';
import { PeerTransport } from '@/transport/peer-transport';

import { deleteOrphanedFiles } from './attachments/attachment-files';
import { AttachmentService } from './attachments/attachment-service';
import { runBackgroundTask } from './background-task';
import { BackupService } from './backup/backup-service';
import { commitDeletion, completeStagedChanges } from './backup/staged-changes';
import { ChatService } from './chats/chat-service';
import { ConnectionService } from './connections/connection-service';
import { ContactService } from './contacts/contact-service';
import { DeliveryService } from './delivery/delivery-service';
import { GroupService } from './groups/group-service';
import { IdentityService } from './identity/identity-service';
import { loadKeyPair } from './identity/load-key-pair';
import { HistoryService } from './messages/history-service';
import { MessageService } from './messages/message-service';
import { PendingTasks } from './pending-tasks';
import { SearchService } from './search/search-service';
import type { ServiceContext, ServiceEvents } from './service-context';
import { loadSettings } from './settings/settings';
import { SettingsService } from './settings/settings-service';

export interface Services {
  events: Emitter<ServiceEvents>;
  identity: IdentityService;
  settings: SettingsService;
  contacts: ContactService;
  connections: ConnectionService;
  chats: ChatService;
  history: HistoryService;
  messages: MessageService;
  attachments: AttachmentService;
  groups: GroupService;
  search: SearchService;
  backup: BackupService;
  /**
   * Stops the transport at once, and closes the database after the pending searches, copies and backups.
   * No service may be called afterwards.
   */
  dispose(): Promise<void>;
}

async function startServices(adapters: PlatformAdapters, database: Database): Promise<Services> {
  const keyPair = await loadKeyPair(adapters, database);
  const events = createNanoEvents<ServiceEvents>();
  const settings = new SettingsService({ adapters, events }, await loadSettings(adapters));
  const context: ServiceContext = {
    adapters,
    database,
    events,
    pendingTasks: new PendingTasks(),
    installId: deriveInstallId(keyPair.publicKey),
    getSettings: () => settings.getSettings(),
  };
  runBackgroundTask(context, () => deleteOrphanedFiles(context));

  const { nearby, cipher, random } = adapters;
  const transport = new PeerTransport({ nearby, cipher, random, keyPair });
  const identity = new IdentityService(context, keyPair);
  const connections = new ConnectionService(context, transport);
  const delivery = new DeliveryService(context, transport);
  const backup = new BackupService(context, settings);
  delivery.start();
  // Discovery triggers the system's permission prompt, so it waits until onboarding has explained it.
  events.on('identityChanged', () => connections.start());
  if (identity.getIdentity()) connections.start();

  return {
    events,
    identity,
    settings,
    connections,
    backup,
    contacts: new ContactService(context),
    chats: new ChatService(context),
    history: new HistoryService(context),
    messages: new MessageService(context),
    attachments: new AttachmentService(context),
    groups: new GroupService(context),
    search: new SearchService(context),
    dispose(): Promise<void> {
      backup.cancelOperation();
      delivery.dispose();
      connections.dispose();
      transport.dispose();
      return context.pendingTasks.runWhenIdle(() => {
        database.closeSync();
        if (backup.isDeletionStaged) commitDeletion(adapters);
      });
    },
  };
}

/** Builds one app instance. Instances share no state, so one process can run several. */
export async function createServices(adapters: PlatformAdapters): Promise<Services> {
  await completeStagedChanges(adapters);
  const database = openMigratedDatabase(adapters.databaseStorage, DATABASE_NAME);
  try {
    return await startServices(adapters, database);
  } catch (error) {
    database.closeSync();
    throw error;
  }
}
