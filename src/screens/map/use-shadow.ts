import { computeShadowLengthM } from '@/domain/astronomy/shadow';
import { useBodyPosition } from '@/hooks/use-body-position';
import { useSettingsStore } from '@/stores/settings.store';

interface Shadow {
  lengthM: number;
  bearingDeg: number;
}

/** Returns the shadow at the selected time, or null while the sun is at or below the horizon. */
export const useShadow = (): Shadow | null => {
  const { azimuthDeg, altitudeDeg } = useBodyPosition('sun');
  const lengthM = computeShadowLengthM(
    useSettingsStore((state) => state.shadowObjectHeightM),
    altitudeDeg,
  );
  return lengthM === null ? null : { lengthM, bearingDeg: azimuthDeg + 180 };
};
