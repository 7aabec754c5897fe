import { computeRetryDelayMs, createSyncScheduler } from './sync-scheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createSlowRun = () => jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, 'succeeded')));

it.each([
  [1, 1000, 2000],
  [3, 4000, 8000],
  [2000, 150_000, 300_000],
])('waits after failure %i between %i and %i ms', (failureCount, minDelayMs, maxDelayMs) => {
  expect([computeRetryDelayMs(failureCount, 0), computeRetryDelayMs(failureCount, 1)]).toEqual([
    minDelayMs,
    maxDelayMs,
  ]);
});

it('shares one following run among the calls made during a run', async () => {
  const run = createSlowRun();
  const scheduler = createSyncScheduler(run);
  void scheduler.runNow();
  await jest.advanceTimersByTimeAsync(50);
  void scheduler.runNow();
  void scheduler.runNow();
  await jest.advanceTimersByTimeAsync(40);
  expect(run).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(run).toHaveBeenCalledTimes(2);
});

it('backs off while runs fail', async () => {
  const run = jest.fn(async () => 'failed');
  void createSyncScheduler(run).runNow();
  await jest.advanceTimersByTimeAsync(14_000);
  expect(run).toHaveBeenCalledTimes(4);
});

it('polls a minute after a success', async () => {
  const run = jest.fn(async () => 'succeeded');
  void createSyncScheduler(run).runNow();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(run).toHaveBeenCalledTimes(2);
});

it('aborts the current run and schedules no other when it is cancelled', async () => {
  const run = createSlowRun();
  const scheduler = createSyncScheduler(run);
  void scheduler.runNow();
  await jest.advanceTimersByTimeAsync(50);
  scheduler.cancel();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(run.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
});
