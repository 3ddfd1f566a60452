import { expect } from '@playwright/test';
import { en } from '@/i18n/locales/en';
import { tr } from '@/i18n/locales/tr';
import type { Phone } from './phone';

/** Matches a label that is one of `texts`, or whose first comma-separated part is. */
function matchLabel(...texts: string[]): RegExp {
  const patterns = texts.map((text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return new RegExp(`^(${patterns.join('|')})(,|$)`);
}

/** Ends on the empty Chats screen. Like every step, it works in both languages. */
export async function onboardPhone(phone: Phone, displayName: string): Promise<void> {
  await phone.app.getByLabel(matchLabel(en.onboarding.nameLabel, tr.onboarding.nameLabel)).fill(displayName);
  await phone.getButton(matchLabel(en.common.continue, tr.common.continue)).click();
  await expect(phone.getButton(matchLabel(en.chats.newChat, tr.chats.newChat))).toBeVisible();
}

/** Starts on Chats. */
export async function openNearby(phone: Phone): Promise<void> {
  await phone.getButton(matchLabel(en.chats.newChat, tr.chats.newChat)).click();
}

/** Starts on Chats. Among equal names, add the ID suffix: "Alex, 665D". */
export async function openChat(phone: Phone, chatName: string): Promise<void> {
  await phone.getButton(matchLabel(chatName)).click();
}

export async function goBack(phone: Phone): Promise<void> {
  await phone.getButton(matchLabel(en.common.back, tr.common.back)).click();
}

/** Starts on Nearby, and invites the first stranger named `displayName`. */
export async function sendInvite(phone: Phone, displayName: string): Promise<void> {
  const labels = [en, tr].map(({ nearby }) => nearby.inviteLabel.replace('{{name}}', displayName));
  await phone
    .getButton(matchLabel(...labels))
    .first()
    .click();
}

export async function acceptInvite(phone: Phone): Promise<void> {
  await phone.getButton(matchLabel(en.nearby.incoming.accept, tr.nearby.incoming.accept)).click();
}

/** `inviter` starts on Chats. Both phones end in their new chat. */
export async function connectPhones(inviter: Phone, invitee: Phone, inviteeName: string): Promise<void> {
  await openNearby(inviter);
  await sendInvite(inviter, inviteeName);
  await acceptInvite(invitee);
  await expect(
    inviter.app.getByRole('heading', { name: matchLabel(en.nearby.title, tr.nearby.title) }),
  ).toBeHidden();
}
