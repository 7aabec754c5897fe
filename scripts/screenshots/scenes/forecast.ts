import type { Page } from 'playwright-core';

import { enableRedScreen, LONG_NAME, pressButton, pressTab, type Scene } from '../scene';

// The stand-in server generates its clouds for the real current days.
const IN_ALPS = { path: '/plan?lat=46.02&lon=7.75', now: new Date().toISOString() };

const openForecast = (page: Page): Promise<void> => pressTab(page, 'Forecast');

const createPurchaseStep = (outcomeLabel: string) => async (page: Page) => {
  await openForecast(page);
  await pressButton(page, /^Subscribe/);
  await pressButton(page, outcomeLabel);
};

export const scenes: Scene[] = [
  { name: 'forecast-paywall', ...IN_ALPS, prepare: openForecast },
  { name: 'forecast-paywall-failed-not-covered', prepare: createPurchaseStep('Fail the payment') },
  {
    name: 'forecast',
    ...IN_ALPS,
    prepare: async (page) => {
      await createPurchaseStep('Buy for 30 days')(page);
      await page.getByLabel(/^Score from 0/).waitFor({ timeout: 60_000 });
    },
  },
  {
    name: 'red-forecast',
    ...IN_ALPS,
    prepare: async (page) => {
      await enableRedScreen(page);
      await createPurchaseStep('Buy for 30 days')(page);
      await page.getByLabel(/^Score from 0/).waitFor({ timeout: 60_000 });
    },
  },
  {
    name: 'forecast-failed',
    ...IN_ALPS,
    path: `${IN_ALPS.path}&name=${encodeURIComponent(LONG_NAME)}`,
    expectedErrors: /Failed to load resource/,
    prepare: async (page) => {
      await page.route('**/forecast/scores*', (route) => route.abort());
      await createPurchaseStep('Buy for 30 days')(page);
    },
  },
  { name: 'forecast-not-covered', prepare: createPurchaseStep('Buy for 30 days') },
  {
    name: 'forecast-no-run',
    ...IN_ALPS,
    prepare: async (page) => {
      await page.route('**/forecast/scores*', (route) => route.fulfill({ json: { status: 'noForecast' } }));
      await createPurchaseStep('Buy for 30 days')(page);
    },
  },
];
