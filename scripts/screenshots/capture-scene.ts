import { AxeBuilder } from '@axe-core/playwright';
import type { Browser, Page, Request } from 'playwright-core';

import type { Scene } from './scene';

export interface Device {
  width: number;
  height: number;
  safeArea: Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;
  /** The system's text size, as a multiple of the default. */
  textScale?: number;
}

const PHONE: Device = { width: 390, height: 844, safeArea: { top: 47, bottom: 34 } };

export const DEVICES: Record<string, Device> = {
  phone: PHONE,
  small: { width: 320, height: 568, safeArea: { top: 20 } },
  landscape: { width: 844, height: 390, safeArea: { left: 47, right: 47, bottom: 21 } },
  desktop: { width: 1440, height: 900, safeArea: {} },
  'large-text': { ...PHONE, textScale: 1.3 },
};

const DEFAULT_NOW = '2027-05-19T10:20:00Z';
const FIRST_BUNDLE_TIMEOUT_MS = 400_000;
const MAP_TIMEOUT_MS = 60_000;
const NETWORK_TIMEOUT_MS = 15_000;
const QUIET_DURATION_MS = 1200;
const SETTLE_DURATION_MS = 1500;

/** Notices from the software GPU and from libraries' own code, which the app cannot act on. */
const IGNORED_MESSAGES =
  /GL Driver Message|props\.pointerEvents is deprecated|"shadow\*" style props|`useNativeDriver` is not supported/;

const dismissHints = async (page: Page): Promise<void> => {
  const button = page.getByRole('button', { name: 'Dismiss' }).first();
  while (await button.isVisible()) await button.dispatchEvent('click');
};

/** Returns a function that resolves once no request has been in flight for QUIET_DURATION_MS. */
const watchNetwork = (page: Page): (() => Promise<void>) => {
  const pendingRequests = new Set<Request>();
  let lastActivityMs = Date.now();
  const finishRequest = (request: Request): void => {
    pendingRequests.delete(request);
    lastActivityMs = Date.now();
  };
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);

  return async () => {
    const deadlineMs = Date.now() + NETWORK_TIMEOUT_MS;
    const checkIsQuiet = (): boolean =>
      pendingRequests.size === 0 && Date.now() - lastActivityMs >= QUIET_DURATION_MS;
    // A scene may stall a request on purpose, so the deadline is not an error.
    while (!checkIsQuiet() && Date.now() < deadlineMs) await page.waitForTimeout(100);
  };
};

const waitForMap = async (page: Page): Promise<void> => {
  const options = { timeout: MAP_TIMEOUT_MS };
  if (await page.locator('.web-map').last().isVisible())
    await page.locator('.web-map canvas').last().waitFor(options);
  await page
    .getByLabel('Loading the map')
    .last()
    .waitFor({ ...options, state: 'hidden' });
};

/**
 * Scales text as a phone does, except in drawings. Chromium applies this property only to a mobile viewport, and
 * react-native-web ignores `maxFontSizeMultiplier`, so capped text is larger here than on a phone.
 */
const applyTextScale = async (page: Page, textScale: number): Promise<void> => {
  await page.addStyleTag({
    content: `body { text-size-adjust: ${textScale * 100}%; }
      svg, [style*="font-family: material-community"] { text-size-adjust: 100%; }`,
  });
};

const findAccessibilityProblems = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0]?.html.slice(0, 240)}`);
};

interface CaptureOptions {
  browser: Browser;
  appUrl: string;
  device: Device;
  /** Device pixels per point. */
  scale: number;
  outputPath: string;
  checksAccessibility: boolean;
}

/** Saves the scene's picture, and returns its console errors, warnings and serious accessibility findings. */
export const captureScene = async (
  scene: Scene,
  { browser, appUrl, device, scale, outputPath, checksAccessibility }: CaptureOptions,
): Promise<string[]> => {
  const context = await browser.newContext({
    viewport: device,
    deviceScaleFactor: scale,
    isMobile: device.textScale !== undefined,
    locale: 'en-GB',
    colorScheme: 'dark',
  });
  const page = await context.newPage();
  const waitForNetwork = watchNetwork(page);
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on(
    'console',
    (message) => ['error', 'warning'].includes(message.type()) && problems.push(message.text()),
  );

  try {
    await (
      await context.newCDPSession(page)
    ).send('Emulation.setSafeAreaInsetsOverride', { insets: device.safeArea });
    await page.clock.setSystemTime(scene.now ?? DEFAULT_NOW);
    await page.goto(`${appUrl}${scene.path ?? '/'}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    if (device.textScale) await applyTextScale(page, device.textScale);
    await page.getByRole('button').first().waitFor({ timeout: 90_000 });
    await waitForMap(page);
    await waitForNetwork();
    if (!scene.keepsHints) await dismissHints(page);
    await scene.prepare?.(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await waitForNetwork();
    await waitForMap(page);
  } catch (error) {
    problems.push(String(error));
  }
  await page.screenshot({ path: outputPath, animations: 'disabled', timeout: 90_000 });
  if (checksAccessibility) problems.push(...(await findAccessibilityProblems(page)));
  await context.close();
  return [...new Set(problems)].filter(
    (problem) => !IGNORED_MESSAGES.test(problem) && !scene.expectedErrors?.test(problem),
  );
};
