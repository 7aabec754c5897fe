import * as ExpoLocation from 'expo-location';
import * as ScreenOrientation from 'expo-screen-orientation';
import { DeviceMotion, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createCompassService } from './compass.adapter';
import { createMapService } from './map.service';
import { createOfflinePackService } from './offline-pack.adapter';
import { createPositionService } from './position.service';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));
jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) },
  Magnetometer: { isAvailableAsync: jest.fn() },
  MagnetometerUncalibrated: { isAvailableAsync: jest.fn() },
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(async () => 1),
  addOrientationChangeListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const { RNMBXModule, RNMBXOfflineModule } = NativeModules;

beforeEach(() => jest.useFakeTimers());

describe('the Mapbox setup', () => {
  const CONFIG = { mapboxToken: 'pk.test', openStreetMapTileUrl: 'https://tiles.test/{z}/{x}/{y}.png' };

  it('switches telemetry off after setting the token', () => {
    createMapService(CONFIG);

    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(RNMBXModule.setTelemetryEnabled.mock.invocationCallOrder[0]).toBeGreaterThan(
      RNMBXModule.setAccessToken.mock.invocationCallOrder[0],
    );
  });

  it('sends its User-Agent for a pattern that matches a whole OpenStreetMap URL', () => {
    createMapService(CONFIG);

    const [name, value, { urlRegexp }] = RNMBXModule.addCustomHeaderWithOptions.mock.lastCall;
    expect([name, value]).toEqual(['User-Agent', expect.stringMatching(/^Ridgelight\//)]);
    expect(new RegExp(urlRegexp).exec('https://tiles.test/1/2/3.png')[0]).toBe(
      'https://tiles.test/1/2/3.png',
    );
  });
});

// These tests run the library's real offline manager over a mock of its native module.
describe('the offline pack adapter', () => {
  let packCount = 0;

  const emit = (eventName, payload) =>
    DeviceEventEmitter.emit(eventName, { payload: { requiredResourceCount: 8, ...payload } });

  const startDownload = async ({
    exists = false,
    getPackStatus = async () => ({ state: 'Active', percentage: null }),
  } = {}) => {
    const name = `pack-${packCount++}`;
    const nativePack = { metadata: JSON.stringify({ name }) };
    Object.assign(RNMBXOfflineModule, {
      getPacks: async () => (exists ? [nativePack] : []),
      createPack: jest.fn(async () => nativePack),
      resumePackDownload: jest.fn(async () => undefined),
      getPackStatus,
    });
    const onProgress = jest.fn();
    const abortController = new AbortController();
    const pack = {
      name,
      styleUrl: 'mapbox://styles/mapbox/streets-v12',
      bounds: [1, 2, 3, 4],
      minZoom: 0,
      maxZoom: 14,
    };
    const download = createOfflinePackService().downloadPack(pack, onProgress, abortController.signal);
    await jest.advanceTimersByTimeAsync(0);
    return { name, download, onProgress, abortController };
  };

  it('creates the pack with both zooms and the north-east corner first', async () => {
    await startDownload();

    const [{ bounds, minZoom, maxZoom }] = RNMBXOfflineModule.createPack.mock.lastCall;
    expect(JSON.parse(bounds).features.map(({ geometry }) => geometry.coordinates)).toEqual([
      [3, 4],
      [1, 2],
    ]);
    expect([minZoom, maxZoom]).toEqual([0, 14]);
  });

  it('reports progress as a fraction', async () => {
    const { name, onProgress } = await startDownload();

    emit('Progress', { name, state: 'Active', percentage: 25, completedResourceSize: 1000 });

    expect(onProgress).toHaveBeenLastCalledWith({ fraction: 0.25, bytes: 1000 });
  });

  it('resolves to the size when the state becomes complete', async () => {
    const { name, download } = await startDownload();

    emit('Progress', { name, state: 'Complete', percentage: 100, completedResourceSize: 4000 });

    await expect(download).resolves.toBe(4000);
  });

  it('resolves for a pack that completed before createPack returned', async () => {
    const { download } = await startDownload({
      getPackStatus: async () => ({ state: 'Complete', requiredResourceCount: 8, completedResourceSize: 7 }),
    });

    await expect(download).resolves.toBe(7);
  });

  it.each([
    ['is complete at 0 of 0 resources', async () => ({ state: 'Complete', requiredResourceCount: 0 })],
    ['is not stored yet', () => Promise.reject(new Error('Region does not exist.'))],
  ])('keeps downloading when the first status %s', async (_label, getPackStatus) => {
    const { name, download } = await startDownload({ getPackStatus });

    emit('Progress', { name, state: 'Complete', percentage: 100, completedResourceSize: 4000 });

    await expect(download).resolves.toBe(4000);
  });

  it('keeps downloading after an event that is complete at 0 of 0 resources', async () => {
    const { name, download } = await startDownload();

    emit('Progress', { name, state: 'Complete', percentage: NaN, requiredResourceCount: 0 });
    await jest.advanceTimersByTimeAsync(0);
    emit('Progress', { name, state: 'Complete', percentage: 100, completedResourceSize: 4000 });

    await expect(download).resolves.toBe(4000);
  });

  it('rejects on an error event', async () => {
    const { name, download } = await startDownload();

    emit('Error', { name, message: 'Tile count exceeded' });

    await expect(download).rejects.toThrow('Tile count exceeded');
  });

  it('rejects on abort', async () => {
    const { download, abortController } = await startDownload();

    abortController.abort();

    await expect(download).rejects.toThrow('aborted');
  });

  it('resumes an existing pack instead of creating it again', async () => {
    const { name } = await startDownload({ exists: true });

    expect(RNMBXOfflineModule.resumePackDownload).toHaveBeenCalledWith(name);
    expect(RNMBXOfflineModule.createPack).not.toHaveBeenCalled();
  });
});

describe('the position adapter', () => {
  const requestFix = async ({ isEnabled = true, granted = true, getPosition = null }) => {
    ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    ExpoLocation.getCurrentPositionAsync.mockImplementation(getPosition);
    const result = createPositionService().requestFix();
    await jest.runAllTimersAsync();
    return result;
  };

  it('returns the fix with its accuracy', async () => {
    const getPosition = async () => ({ coords: { latitude: 1, longitude: 2, accuracy: 3 } });

    expect(await requestFix({ getPosition })).toEqual({ fix: { lat: 1, lon: 2, accuracyM: 3 } });
  });

  it.each([
    ['services are off', { isEnabled: false }, 'servicesOff'],
    ['permission is denied', { granted: false }, 'permissionDenied'],
    ['the provider rejects', { getPosition: () => Promise.reject(new Error('Unavailable.')) }, 'noFix'],
    ['the provider never answers', { getPosition: () => new Promise(() => undefined) }, 'noFix'],
  ])('names the failure when %s', async (_label, setup, failure) => {
    expect(await requestFix(setup)).toEqual({ failure });
  });
});

describe('the compass adapter', () => {
  const addRotationListener =
    Platform.OS === 'ios' ? ScreenOrientation.addOrientationChangeListener : DeviceMotion.addListener;

  /** iOS names the interface's orientation, and Android gives the display's rotation. */
  const turnScreen = (orientationName, displayRotationDeg) =>
    addRotationListener.mock.lastCall[0]({
      orientationInfo: { orientation: ScreenOrientation.Orientation[orientationName] },
      orientation: displayRotationDeg,
    });

  it("asks the sensor that detects this platform's magnetometer", async () => {
    Magnetometer.isAvailableAsync.mockResolvedValue(Platform.OS === 'ios');
    MagnetometerUncalibrated.isAvailableAsync.mockResolvedValue(Platform.OS !== 'ios');

    expect(await createCompassService().checkHasMagnetometer()).toBe(false);
  });

  it.each([
    ['PORTRAIT_UP', 0, 350],
    ['LANDSCAPE_RIGHT', 90, 80],
    ['LANDSCAPE_LEFT', -90, 260],
  ])(
    'reports the magnetic heading of the screen top in %s',
    async (orientationName, rotationDeg, expectedDeg) => {
      const listener = jest.fn();
      await createCompassService().watchMagneticHeading(listener);

      ExpoLocation.watchHeadingAsync.mock.lastCall[0]({ magHeading: 350, trueHeading: -1 });
      turnScreen(orientationName, rotationDeg);

      expect(listener).toHaveBeenLastCalledWith(expectedDeg);
    },
  );

  it('stops both sensors when it is unsubscribed', async () => {
    const unsubscribe = await createCompassService().watchMagneticHeading(jest.fn());

    unsubscribe();

    expect((await ExpoLocation.watchHeadingAsync.mock.results.at(-1).value).remove).toHaveBeenCalled();
    expect(addRotationListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
  });
});
