import type { Participant, Reaction } from '@/types/message';

export interface ReactionGroup {
  emoji: string;
  users: Participant[];
}

/** Returns one group for each emoji, largest first. Groups of equal size keep their order. */
export function groupReactions(reactions: Reaction[]): ReactionGroup[] {
  const usersByEmoji = new Map<string, Participant[]>();
  for (const { emoji, user } of reactions)
    usersByEmoji.set(emoji, [...(usersByEmoji.get(emoji) ?? []), user]);
  return Array.from(usersByEmoji, ([emoji, users]) => ({ emoji, users })).sort(
    (first, second) => second.users.length - first.users.length,
  );
}

export function getOwnEmoji(reactions: Reaction[]): string | undefined {
  return reactions.find(({ user }) => user.isSelf)?.emoji;
}
