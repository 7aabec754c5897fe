import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  /** Resolves to the exit code, which is null when the signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

const DEFAULT_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  MAIL_FROM: 'Ridgelight <sign-in@ridgelight.test>',
  AUTH_SECRET: 'a secret for temporary servers only',
};

/** Runs the entry point of `npm run server` on a loopback port. Rejects with its error output if it exits first. */
export const startServerProcess = async (settings: Record<string, string>): Promise<ServerProcess> => {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: path.resolve(__dirname, '../..'),
    env: { NODE_ENV: 'production', ...DEFAULT_SETTINGS, ...settings },
  });
  const closing = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void closing.then(([exitCode]) =>
      reject(new Error(`The server exited with code ${exitCode}: ${errorOutput}`)),
    );
  });
  return {
    url,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await closing)[0];
    },
  };
};
