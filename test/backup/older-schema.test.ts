import { getDatabase } from '../../dev/network/device-network';
import { readFixture } from '../fixtures/read-fixture';
import { createTestNetwork } from '../helpers/test-network';
import { restoreBytes } from './backup-helpers';

// Stands for the next release, whose migration derives a new column from existing rows.
jest.mock('@/database/migrations', () => {
  const migrations = [
    ...jest.requireActual('@/database/migrations').MIGRATIONS,
    'ALTER TABLE identity ADD COLUMN upperCaseName TEXT; UPDATE identity SET upperCaseName = upper(displayName);',
  ];
  return { MIGRATIONS: migrations, SCHEMA_VERSION: migrations.length };
});

test('runs the later migrations on the rows of an older backup', async () => {
  const network = await createTestNetwork();
  const phone = await network.addPhone('Mert');

  await restoreBytes(network, phone, readFixture('version-1.zip'));

  expect(getDatabase(phone).getAllSync('SELECT upperCaseName FROM identity', [])).toEqual([
    { upperCaseName: 'DENIZ' },
  ]);
});
