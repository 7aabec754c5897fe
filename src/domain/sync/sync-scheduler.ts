import { MINUTE_MS, SECOND_MS } from '../time/durations';

const POLL_INTERVAL_MS = MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Doubles with each failure. The random upper half keeps clients from returning to a server together. */
export const computeRetryDelayMs = (failureCount: number, randomFraction: number): number =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * (0.5 + randomFraction / 2);

/** `skipped` schedules no further run. */
export type RunOutcome = 'succeeded' | 'failed' | 'skipped';

export interface SyncScheduler {
  /** Resolves after a run that started after this call. Calls made during a run share the next one. */
  runNow: () => Promise<RunOutcome>;
  runAfter: (delayMs: number) => void;
  /** Aborts the current run and clears the timer. */
  cancel: () => void;
}

/** Runs one task at a time, then polls after a success or backs off after a failure. `run` must not reject. */
export const createSyncScheduler = (run: (signal: AbortSignal) => Promise<RunOutcome>): SyncScheduler => {
  let controller = new AbortController();
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<RunOutcome> | null = null;
  let timer: ReturnType<typeof setTimeout> | null = null;
  let failureCount = 0;

  const clearTimer = (): void => {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  };

  const runAfter = (delayMs: number): void => {
    clearTimer();
    timer = setTimeout(() => void runNow(), delayMs);
  };

  const executeRun = async (signal: AbortSignal): Promise<RunOutcome> => {
    if (signal.aborted) return 'skipped';
    queuedRun = null;
    clearTimer();
    const outcome = await run(signal);
    if (signal.aborted || outcome === 'skipped') return 'skipped';
    failureCount = outcome === 'failed' ? failureCount + 1 : 0;
    // A timer that was set during the run belongs to an edit, and fires sooner.
    if (timer === null)
      runAfter(failureCount ? computeRetryDelayMs(failureCount, Math.random()) : POLL_INTERVAL_MS);
    return outcome;
  };

  const runNow = (): Promise<RunOutcome> => {
    const { signal } = controller;
    queuedRun ??= lastRun.then(() => executeRun(signal));
    lastRun = queuedRun;
    return queuedRun;
  };

  return {
    runNow,
    runAfter,
    cancel: () => {
      controller.abort();
      controller = new AbortController();
      queuedRun = null;
      failureCount = 0;
      clearTimer();
    },
  };
};
