import { screen } from '@testing-library/react-native';

import { readKmlFixture } from '../builders/kml';
import { getListedNames, getMarkerPositions, importFile, seedLocations } from '../support/locations';
import { advanceTime, navigate, press, renderApp, typeText } from '../support/render-app';
import { resetStores } from '../support/store-registry';

const readStoredPoints = ({ database }) =>
  database.query('SELECT name, lat, lon FROM locations ORDER BY name');

it('acceptance 2: a pin saved as "Ridge" is in the list and on the map after a restart', async () => {
  const { restart } = await renderApp({ path: '/locations' });
  expect(screen.getByText('No saved locations yet')).toBeOnTheScreen();

  await press('Save the current pin');
  await typeText('Name', 'Ridge');
  await press('Save');
  await restart();

  await navigate('/');
  expect(getMarkerPositions()).toEqual([[-0.13, 51.5]]);
  await navigate('/locations');
  expect(getListedNames()).toEqual(['Ridge']);
});

it('acceptance 3: editing and then deleting a location updates the list and removes its marker', async () => {
  const { services } = await renderApp({ path: '/locations' });
  await seedLocations(services, { name: 'Ridge' });

  await press('More for Ridge');
  await press('Edit');
  await typeText('Name', 'East ridge');
  await typeText('Coordinates', '51.505, -0.125');
  await press('Save');
  expect(getListedNames()).toEqual(['East ridge']);
  await navigate('/');
  expect(getMarkerPositions()).toEqual([[-0.125, 51.505]]);

  await navigate('/locations');
  await press('More for East ridge');
  await press('Delete');
  expect(getListedNames()).toEqual([]);
  await navigate('/');
  expect(getMarkerPositions()).toEqual([]);
});

it('acceptance 4: a KML file with 3 points adds 3 locations, and then none', async () => {
  const { services } = await renderApp({ path: '/locations' });
  const file = readKmlFixture('tpe_style_three_points_utf8_bom.kml');

  await importFile(services, file);
  expect(screen.getByText('3 locations added')).toBeOnTheScreen();

  await importFile(services, file);
  expect(screen.getByText('No new locations')).toBeOnTheScreen();
  expect(screen.getByText('3 duplicates skipped')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['Old pier – east end', 'Ridge', 'Salt pan']);
});

it('acceptance 5: an export gives the same names and coordinates on a second device', async () => {
  const points = [
    { name: 'Pedlar’s <Stack> & cave', lat: 56.64123456789012, lon: -4.912345678901234 },
    { name: '月見の岩', lat: 34.70123, lon: 138.91234 },
  ];
  const firstDevice = (await renderApp({ path: '/locations' })).services;
  await seedLocations(firstDevice, ...points);
  await press('Export as KML');
  const [{ text }] = firstDevice.documents.exportDocument.mock.lastCall;
  screen.unmount();
  await advanceTime();
  resetStores();

  const secondDevice = (await renderApp({ path: '/locations' })).services;
  await importFile(secondDevice, text);

  expect(await readStoredPoints(secondDevice)).toEqual(points);
});
