import type { Locator } from '@playwright/test';
import type { Phone } from './phone';
import { startDrag } from './start-drag';

/** `label` is matched against the sentence that a screen reader speaks. */
export function getBubble(phone: Phone, label: string | RegExp): Locator {
  return phone.app.getByRole('article', { name: label });
}

export function getComposerInput(phone: Phone): Locator {
  return phone.app.getByRole('textbox', { name: /^(Message|Mesaj)$/ });
}

export async function sendText(phone: Phone, text: string): Promise<void> {
  await getComposerInput(phone).fill(text);
  await phone.getButton(/^(Send|Gönder)$/).click();
}

export async function swipeRight(target: Locator): Promise<void> {
  const drag = await startDrag(target);
  await drag.moveBy(120, 0);
  await drag.release();
}

export async function scrollMessagesBy(phone: Phone, distance: number): Promise<void> {
  await phone.app.getByTestId('message-list').evaluate((list, top) => list.scrollBy({ top }), distance);
}

/** Returns the labels from top to bottom. Recycling leaves the rows in any order in the DOM. */
export function listBubbleLabels(phone: Phone): Promise<(string | null)[]> {
  return phone.app
    .getByRole('article')
    .evaluateAll((bubbles) =>
      bubbles
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((bubble) => bubble.ariaLabel),
    );
}
