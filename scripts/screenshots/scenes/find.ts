import type { Page } from 'playwright-core';

import { pressButton, pressSwitch, pressTab, type Scene } from '../scene';

const ARCHES_PATH = '/plan?lat=38.74&lon=-109.5&time=2027-05-19T10:00:00Z';
const OFFLINE_ERRORS = /ERR_INTERNET_DISCONNECTED|Failed to fetch/;

const waitForPreview = async (page: Page): Promise<void> => {
  await page.getByTestId('shot-preview').last().waitFor();
  await page.getByRole('progressbar', { name: 'Searching' }).waitFor({ state: 'hidden' });
  await page
    .getByText(/Reading the terrain/)
    .last()
    .waitFor({ state: 'hidden' });
};

const openFirstAnswer = async (page: Page): Promise<void> => {
  await pressTab(page, 'Find');
  await page.getByText('Full moon on the east skyline').waitFor();
  await waitForPreview(page);
};

const editSearch = async (page: Page, values: Record<string, string>): Promise<void> => {
  await openFirstAnswer(page);
  await pressButton(page, /Edit$/);
  for (const [label, text] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).fill(text);
};

const runSearch = async (page: Page, values: Record<string, string>): Promise<void> => {
  await editSearch(page, values);
  await page.getByRole('dialog').getByRole('button', { name: 'Search', exact: true }).click();
};

const placeTower = async (page: Page): Promise<void> => {
  await pressSwitch(page, 'Line of sight');
  await pressButton(page, /^Subject height/);
  await page.getByRole('textbox', { name: 'Subject height' }).fill('200');
  await pressButton(page, 'Done');
};

const findAtTower = async (page: Page): Promise<void> => {
  await placeTower(page);
  await pressButton(page, 'Find sun or moon here');
  await waitForPreview(page);
};

const selectTrackPoint = async (page: Page): Promise<void> => {
  await findAtTower(page);
  await pressButton(page, 'Where to stand');
  await pressButton(page, 'Go to the nearest point');
};

const openMilkyWay = async (page: Page): Promise<void> => {
  await pressTab(page, 'Find');
  await pressTab(page, 'Milky Way nights');
  await page.getByText('Best nights').waitFor();
};

export const scenes: Scene[] = [
  { name: 'find-subject', prepare: findAtTower },
  {
    name: 'find-first-open',
    prepare: openFirstAnswer,
  },
  {
    name: 'find-behind-terrain',
    prepare: async (page) => {
      await runSearch(page, { 'Lowest altitude': '0', 'Highest altitude': '5' });
      await page.getByText(/^Terrain hides every match/).waitFor();
      await waitForPreview(page);
    },
  },
  {
    name: 'find-alignments',
    prepare: async (page) => {
      await runSearch(page, {
        Direction: '98.2',
        Tolerance: '1.5',
        'Lowest altitude': '12.9',
        'Highest altitude': '13.7',
        'Least lit': '80',
      });
      await page.getByRole('progressbar', { name: 'Searching' }).waitFor({ state: 'hidden' });
      await pressButton(page, /Change the order/);
      await waitForPreview(page);
    },
  },
  { name: 'find-form', prepare: (page) => editSearch(page, { 'Highest altitude': '-2' }) },
  {
    name: 'find-truncated',
    prepare: async (page) => {
      await runSearch(page, {
        Tolerance: '40',
        'Lowest altitude': '14',
        'Highest altitude': '20',
        'Least lit': '5',
      });
      await page.getByText(/^Stopped at 200/).waitFor();
      await waitForPreview(page);
    },
  },
  {
    name: 'find-empty',
    prepare: async (page) => {
      await runSearch(page, { Direction: '0' });
      await page.getByText('No matches').waitFor();
    },
  },
  {
    name: 'find-lens',
    prepare: async (page) => {
      await openFirstAnswer(page);
      await pressButton(page, /Change the lens/);
    },
  },
  {
    name: 'find-portrait',
    prepare: async (page) => {
      await findAtTower(page);
      await pressButton(page, /Change the lens/);
      await pressTab(page, 'Portrait');
      await pressButton(page, 'Done');
      await pressSwitch(page, 'Filter by light');
      await page.getByRole('checkbox', { name: 'Golden hour' }).click();
      await waitForPreview(page);
    },
  },
  {
    name: 'find-red',
    path: '/settings',
    prepare: async (page) => {
      await pressSwitch(page, 'Red screen');
      await pressButton(page, 'Back');
      await openFirstAnswer(page);
    },
  },
  { name: 'find-milky-way', path: ARCHES_PATH, prepare: openMilkyWay },
  {
    name: 'find-milky-way-empty',
    path: '/plan?lat=69.65&lon=18.96&name=Tromsø',
    prepare: async (page) => {
      await pressTab(page, 'Find');
      await pressTab(page, 'Milky Way nights');
      await page.getByText('No nights in the coming year').waitFor();
    },
  },
  {
    name: 'find-milky-way-form',
    path: ARCHES_PATH,
    prepare: async (page) => {
      await openMilkyWay(page);
      await pressButton(page, /Edit$/);
      await pressSwitch(page, 'Limit the direction');
    },
  },
  { name: 'find-where-to-stand', prepare: selectTrackPoint },
  {
    name: 'find-where-to-stand-offline',
    expectedErrors: OFFLINE_ERRORS,
    prepare: async (page) => {
      await page.context().setOffline(true);
      await placeTower(page);
      await pressButton(page, 'Where to stand');
      await page.getByRole('button', { name: 'Go to the nearest point' }).waitFor();
    },
  },
  {
    name: 'find-shot-preview',
    prepare: async (page) => {
      await selectTrackPoint(page);
      await pressButton(page, 'Shot preview');
      await waitForPreview(page);
    },
  },
];
