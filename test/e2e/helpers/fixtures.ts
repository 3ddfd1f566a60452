import { test as baseTest, expect } from '@playwright/test';
import type { i18n } from 'i18next';
import { createI18n } from '@/i18n/create-i18n';
import type { PreviewOptions } from '../../../dev/preview/options';
import { loadFirstPhone, loadPreview } from './load-preview';
import { Phone } from './phone';

export interface PreviewTestOptions {
  /** The query parameters of every scenario in a project. */
  previewOptions: Partial<PreviewOptions>;
}

interface PreviewFixtures {
  /** Resolves when the app has started on all three phones. */
  openScenario(
    scenario: PreviewOptions['scenario'],
    options?: Partial<PreviewOptions>,
  ): Promise<[Phone, Phone, Phone]>;
  /** Starts only the first phone, which is faster. Nobody is nearby. */
  openPhone(scenario: PreviewOptions['scenario'], options?: Partial<PreviewOptions>): Promise<Phone>;
  /** Translates into the project's language. */
  t: i18n['t'];
  /** A test fails unless this ends empty, so one that provokes an error removes it. */
  consoleErrors: string[];
}

export const test = baseTest.extend<PreviewTestOptions & PreviewFixtures>({
  previewOptions: [{}, { option: true }],

  t: ({ previewOptions }, provide) => provide(createI18n([previewOptions.language ?? 'en']).t),

  consoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  openScenario: ({ page, previewOptions }, provide) =>
    provide(async (scenario, options) => {
      await loadPreview(page, { ...previewOptions, ...options, scenario });
      const phones: [Phone, Phone, Phone] = [new Phone(page, 1), new Phone(page, 2), new Phone(page, 3)];
      await Promise.all(phones.map((phone) => phone.waitUntilStarted()));
      return phones;
    }),

  openPhone: ({ page, previewOptions }, provide) =>
    provide((scenario, options) => loadFirstPhone(page, { ...previewOptions, ...options, scenario })),
});

export { expect };
