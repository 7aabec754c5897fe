import type { CloudRun } from '@/domain/forecast/cloud-run';

/** Holds one run at a time. */
export interface ForecastRepository {
  /** Replaces the stored run atomically. Resolves to false, and changes nothing, when the stored run is newer. */
  replaceRun: (run: CloudRun) => Promise<boolean>;
  /** A cheap check for a new import: the id changes with each one. */
  findRunId: () => Promise<string | null>;
  findRun: () => Promise<(CloudRun & { id: string }) | null>;
}
