import type { ChatMember } from '@/types/chat';

function getRank({ isSelf, role }: ChatMember): number {
  if (isSelf) return 0;
  return role === 'admin' ? 1 : 2;
}

/** Returns the user, the admin, then the others by name. Presence is ignored, so that rows do not move. */
export function sortMembers(members: ChatMember[], language: string): ChatMember[] {
  const collator = new Intl.Collator(language);
  return [...members].sort(
    (first, second) =>
      getRank(first) - getRank(second) || collator.compare(first.displayName, second.displayName),
  );
}

/** Returns who becomes the admin if the user leaves, or null when the role stays. `members` is earliest first. */
export function findSuccessor(members: ChatMember[]): ChatMember | null {
  const isAdmin = members.some((member) => member.isSelf && member.role === 'admin');
  return isAdmin ? (members.find((member) => !member.isSelf) ?? null) : null;
}
