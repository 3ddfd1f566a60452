import { upsertKnownContact } from '@/database/contact-repository';
import { createRandomId } from '@/protocol/ids';

import { type DeviceNetwork, getDatabase, type SimulatedPhone } from '../../dev/network/device-network';
import { createConnectedGroup, GROUP_DETAILS } from '../groups/group-network';
import { renderApp } from './render-app';

/** Renders `phone`, and opens the chat of the group that has `GROUP_DETAILS`. */
export async function renderGroupChat(network: DeviceNetwork, phone: SimulatedPhone) {
  const app = await renderApp(network, phone);
  await network.settleTraffic();
  await app.press(new RegExp(`^${GROUP_DETAILS.name}`));
  return app;
}

/** Renders Group info on one phone of a group whose admin is Deniz, and whose other members are Elif and Mert. */
export async function renderGroupInfo(viewer: 'deniz' | 'elif' | 'mert') {
  const group = await createConnectedGroup();
  const app = await renderGroupChat(group.network, group[viewer]);
  await app.press('Group info');
  return { ...group, app };
}

/** Stores known contacts named "Person 01" and upwards, who have no phone. Returns their ids. */
export function insertContacts(phone: SimulatedPhone, contactCount: number) {
  return Array.from({ length: contactCount }, (_, index) => {
    const installId = createRandomId(phone.device.random);
    const displayName = `Person ${String(index + 1).padStart(2, '0')}`;
    upsertKnownContact(getDatabase(phone), { installId, displayName }, phone.device.clock.getTime());
    return installId;
  });
}
