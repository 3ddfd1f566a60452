import type { ChatAddress } from '@/database/chat-queries';
import { insertOutboxItems } from '@/database/outbox-repository';
import type { ChatEnvelope, Envelope, Payload } from '@/protocol/envelope';
import { createEnvelopeId } from '@/protocol/ids';
import { PROTOCOL_VERSION } from '@/protocol/limits';

import type { Transaction } from '../commit-changes';
import type { ServiceContext } from '../service-context';

type Header = Omit<Envelope, 'type' | 'body' | 'chatId'>;

function createHeader({ adapters, installId }: ServiceContext, id?: string): Header {
  return {
    v: PROTOCOL_VERSION,
    id: id ?? createEnvelopeId(adapters.random, installId),
    from: installId,
    sentAt: adapters.clock.getTime(),
  };
}

/** Creates a `hello` or an acknowledgement, which belong to a connection and not to a chat. */
export function createSessionEnvelope(context: ServiceContext, payload: Payload): Envelope {
  return { ...createHeader(context), chatId: null, ...payload };
}

export function createChatEnvelope<ChatPayload extends Payload>(
  context: ServiceContext,
  chat: Pick<ChatAddress, 'id' | 'revision'>,
  payload: ChatPayload,
  envelopeId?: string,
): Header & { chatId: string } & ChatPayload {
  const header: Header = { ...createHeader(context, envelopeId), groupRevision: chat.revision ?? undefined };
  return Object.assign(header, { chatId: chat.id }, payload);
}

/** Appends `envelope` to the outbox of each recipient, connected or not. */
export function enqueueEnvelope(
  { database, changes, now }: Transaction,
  envelope: ChatEnvelope,
  recipientIds: string[],
): void {
  insertOutboxItems(database, envelope, recipientIds, now);
  for (const recipientId of recipientIds) changes.outboxRecipientIds.add(recipientId);
}
