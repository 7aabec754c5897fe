import { createLocalSurface, runQueryOnSurface } from '../../../test/support/terrain';
import { findAltitudeCrossings } from '../astronomy/altitude-crossings';
import { computeBodyEvents } from '../astronomy/body-events';
import { toRadians } from '../math/angles';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { summarizeClearance } from './clearance-summary';
import { createHillClearanceQuery } from './hill-clearance';
import { createHorizonProfileQuery } from './horizon-profile';

const OBSERVER = { lat: 47, lon: 0, heightAboveGroundM: 0, refraction: true };
const getDay = (isoDate) => ({ startMs: Date.parse(isoDate), endMs: Date.parse(isoDate) + DAY_MS });
const EQUINOX = getDay('2027-03-20');
const WINTER = getDay('2027-12-21');

/** A level floor inside a circular rim 2 km away, which is `angleDeg` high in every direction. */
const createBasin = (angleDeg) =>
  createLocalSurface(OBSERVER, (eastM, northM) => {
    const radiusM = Math.sqrt(eastM * eastM + northM * northM);
    return radiusM < 1000 ? 0 : Math.min(radiusM, 2000) * Math.tan(toRadians(angleDeg));
  });

const createCone = (southM, heightM, slope) =>
  createLocalSurface(OBSERVER, (eastM, northM) =>
    Math.max(0, heightM - slope * Math.sqrt(eastM ** 2 + (northM + southM) ** 2)),
  );

const analyzeDay = (surface, range, { body = 'sun', observer = OBSERVER } = {}) => {
  const clearance = runQueryOnSurface(createHillClearanceQuery(body, observer, range), surface);
  const events = computeBodyEvents(body, observer, range);
  return { ...clearance, ...summarizeClearance(body, observer, clearance.crossings, events), events };
};

it.each(['sun', 'moon'])('matches the almanac for the %s on a smooth Earth', (body) => {
  const { mainCrossings } = analyzeDay(() => 0, EQUINOX, { body });
  expect(mainCrossings).toHaveLength(2);
  for (const { delayMs } of mainCrossings) expect(Math.abs(delayMs)).toBeLessThan(15 * SECOND_MS);
});

describe('behind a 15° ridge at 47°N', () => {
  const { crossings, events } = analyzeDay(createBasin(15), EQUINOX);

  it('finds when the upper limb reaches the ridge', () => {
    // The center is lower by a semidiameter of 0.268° and by 0.061° of refraction.
    const [expected] = findAltitudeCrossings('sun', OBSERVER, EQUINOX, 15 - 0.268 - 0.061);
    expect(Math.abs(crossings[0].timeMs - expected.timeMs)).toBeLessThan(20 * SECOND_MS);
  });

  it('reports the ridge’s angle', () => {
    expect(crossings[0].altitudeDeg).toBeCloseTo(15, 1);
  });

  it('follows the sun 17° further round', () => {
    expect(crossings[0].azimuthDeg - events.rises[0].azimuthDeg).toBeCloseTo(17, 0);
  });
});

it('finds no direct sun in a deep basin in winter', () => {
  expect(analyzeDay(createBasin(25), WINTER).visiblePeriods).toEqual([]);
});

it('reports a gap while a cone hides the midday sun', () => {
  const { gaps, mainCrossings, events } = analyzeDay(createCone(3000, 1500, 1), WINTER);
  expect(gaps).toHaveLength(1);
  expect(Math.abs((gaps[0].startMs + gaps[0].endMs) / 2 - events.transits[0].timeMs)).toBeLessThan(MINUTE_MS);
  expect(mainCrossings.map(({ kind }) => kind)).toEqual(['appears', 'disappears']);
});

it('sees an early rise from a summit, over a horizon beyond 100 km', () => {
  const [rise] = analyzeDay(createCone(0, 3000, 0.5), EQUINOX).mainCrossings;
  // The dip from 3,000 m is √(2h·0.87/R) = 1.64°.
  expect(rise.altitudeDeg).toBeCloseTo(-1.64, 1);
  expect(rise.delayMs).toBeLessThan(-9 * MINUTE_MS);
});

it.each([
  ['the midnight sun', { lat: 78, lon: 0 }, '2027-06-21', 0],
  ['a sun in the north', { lat: -44, lon: 0 }, '2027-06-21', 2],
  ['a sun through the zenith', { lat: 23.4, lon: 0 }, '2027-06-21', 2],
])('follows %s', (_name, coordinates, isoDate, crossingCount) => {
  const { crossings, visiblePeriods } = analyzeDay(() => 0, getDay(isoDate), {
    observer: { ...OBSERVER, ...coordinates },
  });
  expect([visiblePeriods.length, crossings.length]).toEqual([1, crossingCount]);
});

it('includes a range 90 km away in a horizon profile through north', () => {
  const range = createLocalSurface(OBSERVER, (_eastM, northM) => (northM > 90_000 ? 4000 : 0));
  const profile = runQueryOnSurface(
    createHorizonProfileQuery(OBSERVER, { startDeg: -5, endDeg: 5 }, 5),
    range,
  );
  // atan(4 / 90) is 2.54°, and curvature with refraction takes 0.35°.
  expect(profile[1]).toMatchObject({ azimuthDeg: 0, altitudeDeg: expect.closeTo(2.19, 1) });
});
