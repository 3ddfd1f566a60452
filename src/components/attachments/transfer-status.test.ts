import type { Attachment } from '@/types/message';

import { getTransferStatus } from './transfer-status';

const PARTIAL_ATTACHMENT = { transfer: 'sending', failure: null, transferredBytes: 10, isFileMissing: false };
const INCOMING_OUT_OF_RANGE = { isOwn: false, isActive: false, arePeersInRange: false, hasFreeSpace: true };

test.each([
  ['paused', {}, {}],
  ['paused', {}, { isOwn: true }],
  ['paused', { transfer: 'pending', transferredBytes: 0 }, {}],
  ['queued', { transfer: 'pending', transferredBytes: 0 }, { isOwn: true }],
  ['waiting', {}, { arePeersInRange: true }],
  ['active', {}, { isActive: true }],
  ['done', { transfer: 'done' }, { isActive: true }],
  ['failed', { transfer: 'failed' }, { isOwn: true }],
  ['storageFull', { transfer: 'failed', failure: 'storageFull' }, {}],
  ['storageFull', {}, { hasFreeSpace: false }],
  ['damaged', { transfer: 'failed', failure: 'invalidData' }, {}],
  ['damaged', { transfer: 'failed', failure: 'aborted' }, { isActive: true }],
  ['missing', { transfer: 'done', isFileMissing: true }, {}],
])('the status is %s for attachment %j and conditions %j', (expectedStatus, fields, conditions) => {
  const attachment = { ...PARTIAL_ATTACHMENT, ...fields } as Attachment;

  expect(getTransferStatus(attachment, { ...INCOMING_OUT_OF_RANGE, ...conditions })).toBe(expectedStatus);
});
