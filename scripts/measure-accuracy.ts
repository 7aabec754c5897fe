// Prints the largest errors against the reference values in test/fixtures/.
import { computeBodyEvents } from '@/domain/astronomy/body-events';
import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import { computePosition } from '@/domain/astronomy/position';
import { normalizeSignedDeg, toRadians } from '@/domain/math/angles';
import type { Body } from '@/domain/types';

import dayEvents from '../test/fixtures/day-events.json';
import positions from '../test/fixtures/positions.json';

interface ReferenceEvents {
  nearThreshold?: boolean;
  rises: { time: string; grazing?: boolean }[];
  sets: { time: string; grazing?: boolean }[];
}

const BODIES: Body[] = ['sun', 'moon', 'galacticCenter'];

const reportErrors = (label: string, errors: number[], unit: string): void => {
  const sorted = errors.map(Math.abs).sort((a, b) => a - b);
  console.log(
    `${label}: median ${sorted[sorted.length >> 1]!.toPrecision(2)}, largest ${sorted.at(-1)!.toPrecision(3)} ${unit} (${sorted.length} cases)`,
  );
};

for (const body of BODIES) {
  const errorsArcsec = positions.cases.map(({ latitude: lat, longitude: lon, time, [body]: expected }) => {
    const actual = computePosition(
      body,
      { lat, lon, heightAboveGroundM: 0, refraction: false },
      Date.parse(time),
    );
    const azimuthErrorDeg =
      normalizeSignedDeg(actual.azimuthDeg - expected.azimuth) * Math.cos(toRadians(expected.altitude));
    return 3600 * Math.hypot(azimuthErrorDeg, actual.altitudeDeg - expected.altitude);
  });
  reportErrors(`${body} position`, errorsArcsec, 'arcseconds');

  const errorsS = dayEvents.cases.flatMap(
    ({ latitude: lat, longitude: lon, dayStart, dayEnd, [body]: reference }) => {
      const expected: ReferenceEvents = reference;
      if (expected.nearThreshold) return [];
      const range = { startMs: Date.parse(dayStart), endMs: Date.parse(dayEnd) };
      const { rises, sets } = computeBodyEvents(
        body,
        { lat, lon, heightAboveGroundM: 0, refraction: true },
        range,
      );
      return [...expected.rises, ...expected.sets].flatMap(({ time, grazing }, index) =>
        grazing ? [] : ([...rises, ...sets][index]!.timeMs - Date.parse(time)) / 1000,
      );
    },
  );
  reportErrors(`${body} rise and set`, errorsS, 's');
}

reportErrors(
  'moon distance',
  positions.cases.map(({ time, moon }) => computeMoonPhase(Date.parse(time)).distanceKm - moon.distanceKm),
  'km',
);
reportErrors(
  'moon illumination',
  positions.cases.map(
    ({ time, moon }) => 100 * (computeMoonPhase(Date.parse(time)).illuminationFraction - moon.illumination),
  ),
  'percentage points',
);
