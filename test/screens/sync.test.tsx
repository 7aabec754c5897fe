import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ServerError } from '@/services/server-client';

import { buildKml, buildPlacemark } from '../builders/kml';
import { EMAIL, signIn } from '../support/account';
import { getListedNames, importFile, seedLocations } from '../support/locations';
import { advanceTime, navigate, press, renderApp, typeText } from '../support/render-app';

let services, server, ridge;

const pullToRefresh = async () => {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
};

const listRemoteRows = async () =>
  (await server.listRemotely(EMAIL))
    .map(({ name, notes, conflictOf }) => [name, notes, conflictOf !== null])
    .sort();

/** Saves "Phone" as the notes, after another device has saved "Laptop" while the editor was open. */
const createConflict = async () => {
  await press('More for Ridge');
  await press('Edit');
  await server.writeRemotely(EMAIL, { ...ridge, baseRevision: 1, notes: 'Laptop' });
  await advanceTime(61_000);
  await typeText('Notes', 'Phone');
  await press('Save');
  await advanceTime(1000);
};

beforeEach(async () => {
  ({ services } = await renderApp({ path: '/locations' }));
  ({ server } = services);
  ridge = await server.writeRemotely(EMAIL, { name: 'Ridge' });
  await signIn();
});

it('shows a row as pending until a retry uploads it', async () => {
  server.failure = new ServerError(503);
  await seedLocations(services, { name: 'Summit' });
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync: Not synced' })).toBeOnTheScreen();

  server.failure = null;
  await advanceTime(2000);
  expect(screen.queryByText('Pending')).toBeNull();
  expect(screen.getByRole('button', { name: 'Sync: Synced' })).toBeOnTheScreen();
});

it.each([
  ['foreground', () => act(() => services.device.setForeground(true))],
  ['reconnect', () => act(() => [false, true].forEach(services.connectivity.setOnline))],
  ['pull-to-refresh', pullToRefresh],
])('pulls on %s', async (_name, trigger) => {
  await server.writeRemotely(EMAIL, { name: 'Summit' });
  await trigger();
  await advanceTime();
  expect(getListedNames()).toContain('Summit');
});

it('counts down the locations that wait for upload', async () => {
  const putLocation = server.routes['PUT /locations/:id'];
  server.routes['PUT /locations/:id'] = (request) =>
    request.body.name === 'Spot 49' ? new Promise(() => undefined) : putLocation(request);
  const placemarks = Array.from({ length: 50 }, (_, index) => buildPlacemark(`Spot ${index}`));
  await importFile(services, buildKml(...placemarks));
  await advanceTime(1000);
  await navigate('/account');
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
});

it('reports a failed pull-to-refresh', async () => {
  server.failure = new ServerError(null);
  await pullToRefresh();
  expect(screen.getByText('Could not sync')).toBeOnTheScreen();
});

it('flags a rejected row, and sends it again on pull-to-refresh', async () => {
  server.send.mockRejectedValueOnce(new ServerError(400));
  await seedLocations(services, { name: 'Summit' });
  expect(screen.getByText('Not accepted')).toBeOnTheScreen();
  await pullToRefresh();
  expect(await server.listRemotely(EMAIL)).toHaveLength(2);
});

it('pulls before it checks an import for duplicates', async () => {
  await server.writeRemotely(EMAIL, { name: 'Summit', lat: 10, lon: 20 });
  await importFile(services, buildKml(buildPlacemark('Summit', '20,10')));
  expect(screen.getByText('No new locations')).toBeOnTheScreen();
});

it.each([
  ['Keep the current version', [['Ridge', 'Phone', false]]],
  ['Keep the other version', [['Ridge', 'Laptop', false]]],
  [
    'Keep both',
    [
      ['Ridge (conflict)', 'Laptop', false],
      ['Ridge', 'Phone', false],
    ],
  ],
])('settles a conflict with "%s"', async (choice, expectedRows) => {
  await createConflict();
  await press('Settle the conflict of Ridge (conflict)');
  await press(choice);
  await advanceTime(1000);
  expect(await listRemoteRows()).toEqual(expectedRows);
  expect(screen.getByRole('button', { name: 'Sync: Synced' })).toBeOnTheScreen();
});

it('restores an edit that lost to a delete', async () => {
  const deletedAt = new Date().toISOString();
  await server.writeRemotely(EMAIL, { ...ridge, baseRevision: 1, deletedAt, updatedAt: deletedAt });
  await server.writeRemotely(EMAIL, { ...ridge, baseRevision: 1, notes: 'Laptop' });
  await pullToRefresh();
  await press('Settle the conflict of Ridge (conflict)');
  await press('Keep this location');
  await advanceTime(1000);
  expect(await listRemoteRows()).toEqual([['Ridge', 'Laptop', false]]);
});
