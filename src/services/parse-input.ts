import type { z } from 'zod';

import type { TextIssue } from '@/protocol/text-schemas';
import { AppError } from '@/utils/app-error';

/** Returns the normalized `value`, or throws an AppError. The error omits `value`, which is private text. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown, parameterName: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { issues } = result.error;
  const isTooLong = issues.some((issue) => issue.message === ('tooLong' satisfies TextIssue));
  const details = issues.map((issue) => `${[parameterName, ...issue.path].join('.')}: ${issue.message}`);
  throw new AppError(isTooLong ? 'textTooLong' : 'invalidInput', details.join('; '));
}
