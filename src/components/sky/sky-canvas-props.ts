import type { DerivedValue } from 'react-native-reanimated';

import type { ScreenRect } from '@/domain/geodesy/map-camera';
import type { SkyCamera } from '@/domain/sky/sky-camera';
import type { SkyState } from '@/domain/sky/sky-state';

import type { SkyGuides } from './sky-guides';

/** The derived values change on every frame without a render. Memoize the other props. */
export interface SkyCanvasProps {
  /** Nothing is drawn while it is null. */
  camera: DerivedValue<SkyCamera | null>;
  state: DerivedValue<SkyState>;
  guides: SkyGuides;
  /** Whether the Milky Way, its center and the stars are drawn. */
  showsStars: boolean;
  /** The opacity of the sky's own color, 0 to 1. */
  backdropOpacity: number;
  /** Parts of the canvas that labels avoid. */
  coveredRects: DerivedValue<ScreenRect[]>;
}
