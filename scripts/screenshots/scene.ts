import type { Page } from 'playwright-core';

/** One state of one screen. Each file in scenes/ exports a `scenes` list, and each scene gets a new profile. */
export interface Scene {
  name: string;
  /** The route to open. The default is the map at Laurebina. */
  path?: string;
  /** The current time. The default is 2027-05-19 16:05 in Nepal. */
  now?: string;
  /** Whether first-launch hints stay on screen. */
  keepsHints?: boolean;
  /** Matches the console errors that the scene provokes on purpose, such as a refused request. */
  expectedErrors?: RegExp;
  prepare?: (page: Page) => Promise<unknown>;
}

export const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name }).first().click();

export const pressTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name, exact: true }).click();

export const pressSwitch = (page: Page, name: string): Promise<void> =>
  page.getByRole('switch', { name }).click();

/** Pulls the timeline up. The wide layout always shows Details. */
export const openDetails = async (page: Page): Promise<void> => {
  if (await page.getByTestId('details').isVisible()) return;
  await pressButton(page, 'Show details');
  await page.waitForTimeout(700);
};

/** Turns the red screen on in Settings, and returns to the map. */
export const enableRedScreen = async (page: Page): Promise<void> => {
  await pressTab(page, 'Map');
  await pressButton(page, 'Settings');
  await pressSwitch(page, 'Red screen');
  await pressButton(page, 'Back');
};

/** A name of the maximum length, 80 characters. */
export const LONG_NAME = 'Second hairpin above the hut, park on the left and follow the fence to the tower';
