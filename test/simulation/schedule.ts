import fc from 'fast-check';

import type { NetworkOptions } from '../../dev/network/device-network';
import type { Choices } from './actions/action';
import { FAULT_ACTIONS } from './actions/fault-actions';
import { GROUP_ACTIONS } from './actions/group-actions';
import { MESSAGE_ACTIONS } from './actions/message-actions';
import { SEND_ACTIONS } from './actions/send-actions';

export const ACTIONS = { ...SEND_ACTIONS, ...MESSAGE_ACTIONS, ...GROUP_ACTIONS, ...FAULT_ACTIONS };
type ActionName = keyof typeof ACTIONS;

export interface Step extends Choices {
  actionName: ActionName;
  /** The simulated time that passes after the action. */
  delayMs: number;
}

export interface Schedule {
  networkOptions: NetworkOptions;
  phoneCount: number;
  /** The first phone starts with a group of at most this many members, itself included. */
  groupSize: number;
  /** Bit N lets phone N leave and be removed. Delivery is guaranteed only between those who stay. */
  departureMask: number;
  steps: Step[];
}

/** 720 values divide evenly among up to six items. */
const indexArbitrary = fc.nat(719);

// Most delays are shorter than a handshake or a transfer, so the next fault interrupts one.
const delayArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.constant(0) },
  { weight: 15, arbitrary: fc.nat(30) },
  { weight: 15, arbitrary: fc.nat(250) },
  { weight: 9, arbitrary: fc.nat(2_000) },
  { weight: 1, arbitrary: fc.nat(25_000) },
);

function createStepArbitrary(actions: Partial<typeof ACTIONS>): fc.Arbitrary<Step> {
  const names = Object.keys(actions) as ActionName[];
  return fc.record<Step>(
    {
      actionName: fc.constantFrom(
        ...names.flatMap((name) => Array<ActionName>(ACTIONS[name].weight).fill(name)),
      ),
      phoneIndex: indexArbitrary,
      targetIndex: indexArbitrary,
      variantIndex: indexArbitrary,
      delayMs: delayArbitrary,
    },
    { noNullPrototype: true },
  );
}

const halfScheduleArbitrary = fc.array(createStepArbitrary(ACTIONS), { maxLength: 45, size: 'max' });

/** The middle step is a group operation, so every schedule has one. */
const stepsArbitrary = fc
  .tuple(halfScheduleArbitrary, createStepArbitrary(GROUP_ACTIONS), halfScheduleArbitrary)
  .map((parts) => parts.flat());

export const scheduleArbitrary = fc.record<Schedule>({
  steps: stepsArbitrary,
  phoneCount: fc.integer({ min: 2, max: 5 }),
  groupSize: fc.constantFrom(2, 3, 3, 4, 4, 5),
  departureMask: fc.integer({ min: 0b00001, max: 0b11111 }),
  networkOptions: fc.record({
    seed: fc.noShrink(fc.nat()),
    os: fc.constantFrom('ios', 'android'),
    linkProfile: fc.constantFrom('wifi', 'bluetooth'),
    connectionLimit: fc.constantFrom(8, 3),
  }),
});
