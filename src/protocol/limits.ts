export const PROTOCOL_VERSION = 1;

// Each *_LENGTH counts grapheme clusters. A cluster has no maximum size, so each field also has a byte limit.
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_DISPLAY_NAME_BYTES = 256;

export const MAX_ENVELOPE_BYTES = 60_000;
export const MAX_MESSAGE_TEXT_LENGTH = 10_000;
/** Measured as a JSON string. The remaining 3,000 bytes of an envelope hold its other fields. */
export const MAX_MESSAGE_TEXT_BYTES = MAX_ENVELOPE_BYTES - 3_000;
export const MAX_EMOJI_BYTES = 64;

export const MAX_POLL_QUESTION_LENGTH = 200;
export const MAX_POLL_QUESTION_BYTES = 8_192;
export const MAX_POLL_OPTION_LENGTH = 80;
export const MAX_POLL_OPTION_BYTES = 4_096;
export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 10;

export const MAX_GROUP_MEMBERS = 64;
export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_GROUP_NAME_BYTES = 512;
export const MAX_GROUP_DESCRIPTION_LENGTH = 300;
export const MAX_GROUP_DESCRIPTION_BYTES = 2_048;

export const MAX_PINS = 3;

export const MAX_ATTACHMENT_BYTES = 15 * 1_048_576;
export const MAX_FILE_NAME_BYTES = 1_024;
export const MAX_VOICE_DURATION_MS = 10 * 60_000;
export const MAX_VOICE_LEVEL_COUNT = 48;
export const MAX_VOICE_LEVEL = 100;

/** Keeps a receipt under MAX_ENVELOPE_BYTES and its transaction short. */
export const MAX_RECEIPT_IDS = 500;

// Both apply per sender.
export const MAX_DEFERRED_ENVELOPES = 10_000;
export const MAX_DEFERRED_BYTES = 16 * 1_048_576;
