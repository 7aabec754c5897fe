import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

const zoomOut = async (page: Page, stepCount: number): Promise<void> => {
  await page.locator('canvas').first().focus();
  for (let step = 0; step < stepCount; step++) {
    await page.keyboard.press('-');
    await page.waitForTimeout(600);
  }
  await page.waitForTimeout(2000);
};

export const scenes: Scene[] = [
  { name: 'sample-map-san-francisco', path: '/plan?lat=37.7665&lon=-122.448' },
  { name: 'sample-map-langtang-edge', prepare: (page) => zoomOut(page, 2) },
  { name: 'sample-map-world', prepare: (page) => zoomOut(page, 9) },
];
