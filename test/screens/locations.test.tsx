import { screen } from '@testing-library/react-native';

import { usePinStore } from '@/stores/pin.store';

import { redirectSystemPath } from '../../app/+native-intent';
import { buildKml, buildPlacemark, readKmlFixture } from '../builders/kml';
import { createFakeDocuments } from '../fakes/fake-documents';
import { getListedNames, importFile, seedLocations } from '../support/locations';
import { advanceTime, navigate, press, renderApp, toggleSwitch, typeText } from '../support/render-app';

const TARN = { name: 'Tarn', lat: 54.45, lon: -3.2 };
const FOEHRE = { name: 'Große Föhre', lat: 47.4456, lon: 11.0123 };

const openList = async (...drafts) => {
  const app = await renderApp({ path: '/locations' });
  await seedLocations(app.services, ...drafts);
  return app;
};

const openEditor = async (name) => {
  await press(`More for ${name}`);
  await press('Edit');
};

const failWrites = ({ database }, operation) =>
  database.runTransaction((connection) =>
    connection.execAsync(
      `CREATE TRIGGER disk_full BEFORE ${operation} ON locations BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    ),
  );

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

describe('the list', () => {
  it('searches without case and accents', async () => {
    await openList(TARN, FOEHRE);
    await typeText('Search locations', 'FOHRE');
    expect(getListedNames()).toEqual(['Große Föhre']);
  });

  it('sorts by distance from the pin', async () => {
    await openList(FOEHRE, TARN);
    await press('Distance', 'tab');
    expect(getListedNames()).toEqual(['Tarn', 'Große Föhre']);
  });

  it('shows the next sunrise in the local time of the location', async () => {
    const { services } = await renderApp({ now: '2027-06-21T00:00:00Z', path: '/locations' });
    await seedLocations(services, { lat: 51.5, lon: -0.13 });
    expect(screen.getByRole('button', { name: 'Ridge' })).toHaveTextContent(/Sunrise04:43/);
  });

  it('says when the sun does not set', async () => {
    await openList({ lat: 78.2, lon: 15.6 });
    expectText('Always up');
  });

  it('moves the pin to a pressed row', async () => {
    await openList(TARN);
    await press(/^Tarn/);
    expect(usePinStore.getState().primary).toEqual({ lat: TARN.lat, lon: TARN.lon });
  });

  it('restores a deleted location on undo', async () => {
    const { services } = await openList({ ...TARN, notes: 'Dawn', isHome: true });
    await press('More for Tarn');
    await press('Delete');
    await press('Undo');
    expect(await services.locationRepository.listLocations(null)).toMatchObject([
      { notes: 'Dawn', isHome: true },
    ]);
  });

  it('reports a failed delete and keeps the row', async () => {
    const { services } = await openList(TARN);
    await failWrites(services, 'UPDATE');
    await press('More for Tarn');
    await press('Delete');
    expectText('Could not save');
    expect(getListedNames()).toEqual(['Tarn']);
  });
});

describe('the editor', () => {
  it.each([
    ['Name', ' ', 'Enter a name.'],
    ['Name', 'a'.repeat(81), 'Use at most 80 characters. This has 81.'],
    ['Coordinates', '151.2, -33.8', /^Enter a latitude/],
  ])('shows an error beside an invalid %s', async (label, text, message) => {
    await renderApp({ path: '/location/new' });
    await typeText(label, text);
    await press('Save');
    expectText(message);
  });

  it('names the town near typed coordinates', async () => {
    await renderApp({ path: '/location/new' });
    await typeText('Coordinates', '46.6012, 7.9034');
    expectText(/^Near Interlaken · /);
  });

  it('keeps unsaved changes when leaving is cancelled', async () => {
    await renderApp({ path: '/location/new' });
    await typeText('Notes', 'Dawn');
    await press('Back');
    await press('Cancel');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Dawn');
  });

  it('leaves once discarding is confirmed', async () => {
    await renderApp({ path: '/location/new' });
    await typeText('Notes', 'Dawn');
    await press('Back');
    await press('Discard');
    expect(screen.queryByLabelText('Notes')).toBeNull();
  });

  it('keeps what was typed after a failed save', async () => {
    const { services } = await renderApp({ path: '/location/new' });
    await failWrites(services, 'INSERT');
    await typeText('Notes', 'Dawn');
    await press('Save');
    expectText('Could not save');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Dawn');
  });

  it('keeps the full precision of coordinates that were not edited', async () => {
    const { services } = await openList({ lat: 56.64123456789012 });
    await openEditor('Ridge');
    await typeText('Name', 'Outflow');
    await press('Save');
    expect(await services.locationRepository.listLocations(null)).toMatchObject([
      { name: 'Outflow', lat: 56.64123456789012 },
    ]);
  });

  it('sets the home, at which the app opens when it has no previous pin', async () => {
    const { restart } = await openList({ ...FOEHRE, isHome: true }, TARN);
    await openEditor('Tarn');
    await toggleSwitch('Set as home');
    await press('Save');
    await restart();
    expect(usePinStore.getState().primary).toEqual({ lat: TARN.lat, lon: TARN.lon });
  });
});

describe('an import', () => {
  it('reports duplicates inside one file, items without a point and shortened notes', async () => {
    const { services } = await openList();
    const longNotes = `<description>${'a'.repeat(10_001)}</description>`;
    await importFile(
      services,
      buildKml(buildPlacemark('A', '1,2', longNotes), buildPlacemark('A', '1,2.00005'), '<Placemark/>'),
    );
    ['1 location added', '1 duplicate skipped', /^1 item had no point/, /^1 note shortened/].forEach(
      expectText,
    );
  });

  it('adds nothing from a truncated file', async () => {
    const { services } = await openList();
    await importFile(services, buildKml(buildPlacemark('A')).slice(0, -10));
    expectText('Unsupported file');
    expect(getListedNames()).toEqual([]);
  });

  it('reports a failed write', async () => {
    const { services } = await openList(TARN);
    await failWrites(services, 'INSERT');
    await importFile(services, buildKml(buildPlacemark('A')));
    expectText('Could not save the locations');
    expect(getListedNames()).toEqual(['Tarn']);
  });

  it('adds nothing when it is cancelled', async () => {
    const { services } = await openList();
    let finishReading;
    const bytes = new Promise((resolve) => (finishReading = resolve));
    services.documents.pickDocument = async () => ({ byteCount: 1, readBytes: () => bytes });
    await press('Import a KML file');
    await press('Cancel');
    finishReading(readKmlFixture('namespace_prefix.kml'));
    await advanceTime(100);
    expect(getListedNames()).toEqual([]);
  });

  it('starts when another app opens a file', async () => {
    const uri = 'content://downloads/primary%3Abackup.kmz';
    const documents = createFakeDocuments({ [uri]: readKmlFixture('organic_maps_backup.kmz') });
    await renderApp({ services: { documents } });
    await navigate(redirectSystemPath({ path: uri }));
    expectText('2 locations added');
  });
});
