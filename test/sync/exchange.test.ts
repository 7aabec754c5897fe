import { ServerError } from '@/services/server-client';

import { offsetTime } from '../support/sync-builders';
import { createInjectingClient, createSyncDevice } from '../support/sync-device';
import { createTestServer } from '../support/test-server';

let api, session, phone, laptop, ridge;

const loseResponse = () => Promise.reject(new ServerError(null));
const rename = (device, name, minuteOffset = -10) =>
  device.save({ ...ridge, name, updatedAt: offsetTime(minuteOffset) });
const listStates = async (device) =>
  (await device.list()).map(({ name, syncState }) => `${name}: ${syncState}`);
const listUploads = (device) => device.requests.filter(({ method }) => method === 'PUT');
const countStoredRows = async (device) =>
  (await device.storage.database.query('SELECT id FROM locations')).length;
const createDevice = (deviceSession) => createSyncDevice(createInjectingClient(api), deviceSession);
const syncInOrder = async (...devices) => {
  for (const device of devices) await device.sync();
};

beforeEach(async () => {
  api = await createTestServer();
  session = await api.signIn();
  [phone, laptop] = [await createDevice(session), await createDevice(session)];
  ridge = await phone.save({ name: 'Ridge' });
  await syncInOrder(phone, laptop);
  phone.requests.length = 0;
});
afterEach(() => api.server.close());

it('brings a location to the other device', async () => {
  expect(await laptop.list()).toEqual([{ ...ridge, syncState: 'synced' }]);
});

it('shows one copy, as a conflict, on both devices', async () => {
  await rename(phone, 'Phone', -20);
  await rename(laptop, 'Laptop', -10);
  await syncInOrder(phone, laptop, phone);
  expect(await listStates(phone)).toEqual(['Laptop: synced', 'Phone (conflict): conflict']);
  expect(await laptop.list()).toEqual(await phone.list());
});

it('resends the stored request unchanged after a lost response, an edit and a restart', async () => {
  await rename(phone, 'First');
  phone.interceptNextResponse(loseResponse);
  await expect(phone.sync()).rejects.toThrow(ServerError);
  await rename(phone, 'Second');
  phone.restart();
  await phone.sync();
  expect(listUploads(phone)[1].body).toEqual(listUploads(phone)[0].body);
  expect(await listStates(phone)).toEqual(['Second: synced']);
});

it('uploads an edit that was made during a request, without a conflict', async () => {
  await rename(phone, 'First');
  phone.interceptNextResponse(() => rename(phone, 'Second'));
  await syncInOrder(phone, laptop);
  expect(await laptop.listNames()).toEqual(['Second']);
});

it('does not base an edit on the version that its previous request lost to', async () => {
  await rename(laptop, 'Laptop', -10);
  await laptop.sync();
  await rename(phone, 'First', -20);
  phone.interceptNextResponse(() => rename(phone, 'Second', -5));
  await phone.sync();
  expect(await phone.listNames()).toEqual(['First (conflict)', 'Laptop (conflict)', 'Second']);
});

it('keeps an edit that was made during a pull', async () => {
  await rename(laptop, 'Laptop');
  await laptop.sync();
  phone.interceptNextResponse(() => rename(phone, 'Phone'));
  await phone.sync();
  expect(await listStates(phone)).toEqual(['Phone: pending']);
});

it('skips a pulled row with a lower revision', async () => {
  await rename(phone, 'Newer');
  await phone.sync();
  const page = { locations: [{ ...ridge, revision: 1, conflictOf: null }], cursor: 1 };
  await phone.storage.syncRepository.storePage(session.accountId, page);
  expect(await phone.listNames()).toEqual(['Newer']);
});

it('keeps the cursor when storing a page fails', async () => {
  await rename(laptop, 'Laptop');
  await laptop.sync();
  await phone.connection.execAsync(
    `CREATE TRIGGER fail BEFORE UPDATE ON locations BEGIN SELECT raise(ABORT, 'disk full'); END`,
  );
  await expect(phone.sync()).rejects.toThrow('disk full');
  expect(await phone.storage.syncRepository.readCursor(session.accountId)).toBe(1);
});

it('keeps a deleted row until the server acknowledges it, then purges it everywhere', async () => {
  await phone.remove(ridge.id, offsetTime(-5));
  phone.interceptNextResponse(loseResponse);
  await expect(phone.sync()).rejects.toThrow(ServerError);
  expect(await countStoredRows(phone)).toBe(1);
  await syncInOrder(phone, laptop);
  expect([await countStoredRows(phone), await countStoredRows(laptop)]).toEqual([0, 0]);
});

it('restores a location whose delete is undone after the purge', async () => {
  await phone.remove(ridge.id, offsetTime(-5));
  await phone.sync();
  await rename(phone, 'Ridge', -4);
  await syncInOrder(phone, laptop);
  expect(await listStates(laptop)).toEqual(['Ridge: synced']);
});

it('creates no copy when one device edits its home and chooses another', async () => {
  await phone.save({ ...ridge, isHome: true });
  await phone.sync();
  await phone.save({ name: 'Cabin', isHome: true });
  await rename(phone, 'Old home');
  await phone.sync();
  expect(await phone.list()).toMatchObject([
    { name: 'Cabin', isHome: true },
    { name: 'Old home', isHome: false },
  ]);
});

it('transfers more rows than fit in one page', async () => {
  for (let index = 0; index < 1005; index++) await phone.save({ name: `Spot ${index}` });
  await syncInOrder(phone, laptop);
  expect(await laptop.list()).toHaveLength(1006);
});

