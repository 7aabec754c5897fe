import type { Units } from '@/domain/settings';

import { formatNumber } from './format-number';

export interface LengthUnit {
  symbol: string;
  lengthM: number;
}

export const SHORT_UNITS: Record<Units, LengthUnit> = {
  metric: { symbol: 'm', lengthM: 1 },
  imperial: { symbol: 'ft', lengthM: 0.3048 },
};

export const LONG_UNITS: Record<Units, LengthUnit> = {
  metric: { symbol: 'km', lengthM: 1000 },
  imperial: { symbol: 'mi', lengthM: 1609.344 },
};

/** Formats a height or an elevation in meters or feet. */
export const formatHeight = (heightM: number, units: Units): string => {
  const { symbol, lengthM } = SHORT_UNITS[units];
  const value = heightM / lengthM;
  const hasFraction = Math.abs(value) < 10 && Math.round(value * 10) % 10 !== 0;
  return `${formatNumber(value, hasFraction ? 1 : 0)} ${symbol}`;
};

/** Formats a distance with at least three significant digits, in the unit that suits its size. */
export const formatDistance = (distanceM: number, units: Units): string => {
  if (distanceM / SHORT_UNITS[units].lengthM < 999.5) return formatHeight(distanceM, units);
  const { symbol, lengthM } = LONG_UNITS[units];
  const value = distanceM / lengthM;
  const fractionDigits = [10, 100].filter((limit) => value < limit).length;
  return `${formatNumber(value, fractionDigits)} ${symbol}`;
};

/** Returns the largest round length, 1, 2, 3 or 5 times a power of ten, that fits in `maxLengthM`. */
export const chooseScaleLength = (maxLengthM: number, units: Units): { lengthM: number; label: string } => {
  const unit = maxLengthM >= LONG_UNITS[units].lengthM ? LONG_UNITS[units] : SHORT_UNITS[units];
  const maxValue = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 3, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { lengthM: value * unit.lengthM, label: `${formatNumber(value, value < 1 ? 1 : 0)} ${unit.symbol}` };
};
