import { createRandomId } from '@/protocol/ids';
import { encodeAdvertisedName } from '@/transport/advertised-name';
import { createFakeRandomSource } from '../fakes/fake-crypto';
import type { Hub } from '../hub/hub';

export const MAX_CROWD_SIZE = 100;

const GIVEN_NAMES = ['Ayşe', 'Ben', 'Chloé', 'Hana', 'İpek', 'Luca', 'Noor', 'Priya', 'Tomás', 'Yusuf'];
const FAMILY_NAMES = [
  'Arslan',
  'Berg',
  'Costa',
  'Demir',
  'Evans',
  'Kaya',
  'Meyer',
  'Novak',
  'Okafor',
  'Rossi',
  'Sato',
];

/** Advertises `size` strangers. No app runs behind them, so an invite to one fails to connect. */
export function setCrowdSize(hub: Hub, size: number): void {
  const random = createFakeRandomSource('crowd');
  for (let index = 0; index < MAX_CROWD_SIZE; index++) {
    // A new module ends the advertisement of the previous one.
    const nearby = hub.createModule(`stranger-${index}`);
    if (index >= size) continue;
    const name = `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`;
    void nearby.startAdvertising(encodeAdvertisedName({ iid: createRandomId(random), n: name }));
  }
}
