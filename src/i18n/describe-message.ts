import type { TFunction } from 'i18next';

import type { IconName } from '@/theme/icon-name';
import type { MessageKind, MessageSummary, SystemEvent } from '@/types/message';
import { sanitizeLine } from '@/utils/text';

import { formatList } from './format-list';

const KIND_ICONS: Partial<Record<MessageKind, IconName>> = {
  photo: 'image',
  voice: 'mic',
  file: 'document',
  poll: 'stats-chart',
};

interface MessageDescription {
  icon?: IconName;
  text: string;
}

function describeSystemEvent(
  t: TFunction,
  event: SystemEvent,
  { isOwn, senderName }: MessageSummary,
): string {
  const actor = isOwn ? 'own' : 'peer';
  switch (event.type) {
    case 'added':
    case 'removed': {
      if (event.members.some((member) => member.isSelf)) {
        return t(`messages.systemEvent.${event.type}.you`, { senderName });
      }
      const names = event.members.map((member) => member.displayName);
      return t(`messages.systemEvent.${event.type}.${actor}`, {
        senderName,
        names: formatList(t, names),
        count: names.length,
      });
    }
    case 'renamed':
      return t(`messages.systemEvent.renamed.${actor}`, { senderName, groupName: event.name });
    default:
      return t(`messages.systemEvent.${event.type}.${actor}`, { senderName });
  }
}

/** Returns one line for a message of any kind, in the reader's language. */
export function describeMessage(t: TFunction, message: MessageSummary): MessageDescription {
  if (message.deleted) return { icon: 'ban', text: t('messages.deleted') };
  if (message.systemEvent) return { text: describeSystemEvent(t, message.systemEvent, message) };
  return {
    icon: KIND_ICONS[message.kind],
    text: sanitizeLine(message.previewText ?? '') || t(`messages.kind.${message.kind}`),
  };
}
