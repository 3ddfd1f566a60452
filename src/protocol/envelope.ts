import { z } from 'zod';

import { countUtf8Bytes } from '@/utils/text';

import {
  groupSnapshotSchema,
  helloSchema,
  idSchema,
  leaveSchema,
  messageContentSchema,
  optionIdsSchema,
  receiptSchema,
  timestampSchema,
} from './body-schemas';
import { isIdOfSender } from './ids';
import { MAX_ENVELOPE_BYTES, PROTOCOL_VERSION } from './limits';
import { emojiSchema, messageTextSchema } from './text-schemas';

const headerSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  id: idSchema,
  from: idSchema,
  /** Null in `hello` and in acknowledgements. */
  chatId: idSchema.nullable(),
  sentAt: timestampSchema,
  groupRevision: timestampSchema.optional(),
});

const referenceSchema = z.object({ messageId: idSchema });

const envelopeSchema = z.discriminatedUnion('type', [
  headerSchema.extend({ type: z.literal('hello'), body: helloSchema }),
  headerSchema.extend({
    type: z.literal('msg'),
    body: z.discriminatedUnion('kind', [messageContentSchema, leaveSchema]),
  }),
  headerSchema.extend({ type: z.literal('edit'), body: referenceSchema.extend({ text: messageTextSchema }) }),
  headerSchema.extend({ type: z.literal('delete'), body: referenceSchema }),
  headerSchema.extend({
    type: z.literal('react'),
    body: referenceSchema.extend({ emoji: emojiSchema.nullable() }),
  }),
  headerSchema.extend({
    type: z.literal('pin'),
    body: referenceSchema.extend({ pinned: z.boolean(), counter: timestampSchema }),
  }),
  headerSchema.extend({
    type: z.literal('vote'),
    body: referenceSchema.extend({ optionIds: optionIdsSchema }),
  }),
  headerSchema.extend({ type: z.literal('receipt'), body: receiptSchema }),
  headerSchema.extend({ type: z.literal('group_update'), body: groupSnapshotSchema }),
]);

// An acknowledgement has no chatId. If it could be rejected, two incompatible versions would reject each
// other's rejections without end.
const rejectableSchema = z.object({ id: idSchema, chatId: z.string() });

export type Envelope = z.infer<typeof envelopeSchema>;
export type EnvelopeType = Envelope['type'];

/** An envelope that belongs to a chat and travels through the outbox. */
export type ChatEnvelope<Type extends EnvelopeType = Exclude<EnvelopeType, 'hello'>> = Extract<
  Envelope,
  { type: Type }
> & { chatId: string };

/** A `type` with its matching `body`. */
export type Payload = {
  [Type in EnvelopeType]: Pick<Extract<Envelope, { type: Type }>, 'type' | 'body'>;
}[EnvelopeType];

/** `envelopeId` is the id to reject, or null when the packet is dropped without an answer. */
type ParseResult = { isValid: true; envelope: Envelope } | { isValid: false; envelopeId: string | null };

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Validates a packet from the authenticated peer `senderId`. Never throws. */
export function parseEnvelope(json: string, senderId: string): ParseResult {
  const value = parseJson(json);
  const envelope =
    countUtf8Bytes(json) <= MAX_ENVELOPE_BYTES ? envelopeSchema.safeParse(value).data : undefined;
  if (envelope?.from === senderId && isIdOfSender(envelope.id, senderId)) return { isValid: true, envelope };
  return { isValid: false, envelopeId: rejectableSchema.safeParse(value).data?.id ?? null };
}

export function isChatEnvelope(envelope: Envelope): envelope is ChatEnvelope {
  return envelope.type !== 'hello' && envelope.chatId !== null;
}

/** Returns the id of the message that `envelope` creates or changes. */
export function getTargetMessageId(envelope: ChatEnvelope): string | null {
  if (envelope.type === 'msg') return envelope.id;
  return 'messageId' in envelope.body ? envelope.body.messageId : null;
}
