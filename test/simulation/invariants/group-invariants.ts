import { listDeferredEnvelopes } from '@/database/envelope-repository';

import { getDatabase } from '../../../dev/network/device-network';
import type { ModelGroup } from '../model';
import type { Simulation } from '../simulation';
import { checkEqual } from './check-equal';

/** Returns the admin first. */
function listMemberIds({ joinedAtByMemberId }: ModelGroup): string[] {
  return [...joinedAtByMemberId]
    .sort(
      ([firstId, firstTime], [secondId, secondTime]) =>
        firstTime - secondTime || (firstId < secondId ? -1 : 1),
    )
    .map(([installId]) => installId);
}

/** Exactly the expected members are active, and they agree on the name, description, admin and members. */
export function checkGroups({ model, phones }: Simulation): void {
  for (const [chatId, group] of model.groups) {
    const memberIds = listMemberIds(group);
    for (const phone of phones) {
      const subject = `group ${group.name} on ${phone.displayName}`;
      const chat = phone.chats.getChat(chatId);
      const isActive = chat?.membership === 'active';
      checkEqual(`Active membership of ${subject}`, isActive, memberIds.includes(phone.installId));
      checkEqual(`The deferred queue of ${subject}`, listDeferredEnvelopes(getDatabase(phone), chatId), []);
      if (!isActive) continue;

      const actualIds = phone.chats.listMembers(chatId).map((member) => member.installId);
      checkEqual(`The member list of ${subject}`, actualIds, memberIds);
      checkEqual(`adminId of ${subject}`, chat.adminId, memberIds[0]);
      checkEqual(`The name of ${subject}`, chat.name, group.name);
      checkEqual(`The description of ${subject}`, chat.description, group.description);
    }
  }
}
