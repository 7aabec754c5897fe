import type { Page } from 'playwright-core';

import { openDetails, pressButton, pressSwitch, pressTab, type Scene } from '../scene';

const NOW = '2027-07-12T09:00:00Z';
const LUXOR_PATH = '/plan?lat=25.69&lon=32.64&name=Luxor';
const SYDNEY_PATH = '/plan?lat=-33.87&lon=151.21&name=Sydney';

const openEvents = (page: Page): Promise<void> => pressTab(page, 'Events');

const setReminder = async (page: Page, eventName: string, leadLabel: string): Promise<void> => {
  await pressButton(page, new RegExp(`^Remind me: ${eventName}`));
  await page.getByRole('checkbox', { name: leadLabel }).click();
};

const openNextEclipse = async (page: Page): Promise<void> => {
  await openEvents(page);
  await pressButton(page, /^In \d+ days/);
};

const openSimulator = async (page: Page): Promise<void> => {
  await openNextEclipse(page);
  await pressTab(page, 'Simulator');
};

const turnScreenRed = async (page: Page): Promise<void> => {
  await pressButton(page, 'Settings');
  await pressSwitch(page, 'Red screen');
  await pressButton(page, 'Back');
};

const createScene = (name: string, prepare: Scene['prepare'], overrides: Partial<Scene> = {}): Scene => ({
  name,
  now: NOW,
  path: LUXOR_PATH,
  prepare,
  ...overrides,
});

export const scenes: Scene[] = [
  createScene('events-calendar', openEvents),
  createScene('events-eclipses', async (page) => {
    await openEvents(page);
    await pressTab(page, 'Eclipses');
  }),
  createScene('events-lead-time-passed', async (page) => {
    await openEvents(page);
    await setReminder(page, 'Full moon', '7 days before');
  }),
  createScene('events-permission-denied', async (page) => {
    await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
    await openEvents(page);
    await setReminder(page, 'Full moon', '30 min before');
  }),
  createScene('events-reminders-empty', async (page) => {
    await openEvents(page);
    await pressTab(page, 'Reminders');
  }),
  createScene('events-reminders', async (page) => {
    await openEvents(page);
    await setReminder(page, 'Full moon', '30 min before');
    await setReminder(page, 'Apogee', '1 day before');
    await pressTab(page, 'Reminders');
  }),
  createScene(
    'events-details-bells',
    async (page) => {
      await openDetails(page);
      await page.getByRole('button', { name: /^Remind me: Sunrise/ }).waitFor();
    },
    { now: '2027-08-02T01:00:00Z' },
  ),
  createScene('eclipse-path', openNextEclipse),
  createScene('eclipse-not-visible', openNextEclipse, { path: SYDNEY_PATH }),
  createScene('eclipse-polar-path', undefined, { path: '/eclipse/2026-08-12' }),
  createScene('eclipse-antimeridian-path', undefined, { path: '/eclipse/2035-09-02' }),
  createScene('eclipse-totality', openSimulator),
  createScene('eclipse-partial-phase', async (page) => {
    await openSimulator(page);
    const slider = page.getByRole('slider', { name: 'Eclipse time' });
    await slider.click({ position: { x: 45, y: 24 } });
  }),
  createScene('eclipse-simulator-not-visible', openSimulator, { path: SYDNEY_PATH }),
  createScene('eclipse-reminder', async (page) => {
    await openNextEclipse(page);
    await page
      .getByRole('button', { name: /^Remind me: Total solar eclipse/ })
      .last()
      .click();
  }),
  createScene('eclipse-missing', undefined, { path: '/eclipse/2027-01-01' }),
  createScene('events-red', async (page) => {
    await turnScreenRed(page);
    await openEvents(page);
  }),
  createScene('eclipse-red', async (page) => {
    await turnScreenRed(page);
    await openNextEclipse(page);
  }),
  createScene('eclipse-low-sun', openSimulator, {
    now: '2026-08-01T09:00:00Z',
    path: '/plan?lat=41.9&lon=12.5&name=Rome',
  }),
];
