import { randomUUID } from 'node:crypto';

import { exchangeLocations } from '@/actions/sync/exchange-locations';
import { ServerError } from '@/services/server-client';
import { migrateDatabase } from '@/storage/migrate';
import { createStorage } from '@/storage/storage';

import { openTestConnection } from '../fakes/sqlite';
import { buildContent } from './sync-builders';

/** A ServerClient that reaches a test server without a socket. */
export const createInjectingClient = ({ send }) => ({
  send: async ({ method, path, query, body, token }) => {
    const response = await send(method, path, { query, body, token });
    if (response.status >= 400) throw new ServerError(response.status, response.body.code);
    return response.body;
  },
});

/** The app's real sync code and SQLite storage. Set `intercept` to delay, lose or refuse requests. */
export const createSyncDevice = async (server, initialSession) => {
  const connection = await openTestConnection();
  const openStorage = () => createStorage(async () => connection);

  const device = {
    connection,
    storage: openStorage(),
    session: null,
    requests: [],
    intercept: null,
    signIn: async (session) => {
      device.session = session;
      await device.storage.accountRepository.activateAccount(session.accountId, session.email);
    },
    getOwner: () => device.session?.accountId ?? null,
    /** Drops everything that is not in the database. */
    restart: () => (device.storage = openStorage()),
    list: async () => {
      const locations = await device.storage.locationRepository.listLocations(device.getOwner());
      return locations.sort((a, b) =>
        `${a.name} ${a.notes} ${a.id}`.localeCompare(`${b.name} ${b.notes} ${b.id}`),
      );
    },
    listNames: async () => (await device.list()).map(({ name }) => name),
    save: async (fields) => {
      const location = { id: randomUUID(), ...buildContent(fields) };
      await device.storage.locationRepository.writeLocations(device.getOwner(), [location]);
      return location;
    },
    remove: (id, deletedAt) =>
      device.storage.locationRepository.markLocationDeleted(device.getOwner(), id, deletedAt),
    sync: (signal) => {
      const send = (request) => {
        device.requests.push(request);
        return device.intercept
          ? device.intercept(request, () => server.send(request))
          : server.send(request);
      };
      return exchangeLocations(
        { ...device.storage, createUuid: randomUUID },
        {
          accountId: device.getOwner(),
          session: { server: { send }, token: device.session.token, signal },
          onChange: () => undefined,
        },
      );
    },
    /** Runs `action` while the next response is on its way. A throwing action loses the response. */
    interceptNextResponse: (action) => {
      device.intercept = async (_request, forward) => {
        device.intercept = null;
        const response = await forward();
        await action();
        return response;
      };
    },
  };
  await migrateDatabase(device.storage.database);
  if (initialSession) await device.signIn(initialSession);
  return device;
};
