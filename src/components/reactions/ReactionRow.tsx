import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ParticipantRow } from '@/components/ui/ParticipantRow';
import type { Reaction } from '@/types/message';
import { joinLabel } from '@/utils/join-label';

import { Emoji } from './Emoji';

interface ReactionRowProps {
  reaction: Reaction;
  /** Makes the row of the user's own reaction a button. */
  onRemove?: () => void;
}

export function ReactionRow({ reaction: { user, emoji }, onRemove }: ReactionRowProps): ReactElement {
  const { t } = useTranslation();
  const removalHint = onRemove && t('actions.reactions.tapToRemove');
  return (
    <ParticipantRow
      person={user}
      subtitle={removalHint}
      label={joinLabel(emoji, removalHint)}
      trailing={<Emoji emoji={emoji} size={26} />}
      onPress={onRemove}
    />
  );
}
