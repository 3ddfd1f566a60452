import { z } from 'zod';

import * as limits from './limits';
import {
  displayNameSchema,
  fileNameSchema,
  groupDescriptionSchema,
  groupNameSchema,
  messageTextSchema,
  pollOptionLabelSchema,
  pollQuestionSchema,
} from './text-schemas';

/** The largest value that `Date` represents. */
const MAX_TIMESTAMP = 8.64e15;

/** Lower case only, so that an id has one spelling in keys and file names. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const mimeSchema = z.string().regex(/^[\w.+-]{1,64}\/[\w.+-]{1,127}$/);

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const helloSchema = z.object({
  displayName: displayNameSchema,
  /** True when the sender has nothing queued for the receiver, so no attachment byte is still to come. */
  isOutboxEmpty: z.boolean().optional(),
});

const attachmentSchema = z.object({
  fileName: fileNameSchema,
  mime: mimeSchema,
  sizeBytes: z.int().min(0).max(limits.MAX_ATTACHMENT_BYTES),
  width: z.int().positive().optional(),
  height: z.int().positive().optional(),
  durationMs: z.int().min(0).max(limits.MAX_VOICE_DURATION_MS).optional(),
  levels: z.array(z.int().min(0).max(limits.MAX_VOICE_LEVEL)).max(limits.MAX_VOICE_LEVEL_COUNT).optional(),
});

const pollSchema = z.object({
  question: pollQuestionSchema,
  options: z
    .array(z.object({ id: idSchema, label: pollOptionLabelSchema }))
    .min(limits.MIN_POLL_OPTIONS)
    .max(limits.MAX_POLL_OPTIONS)
    .refine((options) => hasUniqueValues(options.map((option) => option.id))),
  multi: z.boolean(),
});

export const optionIdsSchema = z.array(idSchema).max(limits.MAX_POLL_OPTIONS).refine(hasUniqueValues);

const commonContentFields = { replyToId: idSchema.optional(), forwarded: z.boolean().optional() };

export const messageContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('text'),
    text: messageTextSchema,
    editedAt: timestampSchema.optional(),
    ...commonContentFields,
  }),
  z.object({
    kind: z.enum(['photo', 'voice', 'file']),
    text: messageTextSchema.optional(),
    attachment: attachmentSchema,
    ...commonContentFields,
  }),
  z.object({ kind: z.literal('poll'), poll: pollSchema, ...commonContentFields }),
]);

/** Ends the sender's membership that began at `joinedAt`. */
export const leaveSchema = z.object({ kind: z.literal('system'), joinedAt: timestampSchema });

export const groupSnapshotSchema = z.object({
  revision: timestampSchema,
  name: groupNameSchema,
  description: groupDescriptionSchema,
  members: z
    .array(z.object({ installId: idSchema, displayName: displayNameSchema, joinedAt: timestampSchema }))
    .max(limits.MAX_GROUP_MEMBERS)
    .refine((members) => hasUniqueValues(members.map((member) => member.installId))),
  /** The member whom this revision removes. Any other member that it omits has left. */
  removedId: idSchema.optional(),
});

const receiptIdsSchema = z.array(idSchema).min(1).max(limits.MAX_RECEIPT_IDS);

export const receiptSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['delivered', 'rejected']), envelopeIds: receiptIdsSchema }),
  z.object({ status: z.literal('progress'), messageId: idSchema, byteOffset: z.int().min(0) }),
  z.object({ status: z.literal('read'), messageIds: receiptIdsSchema }),
]);

export type AttachmentMetadata = z.infer<typeof attachmentSchema>;
export type PollDefinition = z.infer<typeof pollSchema>;
export type MessageContent = z.infer<typeof messageContentSchema>;
export type AttachmentContent = Extract<MessageContent, { attachment: AttachmentMetadata }>;
export type GroupSnapshot = z.infer<typeof groupSnapshotSchema>;
export type SnapshotMember = GroupSnapshot['members'][number];
/** A receipt that belongs to one connection and is never stored in the outbox. */
export type Acknowledgement = Exclude<z.infer<typeof receiptSchema>, { status: 'read' }>;
