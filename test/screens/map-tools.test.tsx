import { RasterDemSource } from '@rnmapbox/maps';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';

import { mainCameraStore } from '@/stores/camera.store';
import { usePinStore } from '@/stores/pin.store';

import { createFakeConnectivity } from '../fakes/fake-connectivity';
import { createFakeMap } from '../fakes/fake-map';
import { createFakeCompass, createFakePosition } from '../fakes/fake-position';
import { getMapView, getOverlayFeatures, longPressMap } from '../support/map-screen';
import { advanceTime, layOutMaps, navigate, press, renderApp, typeText } from '../support/render-app';

const STREETS_URL = 'mapbox://styles/mapbox/streets-v12';
const LONDON = { lat: 51.5, lon: -0.13 };

const getStyleLayerIds = () => JSON.parse(getMapView().props.styleJSON).layers.map(({ id }) => id);

const chooseMapType = async (name) => {
  await press('Map type and overlays');
  await press(name, 'radio');
  await press('Close');
};

const moveCamera = async ({ center = [-0.13, 51.5], zoom = 12, heading = 0 }) => {
  act(() => getMapView().props.onCameraChanged({ properties: { center, zoom, heading, pitch: 0 } }));
  await advanceTime();
};

const settle = async (callback) => {
  act(() => void callback());
  await advanceTime();
};

const reportLoadError = async () => {
  await settle(getMapView().props.onMapLoadingError);
  await advanceTime(1000);
};

