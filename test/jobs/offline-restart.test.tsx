import { act, screen } from '@testing-library/react-native';

import { getMarkerPositions, seedLocations } from '../support/locations';
import { getMapView, getOverlayFeatures } from '../support/map-screen';
import { advanceTime, renderApp } from '../support/render-app';

it('shows the same plan, its lines and the saved location after a restart with no network', async () => {
  const { services, restart } = await renderApp({
    path: '/plan?lat=51.5&lon=-0.13&time=2027-06-21T03:30:00Z',
  });
  await seedLocations(services, { name: 'Ridge', lat: 51.5, lon: -0.13 });
  act(() => services.connectivity.setOnline(false));

  await restart({ loadsStyle: false });
  act(() => getMapView().props.onMapLoadingError());
  await advanceTime(1000);

  expect(screen.getByText('Offline · outline map')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Time, 04:30' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sunrise at 04:43' })).toBeOnTheScreen();
  expect(getOverlayFeatures('event-lines')).toHaveLength(4);
  expect(getMarkerPositions()).toEqual([[-0.13, 51.5]]);
});
