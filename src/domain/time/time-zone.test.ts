import table from '../../../assets/data/time-zones.json';
import { findTimeZoneId } from './time-zone';
import { getUtcOffsetMs } from './utc-offset';

describe('findTimeZoneId', () => {
  it.each([
    [51.5, -0.13, 'Europe/London'],
    [28.0925, 85.3799, 'Asia/Kathmandu'],
    [29.9414, -85.4064, 'America/Chicago'],
    [78.22, 15.63, 'Arctic/Longyearbyen'],
    [36.98, -110.1, 'America/Denver'],
    [30, -40, 'Etc/GMT+3'],
    [-40, 180, 'Etc/GMT-12'],
    [90, 0, 'Etc/GMT'],
  ])('resolves %d, %d to %s', (lat, lon, expected) => {
    expect(findTimeZoneId({ lat, lon })).toBe(expected);
  });

  it('has offset data for every zone in the table', () => {
    expect(() => table.zoneIds.forEach((zoneId) => getUtcOffsetMs(0, zoneId))).not.toThrow();
  });
});
