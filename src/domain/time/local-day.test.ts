import reference from '../../../test/fixtures/day-events.json';
import { addLocalDays, getLocalDate, getLocalDayRange } from './local-day';

describe('getLocalDayRange', () => {
  it.each(reference.cases)('bounds $date in $timeZoneId', ({ date, timeZoneId, dayStart, dayEnd }) => {
    expect(getLocalDayRange(date, timeZoneId)).toEqual({
      startMs: Date.parse(dayStart),
      endMs: Date.parse(dayEnd),
    });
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
