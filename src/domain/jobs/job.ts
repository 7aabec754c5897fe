/** A long computation that yields its progress often enough to be paused within a frame. */
export type Job<Result, Progress = number> = Generator<Progress, Result, void>;

const SLICE_DURATION_MS = 8;

export class JobAbortedError extends Error {
  constructor() {
    super('The job was aborted through its abortSignal.');
    this.name = 'JobAbortedError';
  }
}

/** Runs `job` synchronously. */
export const runToCompletion = <Result, Progress>(job: Job<Result, Progress>): Result => {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
};

/**
 * Runs `job` in 8 ms slices and lets the screen render between them.
 * Calls `onProgress` with the last value of each slice. Rejects with JobAbortedError on abort.
 */
export const runInSlices = async <Result, Progress>(
  job: Job<Result, Progress>,
  abortSignal?: AbortSignal,
  onProgress?: (progress: Progress) => void,
): Promise<Result> => {
  while (!abortSignal?.aborted) {
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    let step = job.next();
    while (!step.done && performance.now() < deadlineMs) step = job.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  throw new JobAbortedError();
};
