import type { Page } from 'playwright-core';

import { pressButton, type Scene } from '../scene';

const openMapTypes = (page: Page): Promise<void> => pressButton(page, 'Map type and overlays');

const chooseMapType = (name: string) => async (page: Page) => {
  await openMapTypes(page);
  await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Close');
  await page.waitForTimeout(2000);
};

export const scenes: Scene[] = [
  { name: 'map-types', prepare: openMapTypes },
  { name: 'map-types-far-north', path: '/plan?lat=65&lon=-18', prepare: openMapTypes },
  { name: 'map-type-cycling-topo', prepare: chooseMapType('Cycling topo') },
  { name: 'map-type-offline-empty', prepare: chooseMapType('Offline') },
  {
    name: 'map-outline',
    path: '/plan?lat=36.14&lon=-5.35',
    expectedErrors: /ERR_INTERNET_DISCONNECTED|Failed to fetch|Disconnected from Metro/,
    prepare: async (page) => {
      await page.context().setOffline(true);
      await chooseMapType('Satellite')(page);
      await page.mouse.move(page.viewportSize()!.width * 0.7, page.viewportSize()!.height * 0.4);
      for (let step = 0; step < 8; step++) {
        await page.mouse.wheel(0, 900);
        await page.waitForTimeout(300);
      }
    },
  },
  {
    name: 'map-my-location',
    prepare: async (page) => {
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude: 28.083, longitude: 85.412, accuracy: 300 });
      await pressButton(page, 'Move the pin to my location');
      await pressButton(page, 'Turn the map with the compass');
      await page.waitForTimeout(2000);
    },
  },
  {
    name: 'map-location-denied',
    prepare: async (page) => {
      await page.context().grantPermissions([]);
      await pressButton(page, 'Move the pin to my location');
    },
  },
];
