import { ImageSource } from '@rnmapbox/maps';
import { act, screen, within } from '@testing-library/react-native';

import { selectTime } from '@/actions/time';
import { useLocationsStore } from '@/stores/locations.store';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { createFakeConnectivity } from '../fakes/fake-connectivity';
import { createFakeElevation, FAKE_TIMEOUT_MS } from '../fakes/fake-elevation';
import { drag, getMapView, getOverlayFeatures, longPressMap, openDetails } from '../support/map-screen';
import { advanceTime, press, renderApp, toggleSwitch, typeText } from '../support/render-app';

const LAUREBINA = { name: 'Laurebina', lat: 28.0925, lon: 85.3799 };
const BEHIND_RIDGE = { lat: 28.0925, lon: 85.4003 };

/** A plain at 1,000 m with a 200 m north-south ridge about 1 km east of the pin. */
const getRidgeElevationM = (_lat, lon) => (lon > 85.389 && lon < 85.391 ? 1200 : 1000);

const waitForTerrain = async () => {
  await advanceTime(500);
  await advanceTime(500);
};

const renderTerrainApp = async (services = {}) => {
  const app = await renderApp({
    now: '2027-05-19T06:00:00Z',
    services: {
      getInitialPlace: () => LAUREBINA,
      elevation: createFakeElevation(getRidgeElevationM),
      ...services,
    },
  });
  await waitForTerrain();
  return app;
};

const getPanel = () => within(screen.getByTestId('line-of-sight'));

const openLineOfSight = async () => {
  await press('Line of sight', 'switch');
  act(() =>
    getMapView().props.onPress({
      geometry: { type: 'Point', coordinates: [BEHIND_RIDGE.lon, BEHIND_RIDGE.lat] },
    }),
  );
  await waitForTerrain();
};

const enableSunlight = async () => {
  await press('Map type and overlays');
  await toggleSwitch('Sunlight');
  await press('Close');
  await waitForTerrain();
};

describe('elevation', () => {
  it('shows the bundled grid’s height in the top bar', async () => {
    await renderTerrainApp({ elevation: createFakeElevation() });
    expect(screen.getByText(/^3,[89]\d\d m · Kathmandu/)).toBeOnTheScreen();
  });

  it.each(['refused', 'timeout'])('shows a dash while requests end as %s, then recovers', async (mode) => {
    const elevation = createFakeElevation(getRidgeElevationM);
    elevation.setMode(mode);
    await renderTerrainApp({ elevation });
    await advanceTime(FAKE_TIMEOUT_MS);
    expect(screen.getByText(/^— · Kathmandu/)).toBeOnTheScreen();
    elevation.setMode('available');
    await advanceTime(60_000);
    expect(screen.getByText(/^1,000 m · Kathmandu/)).toBeOnTheScreen();
  });

  it('requests nothing for a spot that the pin only passes', async () => {
    const { services } = await renderTerrainApp();
    services.elevation.requestedTileKeys.length = 0;
    await longPressMap(10, 10);
    await longPressMap(LAUREBINA.lat, LAUREBINA.lon);
    await waitForTerrain();
    expect(services.elevation.requestedTileKeys).toEqual([]);
  });

  it('is stored with a saved location', async () => {
    await renderTerrainApp();
    await press(/^Save/);
    await waitForTerrain();
    expect(useLocationsStore.getState().locations).toMatchObject([{ elevationM: 1000 }]);
  });

  it('is added to a location saved offline once the connection returns', async () => {
    const elevation = createFakeElevation(getRidgeElevationM);
    elevation.setMode('refused');
    await renderTerrainApp({ elevation });
    await press(/^Save/);
    expect(useLocationsStore.getState().locations).toMatchObject([{ elevationM: null }]);
    elevation.setMode('available');
    await advanceTime(10_000);
    await waitForTerrain();
    expect(useLocationsStore.getState().locations).toMatchObject([{ elevationM: 1000 }]);
  });
});

