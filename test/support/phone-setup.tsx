import '@rnmapbox/maps/setup-jest';

import { Dimensions, NativeModules } from 'react-native';

import { resetStores } from './store-registry';

// The native modules export these event types and this method, and the library's own mock lacks them.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  MapLoadingError: 'MapLoadingError',
  CameraChanged: 'CameraChanged',
});
NativeModules.RNMBXModule.addCustomHeaderWithOptions = jest.fn();

// The preset's window has text at twice the default size.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

jest.mock('zustand', () => jest.requireActual('./store-registry').trackedZustand);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('./reanimated-mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `ridgelight://${path}`,
  resolveScheme: () => 'ridgelight',
}));

// A FlashList renders no rows until it has been measured.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 760 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 760 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// @exodus/bytes detects its platform once, on first import. With Node's Buffer, which a phone lacks,
// it mistakes Expo's UTF-8-only TextDecoder for Node's.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/base64.js');
globalThis.Buffer = Buffer;

// The Android picker requires its native modules at import.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

// Skia needs its native module. Tests read what the canvas is given through support/sky.ts.
jest.mock('@/components/sky/SkiaSkyCanvas', () => ({ SkiaSkyCanvas: () => null }));

// require.context is a Metro feature.
jest.mock('@/route-context', () => ({
  routeContext: jest
    .requireActual('expo-router/build/testing-library/require-context-ponyfill')
    .default(`${__dirname}/../../app`),
}));

let consoleError;

beforeEach(() => {
  resetStores();
  consoleError = jest.spyOn(console, 'error');
});

// A console error, such as a React warning, fails the test that caused it.
afterEach(() => {
  const messages = consoleError.mock.calls.map(([message]) => String(message));
  consoleError.mockRestore();
  expect(messages).toEqual([]);
});
