import { screen } from '@testing-library/react-native';

import { useTimeStore } from '@/stores/time.store';

import { getMatchRows, openFind, pressRow, runSearch } from '../support/find-screen';
import { press, renderApp } from '../support/render-app';

it('acceptance 12: a full moon at 0–5° and 90 ± 3° is found, and tapping it sets the map time', async () => {
  await renderApp({ now: '2027-01-01T12:00:00Z' });
  await openFind();
  await press('Edit');
  await press('Moon', 'tab');
  await press('Full', 'checkbox');
  await press('2 years', 'checkbox');
  await runSearch({ Direction: '90', Tolerance: '3', 'Lowest altitude': '0', 'Highest altitude': '5' });
  await pressRow(getMatchRows()[0]);

  // The first reference window lasts from 18:50:52 to 19:09:50 without refraction, which starts it earlier.
  const { selectedTimeMs } = useTimeStore.getState();
  expect(selectedTimeMs).toBeGreaterThan(Date.parse('2027-02-21T18:45:00Z'));
  expect(selectedTimeMs).toBeLessThan(Date.parse('2027-02-21T19:10:00Z'));
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
