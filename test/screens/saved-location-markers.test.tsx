import { ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { computeDestination } from '@/domain/geodesy/geodesic';
import { mainCameraStore } from '@/stores/camera.store';
import { usePinStore } from '@/stores/pin.store';

import { getMarkerPositions, seedLocations } from '../support/locations';
import { getOverlayFeatures } from '../support/map-screen';
import { advanceTime, navigate, press, renderApp, typeText } from '../support/render-app';

const LONDON = { lat: 51.5, lon: -0.13 };
const TARN = { name: 'Tarn', lat: 54.45, lon: -3.2 };
const FOEHRE = { name: 'Große Föhre', lat: 47.4456, lon: 11.0123 };

describe('the map', () => {
  const pressFirstMarker = async () => {
    const source = screen
      .UNSAFE_getAllByType(ShapeSource)
      .find(({ props }) => props.id === 'saved-locations');
    act(() => source.props.onPress({ features: getOverlayFeatures('saved-locations') }));
    await advanceTime();
  };

  it('saves the pin in one step', async () => {
    await renderApp();
    await press('Save this spot');
    expect(getMarkerPositions()).toEqual([[-0.13, 51.5]]);
  });

  it('names the pin after a pressed marker', async () => {
    await seedLocations((await renderApp()).services, TARN);
    await pressFirstMarker();
    expect(screen.getByRole('button', { name: 'Edit this saved location' })).toBeOnTheScreen();
    expect(screen.getByText('Tarn')).toBeOnTheScreen();
  });

  const seedNearPin = async (bearingDeg, distanceM) => {
    const { services } = await renderApp();
    await seedLocations(services, { name: 'Bridge', ...computeDestination(LONDON, bearingDeg, distanceM) });
  };

  it('labels a marker with its name', async () => {
    await seedNearPin(180, 400);
    expect(screen.getByText('Bridge')).toBeOnTheScreen();
  });

  it('leaves out a name that the pin would cover', async () => {
    await seedNearPin(0, 300);
    expect(screen.queryByText('Bridge')).toBeNull();
  });

  it('zooms in on a pressed cluster', async () => {
    await seedLocations((await renderApp()).services, TARN, { ...TARN, lat: 54.451 });
    const requestCamera = jest.fn();
    act(() => mainCameraStore.setState({ requestCamera }));
    await pressFirstMarker();
    expect(requestCamera.mock.lastCall[0].zoom).toBeGreaterThan(15);
  });
});

describe('Search', () => {
  const search = async (text) => {
    await press('Search');
    await typeText('Place, coordinates or map link', text);
  };

  it('moves the pin to typed coordinates', async () => {
    await renderApp();
    await search('33.8521° S, 151.2108° E');
    fireEvent(screen.getByLabelText('Place, coordinates or map link'), 'submitEditing');
    await advanceTime();
    expect(usePinStore.getState().primary).toEqual({ lat: -33.8521, lon: 151.2108 });
  });

  it('finds a saved location', async () => {
    await seedLocations((await renderApp()).services, FOEHRE);
    await search('grosse');
    await press(/^Große Föhre/);
    expect(usePinStore.getState().primary).toEqual({ lat: FOEHRE.lat, lon: FOEHRE.lon });
  });

  it('remembers a search after a restart', async () => {
    const { restart } = await renderApp();
    await search('46.6012, 7.9034');
    await press(/^46.601200, 7.903400/);
    await restart();
    await navigate('/search');
    expect(screen.getByRole('button', { name: /^46.6012, 7.9034/ })).toBeOnTheScreen();
  });

  it('copies the coordinates of the pin', async () => {
    const { services } = await renderApp({ path: '/search' });
    await press('Copy coordinates');
    expect(services.handoff.copyText).toHaveBeenCalledWith('51.500000, -0.130000');
  });

  it('opens the pin in the maps app', async () => {
    const { services } = await renderApp({ path: '/search' });
    await press('Open in Maps');
    expect(services.handoff.openInMaps).toHaveBeenCalledWith({ lat: 51.5, lon: -0.13 }, 'London');
  });
});