describe('map types', () => {
  it.each([
    ['Satellite', 'satellite-v9'],
    ['Hybrid', 'satellite-streets-v12'],
    ['Cycling topo', 'outdoors-v12'],
  ])('loads the style of %s', async (name, styleName) => {
    await renderApp();

    await chooseMapType(name);

    expect(getMapView().props.styleURL).toBe(`mapbox://styles/mapbox/${styleName}`);
  });

  it('composes Terrain from the light style and a hillshade', async () => {
    await renderApp();

    await chooseMapType('Terrain');

    expect(getMapView().props.styleURL).toBe('mapbox://styles/mapbox/light-v11');
    expect(screen.UNSAFE_getByType(RasterDemSource).props.url).toBe('mapbox://mapbox.mapbox-terrain-dem-v1');
  });

  it('shows OpenStreetMap with its credit', async () => {
    await renderApp();

    await chooseMapType('Open street map');

    expect(JSON.parse(getMapView().props.styleJSON).sources.osm).toMatchObject({
      type: 'raster',
      tileSize: 256,
    });
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('shows the standard map and says why when the pin leaves the topographic latitudes', async () => {
    await renderApp();
    await chooseMapType('Cycling topo');

    await longPressMap(-50, -73);

    expect(getMapView().props.styleURL).toBe(STREETS_URL);
    expect(screen.getByText(/Showing the standard map/)).toBeOnTheScreen();
  });

  it('explains the offline type when nothing is downloaded', async () => {
    await renderApp();

    await chooseMapType('Offline');

    expect(screen.getByRole('button', { name: /No offline maps yet/ })).toBeOnTheScreen();
  });
});

describe('a style that does not load', () => {
  const renderOffline = async () => {
    const app = await renderApp({
      loadsStyle: false,
      services: { connectivity: createFakeConnectivity(false) },
    });
    await reportLoadError();
    return app;
  };

  it('is replaced by the outline on a first launch with no network', async () => {
    await renderOffline();

    expect(getStyleLayerIds()).toContain('land');
    expect(screen.getByText('Offline · outline map')).toBeOnTheScreen();
  });

  it('returns with the connection', async () => {
    const { services } = await renderOffline();

    await settle(() => services.connectivity.setOnline(true));

    expect(getMapView().props.styleURL).toBe(STREETS_URL);
  });

  it('is replaced by the outline when its request stalls', async () => {
    await renderApp({ loadsStyle: false });

    await advanceTime(8000);

    expect(getStyleLayerIds()).toContain('land');
  });

  it('can be retried after a refused token', async () => {
    await renderApp({ loadsStyle: false });
    await reportLoadError();

    await press('Map unavailable · Retry');

    expect(getMapView().props.styleURL).toBe(STREETS_URL);
  });

  it('is never requested without a token', async () => {
    await renderApp({ services: { map: createFakeMap(null) } });

    expect(getStyleLayerIds()).toContain('land');
  });
});

describe('a loaded style', () => {
  it('stays when a tile fails', async () => {
    await renderApp();

    await reportLoadError();

    expect(getMapView().props.styleURL).toBe(STREETS_URL);
  });

  it('stays when a tile failed just before it loaded', async () => {
    await renderApp({ loadsStyle: false });
    await settle(getMapView().props.onMapLoadingError);

    await settle(getMapView().props.onDidFinishLoadingStyle);
    await advanceTime(1000);

    expect(getMapView().props.styleURL).toBe(STREETS_URL);
  });

  it('shows a spinner until slow tiles arrive', async () => {
    await renderApp();
    await advanceTime(1000);
    expect(screen.getByLabelText('Loading the map')).toBeOnTheScreen();

    await settle(() =>
      getMapView().props.onMapIdle({ properties: { center: [0, 0], zoom: 9, heading: 0, pitch: 0 } }),
    );

    expect(screen.queryByLabelText('Loading the map')).toBeNull();
  });
});

describe('my location', () => {
  it('is not requested at launch', async () => {
    const { services } = await renderApp();

    expect(services.position.requestFix).not.toHaveBeenCalled();
    expect(services.position.requestPermission).not.toHaveBeenCalled();
  });

  it('moves the pin and draws the dot', async () => {
    await renderApp();

    await press('Move the pin to my location');

    expect(usePinStore.getState().primary).toEqual({ lat: 46.02, lon: 7.75 });
    expect(getOverlayFeatures('my-position')[0].geometry.coordinates).toEqual([7.75, 46.02]);
  });

  it.each([
    ['permissionDenied', 'Location access is off', 'Open settings'],
    ['servicesOff', 'Location services are off', 'Try again'],
    ['noFix', 'No position yet', 'Try again'],
  ])('explains the failure %s', async (failure, title, buttonName) => {
    await renderApp({ services: { position: createFakePosition({ failure }) } });

    await press('Move the pin to my location');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
  });

  it('stops the GPS in the background', async () => {
    const { services } = await renderApp();
    await press('Move the pin to my location');
    expect(services.position.fixes.getListenerCount()).toBe(1);

    await settle(() => services.device.setForeground(false));

    expect(services.position.fixes.getListenerCount()).toBe(0);
  });
});

describe('compass rotation', () => {
  const recordRequestedBearings = () => {
    const bearingsDeg = [];
    // The map consumes a request at once, so it is seen as the previous state.
    mainCameraStore.subscribe(
      (_state, { request }) => request && bearingsDeg.push(request.camera.bearingDeg),
    );
    return bearingsDeg;
  };

  it('is hidden without a magnetometer', async () => {
    await renderApp({ services: { compass: createFakeCompass(false) } });

    expect(screen.queryByRole('button', { name: 'Turn the map with the compass' })).toBeNull();
  });

  it('turns the map to the true heading', async () => {
    // NOAA's WMM2025 test value at 80°S, 120°W on 2025-01-01 is 68.78° east.
    const { services } = await renderApp({ now: '2025-01-01T00:00Z', path: '/plan?lat=-80&lon=-120' });
    const bearingsDeg = recordRequestedBearings();

    await press('Turn the map with the compass');
    services.compass.headings.emit(10);
    await advanceTime(3000);

    expect(bearingsDeg.at(-1)).toBeCloseTo(78.78, 0);
  });

  it('returns to north-up', async () => {
    await renderApp();
    await moveCamera({ heading: 40 });
    const bearingsDeg = recordRequestedBearings();

    await press('Turn the map to north');

    expect(bearingsDeg).toEqual([0]);
  });

  it('stops the sensor when another screen covers the map', async () => {
    const { services } = await renderApp();
    await press('Turn the map with the compass');
    expect(services.compass.headings.getListenerCount()).toBe(1);

    await press('Settings');

    expect(services.compass.headings.getListenerCount()).toBe(0);
  });
});

describe('pin lock and undo', () => {
  it('ignores a long press while the pin is locked', async () => {
    await renderApp();
    await press('Lock the pin', 'switch');

    await longPressMap(40, 10);

    expect(usePinStore.getState().primary).toEqual(LONDON);
  });

  it('returns the pin to where it was', async () => {
    await renderApp();
    await longPressMap(40, 10);

    await press('Undo the last pin move');

    expect(usePinStore.getState()).toMatchObject({ primary: LONDON, timeZoneId: 'Europe/London' });
  });
});

describe('offline maps', () => {
  const openEditor = async (camera = {}) => {
    await press('Download a region');
    await layOutMaps();
    await moveCamera(camera);
  };

  const downloadRegion = async (name, camera) => {
    await openEditor(camera);
    await typeText('Name', name);
    await press(/^Download · about/);
  };

  const renderWithDownload = async (options = {}) => {
    const app = await renderApp({ path: '/offline-maps', ...options });
    await downloadRegion('Ridge');
    return { ...app, downloads: app.services.offlinePacks.downloads };
  };

  it('shows the progress of a download', async () => {
    const { downloads } = await renderWithDownload();

    await settle(() => downloads[0].reportProgress({ fraction: 0.42, bytes: 1 }));

    expect(screen.getByText('42%')).toBeOnTheScreen();
  });

  it('shows the size of a complete region', async () => {
    const { downloads } = await renderWithDownload();

    await settle(() => downloads[0].complete(12_000_000));

    expect(screen.getByText('Street · 12 MB')).toBeOnTheScreen();
  });

  it('opens a complete region on the offline map type', async () => {
    const { downloads } = await renderWithDownload();
    await settle(() => downloads[0].complete(1));

    await press(/^Ridge/);

    expect(getOverlayFeatures('offline-regions')).toHaveLength(1);
    expect(getMapView().props.styleURL).toBe(STREETS_URL);
  });

  it('queues a second region behind the first', async () => {
    const { downloads } = await renderWithDownload();

    await downloadRegion('Valley');

    expect(screen.getByText('Queued')).toBeOnTheScreen();
    expect(downloads).toHaveLength(1);
  });

  it('starts a queued region when the connection returns', async () => {
    const { services, downloads } = await renderWithDownload({
      services: { connectivity: createFakeConnectivity(false) },
    });
    expect(downloads).toHaveLength(0);

    await settle(() => services.connectivity.setOnline(true));

    expect(downloads).toHaveLength(1);
  });

  it('deletes the pack of a failed region before retrying it', async () => {
    const { services, downloads } = await renderWithDownload();
    await settle(() => downloads[0].fail(new Error('Simulated failure.')));

    await press('Try again');

    expect(services.offlinePacks.deletePack).toHaveBeenCalledWith(downloads[1].pack.name);
  });

  it('resumes a download after a restart', async () => {
    const { downloads, restart } = await renderWithDownload();

    await restart();

    expect(downloads.map(({ pack }) => pack)).toEqual([downloads[0].pack, downloads[0].pack]);
  });

  it('deletes a downloading region after confirmation', async () => {
    const { restart } = await renderWithDownload();

    await press('Delete Ridge');
    await press('Delete');
    await restart();
    await navigate('/offline-maps');

    expect(screen.getByText('No offline maps yet')).toBeOnTheScreen();
  });

  it('downloads one pack on each side of the antimeridian', async () => {
    const { services } = await renderApp({ path: '/offline-maps' });
    const { downloads } = services.offlinePacks;

    await downloadRegion('Taveuni', { center: [180, -16.8] });
    await settle(() => downloads[0].complete(1));

    expect([downloads[0].pack.bounds[2], downloads[1].pack.bounds[0]]).toEqual([180, -180]);
  });

  it('refuses a region over the tile-pack limit', async () => {
    await renderApp({ path: '/offline-maps' });

    await openEditor({ zoom: 4 });

    expect(screen.getByText(/too large. Zoom in/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Download · / })).toBeDisabled();
  });
});

it('keeps the provider’s logo the same distance above the panels when the map reaches the home indicator', async () => {
  await renderApp();
  const { bottom } = getMapView().props.logoPosition;
  act(() => screen.UNSAFE_getByType(SafeAreaListener).props.onChange({ insets: { bottom: 21 } }));
  expect(getMapView().props.logoPosition.bottom).toBe(Platform.OS === 'ios' ? bottom - 21 : bottom);
});
