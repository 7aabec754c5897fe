import type { ScreenPoint } from '@/domain/geodesy/map-camera';
import { toRadians } from '@/domain/math/angles';
import { type PinholeCamera, projectDirection, toDirectionVector } from '@/domain/sky/camera-projection';
import { computeDiscRadiusDeg, type DiscBody } from '@/domain/terrain/upper-limb';
import type { HorizontalPosition, Observer } from '@/domain/types';

export interface SkyLayerProps {
  camera: PinholeCamera;
  body: DiscBody;
  observer: Observer;
  timeMs: number;
}

/** Projects the positions that are in front of the camera. */
export const projectPositions = (camera: PinholeCamera, positions: HorizontalPosition[]): ScreenPoint[] =>
  positions.flatMap((position) => projectDirection(camera, toDirectionVector(position)) ?? []);

export const computeDiscRadiusPx = ({ camera, body, observer, timeMs }: SkyLayerProps): number =>
  camera.focalLengthPx * Math.tan(toRadians(computeDiscRadiusDeg(body, observer, timeMs)));