describe('line of sight', () => {
  it('keeps the distance and the bearing offline', async () => {
    await renderTerrainApp({ connectivity: createFakeConnectivity(false) });
    await openLineOfSight();
    expect(getPanel().getByLabelText('Distance 2.00 km')).toBeOnTheScreen();
    expect(getPanel().getByLabelText('Bearing 90.0°')).toBeOnTheScreen();
  });

  it('recovers when the connection returns', async () => {
    const { services } = await renderTerrainApp({ connectivity: createFakeConnectivity(false) });
    await openLineOfSight();
    act(() => services.connectivity.setOnline(true));
    await waitForTerrain();
    expect(getPanel().getByText(/^Blocked at/)).toBeOnTheScreen();
  });

  it('marks the obstruction on the map', async () => {
    await renderTerrainApp();
    await openLineOfSight();
    const [lon] = getOverlayFeatures('sight').find(({ geometry }) => geometry.type === 'Point').geometry
      .coordinates;
    expect(getRidgeElevationM(0, lon)).toBe(1200);
  });

  it('clears the ridge with a tall enough subject', async () => {
    await renderTerrainApp();
    await openLineOfSight();
    await press(/^Subject height/);
    await typeText('Subject height', '500');
    await press('Done');
    await waitForTerrain();
    expect(getPanel().getByText('Clear view')).toBeOnTheScreen();
    expect(getPanel().getByLabelText('Elevation angle +14.0°')).toBeOnTheScreen();
  });

  it('moves the subject with a drag', async () => {
    await renderTerrainApp();
    await openLineOfSight();
    await drag('secondary-pin', { absoluteX: 200, absoluteY: 300 }, { absoluteX: 200, absoluteY: 250 });
    expect(usePinStore.getState().secondary.lat).toBeGreaterThan(BEHIND_RIDGE.lat);
  });

  it('shows no verdict for the old position while the primary pin is dragged', async () => {
    await renderTerrainApp();
    await openLineOfSight();
    await drag('primary-pin', { absoluteX: 200, absoluteY: 300 }, { absoluteX: 200, absoluteY: 290 });
    expect(getPanel().queryByText(/^Blocked at/)).toBeNull();
  });

  it('swaps the pins', async () => {
    await renderTerrainApp();
    await openLineOfSight();
    await press('Swap pins');
    expect(getPanel().getByLabelText('Bearing 270.0°')).toBeOnTheScreen();
  });

  it('returns to the timeline when the pin is removed', async () => {
    await renderTerrainApp();
    await openLineOfSight();
    await press('Remove pin');
    expect(getOverlayFeatures('sight')).toBeNull();
    expect(screen.getByRole('button', { name: 'Show details' })).toBeOnTheScreen();
  });

  it('keeps the subject after a restart', async () => {
    const { restart } = await renderTerrainApp();
    await openLineOfSight();
    await restart();
    expect(usePinStore.getState().secondary).toEqual(BEHIND_RIDGE);
  });
});

describe('hill clearance', () => {
  it('gives the delay and the angle of the ridge', async () => {
    await renderTerrainApp();
    const details = await openDetails();
    await waitForTerrain();
    // At azimuth 73° the ridge is 935 m away, and atan(200 / 935) is 12°.
    expect(details.getByText(/after sunrise · horizon 12\.\d°$/)).toBeOnTheScreen();
  });

  it('sets the map time to the sun’s appearance', async () => {
    await renderTerrainApp();
    await openDetails();
    await waitForTerrain();
    await press(/^Clears the ridge at/);
    await press(/^Appears(?! at)/);
    expect(new Date(useTimeStore.getState().selectedTimeMs).toISOString()).toMatch(/T00:[23]\d/);
  });

  it('needs a connection offline', async () => {
    await renderTerrainApp({ connectivity: createFakeConnectivity(false) });
    expect((await openDetails('Moon')).getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('sunlight overlay', () => {
  const getImageUri = () =>
    screen.UNSAFE_queryAllByType(ImageSource).find(({ props }) => props.id === 'sunlight')?.props.url;

  it('follows the timeline, and releases the replaced image', async () => {
    const { imagesByUri } = (await renderTerrainApp()).services.overlayImages;
    await enableSunlight();
    const [noonRed] = imagesByUri.get(getImageUri()).pixels;
    act(() => selectTime(Date.parse('2027-05-19T17:00:00Z')));
    await waitForTerrain();
    await advanceTime(3000);
    expect(imagesByUri.get(getImageUri()).pixels[0]).toBeLessThan(noonRed / 2);
    expect(imagesByUri.size).toBe(1);
  });

  it('is withdrawn when the connection drops', async () => {
    const { services } = await renderTerrainApp();
    await enableSunlight();
    act(() => services.connectivity.setOnline(false));
    await waitForTerrain();
    expect(getImageUri()).toBeUndefined();
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });
});
