import type { Locator } from '@playwright/test';
import type { Phone } from './phone';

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

/** Leaves the mouse button down. */
export async function dragRight(target: Locator, distance: number): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target has no bounding box');
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 4 });
}

export async function swipeRight(target: Locator): Promise<void> {
  await dragRight(target, 120);
  await target.page().mouse.up();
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
