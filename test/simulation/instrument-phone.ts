import { getDatabase, type TestPhone } from '../helpers/device-network';
import { monitorStatuses } from './invariants/status-invariants';
import type { Simulation } from './simulation';

/** Call it after each start of `phone`, because a restart replaces its emitter and its database connection. */
export function instrumentPhone(simulation: Simulation, phone: TestPhone): void {
  // The file is in memory and has one connection, so its emulated locks and journal file only cost time.
  getDatabase(phone).execSync(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY',
  );
  monitorStatuses(simulation, phone);
}
