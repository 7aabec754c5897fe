import type { Page } from 'playwright-core';

import { enableRedScreen, LONG_NAME, pressButton, pressTab, type Scene } from '../scene';

type SamplePoint = [name: string, lat: number, lon: number, notes?: string];

const SAMPLE_POINTS: SamplePoint[] = [
  ['Gosaikunda shore', 28.0837, 85.3925, 'Still water until 07:00. Tripod on the flat rock by the shrine.'],
  ['Cholang Pati', 28.1032, 85.3712],
  ['Prayer flags', 28.0842, 85.3701],
  ['Prayer flags, upper', 28.0849, 85.3708],
  ['Stone hut', 28.0836, 85.3712],
  ['Große Föhre am Grat', 47.4456, 11.0123],
  ['Adventdalen', 78.2, 15.83],
  [`${LONG_NAME} and a few more words`, 46.905, 12.505, 'Park at the hut and follow the fence. '.repeat(20)],
];

const createKml = (points: SamplePoint[]): string =>
  `<kml><Document><Placemark><name>Track</name></Placemark>${points
    .map(
      ([name, lat, lon, notes = '']) =>
        `<Placemark><name>${name}</name><description>${notes}</description><Point><coordinates>${lon},${lat}</coordinates></Point></Placemark>`,
    )
    .join('')}</Document></kml>`;

const createManyPoints = (count: number): SamplePoint[] =>
  Array.from({ length: count }, (_, index) => [
    `Spot ${index + 1}`,
    28.0925 + Math.sqrt(index) * 0.002 * Math.sin(index * 2.4),
    85.3799 + Math.sqrt(index) * 0.002 * Math.cos(index * 2.4),
  ]);

const pickFile = async (page: Page, content: string): Promise<void> => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import a KML file');
  await (
    await fileChooser
  ).setFiles({ name: 'spots.kml', mimeType: 'text/xml', buffer: Buffer.from(content) });
};

const importPoints = async (page: Page, points = SAMPLE_POINTS): Promise<void> => {
  await pickFile(page, createKml(points));
  await page.getByText(/locations added/).waitFor({ timeout: 90_000 });
  await pressButton(page, 'Dismiss');
};

const openEditor = async (page: Page): Promise<void> => {
  await pressButton(page, 'More for Cholang Pati');
  await pressButton(page, /Edit$/);
};

const fillField = (page: Page, label: string, text: string): Promise<void> =>
  page.getByLabel(label, { exact: true }).last().fill(text);

const typeQuery = (page: Page, text: string): Promise<void> =>
  fillField(page, 'Place, coordinates or map link', text);

/** A scene that starts on the Locations tab with the sample points saved. */
const createListScene = (name: string, prepare?: Scene['prepare']): Scene => ({
  name,
  path: '/locations',
  prepare: async (page: Page): Promise<void> => {
    await importPoints(page);
    await prepare?.(page);
  },
});

const createMapScene = (name: string, points: SamplePoint[]): Scene => ({
  name,
  prepare: async (page) => {
    await pressTab(page, 'Locations');
    await importPoints(page, points);
    await pressTab(page, 'Map');
  },
});

export const scenes: Scene[] = [
  { name: 'locations-empty', path: '/locations' },
  createListScene('locations-list', (page) => pressTab(page, 'Distance')),
  createListScene('locations-no-match', (page) => fillField(page, 'Search locations', 'lighthouse')),
  createListScene('locations-menu', async (page) => {
    await pressTab(page, 'Distance');
    await pressButton(page, 'More for Gosaikunda shore');
  }),
  createListScene('locations-menu-long', (page) => pressButton(page, `More for ${LONG_NAME}`)),
  createListScene('locations-deleted', async (page) => {
    await pressButton(page, `More for ${LONG_NAME}`);
    await pressButton(page, /Delete$/);
  }),
  createListScene('red-locations', async (page) => {
    await enableRedScreen(page);
    await pressTab(page, 'Locations');
  }),
  createMapScene('locations-markers', SAMPLE_POINTS),
  createMapScene('locations-markers-dense', createManyPoints(10_000)),
  {
    name: 'locations-import-result',
    path: '/locations',
    prepare: (page) => pickFile(page, createKml([...SAMPLE_POINTS, ...SAMPLE_POINTS.slice(0, 2)])),
  },
  {
    name: 'locations-import-progress',
    path: '/locations',
    prepare: async (page) => {
      // The stalled read keeps the import running.
      await page.evaluate(() => (Blob.prototype.arrayBuffer = () => new Promise(() => undefined)));
      await pickFile(page, createKml(SAMPLE_POINTS));
    },
  },
  { name: 'locations-import-unsupported', path: '/locations', prepare: (page) => pickFile(page, '<gpx/>') },
  { name: 'locations-pin-saved', prepare: (page) => pressButton(page, 'Save this spot') },
  createListScene('location-editor', openEditor),
  {
    name: 'location-editor-errors',
    path: '/location/new',
    prepare: async (page: Page): Promise<void> => {
      await fillField(page, 'Name', '');
      await fillField(page, 'Coordinates', '151.2, -33.8');
      await pressButton(page, /^Save$/);
    },
  },
  createListScene('location-editor-discard', async (page) => {
    await openEditor(page);
    await fillField(page, 'Notes', 'Tea house opens at five.');
    await pressButton(page, 'Back');
  }),
  { name: 'location-editor-missing', path: '/location/unknown' },
  {
    name: 'search-start',
    prepare: async (page: Page): Promise<void> => {
      await pressButton(page, /^Search$/);
      await typeQuery(page, '28.0837, 85.3925');
      await page.keyboard.press('Enter');
      await pressButton(page, /^Search$/);
    },
  },
  {
    name: 'search-coordinates',
    path: '/search',
    prepare: (page) => typeQuery(page, "N 46° 36.072' E 007° 54.204'"),
  },
  createListScene('search-saved', async (page) => {
    await pressTab(page, 'Map');
    await pressButton(page, /^Search$/);
    await typeQuery(page, 'er');
  }),
  {
    name: 'search-short-link',
    path: '/search',
    prepare: (page) => typeQuery(page, 'https://maps.app.goo.gl/Example'),
  },
];
