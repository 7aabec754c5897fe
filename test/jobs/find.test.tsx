import { screen, within } from '@testing-library/react-native';

import { computeLightCondition } from '@/domain/astronomy/light';
import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import { computePosition } from '@/domain/astronomy/position';
import { measureGeodesic } from '@/domain/geodesy/geodesic';
import { computeSubjectTopPosition } from '@/domain/terrain/line-of-sight';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useTimeStore } from '@/stores/time.store';

import { computeSeparationArcsec, createObserver } from '../support/astronomy';
import { openFind, placeTower, pressRow, TOWER, waitForResults } from '../support/find-screen';
import { press, renderApp } from '../support/render-app';

const NOW = '2027-01-10T12:00:00Z';

const getPlan = () => {
  const { lat, lon } = usePinStore.getState().primary;
  return { observer: createObserver(lat, lon), timeMs: useTimeStore.getState().selectedTimeMs };
};

it('finds where to stand for the full moon behind a 150 m tower from 3 km', async () => {
  await renderApp({ now: NOW });
  await placeTower();

  for (const label of ['Find sun or moon here', 'Where to stand', 'Go to the nearest point']) {
    await press(label);
    await waitForResults();
  }

  const { observer, timeMs } = getPlan();
  const top = computeSubjectTopPosition(observer, { ...TOWER, heightAboveGroundM: 150 }, 0, 0);
  expect(computeSeparationArcsec(computePosition('moon', observer, timeMs), top)).toBeLessThan(0.02 * 3600);
  expect(computeMoonPhase(timeMs).illuminationFraction).toBeGreaterThan(0.98);
  expect(Math.abs(measureGeodesic(observer, TOWER).distanceM - 3000)).toBeLessThan(300);
  expect(within(screen.getByTestId('where-to-stand')).getByText('Moon’s size')).toBeOnTheScreen();
});

it('finds the best Milky Way night next summer', async () => {
  await renderApp({
    now: NOW,
    services: { getInitialPlace: () => ({ name: 'Arches', lat: 38.74, lon: -109.5 }) },
  });

  await openFind();
  await press('Milky Way nights', 'tab');
  await waitForResults();
  await pressRow(screen.getAllByText(/^Night of /)[0]);

  const { observer, timeMs } = getPlan();
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  expect(useSettingsStore.getState().isNightMode).toBe(true);
  expect(new Date(timeMs).toISOString()).toMatch(/^2027-0[67]/);
  expect(computeLightCondition(observer, timeMs)).toBe('night');
  expect(computePosition('galacticCenter', observer, timeMs).altitudeDeg).toBeGreaterThan(10);
  expect(computePosition('moon', observer, timeMs).altitudeDeg).toBeLessThan(0);
});
