import type { NetCDFReader } from 'netcdfjs';

import { normalizeSignedDeg } from '@/domain/math/angles';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

export type Variable = NetCDFReader['variables'][number];

/** The points of an axis that lie inside the requested range, in ascending order. */
export interface AxisSelection {
  start: number;
  step: number;
  sourceIndexes: number[];
  sourceLength: number;
}

const UNIT_DURATIONS_MS: Record<string, number> = {
  seconds: SECOND_MS,
  minutes: MINUTE_MS,
  hours: HOUR_MS,
  days: DAY_MS,
};
const TIME_UNITS =
  /^(seconds|minutes|hours|days) since (\d{4})-(\d\d?)-(\d\d?)(?:[ T](\d\d?):(\d\d)(?::(\d\d)(?:\.0+)?)?)?(?:Z| UTC)?$/;

export const getVariable = (reader: NetCDFReader, names: string[]): Variable => {
  const variable = reader.variables.find(({ name }) => names.includes(name));
  if (!variable) throw new Error(`it has no variable "${names[0]}"`);
  return variable;
};

export const getAttribute = (variable: Variable, attributeName: string): unknown =>
  (variable.attributes as { name: string; value: unknown }[]).find(({ name }) => name === attributeName)
    ?.value;

export const selectAxis = (
  reader: NetCDFReader,
  variable: Variable,
  minDeg: number,
  maxDeg: number,
): AxisSelection => {
  const sourceValues = reader.getDataVariable(variable) as number[];
  const points = sourceValues
    .map((value, sourceIndex) => ({ value: normalizeSignedDeg(value), sourceIndex }))
    .filter(({ value }) => value >= minDeg && value <= maxDeg)
    .sort((a, b) => a.value - b.value)
    // Some global grids repeat 0° as 360°.
    .filter(({ value }, index, sorted) => value !== sorted[index - 1]?.value);
  if (points.length < 2) throw new Error(`axis "${variable.name}" does not reach the forecast's coverage`);

  const start = points[0]!.value;
  const step = (points.at(-1)!.value - start) / (points.length - 1);
  if (points.some(({ value }, index) => Math.abs(value - start - index * step) > step / 50)) {
    throw new Error(`axis "${variable.name}" is not evenly spaced`);
  }
  return {
    start,
    step,
    sourceIndexes: points.map(({ sourceIndex }) => sourceIndex),
    sourceLength: sourceValues.length,
  };
};

/** The run's time is the origin of the time axis, as in "hours since 2011-10-8 00:00:00". */
export const readTimeAxis = (
  reader: NetCDFReader,
  variable: Variable,
): { issuedAtMs: number; validTimesMs: number[] } => {
  const units = String(getAttribute(variable, 'units'));
  const [, unit, ...fields] = TIME_UNITS.exec(units) ?? [];
  if (!unit)
    throw new Error(`the time units "${units}" are not of the form "hours since YYYY-MM-DD hh:mm:ss"`);
  const [year, month, day, hour, minute, second] = fields.map((field) => Number(field ?? 0));
  const issuedAtMs = Date.UTC(year!, month! - 1, day, hour, minute, second);
  const offsets = reader.getDataVariable(variable) as number[];
  if (offsets.length === 0) throw new Error('it has no time step');
  return {
    issuedAtMs,
    validTimesMs: offsets.map((offset) => issuedAtMs + Math.round(offset * UNIT_DURATIONS_MS[unit]!)),
  };
};
