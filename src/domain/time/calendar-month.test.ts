import { getMonthStartDate, listMonthWeeks } from './calendar-month';

it('steps back across the start of a year', () => {
  expect(getMonthStartDate('2027-01-31', -1)).toBe('2026-12-01');
});

it('puts a month that starts on Sunday in the last column', () => {
  expect(listMonthWeeks('2027-08-01')[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
});

it('lists every day of a leap February', () => {
  expect(listMonthWeeks('2028-02-01').flat().filter(Boolean)).toHaveLength(29);
});
