import type { Message } from '@/types/message';

/** A reaction, a vote or a pin, and who took part in its changes. */
export interface Annotation<Value> {
  /** The value of the latest change. */
  value: Value;
  writerIds: Set<string>;
  /** The phones that wrote or were sent every change. */
  audienceIds: string[];
}

export interface ModelContent extends Pick<Message, 'kind' | 'replyToId' | 'forwarded'> {
  /** The text, caption, poll question or file name. */
  previewText: string | null;
  bytes: Uint8Array | null;
}

export interface ModelMessage extends ModelContent {
  id: string;
  chatId: string;
  senderId: string;
  recipientIds: string[];
  isEdited: boolean;
  isDeleted: boolean;
  isRetried: boolean;
  hasForwardedCopy: boolean;
  readerIds: Set<string>;
  /** The phones that deleted their own copy. */
  localDeleterIds: Set<string>;
  /** The recipients that were still waiting when the sender deleted its own copy. */
  cancelledRecipientIds: Set<string>;
  /** Both maps are keyed by the installId of the writer. */
  reactions: Map<string, Annotation<string | null>>;
  votes: Map<string, Annotation<string[]>>;
  pin?: Annotation<boolean>;
}

export interface ModelGroup {
  name: string;
  description: string;
  joinedAtByMemberId: Map<string, number>;
  /** Everyone who ever left or was removed, including those who were added again. */
  departedIds: Set<string>;
}

export function updateAnnotation<Value>(
  previous: Annotation<Value> | undefined,
  value: Value,
  writerId: string,
  recipientIds: string[],
): Annotation<Value> {
  return {
    value,
    writerIds: new Set(previous?.writerIds).add(writerId),
    audienceIds: [writerId, ...recipientIds].filter((id) => !previous || previous.audienceIds.includes(id)),
  };
}

/** What the users did, with no knowledge of what the network delivered. */
export class Model {
  /** In the order of sending. */
  readonly messages = new Map<string, ModelMessage>();
  readonly groups = new Map<string, ModelGroup>();

  addMessage(
    message: ModelContent & Pick<ModelMessage, 'id' | 'chatId' | 'senderId' | 'recipientIds'>,
  ): void {
    this.messages.set(message.id, {
      ...message,
      isEdited: false,
      isDeleted: false,
      isRetried: false,
      hasForwardedCopy: false,
      readerIds: new Set(),
      localDeleterIds: new Set(),
      cancelledRecipientIds: new Set(),
      reactions: new Map(),
      votes: new Map(),
    });
  }

  getMessage(messageId: string): ModelMessage {
    const message = this.messages.get(messageId);
    if (!message) throw new Error(`No successful action sent messageId ${messageId}`);
    return message;
  }

  getGroup(chatId: string): ModelGroup {
    const group = this.groups.get(chatId);
    if (!group) throw new Error(`No successful action created chatId ${chatId}`);
    return group;
  }

  /** Always false in a direct chat. */
  hasAnyDeparted(chatId: string, installIds: string[]): boolean {
    return installIds.some((installId) => this.groups.get(chatId)?.departedIds.has(installId));
  }

  /** Whether the phone `installId` must receive `message` and every change to it. */
  isDeliveryGuaranteed(message: ModelMessage, installId: string): boolean {
    if (installId === message.senderId) return true;
    return (
      message.recipientIds.includes(installId) &&
      !message.cancelledRecipientIds.has(installId) &&
      !this.hasAnyDeparted(message.chatId, [message.senderId, installId])
    );
  }

  /** Whether the phone `installId` must receive every change to `annotation`. */
  isAnnotationGuaranteed(message: ModelMessage, annotation: Annotation<unknown>, installId: string): boolean {
    const isCancelled =
      message.cancelledRecipientIds.has(installId) && annotation.writerIds.has(message.senderId);
    return (
      annotation.audienceIds.includes(installId) &&
      !isCancelled &&
      !this.hasAnyDeparted(message.chatId, [installId, ...annotation.writerIds])
    );
  }
}
