import { toApparentAltitudeDeg, toGeometricAltitudeDeg } from './refraction';

it.each([-89.65, -5, -0.4, 0, 3, 45, 90])('inverts the refraction at an apparent %d°', (altitudeDeg) => {
  expect(toApparentAltitudeDeg(toGeometricAltitudeDeg(altitudeDeg))).toBeCloseTo(altitudeDeg, 4);
});
