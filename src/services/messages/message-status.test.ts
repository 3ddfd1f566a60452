import fc from 'fast-check';

import type { MessageStatus } from '@/types/message';

import { computeMessageStatus } from './message-status';

const PROGRESSION: MessageStatus[] = ['queued', 'sent', 'delivered', 'read'];
const progressStatuses = fc.array(fc.constantFrom(...PROGRESSION), { minLength: 1 });

function computeStatus(statuses: MessageStatus[], departedStatuses: MessageStatus[] = []) {
  return computeMessageStatus([
    ...statuses.map((status) => ({ status, counted: true })),
    ...departedStatuses.map((status) => ({ status, counted: false })),
  ]);
}

test.each([...PROGRESSION, 'failed' as const])('is %s when the only recipient is', (status) => {
  expect(computeStatus([status])).toBe(status);
});

test.each<[MessageStatus[], MessageStatus]>([
  [[], 'sent'],
  [['queued', 'sent'], 'sent'],
  [['queued', 'read'], 'sent'],
  [['delivered', 'read'], 'delivered'],
  [['read', 'failed'], 'failed'],
])('combines %j to %s', (statuses, expectedStatus) => {
  expect(computeStatus(statuses)).toBe(expectedStatus);
});

test.each(['delivered', 'read'] as const)(
  'is delivered when every recipient has left and one was %s',
  (status) => {
    expect(computeStatus([], [status, 'failed'])).toBe('delivered');
  },
);

test('is failed when every recipient left before the delivery', () => {
  expect(computeStatus([], ['failed'])).toBe('failed');
});

test('ignores departed recipients while another remains', () => {
  fc.assert(
    fc.property(progressStatuses, (statuses) => {
      expect(computeStatus(statuses, ['failed', 'delivered'])).toBe(computeStatus(statuses));
    }),
  );
});

test('never falls when one recipient advances', () => {
  fc.assert(
    fc.property(progressStatuses, (otherStatuses) => {
      const ranks = PROGRESSION.map((status) =>
        PROGRESSION.indexOf(computeStatus([status, ...otherStatuses])),
      );
      expect(ranks).toEqual([...ranks].sort());
    }),
  );
});
