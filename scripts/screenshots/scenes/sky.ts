import type { Page } from 'playwright-core';

import { openDetails, pressButton, pressSwitch, pressTab, type Scene } from '../scene';

const LAUREBINA = { latitude: 28.0925, longitude: 85.3799 };
const NIGHT_PATH = '/plan?lat=28.0925&lon=85.3799&time=2027-06-04T16:55:00Z&name=Laurebina';
const EVENING = '2027-05-19T11:40:00Z';

const waitForSky = async (page: Page): Promise<void> => {
  await page.waitForTimeout(500);
  await page.getByLabel('Loading the sky').last().waitFor({ state: 'hidden', timeout: 120_000 });
  await page.waitForTimeout(1500);
};

const openNightMode = async (page: Page): Promise<void> => {
  await pressSwitch(page, 'Night mode');
  await waitForSky(page);
};

const showLightPollution = async (page: Page): Promise<void> => {
  await openNightMode(page);
  await page.getByLabel('Light pollution', { exact: true }).click();
  await page.waitForTimeout(3000);
};

const turnScreenRed = async (page: Page): Promise<void> => {
  await openNightMode(page);
  await pressSwitch(page, 'Red screen');
};

const openAr = async (page: Page, position = LAUREBINA): Promise<void> => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(position);
  await pressButton(page, 'Open the AR view');
  await page.getByRole('switch', { name: 'Align the overlay' }).waitFor();
  await waitForSky(page);
};

const dragFromCenter = async (page: Page, x: number, y: number, button: 'left' | 'right'): Promise<void> => {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width * 0.68, height * 0.42);
  await page.mouse.down({ button });
  await page.mouse.move(width * 0.68 + x, height * 0.42 + y, { steps: 4 });
  await page.mouse.up({ button });
};

const openArAtNight = async (page: Page): Promise<void> => {
  await openNightMode(page);
  await openAr(page);
  await pressButton(page, 'Dismiss');
  for (let dragCount = 0; dragCount < 6; dragCount++) await dragFromCenter(page, 150, 6, 'left');
};

export const scenes: Scene[] = [
  { name: 'night-mode', path: NIGHT_PATH, prepare: openNightMode },
  {
    name: 'night-tilted',
    path: '/plan?lat=-33.87&lon=151.21&time=2027-06-12T10:30:00Z',
    prepare: async (page) => {
      await openNightMode(page);
      await dragFromCenter(page, 60, -100, 'right');
    },
  },
  {
    name: 'light-pollution',
    path: '/plan?lat=51.1789&lon=-1.8262&time=2027-08-02T22:40:00Z&name=Stonehenge',
    prepare: showLightPollution,
  },
  {
    name: 'light-pollution-bands',
    prepare: async (page) => {
      await showLightPollution(page);
      await pressButton(page, /Estimate$/);
    },
  },
  { name: 'red-night-mode', path: NIGHT_PATH, prepare: turnScreenRed },
  {
    name: 'red-moon-details',
    prepare: async (page) => {
      await turnScreenRed(page);
      await openDetails(page);
      await pressTab(page, 'Moon');
    },
  },
  {
    name: 'red-settings',
    path: '/settings',
    prepare: (page) => pressSwitch(page, 'Red screen'),
  },
  {
    name: 'red-map-types',
    prepare: async (page) => {
      await turnScreenRed(page);
      await pressSwitch(page, 'Night mode');
      await pressButton(page, /^Map type/);
    },
  },
  {
    name: 'red-ar-view',
    now: EVENING,
    prepare: async (page) => {
      await openAr(page);
      await pressSwitch(page, 'Red screen');
    },
  },
  {
    name: 'ar-view',
    now: EVENING,
    prepare: async (page) => {
      await openAr(page);
      await pressButton(page, 'Dismiss');
    },
  },
  { name: 'ar-milky-way', path: NIGHT_PATH, prepare: openArAtNight },
  {
    name: 'ar-align',
    prepare: async (page) => {
      await openAr(page, { latitude: 28.11, longitude: 85.3 });
      await page.getByRole('checkbox', { name: 'Point me to: Moon' }).click();
      await pressSwitch(page, 'Align the overlay');
      await dragFromCenter(page, 60, 10, 'left');
    },
  },
  { name: 'ar-camera-denied', path: '/ar?camera=denied' },
];
