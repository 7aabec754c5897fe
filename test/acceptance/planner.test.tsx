import { screen, within } from '@testing-library/react-native';

import { createFakeConnectivity } from '../fakes/fake-connectivity';
import { longPressMap, openDetails } from '../support/map-screen';
import { press, renderApp, toggleSwitch } from '../support/render-app';

it('acceptance 1: a fresh install with no network shows sunrise at 04:43 and 49° in London on 21 June', async () => {
  await renderApp({
    now: '2027-06-21T09:00Z',
    settings: {},
    services: { connectivity: createFakeConnectivity(false) },
  });
  await longPressMap(51.5, -0.13);

  const details = await openDetails();

  expect(details.getByRole('button', { name: /^Sunrise/ })).toHaveTextContent('Sunrise04:4348.8° NE');
});

it('acceptance 6: the sun tab shows "always down" at 78°N on 21 December', async () => {
  await renderApp({ now: '2027-12-21T12:00Z' });
  await longPressMap(78, 15.6);

  const details = await openDetails();

  expect(details.getByText(/always down/)).toBeOnTheScreen();
});

it('acceptance 7: line of sight in airplane mode says "Needs a connection"', async () => {
  await renderApp({ services: { connectivity: createFakeConnectivity(false) } });
  await press('Line of sight', 'switch');
  expect(within(screen.getByTestId('line-of-sight')).getByText('Needs a connection')).toBeOnTheScreen();
});

it('acceptance 8: magnetic north changes the bearings by the local declination', async () => {
  // NOAA's WMM2025 test value at 80°S, 120°W on 2025-01-01 is 68.78° east.
  await renderApp({ now: '2025-01-01T00:00Z' });
  await longPressMap(-80, -120);
  const readSunAzimuthDeg = () =>
    Number(/[\d.]+/.exec(screen.getByLabelText(/^Sun \d/).props['aria-label'])[0]);
  const trueAzimuthDeg = readSunAzimuthDeg();

  await press('Settings');
  await toggleSwitch('Magnetic north');
  await press('Back');

  expect(Math.abs(trueAzimuthDeg - readSunAzimuthDeg() - 68.78)).toBeLessThan(0.11);
});

it('acceptance 11: the topographic types are disabled with the latitude note at 65°N', async () => {
  await renderApp();
  await longPressMap(65, -18);

  await press('Map type and overlays');

  expect(screen.getByRole('radio', { name: 'Terrain' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Cycling topo' })).toBeDisabled();
  expect(screen.getByText('Topographic maps cover only 60°N to 47°S.')).toBeOnTheScreen();
});
