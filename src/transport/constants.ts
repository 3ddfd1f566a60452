/** Mixed into the handshake, so two incompatible versions of the transport fail to authenticate. */
export const NOISE_PROLOGUE = 'earshot/1';

/** The first character of an advertised name. Endpoints of any other version are ignored. */
export const ADVERTISED_NAME_VERSION = '1';

/** A Bonjour service name holds 63 bytes, and iOS appends " (2)" on a conflict. */
export const MAX_ADVERTISED_NAME_BYTES = 59;

/** The largest BYTES payload of Nearby Connections. A longer frame takes two native calls. */
export const MAX_SEND_BYTES = 32_768;

/** The largest Noise message, and the largest value of the two-byte length prefix. */
export const MAX_FRAME_BYTES = 65_535;

/**
 * Waiting packets share a frame up to this size. Ten texts then share one AES call and 18 bytes of
 * overhead, and the first of them waits only about 30 ms for the others on a 100 kB/s link.
 */
export const PACKET_BATCH_BYTES = 3_072;

/** Received bytes that wait for decryption. Delivery keeps at most 128 KiB in flight, so more is a flood. */
export const MAX_BUFFERED_BYTES = 1_048_576;

/** Before the accept the largest valid frame is an invite, at 276 bytes. */
export const MAX_UNACCEPTED_FRAME_BYTES = 512;

/** Incoming connections that are not accepted yet. Each handshake costs about 100 ms of CPU time. */
export const MAX_UNACCEPTED_CONNECTIONS = 8;

/** The native modules wait indefinitely for an endpoint that does not answer. */
export const CONNECT_TIMEOUT_MS = 20_000;

/** From an open connection to its invite. */
export const HANDSHAKE_TIMEOUT_MS = 10_000;

/** The time that a person has to answer an invite. */
export const INVITE_TIMEOUT_MS = 30_000;

/** A heartbeat follows this much time without a send, because neither platform reports every dead link. */
export const HEARTBEAT_INTERVAL_MS = 5_000;

/** Three missed heartbeats. Only an authenticated frame counts as a sign of life. */
export const SILENCE_TIMEOUT_MS = 15_000;

/** A close does not flush, so the sender of a last record waits this long for the peer to close. */
export const LINGER_TIMEOUT_MS = 2_000;

/** Discovery restarts at this interval, because Android can miss both a departure and a return. */
export const REDISCOVERY_INTERVAL_MS = 30_000;

/** An endpoint is stale when a restarted discovery has not reported it within this time. */
export const ENDPOINT_CONFIRMATION_TIMEOUT_MS = 10_000;

/** No event reports a radio that is switched on or off. A failed operation also restarts at this interval. */
export const AVAILABILITY_POLL_INTERVAL_MS = 3_000;
