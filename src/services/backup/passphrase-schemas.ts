import { z } from 'zod';

import { countUtf8Bytes, fitsGraphemeLimit, foldForSearch, sanitizeLine } from '@/utils/text';

export const MIN_PASSPHRASE_LENGTH = 8;
const MAX_HINT_LENGTH = 100;
/** The hint is part of one secure storage value, which holds at most 2 KB. */
const MAX_HINT_BYTES = 512;

export interface Protection {
  passphrase: string;
  /** Readable without the passphrase. Empty when there is none. */
  hint: string;
}

/** Keyboards differ in whether "ş" is one code point or two. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFC');
}

export const hintSchema = z
  .string()
  .overwrite(sanitizeLine)
  .refine(
    (hint) => countUtf8Bytes(hint) <= MAX_HINT_BYTES && fitsGraphemeLimit(hint, MAX_HINT_LENGTH),
    'tooLong',
  );

const passphraseSchema = z.string().overwrite(normalizePassphrase).min(1, 'required');

const protectionSchema = z
  .object({
    passphrase: passphraseSchema.refine(
      (text) => !fitsGraphemeLimit(text, MIN_PASSPHRASE_LENGTH - 1),
      'tooShort',
    ),
    confirmation: passphraseSchema,
    hint: hintSchema,
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    error: 'mismatch',
  })
  .refine(
    ({ passphrase, hint }) => passphrase === '' || !foldForSearch(hint).includes(foldForSearch(passphrase)),
    {
      path: ['hint'],
      error: 'containsPassphrase',
    },
  );

/** Parses the Back up form to its `Protection`, or to null when the passphrase is off. */
export const backupFormSchema = z
  .object({ isProtected: z.boolean(), passphrase: z.string(), confirmation: z.string(), hint: z.string() })
  .transform(({ isProtected, ...fields }) => (isProtected ? fields : null))
  .pipe(protectionSchema.nullable())
  .transform((protection): { protection: Protection | null } => ({ protection }));

export const restoreFormSchema = z.object({ passphrase: passphraseSchema });
