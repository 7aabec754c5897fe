import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';

import type { CloudRun } from '@/domain/forecast/cloud-run';

import type { ForecastRepository } from '../repositories/forecast.repository';
import { parseCloudFile } from './netcdf-clouds';

const formatTime = (timeMs: number): string => new Date(timeMs).toISOString();

const mergeRuns = (run: CloudRun | null, addition: CloudRun): CloudRun => {
  if (run && run.issuedAtMs !== addition.issuedAtMs) {
    throw new Error(
      `its run is ${formatTime(addition.issuedAtMs)}, and that of the files before it is ${formatTime(run.issuedAtMs)}`,
    );
  }
  if (run && !isDeepStrictEqual(run.grid, addition.grid))
    throw new Error('its grid differs from that of the files before it');
  const steps = [...(run?.steps ?? []), ...addition.steps].sort((a, b) => a.validAtMs - b.validAtMs);
  const repeatedStep = steps.find(({ validAtMs }, index) => validAtMs === steps[index - 1]?.validAtMs);
  if (repeatedStep) throw new Error(`the time step ${formatTime(repeatedStep.validAtMs)} occurs twice`);
  return { ...addition, steps };
};

/** Reads every file before it writes, so an error changes nothing. Resolves to a summary. */
export const importRun = async (repository: ForecastRepository, filePaths: string[]): Promise<string> => {
  let run: CloudRun | null = null;
  for (const filePath of filePaths) {
    try {
      run = mergeRuns(run, parseCloudFile(await readFile(filePath)));
    } catch (cause) {
      throw new Error(`Cannot import ${filePath}: ${(cause as Error).message}. Nothing was changed.`, {
        cause,
      });
    }
  }
  if (!run) throw new Error('Usage: npm run forecast:import -- FILE…');

  const { issuedAtMs, steps } = run;
  if (!(await repository.replaceRun(run))) {
    throw new Error(`The stored run is newer than ${formatTime(issuedAtMs)}. Nothing was changed.`);
  }
  return `Imported the run of ${formatTime(issuedAtMs)}. Time steps: ${steps.length}, from ${formatTime(steps[0]!.validAtMs)} to ${formatTime(steps.at(-1)!.validAtMs)}.`;
};
