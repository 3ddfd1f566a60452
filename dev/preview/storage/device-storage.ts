import { createStore, get, promisifyRequest, type UseStore } from 'idb-keyval';
import type { JournalEntry } from './journal';
import type { DeviceSnapshot } from './snapshot';

const SNAPSHOT_KEY = 'snapshot';
const JOURNAL_KEY_RANGE = IDBKeyRange.bound(0, Infinity);

/** The data of one device in IndexedDB: a snapshot, and numbered batches of the writes made since. */
export class DeviceStorage {
  private readonly runTransaction: UseStore;
  private pendingEntries: JournalEntry[] = [];
  private batchCount = 0;

  constructor(scenario: string, deviceId: string) {
    this.runTransaction = createStore(`earshot-${scenario}-${deviceId}`, 'device');
  }

  async hasSnapshot(): Promise<boolean> {
    return (
      (await this.runTransaction('readonly', (store) => promisifyRequest(store.count(SNAPSHOT_KEY)))) > 0
    );
  }

  loadSnapshot(): Promise<DeviceSnapshot | undefined> {
    return get<DeviceSnapshot>(SNAPSHOT_KEY, this.runTransaction);
  }

  /** Replaces the earlier snapshot and the journal in one transaction. */
  saveSnapshot(snapshot: DeviceSnapshot): Promise<void> {
    this.batchCount = 0;
    return this.commitChanges((store) => {
      store.clear();
      store.put(snapshot, SNAPSHOT_KEY);
    });
  }

  /** Must precede `appendJournalEntry`, which continues the stored numbering. */
  async loadJournal(): Promise<JournalEntry[]> {
    const batches = await this.runTransaction('readonly', (store) =>
      promisifyRequest(store.getAll(JOURNAL_KEY_RANGE) as IDBRequest<JournalEntry[][]>),
    );
    this.batchCount = batches.length;
    return batches.flat();
  }

  appendJournalEntry(entry: JournalEntry): void {
    if (this.pendingEntries.length === 0) queueMicrotask(() => void this.savePendingEntries());
    this.pendingEntries.push(entry);
  }

  deleteSnapshot(): Promise<void> {
    return this.commitChanges((store) => store.delete(SNAPSHOT_KEY));
  }

  private savePendingEntries(): Promise<void> {
    const entries = this.pendingEntries;
    const batchIndex = this.batchCount++;
    this.pendingEntries = [];
    return this.commitChanges((store) => store.put(entries, batchIndex));
  }

  private commitChanges(applyChanges: (store: IDBObjectStore) => void): Promise<void> {
    return this.runTransaction('readwrite', (store) => {
      applyChanges(store);
      // An automatic commit waits for a later task, which a page reload can prevent.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
  }
}
