import { toDirectionVector } from '@/domain/sky/camera-projection';
import type { HorizontalPosition, Vector3 } from '@/domain/types';
import { formatCompassPoint } from '@/helpers/format-angle';
import { t } from '@/i18n';
import type { ColorToken } from '@/theme/palette';

export interface GuideLine {
  /** The two ends of each segment: x east, y north, z up. */
  lineEnds: Vector3[];
  color: ColorToken;
  widthPx: number;
  opacity: number;
}

export interface GuideMark {
  direction: Vector3;
  text: string;
  color: ColorToken;
  dotRadiusPx: number;
}

/** What a view draws in the observer's frame. Earlier marks take precedence where labels collide. */
export interface SkyGuides {
  lines: GuideLine[];
  marks: GuideMark[];
}

const HORIZON_STEP_DEG = 4;

export const toLineEnds = (path: HorizontalPosition[]): Vector3[] =>
  path.slice(1).flatMap((end, index) => [toDirectionVector(path[index]!), toDirectionVector(end)]);

export const createHorizonLine = (color: ColorToken, opacity: number): GuideLine => ({
  lineEnds: toLineEnds(
    Array.from({ length: 360 / HORIZON_STEP_DEG + 1 }, (_, index) => ({
      azimuthDeg: index * HORIZON_STEP_DEG,
      altitudeDeg: 0,
    })),
  ),
  color,
  widthPx: 1.2,
  opacity,
});

/** `northOffsetDeg` is the declination when bearings refer to magnetic north, and otherwise null. */
export const createCompassMarks = (pointCount: number, northOffsetDeg: number | null): GuideMark[] =>
  Array.from({ length: pointCount }, (_, index) => {
    const bearingDeg = (index * 360) / pointCount;
    return {
      direction: toDirectionVector({ azimuthDeg: bearingDeg + (northOffsetDeg ?? 0), altitudeDeg: 0 }),
      text: index === 0 && northOffsetDeg !== null ? t('map.magneticNorth') : formatCompassPoint(bearingDeg),
      color: 'primary',
      dotRadiusPx: 1.5,
    };
  });
