import { randomUUID } from 'node:crypto';

import { buildContent, buildPushRequest, offsetTime, SERVER_NOW } from '../support/sync-builders';
import { createTestServer } from '../support/test-server';
import { openPostgresRepositories } from './support/postgres';

const ID = '3f2c8a54-6f0e-4b57-9c55-0d6f1f3e9a01';
const OLDER = { updatedAt: offsetTime(-30) };
const NEWER = { updatedAt: offsetTime(-10) };
const DELETED = { deletedAt: offsetTime(-20) };

let postgres, api, token;

const send = (body, id = ID) => api.send('PUT', `/locations/${id}`, { token, body });
const put = async (fields, id) => (await send(buildPushRequest(fields), id)).body;
const pull = async (query = {}) => (await api.send('GET', '/locations', { token, query })).body;
const pullNames = async () =>
  (await pull()).locations
    .filter((row) => !row.deletedAt)
    .map(({ name }) => name)
    .sort();

/** Applies two edits that were both made on revision 1, and returns the response to the second. */
const putConcurrently = async (first, second) => {
  await put();
  await put({ ...first, baseRevision: 1 });
  return put({ ...second, baseRevision: 1 });
};

beforeAll(async () => {
  postgres = await openPostgresRepositories();
  api = await createTestServer({ dependencies: { repositories: postgres.repositories } });
});
beforeEach(async () => ({ token } = await api.signIn()));
afterAll(() => Promise.all([api.server.close(), postgres.close()]));

describe('conflicts', () => {
  it('applies a matching baseRevision even with an older updatedAt', async () => {
    await put(NEWER);
    expect(await put({ name: 'Summit', baseRevision: 1, ...OLDER })).toMatchObject({
      location: { name: 'Summit' },
      conflictCopy: null,
      appliedRevision: 2,
    });
  });

  it('lets a newer incoming edit win, and copies the stored one under a new id', async () => {
    const response = await putConcurrently({ name: 'A', ...OLDER }, { name: 'B', ...NEWER });
    expect(response).toMatchObject({
      location: { name: 'B' },
      conflictCopy: { name: 'A (conflict)', conflictOf: ID },
      appliedRevision: 3,
    });
    expect(response.conflictCopy.id).not.toBe(ID);
  });

  it.each([
    ['an older edit', OLDER],
    ['a tie', NEWER],
  ])('keeps the stored row against %s', async (_name, time) => {
    expect(await putConcurrently({ name: 'A', ...NEWER }, { name: 'B', ...time })).toMatchObject({
      location: { name: 'A' },
      conflictCopy: { name: 'B (conflict)' },
      appliedRevision: null,
    });
  });

  it('clamps updatedAt to the server time', async () => {
    expect((await put({ updatedAt: '2099-01-01T00:00:00+02:00' })).location.updatedAt).toBe(SERVER_NOW);
  });

  it.each([
    ['a newer delete after an edit', { name: 'A', ...OLDER }, { ...DELETED, ...NEWER }, ['A (conflict)']],
    ['an older delete after an edit', { name: 'A', ...NEWER }, { ...DELETED, ...OLDER }, ['A']],
    ['a newer edit after a delete', { ...DELETED, ...OLDER }, { name: 'B', ...NEWER }, ['B']],
    ['an older edit after a delete', { ...DELETED, ...NEWER }, { name: 'B', ...OLDER }, ['B (conflict)']],
    ['two deletes', { ...DELETED, name: 'A', ...OLDER }, { ...DELETED, ...NEWER }, []],
    ['two equal edits', { name: 'A', ...OLDER }, { name: 'A', ...NEWER }, ['A']],
    [
      'different elevations and time zones',
      { elevationM: 10 },
      { elevationM: 11, timeZoneId: 'Europe/Rome' },
      ['Ridge'],
    ],
    ['a different home flag', { isHome: true, ...OLDER }, NEWER, ['Ridge']],
  ])('resolves %s', async (_name, first, second, expectedNames) => {
    await putConcurrently(first, second);
    expect(await pullNames()).toEqual(expectedNames);
  });

  it.each([
    ['🌄'.repeat(80), `${'🌄'.repeat(69)} (conflict)`],
    ['A (conflict)', 'A (conflict)'],
  ])('names the copy of %s within 80 code points, with one suffix', async (name, expectedName) => {
    expect((await putConcurrently(NEWER, { name, ...OLDER })).conflictCopy.name).toBe(expectedName);
  });

  it('writes nothing when a request is replayed, also in parallel', async () => {
    await put({ name: 'A', ...NEWER });
    const request = buildPushRequest({ name: 'B', ...OLDER });
    const [first, second] = await Promise.all([send(request), send(request)]);
    expect(second).toEqual(first);
    expect((await pull()).cursor).toBe(2);
  });
});

