import { BaseNavigationContainer } from '@react-navigation/native';
import { act, fireEvent, within } from '@testing-library/react-native';
import { Platform, type Role } from 'react-native';

import { App } from '@/App';
import type { RouteParameters } from '@/navigation/routes';
import type { PlatformAdapters } from '@/platform/interfaces';
import * as servicesModule from '@/services/create-services';

import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fake-device';
import type { DeviceNetwork, NetworkOptions, SimulatedPhone } from '../../dev/network/device-network';
import { loadSqlJs } from './load-sql-js';
import { renderOnDevice } from './render-on-device';
import { createTestNetwork } from './test-network';

/** Covers a query refresh and the renders that follow it. */
const RENDER_TIME_MS = 100;

const os = Platform.OS === 'android' ? 'android' : 'ios';
const phonesByAdapters = new WeakMap<PlatformAdapters, SimulatedPhone>();
const { createServices } = servicesModule;

// Gives each phone the services that its App creates, so that the network helpers work on a rendered phone too.
beforeEach(() => {
  jest.spyOn(servicesModule, 'createServices').mockImplementation(async (adapters) => {
    const services = await createServices(adapters);
    const phone = phonesByAdapters.get(adapters);
    if (phone) {
      Object.assign(phone, { ...services, dispose: phone.dispose }, services.identity.getIdentity());
      services.events.on('identityChanged', (identity) => Object.assign(phone, identity));
    }
    return services;
  });
});

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Returns a network with the radio behaviour of the current Jest preset. */
export function createAppNetwork(options?: NetworkOptions) {
  return createTestNetwork({ os, ...options });
}

function waitForRender() {
  return jest.advanceTimersByTimeAsync(RENDER_TIME_MS);
}

async function launchApp({ hub }: DeviceNetwork, phone: SimulatedPhone) {
  const adapters = { ...phone.device, nearby: hub.createModule(phone.deviceId) };
  phonesByAdapters.set(adapters, phone);
  renderOnDevice(phone.deviceId, null);
  // The previous App disposes its services asynchronously.
  await jest.advanceTimersByTimeAsync(0);
  const display = renderOnDevice(phone.deviceId, <App adapters={adapters} />);
  await waitForRender();
  return display;
}

/** Restarts `phone` as the whole `App`, and returns the same object with queries and user actions added. */
export async function renderApp(network: DeviceNetwork, phone: SimulatedPhone) {
  await phone.dispose();
  // From here the App disposes the services, when Testing Library unmounts it.
  phone.dispose = jest.fn();
  const queries = within(await launchApp(network, phone));

  return Object.assign(phone, queries, {
    /** Waits for an enabled control. */
    async press(name: string | RegExp, role: Role = 'button') {
      fireEvent.press(await queries.findByRole(role, { name, disabled: false }));
      await waitForRender();
    },

    async enterText(label: string | RegExp, text: string) {
      fireEvent.changeText(await queries.findByLabelText(label), text);
      await waitForRender();
    },

    /** Skips the taps that lead to a screen, for a test of that screen alone. */
    async openScreen<Name extends keyof RouteParameters>(name: Name, parameters?: RouteParameters[Name]) {
      act(() =>
        queries.UNSAFE_getByType(BaseNavigationContainer).props.ref.current.navigate(name, parameters),
      );
      await waitForRender();
    },

    async setInBackground(isInBackground: boolean) {
      network.hub.setSuspended(phone.deviceId, isInBackground);
      phone.device.appState.setStatus(isInBackground ? 'background' : 'active');
      await waitForRender();
    },

    async restart() {
      await launchApp(network, phone);
    },
  });
}

/** Renders the first launch on a new device. Startup adds the services to the phone, and onboarding its identity. */
export async function renderNewInstall(network: DeviceNetwork, prepareDevice?: (device: FakeDevice) => void) {
  const deviceId = `device-${network.phones.length + 1}`;
  const device = createFakeDevice({ sqlJs: await loadSqlJs(), os, seed: deviceId });
  prepareDevice?.(device);
  const phone = { deviceId, device, async dispose() {} } as SimulatedPhone;
  network.phones.push(phone);
  return renderApp(network, phone);
}

export async function renderOnboardedApp() {
  const network = await createAppNetwork();
  return { network, app: await renderApp(network, await network.addPhone('Deniz')) };
}

/** Renders Deniz's app, connected to Elif, who runs services only. */
export async function renderAppWithPeer(options?: NetworkOptions) {
  const network = await createAppNetwork(options);
  const phone = await network.addPhone('Deniz');
  const peer = await network.addPhone('Elif');
  const chatId = await network.connectPhones(phone, peer);
  const app = await renderApp(network, phone);
  await network.settleTraffic();
  return { network, app, peer, chatId };
}

export async function renderConnectedApps(options?: NetworkOptions) {
  const { network, app: deniz, peer, chatId } = await renderAppWithPeer(options);
  const elif = await renderApp(network, peer);
  await network.settleTraffic();
  return { network, deniz, elif, chatId };
}
