import { parseNumber } from './format-number';
import { createFormatter } from './formatter';

const createLondonFormatter = (overrides = {}) =>
  createFormatter({
    timeZoneId: 'Europe/London',
    uses24HourClock: true,
    units: 'metric',
    declinationDeg: null,
    ...overrides,
  });

describe('formatTime', () => {
  it.each([
    ['2027-06-21T03:43:31Z', '04:44'],
    ['2027-06-21T22:59:45Z', '23:59'],
  ])('rounds %s to %s without leaving its day', (time, expected) => {
    expect(createLondonFormatter().formatTime(Date.parse(time))).toBe(expected);
  });

  it('writes midnight as 12 am on a 12-hour clock', () => {
    expect(
      createLondonFormatter({ uses24HourClock: false }).formatTime(Date.parse('2027-01-01T00:05Z')),
    ).toBe('12:05 am');
  });
});

describe('formatAzimuth', () => {
  it('never reads 360°', () => {
    expect(createLondonFormatter().formatAzimuth(359.97)).toBe('0.0°');
  });

  it('subtracts an east declination and marks the bearing', () => {
    expect(createLondonFormatter({ declinationDeg: 15 }).formatAzimuth(10)).toBe('355.0°M');
  });
});

describe('formatDistance', () => {
  it.each([
    [148.2, 'metric', '148 m'],
    [6340, 'metric', '6.34 km'],
    [406_205_000, 'metric', '406,205 km'],
    [30.48, 'imperial', '100 ft'],
    [16_093.44, 'imperial', '10.0 mi'],
  ])('writes %d m in %s units as %s', (distanceM, units, expected) => {
    expect(createLondonFormatter({ units }).formatDistance(distanceM)).toBe(expected);
  });
});

describe('parseNumber', () => {
  it.each([
    ['1,7', 1.7],
    [' 1.7 ', 1.7],
    ['0,125', 0.125],
    ['1,000', 1000],
    ['−3', -3],
    ['', null],
    ['1,2,3', null],
    ['1e3', null],
  ])('reads %j as %p', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });
});