describe('home', () => {
  it('clears the previous home with a new revision', async () => {
    await put({ name: 'A', isHome: true, ...NEWER });
    await put({ name: 'B', isHome: true, ...OLDER }, randomUUID());
    expect((await pull({ since: 1 })).locations).toMatchObject([
      { name: 'A', isHome: false, revision: 2 },
      { name: 'B', isHome: true, revision: 3 },
    ]);
  });

  it('never makes a copy the home', async () => {
    expect(
      (await putConcurrently({ name: 'A', isHome: true, ...OLDER }, { name: 'B', ...NEWER })).conflictCopy
        .isHome,
    ).toBe(false);
  });

  it('keeps the home when another device only fills in the elevation', async () => {
    const { location } = await putConcurrently({ isHome: true, ...NEWER }, { elevationM: 2061 });
    expect(location).toMatchObject({ isHome: true, elevationM: 2061 });
  });
});

describe('pull', () => {
  it('returns a late upload of an old edit', async () => {
    await put(NEWER);
    const { cursor } = await pull();
    await put({ name: 'Late', ...OLDER }, randomUUID());
    expect((await pull({ since: cursor })).locations).toMatchObject([{ name: 'Late' }]);
  });

  it('pages by the last returned revision', async () => {
    for (const name of ['A', 'B', 'C']) await put({ name }, randomUUID());
    expect(await pull({ limit: 2 })).toMatchObject({ cursor: 2, hasMore: true });
    expect(await pull({ since: 2, limit: 1 })).toMatchObject({
      locations: [{ name: 'C' }],
      cursor: 3,
      hasMore: false,
    });
    expect(await pull({ since: 3 })).toEqual({ locations: [], cursor: 3, hasMore: false });
  });

  it('includes tombstones', async () => {
    await put();
    await put({ ...DELETED, baseRevision: 1 });
    expect((await pull()).locations).toMatchObject([{ id: ID, ...DELETED }]);
  });

  it('keeps one id apart in two accounts, whatever account the body names', async () => {
    const other = await api.signIn();
    await put({ name: 'Mine', accountId: other.accountId });
    await api.send('PUT', `/locations/${ID}`, {
      token: other.token,
      body: buildPushRequest({ name: 'Theirs' }),
    });
    expect(await pullNames()).toEqual(['Mine']);
  });
});

describe('validation', () => {
  it.each([
    ['name', ' '],
    ['name', 'x'.repeat(81)],
    ['name', 'a\0b'],
    ['notes', 'x'.repeat(10_001)],
    ['lat', 91],
    ['updatedAt', 'yesterday'],
    ['baseRevision', 2 ** 31],
    ['mutationId', '1'],
  ])('refuses an invalid %s, names it and stores nothing', async (field, value) => {
    expect(await send(buildPushRequest({ [field]: value }))).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(field) },
    });
    expect(await pullNames()).toEqual([]);
  });

  it('accepts the longest notes in their longest JSON encoding', async () => {
    const base = buildContent({ notes: '\u0001'.repeat(10_000) });
    expect((await send(buildPushRequest({ ...base, base }))).status).toBe(200);
  });

  it('refuses a body over the limit', async () => {
    expect(await send(buildPushRequest({ notes: 'x'.repeat(140_000) }))).toMatchObject({
      status: 413,
      body: { code: 'bodyTooLarge' },
    });
  });

  it.each([{ limit: 1001 }, { since: -1 }, { since: SERVER_NOW }])('refuses the query %j', async (query) => {
    expect((await pull(query)).code).toBe('invalidRequest');
  });

  it.each([undefined, 'unknown'])('refuses the token %s', async (invalidToken) => {
    token = invalidToken;
    expect([(await pull()).code, (await put()).code]).toEqual(['invalidToken', 'invalidToken']);
  });
});
