import { createObserver } from '../../../test/support/astronomy';
import { MINUTE_MS } from '../time/durations';
import { getLocalNightRange } from '../time/local-day';
import { sumDurationsMs } from '../time/time-range';
import { computeMilkyWayNight } from './milky-way-night';

const computeUtahNight = (isoDate) =>
  computeMilkyWayNight(createObserver(38.74, -109.5), getLocalNightRange(isoDate, 'America/Denver'), 10);

describe('computeMilkyWayNight', () => {
  it('has no moon-free time at full moon', () => {
    expect(computeUtahNight('2027-06-18').moonFreeRanges).toEqual([]);
  });

  it('has over four moon-free hours at new moon', () => {
    expect(sumDurationsMs(computeUtahNight('2027-06-04').moonFreeRanges)).toBeGreaterThan(255 * MINUTE_MS);
  });

  it('has no visible time in December', () => {
    expect(computeUtahNight('2027-12-20').visibleRanges).toEqual([]);
  });
});
