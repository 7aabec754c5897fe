import { buildCloudRun } from '../../../test/support/clouds';
import { HOUR_MS } from '../time/durations';
import { createCloudSampler } from './cloud-run';

const POINT = { lat: 45, lon: 0 };

const buildRun = (secondStepHour) => ({
  ...buildCloudRun(0),
  steps: [buildCloudRun(0, [0, 0, 0]).steps[0], buildCloudRun(secondStepHour * HOUR_MS, [60, 0, 0]).steps[0]],
});

describe('createCloudSampler', () => {
  it('interpolates between two steps', () => {
    expect(createCloudSampler(buildRun(6), 2 * HOUR_MS)(POINT).low).toBeCloseTo(0.2);
  });

  it('does not bridge a gap of more than six hours', () => {
    expect(createCloudSampler(buildRun(12), 6 * HOUR_MS)).toBeNull();
  });

  it('does not reach more than 90 minutes past the last step', () => {
    expect(createCloudSampler(buildRun(6), 7.6 * HOUR_MS)).toBeNull();
  });
});
