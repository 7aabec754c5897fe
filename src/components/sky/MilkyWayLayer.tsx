import milkyWayTexture from '@assets/images/milky-way.png';
import { FilterMode, ImageShader, Rect, Shader, Skia, useImage } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Palette } from '@/theme/palette';

import { computeViewUniforms, EMPTY_CAMERA, MILKY_WAY_SHADER } from './milky-way-shader';
import type { SkyCanvasProps } from './sky-canvas-props';

interface MilkyWayLayerProps extends Pick<SkyCanvasProps, 'camera' | 'state' | 'backdropOpacity'> {
  palette: Palette;
}

/** The sky's color and the Milky Way, computed for each pixel on the GPU. */
export const MilkyWayLayer = ({
  camera,
  state,
  backdropOpacity,
  palette,
}: MilkyWayLayerProps): ReactElement | null => {
  const texture = useImage(milkyWayTexture);
  const effect = useMemo(() => Skia.RuntimeEffect.Make(MILKY_WAY_SHADER)!, []);
  const styleUniforms = useMemo(
    () => ({
      mapSize: [texture?.width() ?? 0, texture?.height() ?? 0],
      backdropOpacity,
      nightColor: [...Skia.Color(palette.skyNight)],
      dayColor: [...Skia.Color(palette.skyDay)],
      armColor: [...Skia.Color(palette.milkyWayArm)],
      coreColor: [...Skia.Color(palette.milkyWayCore)],
    }),
    [texture, backdropOpacity, palette],
  );
  const uniforms = useDerivedValue(() => ({
    ...styleUniforms,
    ...computeViewUniforms(camera.get() ?? EMPTY_CAMERA, state.get()),
  }));
  const bounds = useDerivedValue(() => {
    const { width, height } = camera.get() ?? EMPTY_CAMERA;
    return { x: 0, y: 0, width, height };
  });

  return (
    texture && (
      <Rect rect={bounds}>
        <Shader source={effect} uniforms={uniforms}>
          <ImageShader image={texture} tx="repeat" ty="clamp" sampling={{ filter: FilterMode.Linear }} />
        </Shader>
      </Rect>
    )
  );
};
