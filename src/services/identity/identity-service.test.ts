import { DATABASE_NAME } from '@/database/open-database';

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { Hub } from '../../../dev/hub/hub';
import { loadSqlJs } from '../../../test/helpers/load-sql-js';
import { matchErrorCode } from '../../../test/helpers/test-network';
import { createServices } from '../create-services';
import { SECURE_KEYS } from '../storage-keys';

/** Returns the adapters of a phone whose user has onboarded, enabled the app lock and closed the app. */
async function createInstallation() {
  jest.useFakeTimers();
  const adapters = {
    ...createFakeDevice({ sqlJs: await loadSqlJs() }),
    nearby: new Hub().createModule('device'),
  };
  const services = await createServices(adapters);
  const identity = await services.identity.createIdentity(' Deniz ');
  await services.settings.updateSettings({ appLock: true });
  await services.dispose();
  return { adapters, identity };
}

test('keeps the identity, with its trimmed name, across a restart', async () => {
  const { adapters, identity } = await createInstallation();

  const services = await createServices(adapters);

  expect(services.identity.getIdentity()).toEqual({ ...identity, displayName: 'Deniz' });
});

test('changes only the name on a rename', async () => {
  const { adapters, identity } = await createInstallation();
  const services = await createServices(adapters);
  adapters.clock.offsetMs = 1_000;

  expect(services.identity.setDisplayName('Elif')).toEqual({ ...identity, displayName: 'Elif' });
});

test('clears the secure storage that outlived a reinstall', async () => {
  const { adapters } = await createInstallation();
  adapters.databaseStorage.deleteDatabase(DATABASE_NAME);

  const services = await createServices(adapters);

  expect([...adapters.secureStorage.items]).toEqual([]);
  expect(services.settings.getSettings().appLock).toBe(false);
});

test('refuses to start when the private key of the identity is gone', async () => {
  const { adapters } = await createInstallation();
  adapters.secureStorage.items.delete(SECURE_KEYS.privateKey);

  await expect(createServices(adapters)).rejects.toThrow(matchErrorCode('identityKeyMissing'));
});
