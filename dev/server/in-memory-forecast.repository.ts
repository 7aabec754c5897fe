import { randomUUID } from 'node:crypto';

import type { CloudRun } from '@/domain/forecast/cloud-run';

import type { ForecastRepository } from '../../server/repositories/forecast.repository';

export const createInMemoryForecastRepository = (): ForecastRepository => {
  let storedRun: (CloudRun & { id: string }) | null = null;
  return {
    replaceRun: async (run) => {
      if (storedRun && storedRun.issuedAtMs > run.issuedAtMs) return false;
      storedRun = { ...run, id: randomUUID() };
      return true;
    },
    findRunId: async () => storedRun?.id ?? null,
    findRun: async () => storedRun,
  };
};
