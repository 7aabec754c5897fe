import { openTestConnection } from '../../test/fakes/sqlite';
import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';
import { createStorage } from './storage';

const RELEASE_1_0_SCHEMA_VERSION = 5;

/** Returns storage that release 1.0.0 wrote, with an edit that it had not uploaded, after the upgrade. */
const upgradeFromFirstRelease = async () => {
  const storage = createStorage(openTestConnection);
  await migrateDatabase(storage.database, MIGRATIONS.slice(0, RELEASE_1_0_SCHEMA_VERSION));
  await storage.database.execute(
    `INSERT INTO locations (
       id, name, lat, lon, elevation_m, time_zone_id, notes, is_home, created_at, updated_at,
       owner_account_id, revision, edit_count, sync_state)
     VALUES ('ridge', 'Ridge', 46.02, 7.75, 1608, 'Europe/Zurich', 'Bring the 14 mm.', 1,
       '2027-01-02T00:00:00.000Z', '2027-01-03T00:00:00.000Z', 'account', 7, 1, 'pending')`,
  );
  await migrateDatabase(storage.database);
  return storage;
};

describe('a database of release 1.0.0', () => {
  it('opens with its locations whole', async () => {
    const { locationRepository } = await upgradeFromFirstRelease();

    expect(await locationRepository.listLocations('account')).toEqual([
      {
        id: 'ridge',
        name: 'Ridge',
        lat: 46.02,
        lon: 7.75,
        elevationM: 1608,
        timeZoneId: 'Europe/Zurich',
        notes: 'Bring the 14 mm.',
        isHome: true,
        createdAt: '2027-01-02T00:00:00.000Z',
        updatedAt: '2027-01-03T00:00:00.000Z',
        deletedAt: null,
        syncState: 'pending',
      },
    ]);
  });

  it('uploads its pending edit against the stored revision', async () => {
    const { syncRepository } = await upgradeFromFirstRelease();

    const [{ request }] = await syncRepository.prepareUploads('account', 10, () => 'mutation');

    expect(request).toMatchObject({ name: 'Ridge', baseRevision: 7, base: undefined });
  });
});
