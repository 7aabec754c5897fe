// Starts the stand-in server and the Expo bundler. Usage: npm run dev -- [--port N]
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { DEFAULT_BUNDLER_PORT, getStandInPort } from './ports';
import { createStandInServer } from './stand-in-server';

const startDevelopment = async (): Promise<void> => {
  const { port } = parseArgs({
    options: { port: { type: 'string', default: String(DEFAULT_BUNDLER_PORT) } },
  }).values;
  const server = await createStandInServer();
  // A phone on the same network must be able to reach it.
  await server.listen({ port: getStandInPort(Number(port)), host: '0.0.0.0' });

  console.log(`
Ridgelight is starting.
  Browser: open http://localhost:${port}
  Phone:   install a development build (docs/phone-build.md), then scan the QR code below.
  Sign in: use any email address. Its code is printed here.
  Map:     ${process.env.EXPO_PUBLIC_MAPBOX_TOKEN ? 'Mapbox' : 'sample data. Set EXPO_PUBLIC_MAPBOX_TOKEN to use Mapbox.'}
`);

  const bundler = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--dev-client', '--port', port],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  bundler.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => bundler.kill(signal));
};

void startDevelopment();
