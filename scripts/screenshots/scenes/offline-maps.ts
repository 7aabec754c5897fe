import type { Page } from 'playwright-core';

import { LONG_NAME, pressButton, pressTab, type Scene } from '../scene';

const downloadRegion = async (page: Page, name: string): Promise<void> => {
  await pressButton(page, 'Download a region');
  await page.getByLabel('Name').fill(name);
  await pressButton(page, /^Download · /);
};

export const scenes: Scene[] = [
  { name: 'offline-maps-empty', path: '/offline-maps' },
  {
    name: 'offline-maps-editor',
    path: '/offline-maps/new',
    prepare: (page) => pressTab(page, 'Cycling topo'),
  },
  {
    name: 'offline-maps-list',
    path: '/offline-maps',
    expectedErrors: /ERR_INTERNET_DISCONNECTED|Failed to fetch|Disconnected from Metro/,
    prepare: async (page) => {
      await downloadRegion(page, 'Gosaikunda lakes');
      await page.getByText('Complete').waitFor();
      await downloadRegion(page, LONG_NAME);
      await page.getByRole('progressbar', { name: /^Download of/ }).waitFor();
      await page.context().setOffline(true);
      await page.getByText('Failed', { exact: true }).waitFor();
      await downloadRegion(page, 'Kyanjin Ri');
      await downloadRegion(page, 'Tserko Ri');
      await page.context().setOffline(false);
    },
  },
  {
    name: 'offline-maps-editor-refused',
    path: '/plan?lat=65&lon=-18',
    prepare: async (page) => {
      await pressButton(page, 'Settings');
      await pressButton(page, 'Offline maps');
      await pressButton(page, 'Download a region');
      await page.getByLabel('Name').fill('');
      await pressTab(page, 'Cycling topo');
    },
  },
  {
    name: 'offline-maps-delete',
    path: '/offline-maps',
    prepare: async (page) => {
      await downloadRegion(page, LONG_NAME);
      await pressButton(page, /^Delete /);
    },
  },
];
