import fc from 'fast-check';
import { z } from 'zod';

import { loadExclusiveSqlJs } from './load-exclusive-sql-js';
import { runSchedule } from './run-schedule';
import { ACTIONS, scheduleArbitrary } from './schedule';
import type { EventCounts } from './simulation';

jest.mock('@noble/curves/ed25519.js', () => jest.requireActual('./node-crypto'));
jest.mock('@noble/ciphers/aes.js', () => jest.requireActual('./node-crypto'));

const DEFAULT_RUNS = 70;
const { SIMULATION_RUNS, SIMULATION_SEED } = z
  .object({
    SIMULATION_RUNS: z.coerce.number().int().positive().default(DEFAULT_RUNS),
    SIMULATION_SEED: z.coerce.number().int().default(1),
  })
  .parse(process.env);

/** The constant term leaves time to shrink a failure. */
const TIMEOUT_MS = 600_000 + SIMULATION_RUNS * 2_000;
const OUTCOMES = [
  'actionRefusedByFullStorage',
  'adminLeft',
  'attachmentRetried',
  'memberAddedAgain',
  'messageDeferred',
  'oldestPinReplaced',
  'sendWindowExceeded',
  'directDeliveryChecked',
  'groupDeliveryChecked',
];

test(
  `keeps every invariant in ${SIMULATION_RUNS} random schedules from seed ${SIMULATION_SEED}`,
  async () => {
    const sqlJs = await loadExclusiveSqlJs();
    const eventCounts: EventCounts = {};

    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, (schedule) => runSchedule(sqlJs, schedule, eventCounts)),
      { numRuns: SIMULATION_RUNS, seed: SIMULATION_SEED, unbiased: true, includeErrorInReport: true },
    );

    if (SIMULATION_RUNS > DEFAULT_RUNS) console.table(eventCounts);
    // An action that never finds a target would pass every invariant. A few schedules can miss one by chance.
    if (SIMULATION_RUNS >= DEFAULT_RUNS) {
      expect([...Object.keys(ACTIONS), ...OUTCOMES].filter((name) => !eventCounts[name])).toEqual([]);
    }
  },
  TIMEOUT_MS,
);
