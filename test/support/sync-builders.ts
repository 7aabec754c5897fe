import { randomUUID } from 'node:crypto';

export const SERVER_NOW = '2027-06-21T09:00:00.000Z';

/** Returns the ISO time that lies `minuteCount` minutes from the test server's initial clock. */
export const offsetTime = (minuteCount) =>
  new Date(Date.parse(SERVER_NOW) + minuteCount * 60_000).toISOString();

export const buildContent = (overrides = {}) => ({
  name: 'Ridge',
  lat: 46.6012,
  lon: 7.9034,
  elevationM: null,
  timeZoneId: 'Europe/Zurich',
  notes: '',
  isHome: false,
  createdAt: offsetTime(-60),
  updatedAt: offsetTime(-60),
  deletedAt: null,
  ...overrides,
});

export const buildPushRequest = (overrides = {}) =>
  buildContent({ baseRevision: 0, mutationId: randomUUID(), ...overrides });
