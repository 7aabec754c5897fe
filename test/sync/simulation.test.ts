import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { ServerError } from '@/services/server-client';

import { createInjectingClient, createSyncDevice } from '../support/sync-device';
import { createTestServer } from '../support/test-server';

const DEVICE_COUNT = 3;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'edit',
    'remove',
    'setHome',
    'fillElevation',
    'sync',
    'sync',
    'sync',
  ),
  rowIndex: fc.nat(2),
  // Applied to the requests of a sync, in order.
  faults: fc.array(
    fc.constantFrom('none', 'none', 'lostRequest', 'lostResponse', 'restart', 'edit', 'remove'),
    { maxLength: 4 },
  ),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 60, maxLength: 60 });
const clockSkewsArbitrary = fc.array(fc.constantFrom(-DAY_MS, -MINUTE_MS, 0, MINUTE_MS, DAY_MS), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});

/** Each edit writes unique notes. `liveNotes` holds those that no edit or delete was made on top of. */
const createSimulation = (api) => {
  const liveNotes = new Set();
  let editCount = 0;

  const writeNotes = (device, location) => {
    const notes = `edit ${++editCount}`;
    liveNotes.delete(location.notes);
    liveNotes.add(notes);
    return device.save({ ...location, notes, updatedAt: device.getNowIso() });
  };

  const rowActions = {
    edit: writeNotes,
    remove: (device, location) => {
      liveNotes.delete(location.notes);
      return device.remove(location.id, device.getNowIso());
    },
    setHome: (device, location) => device.save({ ...location, isHome: true, updatedAt: device.getNowIso() }),
    fillElevation: (device, location) =>
      device.storage.locationRepository.writeElevation(device.getOwner(), location, 100),
  };

  const changeRow = async (device, action, rowIndex) => {
    const locations = await device.list();
    if (locations.length > 0) await rowActions[action](device, locations[rowIndex % locations.length]);
  };

  const syncWithFaults = async (device, { faults, rowIndex }) => {
    const remainingFaults = [...faults];
    const controller = new AbortController();
    let lastChange = Promise.resolve();
    device.intercept = async (_request, forward) => {
      const fault = remainingFaults.shift();
      if (fault === 'lostRequest') throw new ServerError(null);
      const response = await forward();
      if (fault === 'lostResponse') throw new ServerError(null);
      if (fault === 'restart') controller.abort();
      // A user makes one change at a time.
      if (fault in rowActions) await (lastChange = lastChange.then(() => changeRow(device, fault, rowIndex)));
      return response;
    };
    await device.sync(controller.signal).catch((error) => {
      if (!(error instanceof ServerError || controller.signal.aborted)) throw error;
    });
    device.intercept = null;
    if (controller.signal.aborted) device.restart();
  };

  const runStep = (device, step) => {
    api.clock.nowMs += MINUTE_MS;
    if (step.action === 'sync') return syncWithFaults(device, step);
    if (step.action === 'create') return writeNotes(device, {});
    return changeRow(device, step.action, step.rowIndex);
  };

  return { liveNotes, runStep };
};

it('converges three devices without losing an edit', async () => {
  const api = await createTestServer({ options: { log: { level: 'silent' } } });
  let conflictCount = 0;

  const property = fc.asyncProperty(clockSkewsArbitrary, stepsArbitrary, async (clockSkewsMs, steps) => {
    const session = await api.signIn();
    const devices = [];
    for (const skewMs of clockSkewsMs) {
      const device = await createSyncDevice(createInjectingClient(api), session);
      devices.push(
        Object.assign(device, { getNowIso: () => new Date(api.clock.nowMs + skewMs).toISOString() }),
      );
    }
    const { liveNotes, runStep } = createSimulation(api);
    for (const step of steps) await runStep(devices[step.deviceIndex], step);
    for (const device of [...devices, ...devices]) await device.sync();

    const { locations } = (await api.send('GET', '/locations', { token: session.token })).body;
    const serverIds = locations.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
    const lists = await Promise.all(devices.map((device) => device.list()));
    const [rows] = lists;
    expect(lists).toEqual([rows, rows, rows]);
    expect(rows.map(({ id }) => id).sort()).toEqual(serverIds.sort());
    expect(rows.map(({ notes }) => notes)).toEqual(expect.arrayContaining([...liveNotes]));
    expect(rows.filter(({ syncState }) => syncState === 'pending')).toEqual([]);
    expect(rows.filter(({ isHome }) => isHome).length).toBeLessThanOrEqual(1);
    conflictCount += rows.filter(({ syncState }) => syncState === 'conflict').length;
  });

  await fc.assert(property, { numRuns: 60 }).finally(() => api.server.close());
  // Shows that the generated histories reach the conflict rules.
  expect(conflictCount).toBeGreaterThan(20);
});
