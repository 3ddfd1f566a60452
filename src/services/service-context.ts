import type { Emitter } from 'nanoevents';

import type { Database, PlatformAdapters } from '@/platform/interfaces';
import type { Identity } from '@/types/contact';

import type { NearbyState } from './connections/nearby-state';
import type { PendingTasks } from './pending-tasks';
import type { Settings } from './settings/settings';

/** The rows that one commit changed. A change to a message also lists its chat. */
export interface DataChange {
  chatIds: string[];
  messageIds: string[];
  contactIds: string[];
}

export interface AcceptedInvite {
  installId: string;
  chatId: string;
  direction: 'incoming' | 'outgoing';
  isGroupIntroduction: boolean;
}

export interface TransferProgress {
  messageId: string;
  peerId: string;
  /** The bytes that the receiver has stored. */
  byteOffset: number;
}

export interface ServiceEvents {
  dataChanged: (change: DataChange) => void;
  /** `hasReplacedItem` is true when an item took the position of an earlier one. */
  outboxChanged: (change: { recipientIds: string[]; hasReplacedItem: boolean }) => void;
  /** The newest incoming message of a chat in one commit. */
  messageReceived: (message: { chatId: string; messageId: string }) => void;
  /** Follows Clear chat and the deletion of a group's chat. */
  chatCleared: (chatId: string) => void;
  identityChanged: (identity: Identity) => void;
  settingsChanged: (settings: Settings) => void;
  nearbyChanged: (state: NearbyState) => void;
  inviteAccepted: (invite: AcceptedInvite) => void;
  transferProgressed: (progress: TransferProgress) => void;
  /** Follows the last `transferProgressed` of a transfer that completed, paused or failed. */
  transferEnded: (transfer: Omit<TransferProgress, 'byteOffset'>) => void;
  /** A write that no user action started has failed because the disk is full. */
  storageFull: () => void;
}

/** The dependencies that all services of one app instance share. */
export interface ServiceContext {
  adapters: PlatformAdapters;
  database: Database;
  events: Emitter<ServiceEvents>;
  pendingTasks: PendingTasks;
  /** Known before onboarding, because the key pair is generated at startup. */
  installId: string;
  getSettings(): Settings;
}
