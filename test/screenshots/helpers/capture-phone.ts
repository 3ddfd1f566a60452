import { test } from '@playwright/test';
import type { Phone } from '../../e2e/helpers/phone';

/** Springs run in JavaScript and some indicators never stop, so no event marks a settled screen. */
const ANIMATION_DURATION_MS = 600;

/** Writes `screenshots/<variant>/<name>.png`. */
export async function capturePhone(phone: Phone, name: string): Promise<void> {
  const variant = test.info().project.name.replace('screenshots-', '');
  await phone.screen.page().waitForTimeout(ANIMATION_DURATION_MS);
  await phone.screen.screenshot({ path: `screenshots/${variant}/${name}.png` });
}

export function formatKebabCase(camelCaseName: string): string {
  return camelCaseName.replace(/[A-Z]/g, '-$&').toLowerCase();
}
