import { buildLocation } from '../../test/builders/location';
import { openTestConnection } from '../../test/fakes/sqlite';
import { migrateDatabase } from './migrate';
import { createStorage } from './storage';

const DELETED_AT = '2027-02-01T00:00:00.000Z';

let database;
let repository;

beforeEach(async () => {
  ({ database, locationRepository: repository } = createStorage(openTestConnection));
  await migrateDatabase(database);
});

describe('the location repository', () => {
  it('stores text as text', async () => {
    const location = buildLocation({ name: "'); DROP TABLE locations; --", notes: '🌄\r\n?1' });
    await repository.writeLocations(null, [location]);
    expect(await repository.listLocations(null)).toEqual([location]);
  });

  it('stores none of a long list when its last row fails', async () => {
    const locations = [...Array.from({ length: 500 }, () => buildLocation()), buildLocation({ name: null })];
    await expect(repository.writeLocations(null, locations)).rejects.toThrow('NOT NULL');
    expect(await repository.listLocations(null)).toEqual([]);
  });

  it('keeps one home for each owner', async () => {
    await repository.writeLocations('other', [buildLocation({ name: 'Other', isHome: true })]);
    await repository.writeLocations(null, [buildLocation({ name: 'First', isHome: true })]);
    await repository.writeLocations(null, [buildLocation({ name: 'Second', isHome: true })]);
    expect(await database.query('SELECT name FROM locations WHERE is_home ORDER BY name')).toEqual([
      { name: 'Other' },
      { name: 'Second' },
    ]);
  });

  it('lists only the rows of the given owner', async () => {
    await repository.writeLocations('account', [buildLocation()]);
    expect(await repository.listLocations(null)).toEqual([]);
  });

  it('keeps a deleted row as a pending tombstone', async () => {
    const [{ id }] = await repository.writeLocations('account', [buildLocation()]);
    await repository.markLocationDeleted('account', id, DELETED_AT);
    expect(await database.query('SELECT deleted_at, sync_state FROM locations')).toEqual([
      { deleted_at: DELETED_AT, sync_state: 'pending' },
    ]);
  });

  it('counts every write as an edit', async () => {
    const location = buildLocation();
    await repository.writeLocations(null, [location]);
    await repository.writeLocations(null, [location]);
    await repository.writeElevation(null, location, 12);
    await repository.markLocationDeleted(null, location.id, DELETED_AT);
    expect(await database.query('SELECT edit_count FROM locations')).toEqual([{ edit_count: 4 }]);
  });

  it('ignores an elevation for coordinates that the location has left', async () => {
    const location = buildLocation();
    await repository.writeLocations(null, [{ ...location, lat: 10 }]);
    expect(await repository.writeElevation(null, location, 12)).toEqual([]);
  });
});
