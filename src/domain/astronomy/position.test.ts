import reference from '../../../test/fixtures/positions.json';
import { computeSeparationArcsec, createObserver } from '../../../test/support/astronomy';
import { computePosition } from './position';

describe('computePosition', () => {
  it.each(['sun', 'moon', 'galacticCenter'])('places the %s within 30″ of JPL DE421', (body) => {
    const errorsArcsec = reference.cases.map((testCase) => {
      const observer = createObserver(testCase.latitude, testCase.longitude, { refraction: false });
      const expected = { azimuthDeg: testCase[body].azimuth, altitudeDeg: testCase[body].altitude };
      return computeSeparationArcsec(computePosition(body, observer, Date.parse(testCase.time)), expected);
    });

    expect(Math.max(...errorsArcsec)).toBeLessThan(30);
  });

  it('raises a high sun by about half an arcminute when refraction is on', () => {
    const timeMs = Date.parse('2027-06-21T12:02Z');
    const apparent = computePosition('sun', createObserver(51.5, -0.13), timeMs);
    const geometric = computePosition('sun', createObserver(51.5, -0.13, { refraction: false }), timeMs);

    expect((apparent.altitudeDeg - geometric.altitudeDeg) * 60).toBeCloseTo(0.53, 1);
  });
});
