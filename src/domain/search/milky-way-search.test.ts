import { createObserver } from '../../../test/support/astronomy';
import { computePosition } from '../astronomy/position';
import { runToCompletion } from '../jobs/job';
import { MINUTE_MS } from '../time/durations';
import { searchMilkyWayNights } from './milky-way-search';

const ARCHES = createObserver(38.74, -109.5);

const findNight = (isoDate, bearingRange = null) =>
  runToCompletion(
    searchMilkyWayNights({ minAltitudeDeg: 10, bearingRange }, ARCHES, '2027-01-10', 'America/Denver'),
  ).find((night) => night.isoDate === isoDate);

describe('searchMilkyWayNights', () => {
  it('leaves out the night of the full moon', () => {
    expect(findNight('2027-06-18')).toBeUndefined();
  });

  it.each([1, 2, 3, 4, 5, 6])('finds about 260 minutes or more on %i June', (day) => {
    expect(findNight(`2027-06-0${day}`).durationMs).toBeGreaterThan(255 * MINUTE_MS);
  });

  it('ends a window at the limits of the bearing range', () => {
    const [{ startMs, endMs }] = findNight('2027-06-04', { startDeg: 160, endDeg: 185 }).windows;
    const azimuthsDeg = [startMs, endMs].map(
      (timeMs) => computePosition('galacticCenter', ARCHES, timeMs).azimuthDeg,
    );
    expect(azimuthsDeg).toEqual([expect.closeTo(160), expect.closeTo(185)]);
  });

  it('splits a night when a bearing range through north excludes the south', () => {
    expect(findNight('2027-06-04', { startDeg: 185, endDeg: 175 }).windows).toHaveLength(2);
  });
});
