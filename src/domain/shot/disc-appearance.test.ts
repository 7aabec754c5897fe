import { Equator, Observer, SiderealTime } from 'astronomy-engine';

import { createObserver } from '../../../test/support/astronomy';
import { normalizeSignedDeg, toDegrees, toRadians } from '../math/angles';
import { computeDiscAspectRatio, computeMoonTiltDeg } from './disc-appearance';

const { sin, cos, tan, atan2 } = Math;

/** The bright limb's angle counter-clockwise from the zenith, by Meeus's equations 48.5 and 14.1. */
const computeBrightLimbAngleDeg = (lat, date) => {
  const [sun, moon] = ['Sun', 'Moon'].map((body) => {
    const { ra, dec } = Equator(body, date, new Observer(lat, 0, 0), true, true);
    return { ra: toRadians(ra * 15), dec: toRadians(dec) };
  });
  const positionAngle = atan2(
    cos(sun.dec) * sin(sun.ra - moon.ra),
    sin(sun.dec) * cos(moon.dec) - cos(sun.dec) * sin(moon.dec) * cos(sun.ra - moon.ra),
  );
  const hourAngle = toRadians(SiderealTime(date) * 15) - moon.ra;
  const parallacticAngle = atan2(
    sin(hourAngle),
    tan(toRadians(lat)) * cos(moon.dec) - sin(moon.dec) * cos(hourAngle),
  );
  return toDegrees(positionAngle - parallacticAngle);
};

describe('computeMoonTiltDeg', () => {
  it.each([
    ['an evening crescent at the equator', 0, '2027-03-11T18:30:00Z', 90],
    ['a morning crescent in the north', 51.5, '2027-03-04T06:00:00Z', -90],
    ['a waxing gibbous moon in the south', -34, '2027-03-18T20:00:00Z', 90],
  ])('turns the lit side of %s to the sun', (_title, lat, time, litSideDeg) => {
    const brightLimbDeg = computeMoonTiltDeg(createObserver(lat, 0), Date.parse(time)) + litSideDeg;
    expect(normalizeSignedDeg(brightLimbDeg + computeBrightLimbAngleDeg(lat, new Date(time)))).toBeCloseTo(
      0,
      1,
    );
  });
});

describe('computeDiscAspectRatio', () => {
  it('flattens the rising sun by about a sixth', () => {
    const ratio = computeDiscAspectRatio(
      'sun',
      createObserver(51.5, -0.13),
      Date.parse('2027-06-21T03:46:00Z'),
    );
    expect(ratio).toBeCloseTo(5 / 6, 1);
  });
});
