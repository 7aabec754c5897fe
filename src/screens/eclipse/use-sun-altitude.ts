import { toApparentAltitudeDeg } from '@/domain/astronomy/refraction';
import type { EclipseView } from '@/domain/eclipse/besselian';
import { useSettingsStore } from '@/stores/settings.store';

/** Returns the altitude that the other screens show, which includes refraction when Settings has it on. */
export const useSunAltitudeDeg = ({ sunAltitudeDeg }: EclipseView): number =>
  useSettingsStore((state) => state.refraction) ? toApparentAltitudeDeg(sunAltitudeDeg) : sunAltitudeDeg;
