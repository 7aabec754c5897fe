import { formatObscuration } from './describe-eclipse';
import { formatCountdown } from './format-countdown';

it.each([
  [1, '100%'],
  [0.99999, '99.9%'],
  [0.4567, '45.7%'],
  [0.00001, '<0.1%'],
  [0, '0%'],
])('formats an obscuration of %d as %s', (fraction, expected) => {
  expect(formatObscuration(fraction)).toBe(expected);
});

it.each([
  [-1, 'Passed'],
  [0, 'Now'],
  [310, '5 h 10 min'],
  [1810, '30 h'],
  [21 * 1440, '21 days'],
  [1100 * 1440, '3 years'],
])('formats a countdown of %d minutes as %s', (minuteCount, expected) => {
  expect(formatCountdown(minuteCount * 60_000, 0)).toBe(expected);
});