describe.each([
  ['before', () => syncInOrder(phone, laptop, phone)],
  ['after', () => syncInOrder(laptop, phone, laptop)],
])('a metadata change that is uploaded %s an edit from another device', (_order, syncBothDevices) => {
  const fillElevation = () => phone.storage.locationRepository.writeElevation(session.accountId, ridge, 2061);
  const setHome = () => phone.save({ ...ridge, isHome: true, updatedAt: offsetTime(-5) });

  it('adds the elevation to the edit', async () => {
    await fillElevation();
    await rename(laptop, 'Laptop');
    await syncBothDevices();
    expect(await phone.list()).toMatchObject([{ name: 'Laptop', elevationM: 2061, syncState: 'synced' }]);
  });

  it('drops the elevation when the edit moves the location', async () => {
    await fillElevation();
    await laptop.save({ ...ridge, lat: 47, updatedAt: offsetTime(-10) });
    await syncBothDevices();
    expect(await phone.list()).toMatchObject([{ lat: 47, elevationM: null }]);
  });

  it('adds the home flag to the edit', async () => {
    await setHome();
    await rename(laptop, 'Laptop');
    await syncBothDevices();
    expect(await laptop.list()).toMatchObject([{ name: 'Laptop', isHome: true }]);
  });

  it('keeps a new home when the edit is to the previous home', async () => {
    await setHome();
    await syncInOrder(phone, laptop);
    await phone.save({ name: 'Cabin', isHome: true });
    await laptop.save({ ...ridge, name: 'Old home', isHome: true, updatedAt: offsetTime(-1) });
    await syncBothDevices();
    expect(await laptop.list()).toMatchObject([
      { name: 'Cabin', isHome: true },
      { name: 'Old home', isHome: false },
    ]);
  });

  it.each([
    ['an elevation', fillElevation],
    ['a home flag', setHome],
  ])('does not restore a deleted location with %s', async (_name, changeMetadata) => {
    await changeMetadata();
    await laptop.remove(ridge.id, offsetTime(-10));
    await syncBothDevices();
    expect([await phone.list(), await laptop.list()]).toEqual([[], []]);
  });
});

it("keeps another device's edit when a row is edited during the upload of its elevation", async () => {
  await rename(laptop, 'Laptop', -10);
  await laptop.sync();
  await phone.storage.locationRepository.writeElevation(session.accountId, ridge, 2061);
  phone.interceptNextResponse(() => rename(phone, 'Phone', -5));
  await phone.sync();
  expect(await phone.listNames()).toEqual(['Laptop (conflict)', 'Phone']);
});

it('treats an edit that reverts an acknowledged request as a change', async () => {
  await rename(phone, 'First', -20);
  phone.interceptNextResponse(async () => {
    await laptop.sync();
    await laptop.storage.locationRepository.writeElevation(session.accountId, ridge, 2061);
    await laptop.sync();
    await rename(phone, 'Ridge', -10);
  });
  await phone.sync();
  expect(await phone.listNames()).toEqual(['Ridge']);
});

describe('refusals', () => {
  it('flags a rejected row once and uploads the others', async () => {
    const invalid = await phone.save({ name: 'Invalid', lat: 91 });
    await phone.save({ name: 'Valid' });
    await syncInOrder(phone, phone);
    expect(await listStates(phone)).toEqual(['Invalid: pending', 'Ridge: synced', 'Valid: synced']);
    expect((await phone.storage.syncRepository.readBacklog(session.accountId)).rejectedIds).toEqual([
      invalid.id,
    ]);
    expect(listUploads(phone)).toHaveLength(2);
  });

  it('uploads a rejected row after its next edit', async () => {
    await phone.save({ ...ridge, lat: 91 });
    await phone.sync();
    await rename(phone, 'Corrected');
    await phone.sync();
    expect(await listStates(phone)).toEqual(['Corrected: synced']);
  });

  it.each([null, 401, 429, 500, 503])('retries a row after status %s', async (status) => {
    await rename(phone, 'Edited');
    phone.intercept = () => Promise.reject(new ServerError(status));
    await expect(phone.sync()).rejects.toThrow(ServerError);
    phone.intercept = null;
    await phone.sync();
    expect(await listStates(phone)).toEqual(['Edited: synced']);
  });
});

describe('accounts', () => {
  it('adopts and uploads unowned rows at sign-in', async () => {
    const tablet = await createDevice();
    await tablet.save({ name: 'Unowned' });
    await tablet.signIn(session);
    await syncInOrder(tablet, laptop);
    expect(await laptop.listNames()).toEqual(['Ridge', 'Unowned']);
  });

  it("neither shows nor uploads the previous account's rows", async () => {
    await phone.save({ name: 'Private' });
    await phone.signIn(await api.signIn());
    await phone.sync();
    expect([await phone.list(), listUploads(phone)]).toEqual([[], []]);
  });

  it('keeps a cursor for each account', async () => {
    const other = await createDevice(await api.signIn());
    await other.save({ name: 'Theirs' });
    await other.sync();
    await phone.signIn(other.session);
    await phone.sync();
    expect(await phone.listNames()).toEqual(['Theirs']);
  });

  it('discards a response that arrives after the session has ended', async () => {
    await rename(laptop, 'Laptop');
    await laptop.sync();
    const controller = new AbortController();
    phone.interceptNextResponse(() => controller.abort());
    await expect(phone.sync(controller.signal)).rejects.toThrow('aborted');
    expect(await phone.listNames()).toEqual(['Ridge']);
  });

  it('uploads its rows again when the address has a new account', async () => {
    await api.send('DELETE', '/account', session);
    const newSession = await api.signIn(session.email);
    const tablet = await createDevice(newSession);
    await phone.signIn(newSession);
    await syncInOrder(phone, tablet);
    expect(await tablet.listNames()).toEqual(['Ridge']);
  });
});
