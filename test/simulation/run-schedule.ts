import { install } from '@sinonjs/fake-timers';
import type { SqlJsStatic } from 'sql.js';

import { DATABASE_NAME } from '@/database/open-database';
import { getErrorCode } from '@/utils/app-error';

import { DeviceNetwork } from '../../dev/network/device-network';
import { selectSubset } from './actions/action';
import { createGroup } from './actions/group-actions';
import { checkAnnotations } from './invariants/annotation-invariants';
import { checkGroups } from './invariants/group-invariants';
import { checkMessages } from './invariants/message-invariants';
import { checkFinalStatuses, monitorStatuses } from './invariants/status-invariants';
import { checkStorage } from './invariants/storage-invariants';
import { ACTIONS, type Schedule, type Step } from './schedule';
import { type EventCounts, Simulation } from './simulation';
import { acceptInvites, createContacts, stabilizeNetwork } from './stabilize-network';

const START_TIME = Date.UTC(2027, 0, 1);

/** The first phone knows all others. They meet each other through groups. */
async function setUpPhones(simulation: Simulation, schedule: Schedule): Promise<void> {
  const { phoneCount, groupSize, departureMask } = schedule;
  const creator = await simulation.network.addPhone('Phone 0');
  for (let index = 1; index < phoneCount; index++) await simulation.network.addPhone(`Phone ${index}`);
  for (const phone of simulation.phones) monitorStatuses(simulation, phone);
  for (const { installId } of selectSubset(simulation.phones, departureMask)) {
    simulation.departureCandidateIds.add(installId);
  }

  await createContacts(simulation, creator, simulation.phones.slice(1));
  const memberIds = simulation.phones.slice(1, groupSize).map((phone) => phone.installId);
  createGroup(simulation, creator, memberIds);
}

async function runStep(simulation: Simulation, step: Step): Promise<void> {
  acceptInvites(simulation);
  try {
    if (await ACTIONS[step.actionName].run(simulation, step)) simulation.countEvent(step.actionName);
  } catch (error) {
    // The model has not recorded the action, so the invariants also check that it left no trace.
    if (getErrorCode(error) !== 'storageFull') throw error;
    simulation.countEvent('actionRefusedByFullStorage');
  }
  // Without a delay the next action runs before any timer, as two writes of one event handler do.
  if (step.delayMs > 0) await simulation.network.advanceTime(step.delayMs);
}

function throwLoggedError({ phones }: Simulation): void {
  const errors = phones.flatMap((phone) => phone.device.system.loggedErrors);
  if (errors.length > 0) throw errors[0];
}

async function disposeNetwork(network: DeviceNetwork): Promise<void> {
  const devices = network.phones.map((phone) => phone.device);
  await network.dispose();
  // The garbage collector does not free the WebAssembly memory of a database.
  for (const { databaseStorage } of devices) databaseStorage.deleteDatabase(DATABASE_NAME);
}

/** Throws when an invariant does not hold. The result depends only on `schedule`. */
export async function runSchedule(
  sqlJs: SqlJsStatic,
  schedule: Schedule,
  eventCounts: EventCounts,
): Promise<void> {
  const clock = install({ now: START_TIME, toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  const network = new DeviceNetwork(sqlJs, clock.tickAsync, schedule.networkOptions);
  const simulation = new Simulation(network, eventCounts);
  try {
    await setUpPhones(simulation, schedule);
    for (const step of schedule.steps) await runStep(simulation, step);
    // A logged error replaces a timeout, because it is the likely cause of one.
    await stabilizeNetwork(simulation).finally(() => throwLoggedError(simulation));

    checkGroups(simulation);
    checkMessages(simulation);
    checkFinalStatuses(simulation);
    checkAnnotations(simulation);
    checkStorage(simulation);
  } finally {
    await disposeNetwork(network);
    clock.uninstall();
  }
}
