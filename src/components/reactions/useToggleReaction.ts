import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

import { getOwnEmoji } from './reaction-groups';

/** Returns a function that makes `emoji` the user's reaction, or removes it when it already is. */
export function useToggleReaction(messageId: string): (emoji: string) => void {
  const { history, messages } = useServices();
  return useAction((emoji: string) => {
    // The rendered message may not yet include the previous tap.
    const ownEmoji = getOwnEmoji(history.getMessage(messageId)?.reactions ?? []);
    messages.setReaction(messageId, ownEmoji === emoji ? null : emoji);
  }).mutate;
}
