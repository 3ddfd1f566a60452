import { z } from 'zod';

import {
  countUtf8Bytes,
  fitsGraphemeLimit,
  hasVisibleCharacter,
  isSingleEmoji,
  sanitizeLine,
  sanitizeText,
} from '@/utils/text';

import * as limits from './limits';

/** The `message` of each issue that these schemas report. Forms translate it. */
export type TextIssue = 'required' | 'tooLong';

const REQUIRED: TextIssue = 'required';
const TOO_LONG: TextIssue = 'tooLong';

function limitLength(schema: z.ZodString, maxLength: number, maxBytes: number): z.ZodString {
  return schema.refine(
    (text) => countUtf8Bytes(text) <= maxBytes && fitsGraphemeLimit(text, maxLength),
    TOO_LONG,
  );
}

// Forms, senders and receivers share these schemas, so a receiver accepts whatever a form accepts.
const lineSchema = z.string().overwrite(sanitizeLine).refine(hasVisibleCharacter, REQUIRED);
const multilineSchema = z.string().overwrite(sanitizeText);

export const displayNameSchema = limitLength(
  lineSchema,
  limits.MAX_DISPLAY_NAME_LENGTH,
  limits.MAX_DISPLAY_NAME_BYTES,
);

export const groupNameSchema = limitLength(
  lineSchema,
  limits.MAX_GROUP_NAME_LENGTH,
  limits.MAX_GROUP_NAME_BYTES,
);

export const groupDescriptionSchema = limitLength(
  multilineSchema,
  limits.MAX_GROUP_DESCRIPTION_LENGTH,
  limits.MAX_GROUP_DESCRIPTION_BYTES,
);

export const pollQuestionSchema = limitLength(
  lineSchema,
  limits.MAX_POLL_QUESTION_LENGTH,
  limits.MAX_POLL_QUESTION_BYTES,
);

export const pollOptionLabelSchema = limitLength(
  lineSchema,
  limits.MAX_POLL_OPTION_LENGTH,
  limits.MAX_POLL_OPTION_BYTES,
);

export const fileNameSchema = lineSchema.refine(
  (name) => countUtf8Bytes(name) <= limits.MAX_FILE_NAME_BYTES,
  TOO_LONG,
);

export const messageTextSchema = multilineSchema
  .min(1, REQUIRED)
  .refine(
    (text) =>
      countUtf8Bytes(JSON.stringify(text)) <= limits.MAX_MESSAGE_TEXT_BYTES &&
      fitsGraphemeLimit(text, limits.MAX_MESSAGE_TEXT_LENGTH),
    TOO_LONG,
  );

export const emojiSchema = z
  .string()
  .refine((text) => countUtf8Bytes(text) <= limits.MAX_EMOJI_BYTES && isSingleEmoji(text));
