import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { type Job, JobAbortedError, runInSlices } from '@/domain/jobs/job';

type JobFactory<Result, Progress> = () => Job<Result, Progress>;

interface JobState<Result, Progress> {
  status: 'running' | 'cancelled' | 'done';
  progress: Progress | null;
  result: Result | null;
}

interface JobControls {
  /** Stops the job, and keeps its last progress. */
  cancel: () => void;
  restart: () => void;
}

const STARTING = { status: 'running', progress: null, result: null } as const;

/** Rendering after every slice would take longer than the job. */
const PROGRESS_INTERVAL_MS = 120;

/**
 * Runs a job in slices while the screen is focused, and starts again when `createJob` changes.
 * Memoize `createJob`. While it is null, nothing runs and the status is `running`.
 */
export const useJob = <Result, Progress>(
  createJob: JobFactory<Result, Progress> | null,
): JobState<Result, Progress> & JobControls => {
  const [latest, setLatest] = useState<(JobState<Result, Progress> & { createJob: unknown }) | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const state = latest?.createJob === createJob ? latest : STARTING;
  const isRunning = state.status === 'running';

  useFocusEffect(
    useCallback(() => {
      if (!createJob || !isRunning) return undefined;
      const controller = new AbortController();
      controllerRef.current = controller;
      let reportedAtMs = -Infinity;
      const reportProgress = (progress: Progress): void => {
        if (performance.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
        reportedAtMs = performance.now();
        setLatest({ ...STARTING, createJob, progress });
      };
      runInSlices(createJob(), controller.signal, reportProgress).then(
        (result) => {
          if (!controller.signal.aborted) setLatest({ createJob, status: 'done', progress: null, result });
        },
        (error: unknown) => {
          if (!(error instanceof JobAbortedError)) throw error;
        },
      );
      return () => controller.abort();
    }, [createJob, isRunning]),
  );

  return {
    ...state,
    cancel: () => {
      controllerRef.current?.abort();
      setLatest({ ...state, createJob, status: 'cancelled' });
    },
    restart: () => setLatest(null),
  };
};
