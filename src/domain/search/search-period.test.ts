import { findDateRangeError } from './search-period';

it.each([
  ['2027-01-01', '2027-01-01', null],
  ['2027-01-01', '2031-12-31', null],
  ['2027-01-01', '2032-01-01', 'tooLong'],
  ['2028-02-29', '2033-02-28', null],
  ['2027-01-02', '2027-01-01', 'reversed'],
])('finds the error of %s to %s to be %s', (startDate, endDate, expected) => {
  expect(findDateRangeError({ startDate, endDate })).toBe(expected);
});
