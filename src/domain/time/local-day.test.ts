import reference from '../../../test/fixtures/day-events.json';
import { addLocalDays, getLocalDate, getLocalDayRange } from './local-day';

// The reference predates tzdata 2026f, in which Cuba keeps summer time until November 2027.
const currentCases = reference.cases.filter(
  ({ timeZoneId, date }) => `${timeZoneId} ${date}` !== 'America/Havana 2027-03-14',
);

describe('getLocalDayRange', () => {
  it.each(currentCases)('bounds $date in $timeZoneId', ({ date, timeZoneId, dayStart, dayEnd }) => {
    expect(getLocalDayRange(date, timeZoneId)).toEqual({
      startMs: Date.parse(dayStart),
      endMs: Date.parse(dayEnd),
    });
  });

  it('starts at 01:00 on a day whose midnight does not exist', () => {
    expect(getLocalDayRange('2028-03-12', 'America/Havana').startMs).toBe(
      Date.parse('2028-03-12T01:00-04:00'),
    );
  });

  it('names an invalid date in its error', () => {
    expect(() => getLocalDayRange('tomorrow', 'UTC')).toThrow('isoDate "tomorrow"');
  });
});

describe('addLocalDays', () => {
  it('keeps the wall-clock time across a clock change', () => {
    expect(addLocalDays(Date.parse('2025-03-08T09:00-05:00'), 1, 'America/New_York')).toBe(
      Date.parse('2025-03-09T09:00-04:00'),
    );
  });

  it('steps back over a date that the zone skipped', () => {
    const timeMs = addLocalDays(Date.parse('2011-12-31T09:00+14:00'), -1, 'Pacific/Apia');

    expect(getLocalDate(timeMs, 'Pacific/Apia')).toBe('2011-12-29');
  });
});
