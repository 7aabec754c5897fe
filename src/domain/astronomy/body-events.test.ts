import reference from '../../../test/fixtures/day-events.json';
import { createObserver, expectReferenceTimes } from '../../../test/support/astronomy';
import { getLocalDate, getLocalDayRange } from '../time/local-day';
import { computeBodyEvents, findNextHorizonEvent } from './body-events';
import { computePosition } from './position';

const referenceCases = reference.cases.flatMap((testCase) =>
  ['sun', 'moon', 'galacticCenter']
    .filter((body) => !testCase[body].nearThreshold)
    .map((body) => ({ ...testCase, body, expected: testCase[body] })),
);

const computeReferenceEvents = ({ body, latitude, longitude, dayStart, dayEnd }) =>
  computeBodyEvents(body, createObserver(latitude, longitude), {
    startMs: Date.parse(dayStart),
    endMs: Date.parse(dayEnd),
  });

const LONDON_MIDSUMMER = getLocalDayRange('2027-06-21', 'Europe/London');

describe('computeBodyEvents', () => {
  it.each(referenceCases)('matches the $body on $date at $latitude, $longitude ($label)', (testCase) => {
    const events = computeReferenceEvents(testCase);

    expect(events.horizonState).toBe(testCase.expected.state);
    expectReferenceTimes(events.rises, testCase.expected.rises);
    expectReferenceTimes(events.sets, testCase.expected.sets);
    expectReferenceTimes(events.transits, testCase.expected.transits);
  });

  it('gives every rise and set azimuth within 0.02° unless it is grazing', () => {
    const errorsDeg = referenceCases.flatMap((testCase) => {
      const { rises, sets } = computeReferenceEvents(testCase);
      return [...testCase.expected.rises, ...testCase.expected.sets].map(({ azimuth, grazing }, index) =>
        grazing ? 0 : Math.abs([...rises, ...sets][index].azimuthDeg - azimuth),
      );
    });

    expect(Math.max(...errorsDeg)).toBeLessThan(0.02);
  });

  it.each([
    ['refraction off', { refraction: false }, -0.267],
    ['a height of 100 m', { heightAboveGroundM: 100 }, -0.833 - 17.6 / 60],
  ])('moves the rise altitude with %s', (_label, overrides, expectedAltitudeDeg) => {
    const [rise] = computeBodyEvents('sun', createObserver(51.5, -0.13, overrides), LONDON_MIDSUMMER).rises;

    const geometric = computePosition('sun', createObserver(51.5, -0.13, { refraction: false }), rise.timeMs);
    expect(geometric.altitudeDeg).toBeCloseTo(expectedAltitudeDeg, 3);
  });

  it("gives that day's sunset at 23:40 local time", () => {
    const date = getLocalDate(Date.parse('2022-04-14T23:40+08:00'), 'Australia/Perth');
    const { sets } = computeBodyEvents(
      'sun',
      createObserver(-14.41, 128.53),
      getLocalDayRange(date, 'Australia/Perth'),
    );

    expect(sets.map(({ timeMs }) => getLocalDate(timeMs, 'Australia/Perth'))).toEqual(['2022-04-14']);
  });

  it('reports the moon as always down at 70°N on 2020-05-10', () => {
    const range = getLocalDayRange('2020-05-10', 'Etc/GMT');

    expect(computeBodyEvents('moon', createObserver(70, 6.93), range).horizonState).toBe('alwaysDown');
  });
});

describe('findNextHorizonEvent', () => {
  it('finds the first sunrise after the polar night', () => {
    const rise = findNextHorizonEvent('sun', createObserver(78.22, 15.63), Date.parse('2026-12-21'), 'rise');

    expect(getLocalDate(rise.timeMs, 'Arctic/Longyearbyen')).toMatch(/^2027-02-1[56]$/);
  });

  it('returns null for a body that never rises', () => {
    expect(
      findNextHorizonEvent('galacticCenter', createObserver(65, 0), Date.parse('2027-01-01'), 'rise'),
    ).toBeNull();
  });
});
