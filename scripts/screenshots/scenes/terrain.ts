import type { Page } from 'playwright-core';

import { openDetails, pressButton, pressSwitch, pressTab, type Scene } from '../scene';

const DAWN_PATH = '/plan?lat=28.0925&lon=85.3799&time=2027-05-19T00:18:00Z&name=Laurebina';

const openLineOfSight = async (page: Page): Promise<void> => {
  await pressSwitch(page, 'Line of sight');
  await page.getByText(/^(Blocked at|Clear view|Needs a connection)/).waitFor();
};

const openSkyline = async (page: Page, tabName: string): Promise<void> => {
  await openDetails(page);
  await pressTab(page, tabName);
  await pressButton(page, /^Clears the ridge/);
};

export const scenes: Scene[] = [
  { name: 'terrain-line-of-sight', prepare: openLineOfSight },
  {
    name: 'terrain-heights',
    prepare: async (page) => {
      await openLineOfSight(page);
      await pressButton(page, /^Subject height/);
    },
  },
  {
    name: 'terrain-offline',
    expectedErrors: /ERR_INTERNET_DISCONNECTED|Failed to fetch/,
    prepare: async (page) => {
      await page.context().setOffline(true);
      await openLineOfSight(page);
    },
  },
  {
    name: 'terrain-details',
    prepare: async (page) => {
      await openDetails(page);
      await page.getByText(/^Clears the ridge/).waitFor();
    },
  },
  { name: 'terrain-sun-skyline', prepare: (page) => openSkyline(page, 'Sun') },
  { name: 'terrain-moon-skyline', prepare: (page) => openSkyline(page, 'Moon') },
  {
    name: 'terrain-sunlight',
    path: DAWN_PATH,
    prepare: async (page) => {
      await pressButton(page, /^Map type/);
      await pressSwitch(page, 'Sunlight');
      await pressButton(page, 'Close');
      await page.getByText('In sunlight', { exact: true }).last().waitFor();
      await page
        .getByText(/^Pin in/)
        .last()
        .waitFor();
    },
  },
];
