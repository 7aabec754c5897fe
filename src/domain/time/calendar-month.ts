import { addDaysToDate, toIsoDate } from './local-day';

const WEEK_LENGTH = 7;

/** Returns the first day of the month that is `monthCount` months after the month of `isoDate`. */
export const getMonthStartDate = (isoDate: string, monthCount = 0): string => {
  const date = new Date(isoDate);
  return toIsoDate(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthCount));
};

/** Lists the month's weeks from Monday to Sunday, with null for the days of other months. */
export const listMonthWeeks = (monthStartDate: string): (string | null)[][] => {
  const nextMonthDate = getMonthStartDate(monthStartDate, 1);
  const weeks: (string | null)[][] = [];
  let monday = addDaysToDate(monthStartDate, -((new Date(monthStartDate).getUTCDay() + 6) % WEEK_LENGTH));
  for (; monday < nextMonthDate; monday = addDaysToDate(monday, WEEK_LENGTH)) {
    const dates = Array.from({ length: WEEK_LENGTH }, (_, index) => addDaysToDate(monday, index));
    weeks.push(dates.map((date) => (date >= monthStartDate && date < nextMonthDate ? date : null)));
  }
  return weeks;
};
