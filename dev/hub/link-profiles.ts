export type LinkProfileName = 'wifi' | 'bluetooth';

export interface LinkProfile {
  /** For each direction of each connection. */
  bytesPerSecond: number;
  roundTripMs: number;
}

/** Assumptions, not radio measurements. */
export const LINK_PROFILES: Record<LinkProfileName, LinkProfile> = {
  wifi: { bytesPerSecond: 2_500_000, roundTripMs: 20 },
  bluetooth: { bytesPerSecond: 100_000, roundTripMs: 100 },
};
