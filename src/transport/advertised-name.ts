import { base64urlnopad } from '@scure/base';

import { formatUuid, parseUuid } from '@/protocol/ids';
import { countUtf8Bytes, hasVisibleCharacter, sanitizeLine, truncateToBytes } from '@/utils/text';

import { ADVERTISED_NAME_VERSION, MAX_ADVERTISED_NAME_BYTES } from './constants';

/** What a peer broadcasts. Nothing in it is authenticated. */
export interface DiscoveryInfo {
  /** The installId. */
  iid: string;
  /** The display name. A long one is shortened, and then ends with an ellipsis. */
  n: string;
}

/** 16 bytes in base64url. The last character holds two bits of the id and four zero bits. */
const ENCODED_ID = /^[\w-]{21}[AQgw]/;
const BONJOUR_CONFLICT_SUFFIX = / \(\d+\)$/;
const ELLIPSIS = '…';

export function encodeAdvertisedName({ iid, n }: DiscoveryInfo): string {
  const header = ADVERTISED_NAME_VERSION + base64urlnopad.encode(parseUuid(iid));
  const maxNameBytes = MAX_ADVERTISED_NAME_BYTES - header.length;
  if (countUtf8Bytes(n) <= maxNameBytes) return header + n;
  return header + truncateToBytes(n, maxNameBytes - countUtf8Bytes(ELLIPSIS)) + ELLIPSIS;
}

/** Returns null when `advertisedName` is malformed or has another version. */
export function decodeAdvertisedName(advertisedName: string): DiscoveryInfo | null {
  if (!advertisedName.startsWith(ADVERTISED_NAME_VERSION)) return null;
  const body = advertisedName.slice(ADVERTISED_NAME_VERSION.length).replace(BONJOUR_CONFLICT_SUFFIX, '');
  const encodedId = ENCODED_ID.exec(body)?.[0];
  if (!encodedId) return null;
  const maxNameBytes = MAX_ADVERTISED_NAME_BYTES - ADVERTISED_NAME_VERSION.length - encodedId.length;
  const name = sanitizeLine(truncateToBytes(body.slice(encodedId.length), maxNameBytes));
  return {
    iid: formatUuid(base64urlnopad.decode(encodedId)),
    n: hasVisibleCharacter(name) ? name : ELLIPSIS,
  };
}
