import type { TFunction } from 'i18next';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { describeMessage } from '@/i18n/describe-message';
import type { IconName } from '@/theme/icon-name';
import type { Chat, ChatListItem } from '@/types/chat';
import type { MessageStatus, MessageSummary } from '@/types/message';
import { isChatWritable } from '@/utils/chat-status';
import { sanitizeLine } from '@/utils/text';

const MAX_PREFIX_LENGTH = 14;

interface ContentPreview {
  /** The sender in a group, or "Draft". */
  prefix?: string;
  isDraft?: boolean;
  icon?: IconName;
  text: string;
}

export interface ChatPreview extends ContentPreview {
  status: MessageStatus | null;
  /** "3 queued" or "Not sent". Any other status shows as a tick alone. */
  statusText?: string;
}

/** Returns undefined for a system message, whose text already names the sender. */
export function getSenderPrefix(t: TFunction, chat: Chat, message: MessageSummary): string | undefined {
  if (chat.type !== 'group' || message.kind === 'system') return undefined;
  return message.isOwn ? t('common.you') : message.senderName;
}

/** Reveals neither the text, the kind nor the sender when `chat` is locked or `hidePreviews` is true. */
export function buildMessagePreview(
  t: TFunction,
  chat: Chat,
  message: MessageSummary,
  hidePreviews: boolean,
): ContentPreview {
  if (chat.locked || hidePreviews) return { text: t('chats.row.hiddenPreview') };
  return { prefix: getSenderPrefix(t, chat, message), ...describeMessage(t, message) };
}

function buildLatestContent(t: TFunction, chat: ChatListItem, hidePreviews: boolean): ContentPreview {
  // A read-only chat has no composer in which its draft could be cleared.
  const showsDraft = isChatWritable(chat) && !chat.locked && !hidePreviews;
  const draftText = showsDraft ? sanitizeLine(chat.draftText) : '';
  if (draftText !== '') return { prefix: t('chats.row.draft'), isDraft: true, text: draftText };
  if (!chat.lastMessage) return { text: t('chat.empty.title') };
  return buildMessagePreview(t, chat, chat.lastMessage, hidePreviews);
}

/** Returns everything that a row of Chats may show or speak about the content of `chat`. */
export function buildChatPreview(t: TFunction, chat: ChatListItem, hidePreviews: boolean): ChatPreview {
  const content = buildLatestContent(t, chat, hidePreviews);
  if (chat.hasFailedMessage) return { ...content, status: 'failed', statusText: t('messages.status.failed') };
  if (chat.queuedCount > 0) {
    return { ...content, status: 'queued', statusText: t('chats.row.queued', { count: chat.queuedCount }) };
  }
  return { ...content, status: content.isDraft ? null : chat.lastMessageStatus };
}

export function formatPreviewText({ prefix, text }: ContentPreview): string {
  return prefix === undefined ? text : `${prefix}: ${text}`;
}

/** Cuts a long sender name to `MAX_PREFIX_LENGTH` graphemes, so that the message fits on the same line. */
export function truncatePrefix(prefix: string): string {
  const graphemes = [...splitGraphemes(prefix)];
  if (graphemes.length <= MAX_PREFIX_LENGTH) return prefix;
  const keptText = graphemes.slice(0, MAX_PREFIX_LENGTH - 1).join('');
  return `${keptText.trimEnd()}…`;
}
