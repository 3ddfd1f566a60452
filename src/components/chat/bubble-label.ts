import type { TFunction } from 'i18next';

import { describeMessage } from '@/i18n/describe-message';
import { formatDuration } from '@/i18n/number-formatters';
import type { Message } from '@/types/message';
import { joinLabel } from '@/utils/join-label';

function describeQuote(t: TFunction, { replyToId, replyTo }: Message): string | null {
  if (replyToId === null) return null;
  if (!replyTo) return t('chat.quoteUnavailable');
  const { text } = describeMessage(t, replyTo);
  return replyTo.isOwn
    ? t('chat.bubble.ownQuote', { text })
    : t('chat.bubble.quote', { name: replyTo.senderName, text });
}

function describeContent(t: TFunction, message: Message): string {
  if (message.deleted) return t('messages.deleted');
  const durationMs = message.attachment?.durationMs;
  return joinLabel(
    message.forwarded && t('chat.forwarded'),
    describeQuote(t, message),
    message.kind !== 'text' && t(`messages.kind.${message.kind}`),
    durationMs !== undefined && formatDuration(durationMs),
    message.text ?? message.previewText,
    message.editedAt !== null && t('chat.edited'),
  );
}

/** Returns the sentence that a screen reader speaks for a bubble. */
export function buildBubbleLabel(t: TFunction, message: Message, senderName: string, time: string): string {
  return joinLabel(
    senderName,
    describeContent(t, message),
    time,
    message.status && t(`messages.status.${message.status}`),
  );
}
