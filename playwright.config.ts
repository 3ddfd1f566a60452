import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import type { PreviewTestOptions } from './test/e2e/helpers/fixtures';

const STATIC_SERVER = { host: '127.0.0.1', port: 8082 };
const STATIC_SERVER_URL = `http://${STATIC_SERVER.host}:${STATIC_SERVER.port}`;

const SCREENSHOT_VARIANTS: Record<string, PreviewTestOptions['previewOptions']> = {
  light: { theme: 'light' },
  dark: { theme: 'dark' },
  'large-text': { theme: 'light', language: 'tr', fontScale: 2, width: 320 },
};

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('PATH contains neither chromium nor chromium-browser');
  return executablePath;
}

export default defineConfig<PreviewTestOptions>({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? STATIC_SERVER_URL,
    actionTimeout: 15_000,
    viewport: { width: 1400, height: 1000 },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, previewOptions]) => ({
      name: `screenshots-${variant}`,
      testDir: 'test/screenshots',
      use: { previewOptions, deviceScaleFactor: 2 },
    })),
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run build:preview && npx sirv dev/dist --quiet --host ${STATIC_SERVER.host} --port ${STATIC_SERVER.port}`,
        url: STATIC_SERVER_URL,
        timeout: 300_000,
      },
});
