import { type ReactElement, useEffect, useState } from 'react';

import { EmojiPicker } from '@/components/reactions/EmojiPicker';
import { getOwnEmoji } from '@/components/reactions/reaction-groups';
import { useToggleReaction } from '@/components/reactions/useToggleReaction';
import { Overlay } from '@/components/ui/Overlay';
import { useAdapters } from '@/hooks/useAdapters';
import { useMessage } from '@/hooks/useMessage';
import { useReceipts } from '@/hooks/useReceipts';
import type { Chat } from '@/types/chat';
import type { Message } from '@/types/message';

import { DeleteMessageSheet } from './DeleteMessageSheet';
import type { MenuTarget } from './menu-target';
import { MenuContent } from './MenuContent';
import {
  canChangeMessage,
  type DeletionAction,
  type MessageAction,
  type MessageState,
} from './message-actions';
import { useMenuActions } from './useMenuActions';

const DELETION_ACTIONS: DeletionAction[] = ['deleteForMe', 'deleteForEveryone'];

interface MenuCallbacks {
  onClose: () => void;
  onReply: (message: Message) => void;
  onEdit: (message: Message) => void;
}

interface MessageMenuProps extends MenuCallbacks {
  chat: Chat;
  /** Null while the menu is closed. */
  target: MenuTarget | null;
}

/** The long-press menu of a message, and the sheets that it leads to. */
export function MessageMenu({ target, ...props }: MessageMenuProps): ReactElement | null {
  // The closing animation and the sheets outlast `target`.
  const [lastTarget, setLastTarget] = useState(target);
  if (target && target !== lastTarget) setLastTarget(target);

  return (
    lastTarget && (
      <MenuLoader key={lastTarget.messageId} {...props} target={lastTarget} visible={target !== null} />
    )
  );
}

interface MenuProps extends MenuCallbacks {
  target: MenuTarget;
  visible: boolean;
}

/** Reads the message from storage, so that the menu follows an edit, a deletion or a delivery while it is open. */
function MenuLoader({ chat, ...props }: MenuProps & { chat: Chat }): ReactElement | null {
  const storedMessage = useMessage(chat.id, props.target.messageId);
  const receipts = useReceipts(chat.id, props.target.messageId);
  // Delete for me removes the message while its sheet is still closing.
  const [message, setMessage] = useState(storedMessage);
  if (storedMessage && storedMessage !== message) setMessage(storedMessage);

  return (
    message && (
      <MenuOverlays
        {...props}
        visible={props.visible && storedMessage !== null}
        state={{ chat, message, receipts }}
      />
    )
  );
}

function MenuOverlays({
  state,
  target,
  visible,
  onClose,
  onReply,
  onEdit,
}: MenuProps & { state: MessageState }): ReactElement {
  const { system } = useAdapters();
  const [sheet, setSheet] = useState<DeletionAction | 'emojiPicker' | null>(null);
  const { actions, runAction } = useMenuActions(state, { onReply, onEdit, onDelete: setSheet });
  const toggleReaction = useToggleReaction(state.message.id);

  const isSheetObsolete =
    (sheet === 'emojiPicker' || sheet === 'deleteForEveryone') && !canChangeMessage(state);
  if (isSheetObsolete) setSheet(null);

  useEffect(() => {
    if (visible) system.playHaptic('medium');
  }, [visible, system]);

  function closeSheet(): void {
    setSheet(null);
  }

  function selectAction(action: MessageAction): void {
    onClose();
    runAction(action);
  }

  function selectReaction(emoji: string): void {
    onClose();
    closeSheet();
    toggleReaction(emoji);
  }

  function openEmojiPicker(): void {
    onClose();
    setSheet('emojiPicker');
  }

  return (
    <>
      <Overlay visible={visible} scrimColor="scrimStrong" onClose={onClose}>
        {(progress) => (
          <MenuContent
            state={state}
            target={target}
            actions={actions}
            progress={progress}
            onAction={selectAction}
            onReact={selectReaction}
            onOpenEmojiPicker={openEmojiPicker}
          />
        )}
      </Overlay>
      <EmojiPicker
        visible={sheet === 'emojiPicker'}
        selectedEmoji={getOwnEmoji(state.message.reactions)}
        onSelect={selectReaction}
        onClose={closeSheet}
      />
      {DELETION_ACTIONS.map((action) => (
        <DeleteMessageSheet
          key={action}
          state={state}
          action={action}
          visible={sheet === action}
          onClose={closeSheet}
        />
      ))}
    </>
  );
}
