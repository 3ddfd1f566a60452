import { concatBytes } from '@noble/hashes/utils.js';

import { formatUuid, parseUuid, UUID_BYTES } from '@/protocol/ids';

import { MAX_FRAME_BYTES } from './constants';
import { TAG_BYTES } from './noise';
import type { Chunk } from './packet-transport';

// The index of a value in these two lists is its code on the wire.
const RECORD_TYPES = ['invite', 'accept', 'decline', 'heartbeat', 'idleClose', 'packet', 'chunk'] as const;
const INVITE_KINDS = ['tapped', 'reconnection', 'introduction'] as const;

/** Both other kinds are automatic: a `reconnection` of contacts, or an `introduction` of group members. */
export type InviteKind = (typeof INVITE_KINDS)[number];

export interface InviteDetails {
  kind: InviteKind;
  /** The inviter's name, because a hidden inviter advertises none. */
  displayName: string;
}

/** The unit of meaning on a connection. An encrypted frame holds one or more. */
export type TransportRecord =
  | { type: 'invite'; details: InviteDetails }
  | { type: 'accept' | 'decline' | 'heartbeat' | 'idleClose' }
  | { type: 'packet'; json: string }
  | { type: 'chunk'; chunk: Chunk };

/** One byte of type and two of body length. */
const RECORD_HEADER_BYTES = 3;
const CHUNK_HEADER_BYTES = UUID_BYTES + 4;
export const MAX_RECORD_BODY_BYTES = MAX_FRAME_BYTES - TAG_BYTES - RECORD_HEADER_BYTES;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function encodeBody(record: TransportRecord): Uint8Array {
  switch (record.type) {
    case 'invite': {
      const { kind, displayName } = record.details;
      return Uint8Array.of(INVITE_KINDS.indexOf(kind), ...textEncoder.encode(displayName));
    }
    case 'packet':
      return textEncoder.encode(record.json);
    case 'chunk': {
      const header = new Uint8Array(CHUNK_HEADER_BYTES);
      header.set(parseUuid(record.chunk.messageId));
      createView(header).setUint32(UUID_BYTES, record.chunk.byteOffset);
      return concatBytes(header, record.chunk.bytes);
    }
    default:
      return new Uint8Array(0);
  }
}

export function encodeRecord(record: TransportRecord): Uint8Array {
  const body = encodeBody(record);
  if (body.length > MAX_RECORD_BODY_BYTES) {
    throw new Error(`bodyLength ${body.length} exceeds MAX_RECORD_BODY_BYTES ${MAX_RECORD_BODY_BYTES}`);
  }
  const bytes = new Uint8Array(RECORD_HEADER_BYTES + body.length);
  bytes[0] = RECORD_TYPES.indexOf(record.type);
  createView(bytes).setUint16(1, body.length);
  bytes.set(body, RECORD_HEADER_BYTES);
  return bytes;
}

function decodeRecord(typeCode: number, body: Uint8Array): TransportRecord {
  const type = RECORD_TYPES[typeCode];
  switch (type) {
    case undefined:
      throw new Error(`record typeCode ${typeCode} is unknown`);
    case 'invite': {
      const kindCode = createView(body).getUint8(0);
      const kind = INVITE_KINDS[kindCode];
      if (!kind) throw new Error(`invite kindCode ${kindCode} is unknown`);
      return { type, details: { kind, displayName: textDecoder.decode(body.subarray(1)) } };
    }
    case 'packet':
      return { type, json: textDecoder.decode(body) };
    case 'chunk': {
      const byteOffset = createView(body).getUint32(UUID_BYTES);
      const messageId = formatUuid(body.subarray(0, UUID_BYTES));
      return { type, chunk: { messageId, byteOffset, bytes: body.slice(CHUNK_HEADER_BYTES) } };
    }
    default:
      return { type };
  }
}

/** Throws when any record in `plaintext` is malformed. */
export function decodeRecords(plaintext: Uint8Array): TransportRecord[] {
  const view = createView(plaintext);
  const records: TransportRecord[] = [];
  let offset = 0;
  while (offset < plaintext.length) {
    const bodyOffset = offset + RECORD_HEADER_BYTES;
    const endOffset = bodyOffset + view.getUint16(offset + 1);
    if (endOffset > plaintext.length) {
      throw new Error(`record endOffset ${endOffset} exceeds plaintext.length ${plaintext.length}`);
    }
    records.push(decodeRecord(view.getUint8(offset), plaintext.subarray(bodyOffset, endOffset)));
    offset = endOffset;
  }
  return records;
}
