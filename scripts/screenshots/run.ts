// Usage: npm run screenshots -- [--port N] [--devices phone,small,landscape,desktop,large-text] [--scale N] [--axe] [NAME_PATTERN]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_BUNDLER_PORT } from '../../dev/ports';
import { launchChromium } from '../browser/chromium';
import { ensureDevApp } from '../browser/dev-app';
import { captureScene, DEVICES } from './capture-scene';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const loadScenes = async (): Promise<Scene[]> => {
  const modules = readdirSync(SCENE_DIRECTORY).map(
    (fileName) => import(path.join(SCENE_DIRECTORY, fileName)) as Promise<{ scenes: Scene[] }>,
  );
  return (await Promise.all(modules)).flatMap(({ scenes }) => scenes);
};

const captureScreenshots = async (): Promise<void> => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      port: { type: 'string', default: String(DEFAULT_BUNDLER_PORT) },
      devices: { type: 'string', default: 'phone' },
      scale: { type: 'string', default: '1' },
      axe: { type: 'boolean', default: false },
    },
  });
  const namePattern = new RegExp(positionals[0] ?? '');
  const scenes = (await loadScenes()).filter(({ name }) => namePattern.test(name));
  const devices = Object.entries(DEVICES).filter(([deviceName]) =>
    values.devices.split(',').includes(deviceName),
  );

  const browser = await launchChromium();
  const app = await ensureDevApp(Number(values.port));
  try {
    for (const [deviceName, device] of devices) {
      for (const scene of scenes) {
        const outputPath = path.join(OUTPUT_DIRECTORY, deviceName, `${scene.name}.png`);
        const problems = await captureScene(scene, {
          browser,
          appUrl: app.url,
          device,
          scale: Number(values.scale),
          outputPath,
          checksAccessibility: values.axe,
        });
        console.log(
          [
            path.relative(process.cwd(), outputPath),
            ...problems.map((problem) => problem.slice(0, 600)),
          ].join('\n  ! '),
        );
        if (problems.length > 0) process.exitCode = 1;
      }
    }
  } finally {
    await browser.close();
    app.stop();
  }
};

void captureScreenshots();
