import { z } from 'zod';

import { normalizeSignedDeg } from '../math/angles';
import { clamp } from '../math/numbers';
import type { HorizontalPosition } from '../types';

export type NumberLimits = Record<'min' | 'max', number>;

export const ALTITUDE_LIMITS_DEG: NumberLimits = { min: -90, max: 90 };
export const AZIMUTH_LIMITS_DEG: NumberLimits = { min: 0, max: 360 };
export const TOLERANCE_LIMITS_DEG: NumberLimits = { min: 0.01, max: 180 };
const FRACTION_LIMITS: NumberLimits = { min: 0, max: 1 };

export const createNumberSchema = ({ min, max }: NumberLimits): z.ZodNumber => z.number().min(min).max(max);

/**
 * Angles are in degrees. The azimuth refers to true north, and the altitudes are apparent when the observer
 * has refraction on. The phase is the moon's lit fraction, and is ignored for the sun.
 */
export const alignmentCriteriaSchema = z
  .object({
    target: z.enum(['sun', 'moon']),
    altMin: createNumberSchema(ALTITUDE_LIMITS_DEG),
    altMax: createNumberSchema(ALTITUDE_LIMITS_DEG),
    azimuth: createNumberSchema(AZIMUTH_LIMITS_DEG),
    azTol: createNumberSchema(TOLERANCE_LIMITS_DEG),
    phaseMin: createNumberSchema(FRACTION_LIMITS),
    phaseMax: createNumberSchema(FRACTION_LIMITS),
    priority: z.enum(['azimuth', 'altitude']),
  })
  .refine(({ altMin, altMax }) => altMin < altMax, { path: ['altMax'], error: 'altMax must exceed altMin.' })
  .refine(({ target, phaseMin, phaseMax }) => target === 'sun' || phaseMin < phaseMax, {
    path: ['phaseMax'],
    error: 'phaseMax must exceed phaseMin.',
  });

export type AlignmentCriteria = z.infer<typeof alignmentCriteriaSchema>;

export const PHASE_PRESETS = {
  full: { phaseMin: 0.98, phaseMax: 1 },
  nearlyFull: { phaseMin: 0.8, phaseMax: 1 },
  half: { phaseMin: 0.4, phaseMax: 0.6 },
  crescent: { phaseMin: 0.01, phaseMax: 0.25 },
  any: { phaseMin: 0, phaseMax: 1 },
};

export const DEFAULT_ALIGNMENT_CRITERIA: AlignmentCriteria = {
  target: 'moon',
  altMin: 0,
  altMax: 5,
  azimuth: 90,
  azTol: 3,
  ...PHASE_PRESETS.full,
  priority: 'azimuth',
};

export const isPhaseLimited = ({ target, phaseMin, phaseMax }: AlignmentCriteria): boolean =>
  target === 'moon' && (phaseMin > 0 || phaseMax < 1);

/** A lateral move corrects this azimuth error: 80 m at a distance of 3 km. */
const AIM_TOLERANCE_DEG = 1.5;
const AIM_HALF_HEIGHT_DEG = 0.5;
/** A tenth of the disc's diameter. */
const AIM_PRECISION_DEG = 0.05;

/** Centers `criteria` on `aim`. Altitude has priority, because a step sideways corrects only the azimuth. */
export const aimCriteria = (criteria: AlignmentCriteria, aim: HorizontalPosition): AlignmentCriteria => ({
  ...criteria,
  azimuth: aim.azimuthDeg,
  azTol: AIM_TOLERANCE_DEG,
  altMin: clamp(aim.altitudeDeg - AIM_HALF_HEIGHT_DEG, ALTITUDE_LIMITS_DEG.min, ALTITUDE_LIMITS_DEG.max),
  altMax: clamp(aim.altitudeDeg + AIM_HALF_HEIGHT_DEG, ALTITUDE_LIMITS_DEG.min, ALTITUDE_LIMITS_DEG.max),
  priority: 'altitude',
});

export const isAimedAt = ({ azimuth, altMin, altMax }: AlignmentCriteria, aim: HorizontalPosition): boolean =>
  Math.abs(normalizeSignedDeg(azimuth - aim.azimuthDeg)) < AIM_PRECISION_DEG &&
  aim.altitudeDeg >= altMin &&
  aim.altitudeDeg <= altMax;
