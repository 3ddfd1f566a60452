/**
 * Unacknowledged bytes per peer, for packets and for chunks separately. It exceeds the bandwidth-delay
 * product of both link profiles, and takes under a second to drain on the slower one.
 */
export const SEND_WINDOW_BYTES = 64 * 1024;

export const CHUNK_BYTES = 16 * 1024;

/** Envelopes per synchronous task, which keeps the task within one display frame. */
export const ENVELOPE_BATCH_SIZE = 16;

/** How long a receiver collects envelope ids for one acknowledgement. */
export const ACKNOWLEDGEMENT_DELAY_MS = 50;

/** A receiver acknowledges this many bytes without the delay, or a fast link would wait on a full window. */
export const ACKNOWLEDGEMENT_THRESHOLD_BYTES = SEND_WINDOW_BYTES / 8;

/** With bytes outstanding and no receipt for this long, the sender closes the connection. */
export const RECEIPT_TIMEOUT_MS = 15_000;

/** Received bytes that await their transaction. Only a peer that ignores SEND_WINDOW_BYTES exceeds it. */
export const MAX_RECEIVE_BACKLOG_BYTES = 16 * SEND_WINDOW_BYTES;

export const MAX_TRANSFER_FAILURES = 5;
