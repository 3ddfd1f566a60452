import type { Page } from '@playwright/test';
import type { PreviewOptions } from '../../../dev/preview/options';
import { Phone } from './phone';

export async function loadPreview(page: Page, options: Partial<PreviewOptions>): Promise<void> {
  // Against `npm run dev`, a file saved during a test would otherwise reload the app.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  const parameters = Object.entries(options).map(([name, value]) => [name, String(value)]);
  await page.goto(`/?${new URLSearchParams(parameters)}`);
}

export async function loadFirstPhone(page: Page, options: Partial<PreviewOptions>): Promise<Phone> {
  await page.route(/frame=device-[23]/, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await loadPreview(page, options);
  const phone = new Phone(page, 1);
  await phone.waitUntilStarted();
  return phone;
}
