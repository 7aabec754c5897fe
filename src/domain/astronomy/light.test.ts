import { createObserver } from '../../../test/support/astronomy';
import { getLocalDayRange } from '../time/local-day';
import { getDurationMs, sumDurationsMs } from '../time/time-range';
import { computeAltitudeProfile } from './altitude-profile';
import { computeLightCondition, computeLightPeriods } from './light';

const computePeriods = (observer, range) =>
  computeLightPeriods(computeAltitudeProfile('sun', observer, range), observer);

describe('computeLightPeriods', () => {
  it('has no night in Berlin on 2018-06-07', () => {
    expect(
      computePeriods(createObserver(52.52, 13.4), getLocalDayRange('2018-06-07', 'Europe/Berlin')).night,
    ).toEqual([]);
  });

  it('borrows no twilight from another day in Fairbanks on 2020-06-18', () => {
    const periods = computePeriods(
      createObserver(64.9, -147.87),
      getLocalDayRange('2020-06-18', 'America/Anchorage'),
    );

    expect([...periods.nautical, ...periods.astronomical]).toEqual([]);
  });

  it('partitions a 23-hour day', () => {
    const range = getLocalDayRange('2025-03-09', 'America/New_York');
    const { night, astronomical, nautical, civil, day } = computePeriods(createObserver(40.71, -74), range);

    expect(sumDurationsMs([night, astronomical, nautical, civil, day].flat())).toBeCloseTo(
      getDurationMs(range),
      0,
    );
  });
});

describe('computeLightCondition', () => {
  it.each([
    ['2027-06-21T12:00Z', 'day'],
    ['2027-06-21T04:00Z', 'goldenHour'],
    ['2027-06-21T02:00Z', 'twilight'],
    ['2027-12-21T00:00Z', 'night'],
  ])('classifies %s in London as %s', (time, expected) => {
    expect(computeLightCondition(createObserver(51.5, -0.13), Date.parse(time))).toBe(expected);
  });
});
