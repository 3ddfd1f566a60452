import type { StoredMessage } from '@/database/message-queries';
import type { MessageContent } from '@/protocol/body-schemas';

/** Returns the current content without reply, forward and edit marks; null for a deleted or system message. */
export function getMessageContent({ kind, text, poll, attachment }: StoredMessage): MessageContent | null {
  switch (kind) {
    case 'system':
      return null;
    case 'text':
      return text === null ? null : { kind, text };
    case 'poll':
      return poll && { kind, poll: { question: poll.question, options: poll.options, multi: poll.multi } };
    default:
      return attachment && { kind, text: text ?? undefined, attachment: attachment.metadata };
  }
}

export function getSearchableText(content: MessageContent): string {
  switch (content.kind) {
    case 'poll':
      return [content.poll.question, ...content.poll.options.map((option) => option.label)].join('\n');
    case 'file':
      return content.attachment.fileName;
    default:
      return content.text ?? '';
  }
}
