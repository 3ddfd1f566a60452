import { expect } from '@playwright/test';

import { getBubble } from './chat-steps';
import type { Phone } from './phone';

/** Holds the mouse on the bubble whose label contains `text`. */
export async function openMenu(phone: Phone, text: string): Promise<void> {
  await phone.longPress(getBubble(phone, text));
  await expect(phone.app.getByRole('dialog')).toBeVisible();
}

/** Presses the scrim in a corner that no sheet or menu covers. */
export async function dismissOverlay(phone: Phone): Promise<void> {
  await phone.getButton(/^(Dismiss|Pencereyi kapat)$/).click({ position: { x: 2, y: 56 } });
}

export async function selectMenuItem(phone: Phone, bubbleText: string, itemName: string): Promise<void> {
  await openMenu(phone, bubbleText);
  await phone.getButton(itemName).click();
}
