import { z } from 'zod';

import { MAX_POLL_OPTIONS, MIN_POLL_OPTIONS } from '@/protocol/limits';
import { pollOptionLabelSchema, pollQuestionSchema } from '@/protocol/text-schemas';
import { hasVisibleCharacter, sanitizeLine } from '@/utils/text';

export function isBlankOption(label: string): boolean {
  return !hasVisibleCharacter(sanitizeLine(label));
}

/** Keeps diacritics, because they distinguish Turkish words such as "on" and "ön". */
function normalizeLabel(label: string): string {
  return sanitizeLine(label).normalize().replaceAll('İ', 'i').toLowerCase();
}

/** Returns the issue message for the option at `index`: `required`, `tooLong` or `duplicate`. */
function findOptionIssue(label: string, index: number, labels: string[]): string | undefined {
  const previousLabels = labels.slice(0, index);
  if (isBlankOption(label)) {
    const hasEnoughOptions = labels.filter((other) => !isBlankOption(other)).length >= MIN_POLL_OPTIONS;
    return hasEnoughOptions || previousLabels.some(isBlankOption) ? undefined : 'required';
  }
  if (previousLabels.map(normalizeLabel).includes(normalizeLabel(label))) return 'duplicate';
  return pollOptionLabelSchema.safeParse(label).error?.issues[0]?.message;
}

/** Its output omits blank options, so a spare row does not prevent sending. */
export const pollFormSchema = z.object({
  question: pollQuestionSchema,
  options: z
    .array(z.object({ label: z.string() }))
    .min(MIN_POLL_OPTIONS)
    .max(MAX_POLL_OPTIONS)
    .superRefine((options, context) => {
      const issues = options.map(({ label }) => label).map(findOptionIssue);
      issues.forEach((message, index) => {
        if (message) context.addIssue({ code: 'custom', message, path: [index, 'label'] });
      });
    })
    .transform((options) => options.map(({ label }) => label).filter((label) => !isBlankOption(label))),
  multi: z.boolean(),
});

export type PollFormValues = z.input<typeof pollFormSchema>;
export type PollFormOutput = z.output<typeof pollFormSchema>;

export const EMPTY_POLL_FORM: PollFormValues = {
  question: '',
  options: Array.from({ length: MIN_POLL_OPTIONS }, () => ({ label: '' })),
  multi: false,
};

export function hasPollText({ question, options }: PollFormValues): boolean {
  return hasVisibleCharacter(question) || options.some(({ label }) => hasVisibleCharacter(label));
}
