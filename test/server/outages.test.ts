import { postCode, postCodeRequest } from '@/services/server-api';
import { createServerClient, ServerError } from '@/services/server-client';

import { startMailInbox } from '../../scripts/server/mail-inbox';
import { startServerProcess } from '../../scripts/server/server-process';
import { createTemporaryDatabase } from '../../scripts/server/temporary-database';
import { createSyncDevice } from '../support/sync-device';
import { createEmail } from '../support/test-server';
import { startTcpProxy } from './support/tcp-proxy';

const NAMES = Array.from({ length: 60 }, (_, index) => `Spot ${100 + index}`);

let database, proxy, inbox, server;

const startServer = async () =>
  (server = await startServerProcess({ DATABASE_URL: proxy.url, SMTP_URL: inbox.url }));
const client = { send: (request) => createServerClient(server.url).send(request) };
const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;

const createLoadedDevice = async () => {
  const email = createEmail();
  await postCodeRequest(client, email);
  const device = await createSyncDevice(client, {
    email,
    ...(await postCode(client, email, inbox.readCode(email))),
  });
  for (const name of NAMES) await device.save({ name });
  return device;
};

/** Runs `action` when the tenth request has its response, while the rest of its group is in progress. */
const interruptUpload = (device, action) => {
  device.intercept = async (request, forward) => {
    const response = await forward();
    if (request === device.requests[9]) action();
    return response;
  };
};

const expectNothingLost = async (device) => {
  await device.sync();
  const secondDevice = await createSyncDevice(client, device.session);
  await secondDevice.sync();
  expect(await secondDevice.listNames()).toEqual(NAMES);
  expect(await device.list()).toEqual(await secondDevice.list());
};

beforeAll(async () => {
  [database, inbox] = [await createTemporaryDatabase(), await startMailInbox()];
  proxy = await startTcpProxy(database.url);
  await startServer();
});

afterAll(async () => {
  await server.stop();
  proxy.stop();
  await Promise.all([inbox.close(), database.drop()]);
});

it('reports health only while the database answers', async () => {
  proxy.stop();
  expect(await getHealthStatus()).toBe(503);
  await proxy.restart();
  expect(await getHealthStatus()).toBe(200);
});

it.each([/insert into "mutations"/, /commit/])(
  'loses nothing when the database stops after %s',
  async (statement) => {
    const device = await createLoadedDevice();
    interruptUpload(device, () => proxy.stopAfterStatement(statement));
    await expect(device.sync()).rejects.toMatchObject({ status: 500 });
    await proxy.restart();
    await expectNothingLost(device);
  },
);

it.each([
  ['SIGKILL', null],
  ['SIGTERM', 0],
])('loses nothing when the server receives %s during a sync', async (signal, expectedExitCode) => {
  const device = await createLoadedDevice();
  let stopping;
  interruptUpload(device, () => (stopping = server.stop(signal)));
  await expect(device.sync()).rejects.toBeInstanceOf(ServerError);
  expect(await stopping).toBe(expectedExitCode);
  await startServer();
  await expectNothingLost(device);
});

it('exits with a message when the database is unreachable at start', async () => {
  proxy.stop();
  await expect(startServerProcess({ DATABASE_URL: proxy.url, SMTP_URL: inbox.url })).rejects.toThrow(
    'code 1: Could not migrate the database at DATABASE_URL',
  );
  await proxy.restart();
});
