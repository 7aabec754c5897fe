import { screen } from '@testing-library/react-native';

import { longPressMap } from '../support/map-screen';
import { press, renderApp } from '../support/render-app';

it('acceptance 11: the topographic types are disabled with the latitude note at 65°N', async () => {
  await renderApp();
  await longPressMap(65, -18);

  await press('Map type and overlays');

  expect(screen.getByRole('radio', { name: 'Terrain' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Cycling topo' })).toBeDisabled();
  expect(screen.getByText('Topographic maps cover only 60°N to 47°S.')).toBeOnTheScreen();
});
