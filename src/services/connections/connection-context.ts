import type { PeerTransport } from '@/transport/peer-transport';

import type { ServiceContext } from '../service-context';
import type { Peer } from './peer';

/** The state that the parts of `ConnectionService` share. */
export interface ConnectionContext extends ServiceContext {
  transport: PeerTransport;
  /** Keyed by installId, in order of discovery. */
  peers: Map<string, Peer>;
  openChatMemberIds: Set<string>;
  /** Group members whose invite the user declined. An introduction from this side would override that answer. */
  declinedMemberIds: Set<string>;
  /** Schedules the publication of the state, and any invite or idle close that has become due. */
  notifyChange(): void;
}
