import { randomUUID } from 'node:crypto';

import { createInMemoryRepositories } from '../../dev/server/in-memory-repositories';
import { buildContent } from '../support/sync-builders';
import { createEmail } from '../support/test-server';
import { openPostgresRepositories } from './support/postgres';

const openInMemoryRepositories = async () => ({
  repositories: createInMemoryRepositories(),
  close: () => undefined,
});
const buildLocation = (overrides) => buildContent({ id: randomUUID(), conflictOf: null, ...overrides });

describe.each([
  ['PostgreSQL', openPostgresRepositories],
  ['in-memory', openInMemoryRepositories],
])('%s repositories', (_name, openRepositories) => {
  let store, accounts, locations, signIns;

  beforeAll(async () => {
    store = await openRepositories();
    ({ accounts, locations, signIns } = store.repositories);
  });
  afterAll(() => store.close());

  const createSession = async (email = createEmail(), expiresAtMs = 1000) => {
    const tokenHash = randomUUID();
    return { tokenHash, accountId: await accounts.createSession({ email, tokenHash, expiresAtMs }) };
  };
  const save = (accountId, location) =>
    locations.runTransaction(accountId, ({ saveLocation }) => saveLocation(location));
  const countRequest = (emailHash, nowMs) =>
    signIns.updateState(emailHash, nowMs, (state) => ({
      state: { ...state, requestTimesMs: [...state.requestTimesMs, nowMs] },
      outcome: state.requestTimesMs.length,
    }));

  it('creates one account for parallel first sessions of an address', async () => {
    const email = createEmail();
    const [first, second] = await Promise.all([createSession(email), createSession(email)]);
    expect(first.accountId).toBe(second.accountId);
  });

  it('finds a session only until it expires', async () => {
    const { tokenHash, accountId } = await createSession();
    expect(await accounts.findAccountId(tokenHash, 999)).toBe(accountId);
    expect(await accounts.findAccountId(tokenHash, 1000)).toBeNull();
  });

  it('deletes only the expired sessions', async () => {
    const [expired, live] = [await createSession(createEmail(), 10), await createSession(createEmail(), 30)];
    await accounts.deleteExpiredSessions(20);
    expect(await accounts.findAccountId(expired.tokenHash, 0)).toBeNull();
    expect(await accounts.findAccountId(live.tokenHash, 0)).toBe(live.accountId);
  });

  it('deletes an account with its sessions and locations', async () => {
    const { tokenHash, accountId } = await createSession();
    await save(accountId, buildLocation());
    await accounts.deleteAccount(accountId);
    expect(await accounts.findAccountId(tokenHash, 0)).toBeNull();
    expect(await locations.listChanges(accountId, 0, 10)).toEqual([]);
    expect(await save(accountId, buildLocation())).toBeNull();
  });

  it('returns every field as it was saved', async () => {
    const { accountId } = await createSession();
    const location = buildLocation({
      name: `'); DROP TABLE locations; -- 🌄`,
      notes: '$1\n\\',
      lat: 0.1 + 0.2,
      elevationM: -12.5,
    });
    await save(accountId, location);
    expect(await locations.listChanges(accountId, 0, 10)).toEqual([{ ...location, revision: 1 }]);
  });

  it('lists changes after a revision in ascending order, up to the limit', async () => {
    const { accountId } = await createSession();
    const rows = ['A', 'B', 'C', 'D'].map((name) => buildLocation({ name }));
    for (const row of [...rows, rows[1]]) await save(accountId, row);
    expect((await locations.listChanges(accountId, 1, 2)).map(({ name }) => name)).toEqual(['C', 'D']);
  });

  it('rolls back rows, mutations and the revision when a task fails', async () => {
    const { accountId } = await createSession();
    const [location, mutationId] = [buildLocation(), randomUUID()];
    const failing = locations.runTransaction(accountId, async (transaction) => {
      await transaction.saveLocation(location);
      await transaction.saveMutation(location.id, mutationId, { conflictCopyId: null, appliedRevision: 1 });
      throw new Error('task failed');
    });
    await expect(failing).rejects.toThrow('task failed');
    expect(
      await locations.runTransaction(accountId, ({ findMutation }) => findMutation(location.id, mutationId)),
    ).toBeNull();
    await save(accountId, buildLocation({ name: 'Next' }));
    expect(await locations.listChanges(accountId, 0, 10)).toMatchObject([{ name: 'Next', revision: 1 }]);
  });

  it('shows a reader no gap in revisions while writes run in parallel', async () => {
    const { accountId } = await createSession();
    const snapshots = await Promise.all(
      Array.from({ length: 40 }, () =>
        save(accountId, buildLocation()).then(() => locations.listChanges(accountId, 0, 100)),
      ),
    );
    for (const rows of snapshots)
      expect(rows.map(({ revision }) => revision)).toEqual(rows.map((_, index) => index + 1));
    expect(await locations.listChanges(accountId, 0, 100)).toHaveLength(40);
  });

  it('serializes the transactions of one account', async () => {
    const { accountId } = await createSession();
    const { id } = await save(accountId, buildLocation());
    const appendToNotes = async ({ findLocation, saveLocation }) => {
      const location = await findLocation(id);
      return saveLocation({ ...location, notes: `${location.notes}x` });
    };
    await Promise.all(Array.from({ length: 10 }, () => locations.runTransaction(accountId, appendToNotes)));
    expect(await locations.listChanges(accountId, 0, 1)).toMatchObject([{ notes: 'x'.repeat(10) }]);
  });

  it('serializes updates of one sign-in state', async () => {
    const emailHash = randomUUID();
    const counts = await Promise.all(Array.from({ length: 8 }, () => countRequest(emailHash, 1)));
    expect(counts.sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  it('deletes only the sign-in states that are older than a time', async () => {
    await countRequest('old', 10);
    await countRequest('recent', 30);
    await signIns.deleteStatesBefore(20);
    expect([await countRequest('old', 40), await countRequest('recent', 40)]).toEqual([0, 1]);
  });
});
