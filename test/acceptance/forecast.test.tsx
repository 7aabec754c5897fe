import { ImageSource } from '@rnmapbox/maps';
import { screen } from '@testing-library/react-native';

import { openForecast, waitForForecast } from '../support/forecast-screen';
import { press } from '../support/render-app';

it('acceptance 10: the paywall shows, and the layer loads after a sandbox purchase', async () => {
  const { services } = await openForecast();
  expect(screen.getByText('Will the sky light up?')).toBeOnTheScreen();

  await press(/^Subscribe/);
  await waitForForecast();

  const { pixels } = services.overlayImages.imagesByUri.get(screen.UNSAFE_getByType(ImageSource).props.url);
  expect([pixels[3], pixels[7]]).toEqual([255, 0]);
});
