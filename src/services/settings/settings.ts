import { z } from 'zod';

import type { PlatformAdapters } from '@/platform/interfaces';

import { SECURE_KEYS, SETTINGS_KEY } from '../storage-keys';

const languageSchema = z.enum(['en', 'tr']);

// A field that a later release adds needs a default, so that stored settings and backups still parse.
export const settingsSchema = z.object({
  visible: z.boolean().default(true),
  autoReconnect: z.boolean().default(true),
  readReceipts: z.boolean().default(true),
  hidePreviews: z.boolean().default(false),
  appLock: z.boolean().default(false),
  language: languageSchema.default('en'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  lastBackupAt: z.int().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

async function readStoredSettings({ keyValueStorage }: PlatformAdapters): Promise<Partial<Settings>> {
  return JSON.parse((await keyValueStorage.getItem(SETTINGS_KEY)) ?? '{}') as Partial<Settings>;
}

/** The language follows the system until the user chooses one. */
export async function loadSettings(adapters: PlatformAdapters): Promise<Settings> {
  return settingsSchema.parse({
    language: adapters.system.getLanguageCodes().find((code) => languageSchema.safeParse(code).success),
    ...(await readStoredSettings(adapters)),
    appLock: (await adapters.secureStorage.getItem(SECURE_KEYS.appLock)) === 'true',
  });
}

export async function saveSettings(
  adapters: PlatformAdapters,
  { appLock, ...patch }: Partial<Settings>,
): Promise<void> {
  if (appLock !== undefined) await adapters.secureStorage.setItem(SECURE_KEYS.appLock, String(appLock));
  if (Object.keys(patch).length === 0) return;
  const settings = { ...(await readStoredSettings(adapters)), ...patch };
  await adapters.keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
