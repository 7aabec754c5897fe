import { MapView } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Root } from '@/Root';
import { updateSettings } from '@/stores/settings.store';

import { createFakeServices } from '../fakes/fake-services';
import { resetStores } from './store-registry';

/** The reference values in test/fixtures are for an observer at ground level. */
const REFERENCE_SETTINGS = { observerHeightM: 0 };
const DEFAULT_NOW = '2027-06-21T09:00:00Z';

/** Advances the fake clock and runs the promises and timers that become due. */
export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** A native map renders its overlays only after its first layout. Call this after opening a screen with a map. */
export const layOutMaps = async ({ loadsStyle = true } = {}) => {
  for (const mapView of screen.UNSAFE_queryAllByType(MapView)) {
    fireEvent(mapView.children[0], 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 760 } },
    });
    if (loadsStyle) act(() => mapView.props.onDidFinishLoadingStyle());
  }
  await advanceTime();
};

export const navigate = async (path) => {
  act(() => router.navigate(path));
  await advanceTime();
  await layOutMaps();
};

const launch = async (services, loadsStyle = true) => {
  render(<Root services={services} />);
  await advanceTime();
  await layOutMaps({ loadsStyle });
};

/** Launches the real app on fake timers. `services` overrides entries of createFakeServices. */
export const renderApp = async ({
  services: overrides = {},
  now = DEFAULT_NOW,
  path = null,
  loadsStyle = true,
  settings = REFERENCE_SETTINGS,
} = {}) => {
  jest.useFakeTimers({ now: new Date(now) });
  const services = createFakeServices(overrides);
  await launch(services, loadsStyle);
  act(() => updateSettings(settings));
  if (path) await navigate(path);

  return {
    services,
    /** Drops all memory state and launches again on the same database. */
    restart: async (options = { loadsStyle: true }) => {
      screen.unmount();
      await advanceTime();
      resetStores();
      await launch(services, options.loadsStyle);
    },
  };
};

export const press = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
};

export const toggleSwitch = async (name) => {
  const control = screen.getByLabelText(name);
  // Android's native switch names the prop `on`.
  fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
  await advanceTime();
};

export const typeText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};
