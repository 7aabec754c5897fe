import { JobAbortedError, runInSlices, runToCompletion } from './job';

function* countTo(limit) {
  for (let count = 0; count < limit; count++) yield count;
  return limit;
}

describe('runToCompletion', () => {
  it("returns the job's result", () => {
    expect(runToCompletion(countTo(3))).toBe(3);
  });
});

describe('runInSlices', () => {
  it("resolves with the job's result", async () => {
    await expect(runInSlices(countTo(3))).resolves.toBe(3);
  });

  it('lets a timer abort an endless job', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    await expect(runInSlices(countTo(Infinity), controller.signal)).rejects.toThrow(JobAbortedError);
  });
});
