import { createTestNetwork } from '../../../test/helpers/test-network';
import { SECURE_KEYS } from '../storage-keys';

async function createPhone() {
  const network = await createTestNetwork();
  return { network, phone: await network.addPhone('Deniz') };
}

test('starts visible and unlocked, with auto-reconnect and read receipts on', async () => {
  const { phone } = await createPhone();

  expect(phone.settings.getSettings()).toMatchObject({
    visible: true,
    appLock: false,
    autoReconnect: true,
    readReceipts: true,
  });
});

test('keeps concurrent updates across a restart', async () => {
  const { network, phone } = await createPhone();
  const patches = [{ visible: false }, { theme: 'dark' }, { appLock: true }] as const;
  await Promise.all(patches.map((patch) => phone.settings.updateSettings(patch)));

  await network.restartPhone(phone);

  expect(phone.settings.getSettings()).toMatchObject({ visible: false, theme: 'dark', appLock: true });
});

test('stores the app lock in secure storage only', async () => {
  const { phone } = await createPhone();

  await phone.settings.updateSettings({ appLock: true });

  expect(phone.device.secureStorage.items.get(SECURE_KEYS.appLock)).toBe('true');
  expect([...phone.device.keyValueStorage.items.values()].join()).not.toContain('appLock');
});

test('follows the first supported system language until one is chosen', async () => {
  const { network, phone } = await createPhone();
  await phone.settings.updateSettings({ theme: 'dark' });
  phone.device.system.languageCodes = ['de', 'tr', 'en'];

  await network.restartPhone(phone);

  expect(phone.settings.getSettings().language).toBe('tr');
});

test('keeps a chosen language when the system language changes', async () => {
  const { network, phone } = await createPhone();
  await phone.settings.updateSettings({ language: 'en' });
  phone.device.system.languageCodes = ['tr'];

  await network.restartPhone(phone);

  expect(phone.settings.getSettings().language).toBe('en');
});

test('applies only the updates that were stored', async () => {
  const { phone } = await createPhone();
  phone.device.disk.isFull = true;
  await expect(phone.settings.updateSettings({ visible: false })).rejects.toThrow('No space left');
  phone.device.disk.isFull = false;

  await phone.settings.updateSettings({ theme: 'dark' });

  expect(phone.settings.getSettings()).toMatchObject({ visible: true, theme: 'dark' });
});
