import { existsSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from '../scripts/browser/chromium';
import { startMailInbox } from '../scripts/server/mail-inbox';
import { startServerProcess } from '../scripts/server/server-process';
import { createTemporaryDatabase } from '../scripts/server/temporary-database';
import { buildKml, buildPlacemark } from '../test/builders/kml';

const EMAIL = 'photographer@example.com';
const PLAN_PATH = '/plan?lat=46.601200&lon=7.903400&time=2027-08-02T18:30:00.000Z&name=Ridge';

let database, inbox, server, browser, pageErrors;

/** Opens a new browser profile. Requests to any other host are aborted. */
const openProfile = async (route) => {
  const context = await browser.newContext({
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(60_000);
  await context.route(
    ({ protocol, origin }) => protocol.startsWith('http') && origin !== server.url,
    (request) => request.abort(),
  );
  const page = await context.newPage();
  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.on(
    'console',
    (message) => /Content.Security.Policy/.test(message.text()) && pageErrors.push(message.text()),
  );
  await page.goto(`${server.url}${route}`);
  return page;
};

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const waitForText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

const signIn = async (page) => {
  await press(page, 'Sync: On this device only');
  await page.getByLabel('Email address').fill(EMAIL);
  await press(page, 'Email me a code');
  await waitForText(page, 'Check your email');
  await page.getByLabel('Six-digit code').fill(inbox.readCode(EMAIL));
  await waitForText(page, 'Just now');
  await press(page, 'Back');
};

const saveName = async (page, name) => {
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await press(page, 'Save');
  await page.getByRole('button', { name: `More for ${name}` }).waitFor();
};

const copyPlanLink = async (page) => {
  await press(page, 'Map type and overlays');
  await page.getByRole('button', { name: /Share this plan/ }).click();
  await press(page, 'Copy link');
  await waitForText(page, 'Link copied');
  return page.evaluate(() => navigator.clipboard.readText());
};

beforeAll(async () => {
  if (!existsSync(path.join(__dirname, '../dist/index.html'))) {
    throw new Error('dist/index.html is missing. Run "npx expo export --platform web" first.');
  }
  [database, inbox, browser] = [
    await createTemporaryDatabase(),
    await startMailInbox(),
    await launchChromium(),
  ];
  server = await startServerProcess({ DATABASE_URL: database.url, SMTP_URL: inbox.url });
});

beforeEach(() => (pageErrors = []));

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect(pageErrors).toEqual([]);
});

afterAll(async () => {
  await browser?.close();
  await server?.stop();
  await Promise.all([inbox?.close(), database?.drop()]);
});

it('syncs a location in both directions between two browser profiles', async () => {
  const first = await openProfile('/locations');
  await press(first, 'Save the current pin');
  await saveName(first, 'Ridge');
  await signIn(first);

  const second = await openProfile('/locations');
  await signIn(second);
  await press(second, 'More for Ridge');
  await press(second, 'Edit');
  const upload = second.waitForResponse((response) => response.request().method() === 'PUT');
  await saveName(second, 'East ridge');
  await upload;

  await first.reload();
  await waitForText(first, 'East ridge');
  expect(await first.getByRole('button', { name: /^More for / }).count()).toBe(1);
});

it('opens a plan link and steps its date and time with the keyboard', async () => {
  const page = await openProfile(PLAN_PATH);
  await waitForText(page, 'Ridge');
  for (const key of ['ArrowDown', 'Shift+ArrowLeft', 'ArrowRight']) await page.keyboard.press(key);
  expect(await copyPlanLink(page)).toBe(`${server.url}${PLAN_PATH.replace('02T18:30', '03T17:31')}`);
});

it('moves the pin to a searched place while signed out', async () => {
  const page = await openProfile('/search');
  await page.getByRole('searchbox').fill('Paris, Texas');
  await page.getByRole('button', { name: /Texas, United States/ }).click();
  expect(await copyPlanLink(page)).toContain('lat=33.661000&lon=-95.556000');
});

it('loads CanvasKit only when night mode draws the sky', async () => {
  const page = await openProfile(PLAN_PATH);
  const listWasmUrls = async () =>
    (await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name))).filter(
      (url) => /canvaskit.*wasm/.test(url),
    );
  await page.getByRole('img', { name: /^Pin/ }).waitFor();
  expect(await listWasmUrls()).toEqual([]);

  await page.getByRole('switch', { name: 'Night mode' }).click();
  await page.locator('.web-map canvas').nth(1).waitFor();

  expect(await listWasmUrls()).toHaveLength(1);
});

it('opens the map at a match of the visual search', async () => {
  const page = await openProfile('/plan?lat=51.5&lon=-0.13');
  await page.getByRole('tab', { name: 'Find' }).click();

  await page
    .getByRole('button', { name: /% lit$/ })
    .filter({ hasText: /\d\d:\d\d/ })
    .first()
    .click();

  expect(await page.getByRole('switch', { name: 'Follow the current time' }).isChecked()).toBe(false);
});

it('starts in a second tab on retry, once the first tab is closed', async () => {
  const firstTab = await openProfile('/settings');
  await waitForText(firstTab, 'Units');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await waitForText(secondTab, 'Ridgelight is open in another tab');
  await firstTab.close();

  await press(secondTab, 'Try again');

  await waitForText(secondTab, 'Units');
  expect(await secondTab.getByRole('button', { name: 'Try again' }).count()).toBe(0);
});

it('offers no purchase on the paywall', async () => {
  const page = await openProfile('/forecast');
  await waitForText(page, 'Purchasing is not available in this build.');

  expect(await page.getByRole('button', { name: /^Subscribe/ }).count()).toBe(0);
});

it('permits the WebAssembly, blob workers and inline images that the map and the sky need', async () => {
  const page = await openProfile('/settings');
  const results = await page.evaluate(`Promise.all([
    WebAssembly.compile(new Uint8Array([0, 97, 115, 109, 1, 0, 0, 0])).then(() => 'wasm'),
    new Promise((resolve) => {
      new Worker(URL.createObjectURL(new Blob(['postMessage("worker")']))).onmessage = ({ data }) => resolve(data);
    }),
    (async () => {
      const dataUrl = document.createElement('canvas').toDataURL();
      const blobUrl = URL.createObjectURL(await (await fetch(dataUrl)).blob());
      for (const src of [dataUrl, blobUrl]) await Object.assign(new Image(), { src }).decode();
      return 'images';
    })(),
  ])`);
  expect(results).toEqual(['wasm', 'worker', 'images']);
});

it('keeps a long list virtualized while another screen covers it', async () => {
  const placemarks = Array.from({ length: 500 }, (_, index) => buildPlacemark(`Viewpoint ${index}`));
  const page = await openProfile('/locations');
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Import a KML file');
  await (
    await fileChooser
  ).setFiles({
    name: 'locations.kml',
    mimeType: 'text/xml',
    buffer: Buffer.from(buildKml(...placemarks)),
  });
  await waitForText(page, '500 locations added');

  await press(page, 'Sync: On this device only');
  await page.getByLabel('Email address').fill(EMAIL);
  await page.waitForTimeout(1000);

  expect(await page.getByText(/^Viewpoint \d+$/).count()).toBeLessThan(100);
});
