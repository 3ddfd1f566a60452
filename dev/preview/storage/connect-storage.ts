import type { FakeDevice } from '../../fakes/fake-device';
import type { DeviceStorage } from './device-storage';
import { recordJournal, replayJournal } from './journal';
import { applySnapshot, createSnapshot } from './snapshot';

const MAX_JOURNAL_ENTRIES = 200;

/** Loads the stored data into `device`, and stores every later write. */
export async function connectStorage(device: FakeDevice, storage: DeviceStorage): Promise<void> {
  const [snapshot, journal] = await Promise.all([storage.loadSnapshot(), storage.loadJournal()]);
  if (snapshot) applySnapshot(device, snapshot);
  await replayJournal(device, journal);
  if (journal.length > MAX_JOURNAL_ENTRIES) await storage.saveSnapshot(createSnapshot(device));
  recordJournal(device, (entry) => storage.appendJournalEntry(entry));
}
