import type { Coordinates } from '@/domain/types';
import type { ArService } from '@/services/ar.service';
import type { PositionFailure } from '@/services/position.service';
import type { Services } from '@/services/services';

export type ArFailure = PositionFailure | 'noCompass' | 'cameraDenied' | 'cameraFailed';

export type ArAccess =
  | { status: 'starting' | 'locating' }
  | { status: 'failed'; failure: ArFailure }
  | { status: 'ready'; position: Coordinates };

interface AccessOptions {
  /** False on a return to the app: Android leaves the app for each prompt, so a new one would loop. */
  mayPrompt: boolean;
  onLocating: () => void;
}

/** Checks the compass, the camera and the position, in that order, and stops at the first failure. */
export const resolveArAccess = async (
  { ar, compass, position }: Pick<Services, 'compass' | 'position'> & { ar: ArService },
  { mayPrompt, onLocating }: AccessOptions,
): Promise<ArAccess> => {
  if (!(await compass?.checkHasMagnetometer())) return { status: 'failed', failure: 'noCompass' };
  if (!(await (mayPrompt ? ar.requestCameraPermission() : ar.checkCameraPermission())))
    return { status: 'failed', failure: 'cameraDenied' };
  if (!(await (mayPrompt ? position.requestPermission() : position.checkPermission())))
    return { status: 'failed', failure: 'permissionDenied' };

  onLocating();
  const result = await position.requestFix().catch(() => ({ failure: 'noFix' as const }));
  if ('failure' in result) return { status: 'failed', failure: result.failure };
  return { status: 'ready', position: { lat: result.fix.lat, lon: result.fix.lon } };
};
