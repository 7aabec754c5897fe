import { randomUUID } from 'node:crypto';

export const buildDraft = (overrides = {}) => ({
  name: 'Ridge',
  lat: 51.51,
  lon: -0.12,
  notes: '',
  isHome: false,
  ...overrides,
});

export const buildLocation = (overrides = {}) => ({
  ...buildDraft(),
  id: randomUUID(),
  elevationM: null,
  timeZoneId: 'Europe/London',
  createdAt: '2027-01-01T00:00:00.000Z',
  updatedAt: '2027-01-01T00:00:00.000Z',
  deletedAt: null,
  syncState: 'local',
  ...overrides,
});
