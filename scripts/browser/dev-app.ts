import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export interface DevApp {
  url: string;
  stop: () => void;
}

const STARTUP_TIMEOUT_MS = 120_000;

const checkIsListening = (url: string): Promise<boolean> =>
  fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );

/** Uses the development app on `port` when one is running, and starts one otherwise. */
export const ensureDevApp = async (port: number): Promise<DevApp> => {
  const url = `http://localhost:${port}`;
  if (await checkIsListening(url)) return { url, stop: () => undefined };

  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts', '--port', String(port)], {
    cwd: path.resolve(__dirname, '../..'),
    stdio: 'ignore',
    env: { ...process.env, EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await checkIsListening(url))) {
    if (Date.now() > deadlineMs || child.exitCode !== null) {
      child.kill();
      throw new Error(`The development app did not start on port ${port}. Run "npm run dev" to see why.`);
    }
    await sleep(500);
  }
  return { url, stop: () => child.kill() };
};
