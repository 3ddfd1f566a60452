import { listMessagesByIds } from '@/database/message-queries';
import { searchMessageIds } from '@/database/search-repository';
import type { MessageSearchResult } from '@/types/message';
import { splitSearchTerms } from '@/utils/text';

import { getMessageContent, getSearchableText } from '../messages/message-content';
import type { ServiceContext } from '../service-context';

const DEFAULT_RESULT_LIMIT = 50;

export class SearchService {
  constructor(private readonly context: ServiceContext) {}

  /** Returns the newest messages that contain every word of `query`. Locked chats are not searched. */
  searchMessages(query: string, limit: number = DEFAULT_RESULT_LIMIT): Promise<MessageSearchResult[]> {
    return this.context.pendingTasks.trackTask(() => this.findMessages(query, limit));
  }

  private async findMessages(query: string, limit: number): Promise<MessageSearchResult[]> {
    const { database } = this.context;
    const terms = splitSearchTerms(query);
    if (terms.length === 0) return [];
    const messageIds = await searchMessageIds(database, terms, limit);
    return listMessagesByIds(database, messageIds).flatMap((message) => {
      const content = getMessageContent(message);
      return content ? [{ ...message, text: getSearchableText(content) }] : [];
    });
  }
}
