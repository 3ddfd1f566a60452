import { expect, type Locator } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Phone } from './phone';
import { acceptInvite, sendInvite } from './steps';

export function getCandidate(phone: Phone, displayName: string): Locator {
  return phone.app.getByRole('checkbox', { name: `${displayName},` });
}

/** `admin` starts and ends on the member picker. `invitee` ends in their direct chat. */
export async function inviteCandidate(admin: Phone, invitee: Phone, inviteeName: string): Promise<void> {
  await sendInvite(admin, inviteeName);
  await acceptInvite(invitee);
  await expect(getCandidate(admin, inviteeName)).toBeChecked();
}

/** Starts on New group with a selection, and ends in the new chat. */
export async function createGroup(phone: Phone, t: TFunction, groupName: string): Promise<void> {
  await phone.getButton(t('groups.create.next')).click();
  await phone.app.getByLabel(t('groups.form.name')).fill(groupName);
  await phone.getButton(t('groups.create.action')).click();
}

/** Two members who have never met both send an introduction, and the radio decides which of `phones` prompts. */
export async function acceptIntroduction(phones: [Phone, Phone], t: TFunction): Promise<void> {
  const isPrompted = (phone: Phone): Promise<boolean> =>
    phone.getButton(t('nearby.incoming.accept')).isVisible();
  await expect.poll(() => Promise.all(phones.map(isPrompted))).toContain(true);
  await acceptInvite((await isPrompted(phones[0])) ? phones[0] : phones[1]);
}
