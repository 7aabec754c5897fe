import { z } from 'zod';

import { toDegrees } from '../math/angles';

export const SENSOR_FORMATS = ['fullFrame', 'apsC', 'microFourThirds', 'oneInch', 'mediumFormat'] as const;
export type SensorFormat = (typeof SENSOR_FORMATS)[number];

export const FRAME_ORIENTATIONS = ['landscape', 'portrait'] as const;

interface SensorSize {
  widthMm: number;
  heightMm: number;
}

const SENSOR_SIZES: Record<SensorFormat, SensorSize> = {
  fullFrame: { widthMm: 36, heightMm: 24 },
  apsC: { widthMm: 23.5, heightMm: 15.6 },
  microFourThirds: { widthMm: 17.3, heightMm: 13 },
  oneInch: { widthMm: 13.2, heightMm: 8.8 },
  mediumFormat: { widthMm: 43.8, heightMm: 32.9 },
};

export const FOCAL_LENGTH_LIMITS_MM = { min: 8, max: 3000 };

export const lensSchema = z.object({
  focalLengthMm: z.number().min(FOCAL_LENGTH_LIMITS_MM.min).max(FOCAL_LENGTH_LIMITS_MM.max),
  sensorFormat: z.enum(SENSOR_FORMATS),
  orientation: z.enum(FRAME_ORIENTATIONS).default('landscape'),
});

export type Lens = z.infer<typeof lensSchema>;

export const DEFAULT_LENS: Lens = { focalLengthMm: 300, sensorFormat: 'fullFrame', orientation: 'landscape' };

/** Returns the sensor's horizontal and vertical extent in the camera's orientation. */
export const getSensorSize = ({ sensorFormat, orientation }: Lens): SensorSize => {
  const { widthMm, heightMm } = SENSOR_SIZES[sensorFormat];
  return orientation === 'portrait' ? { widthMm: heightMm, heightMm: widthMm } : { widthMm, heightMm };
};

export const computeFieldOfView = (lens: Lens): { widthDeg: number; heightDeg: number } => {
  const { widthMm, heightMm } = getSensorSize(lens);
  const toAngleDeg = (sizeMm: number): number => toDegrees(2 * Math.atan(sizeMm / 2 / lens.focalLengthMm));
  return { widthDeg: toAngleDeg(widthMm), heightDeg: toAngleDeg(heightMm) };
};
