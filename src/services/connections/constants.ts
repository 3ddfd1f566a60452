/** Discoveries are collected for this long, so that the peers that are needed most connect first. */
export const SCHEDULING_DELAY_MS = 20;

/** With nothing to send, the higher installId waits this long for the other's invite, which saves a handshake. */
export const HIGHER_ID_DELAY_MS = 400;

/** The backoff starts here and doubles. Jitter takes up to half off each delay. */
export const INITIAL_BACKOFF_MS = 500;
export const MAX_BACKOFF_MS = 30_000;

/** The lower cap after a refusal, which lets a needed peer take a free slot before the others. */
export const MAX_SLOT_BACKOFF_MS = 4_000;

/** Only a session of this length resets the backoff. It exceeds the silence and receipt timeouts. */
export const STABLE_SESSION_MS = 30_000;

/** A tapped invite is retried for this long: enough for a collision to resolve, or a radio to free a slot. */
export const TAP_RETRY_WINDOW_MS = 8_000;
export const TAP_RETRY_DELAY_MS = 1_000;

/** Below MAX_UNACCEPTED_CONNECTIONS, so that waiting prompts leave room for the handshakes of contacts. */
export const MAX_PROMPTS = 5;

/** A declined stranger cannot prompt again for this long. */
export const DECLINE_COOLDOWN_MS = 30_000;

/** The interval at which idle time is counted while a slot is needed. */
export const SLOT_CHECK_INTERVAL_MS = 500;

/** An idle close frees its slot after one round trip. */
export const SLOT_RELEASE_DELAY_MS = 200;

/** Every radio is assumed to hold at least this many connections. */
export const MIN_RADIO_CONNECTIONS = 3;

/** How long a session must be idle before it is closed, by who might need its slot. */
export const MIN_IDLE_MS = {
  /** A peer that this device failed to connect to. */
  refusedPeer: 1_000,
  /** A discovered peer without a session, whose attempts a full radio refuses without telling the app. */
  discoveredPeer: 3_000,
  /** A hidden peer, which may not exist. */
  hiddenPeer: 60_000,
};

/** Nobody can invite a hidden device, so it returns this long after an idle close to collect its messages. */
export const HIDDEN_RECONNECTION_DELAY_MS = 60_000;
