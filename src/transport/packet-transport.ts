import type { Unsubscribe } from 'nanoevents';

/** A range of the attachment of `messageId`. */
export interface Chunk {
  messageId: string;
  byteOffset: number;
  bytes: Uint8Array;
}

export interface PacketTransportEvents {
  /** For one `peerId`, `connected` and `disconnected` alternate, also when a connection replaces another. */
  connected: (peerId: string) => void;
  disconnected: (peerId: string) => void;
  packet: (peerId: string, json: string) => void;
  chunk: (peerId: string, chunk: Chunk) => void;
}

/** The part of `PeerTransport` that delivery uses. A `peerId` is an authenticated installId. */
export interface PacketTransport {
  /**
   * Packets leave in call order, ahead of waiting chunks. Resolution means local acceptance, not delivery.
   * Rejects when `peerId` is not connected or the send fails; a failed send also closes the connection.
   */
  send(peerId: string, json: string): Promise<void>;
  sendChunk(peerId: string, chunk: Chunk): Promise<void>;
  /** Emits `disconnected` before it returns. Has no effect when `peerId` is not connected. */
  disconnect(peerId: string): void;
  on<Name extends keyof PacketTransportEvents>(
    name: Name,
    listener: PacketTransportEvents[Name],
  ): Unsubscribe;
}
