import { z } from 'zod';

export const SCENARIO_NAMES = ['sample', 'fresh-install', 'large-history'] as const;

const optionsSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).default('sample'),
  /** The browser's colour scheme when absent. */
  theme: z.enum(['light', 'dark']).optional(),
  language: z.string().default('en'),
  fontScale: z.coerce.number().min(0.5).max(4).default(1),
  os: z.enum(['ios', 'android']).default('ios'),
  width: z.coerce.number().min(280).max(600).default(390),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

export function parseOptions(queryString: string): PreviewOptions {
  const result = optionsSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
  if (!result.success) throw new Error(`Invalid query "${queryString}"\n${z.prettifyError(result.error)}`);
  return result.data;
}
