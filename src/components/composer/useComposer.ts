import { useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useMessage } from '@/hooks/useMessage';
import { useNotices } from '@/hooks/useNotices';
import { useOwnMessageEvent } from '@/hooks/useOwnMessageEvent';
import { useServices } from '@/hooks/useServices';
import { messageTextSchema, type TextIssue } from '@/protocol/text-schemas';
import type { Message } from '@/types/message';

import { useDraft } from './useDraft';

export interface ComposerCommands {
  startReply: (message: Message) => void;
  startEdit: (message: Message) => void;
}

interface ComposerState extends ComposerCommands {
  text: string;
  setText: (text: string) => void;
  /** Why `text` cannot be sent; null when it can. */
  issue: TextIssue | null;
  isEditing: boolean;
  hasUnsavedEdit: boolean;
  /** The message that is quoted or edited. */
  target: Message | null;
  cancelTarget: () => void;
  /** Sends or saves `text`. After a failure the text stays, and a notice gives the cause. */
  submitText: () => void;
}

/** An edit has its own text, so the draft and its quote return when the edit ends. */
export function useComposer(chatId: string): ComposerState {
  const { messages } = useServices();
  const { system } = useAdapters();
  const { showError } = useNotices();
  const { draft, updateDraft } = useDraft(chatId);
  const [edit, setEdit] = useState<{ messageId: string; text: string } | null>(null);

  const editTarget = useAvailableMessage(chatId, edit?.messageId ?? null);
  const replyTarget = useAvailableMessage(chatId, draft.replyToId);
  const text = edit && editTarget ? edit.text : draft.text;
  const parsedText = messageTextSchema.safeParse(text);
  const hasUnsavedEdit = editTarget !== null && parsedText.data !== editTarget.text;

  // Photos, files, voice messages and polls are sent by other components.
  useOwnMessageEvent(chatId, (sentMessages) => {
    if (sentMessages.some(({ replyToId }) => replyToId === replyTarget?.id)) updateDraft({ replyToId: null });
  });

  function submitText(): void {
    try {
      if (editTarget) {
        if (hasUnsavedEdit) messages.editMessage(editTarget.id, text);
        setEdit(null);
      } else {
        messages.sendText(chatId, text, replyTarget?.id);
        updateDraft({ text: '', replyToId: null });
      }
      system.playHaptic('light');
    } catch (error) {
      showError(error);
    }
  }

  return {
    text,
    setText: (nextText) =>
      editTarget ? setEdit({ messageId: editTarget.id, text: nextText }) : updateDraft({ text: nextText }),
    issue: (parsedText.error?.issues[0]?.message as TextIssue | undefined) ?? null,
    isEditing: editTarget !== null,
    hasUnsavedEdit,
    target: editTarget ?? replyTarget,
    startReply: (message) => {
      setEdit(null);
      updateDraft({ replyToId: message.id });
    },
    startEdit: (message) => setEdit({ messageId: message.id, text: message.text ?? '' }),
    cancelTarget: () => (editTarget ? setEdit(null) : updateDraft({ replyToId: null })),
    submitText,
  };
}

/** Returns null once the message is deleted, which ends the reply or the edit. */
function useAvailableMessage(chatId: string, messageId: string | null): Message | null {
  const message = useMessage(chatId, messageId);
  return message?.deleted ? null : message;
}
