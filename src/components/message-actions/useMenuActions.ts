import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNotices } from '@/hooks/useNotices';
import { usePinnedMessages } from '@/hooks/usePinnedMessages';
import { useServices } from '@/hooks/useServices';
import { MAX_PINS } from '@/protocol/limits';
import type { Message } from '@/types/message';

import {
  type DeletionAction,
  listMessageActions,
  type MessageAction,
  type MessageState,
} from './message-actions';

interface ActionCallbacks {
  onReply: (message: Message) => void;
  onEdit: (message: Message) => void;
  onDelete: (action: DeletionAction) => void;
}

interface MenuActions {
  actions: MessageAction[];
  runAction: (action: MessageAction) => void;
}

export function useMenuActions(
  state: MessageState,
  { onReply, onEdit, onDelete }: ActionCallbacks,
): MenuActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { messages } = useServices();
  const { system } = useAdapters();
  const { showNotice } = useNotices();
  const { chat, message } = state;
  const pins = usePinnedMessages(chat.id);
  const routeParameters = { chatId: chat.id, messageId: message.id };

  function pinMessage(): void {
    messages.setPinned(message.id, true);
    if (pins.length < MAX_PINS) return;
    showNotice({
      icon: 'pin',
      title: t('actions.pinReplaced.title'),
      text: t('actions.pinReplaced.text', { maxPins: MAX_PINS }),
    });
  }

  async function copyText(): Promise<void> {
    await system.copyText(message.text ?? '');
    showNotice({ icon: 'copy', title: t('actions.copied') });
  }

  const handlers: Record<MessageAction, () => void | Promise<void>> = {
    retry: () => messages.retryMessage(message.id),
    reply: () => onReply(message),
    edit: () => onEdit(message),
    forward: () => navigation.navigate('Forward', routeParameters),
    pin: pinMessage,
    unpin: () => messages.setPinned(message.id, false),
    copy: copyText,
    info: () => navigation.navigate('MessageInfo', routeParameters),
    deleteForMe: () => onDelete('deleteForMe'),
    deleteForEveryone: () => onDelete('deleteForEveryone'),
  };

  return {
    actions: listMessageActions(
      state,
      pins.some((pin) => pin.id === message.id),
    ),
    runAction: useAction((action: MessageAction) => handlers[action]()).mutate,
  };
}
