import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Canvas, createPicture, Picture, Skia, StrokeCap, useFont } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { getSkyCatalog } from '@/domain/sky/sky-catalog';
import type { Body } from '@/domain/types';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';

import { drawSky, type SkyContent } from './draw-sky';
import { MilkyWayLayer } from './MilkyWayLayer';
import type { SkyCanvasProps } from './sky-canvas-props';
import type { SkyPainter } from './sky-painter';

const FONT_SIZE_PX = 11.5;

/** Draws the sky on the UI thread. Screens use SkyCanvas, which loads Skia first on the web. */
export const SkiaSkyCanvas = ({
  camera,
  state,
  guides,
  showsStars,
  backdropOpacity,
  coveredRects,
}: SkyCanvasProps): ReactElement => {
  const palette = usePalette();
  const font = useFont(Inter_500Medium, FONT_SIZE_PX);
  const paint = useMemo(() => {
    const roundPaint = Skia.Paint();
    roundPaint.setStrokeCap(StrokeCap.Round);
    return roundPaint;
  }, []);
  const colors = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(palette).map(([token, color]) => [token, Skia.Color(color)]),
      ) as SkyPainter['colors'],
    [palette],
  );
  const content = useMemo((): SkyContent => {
    const bodies: Body[] = showsStars ? ['galacticCenter', 'sun', 'moon'] : ['sun', 'moon'];
    return {
      catalog: showsStars ? getSkyCatalog() : null,
      guides,
      bodyNames: bodies.map((body) => ({ body, name: t(`sky.shortBody.${body}`) })),
    };
  }, [guides, showsStars]);

  const picture = useDerivedValue(() =>
    createPicture((canvas) => {
      const currentCamera = camera.get();
      if (!currentCamera || !font) return;
      const painter = {
        canvas,
        camera: currentCamera,
        paint,
        font,
        colors,
        occupiedRects: [...coveredRects.get()],
      };
      drawSky(painter, content, state.get());
    }),
  );

  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      {showsStars && (
        <MilkyWayLayer camera={camera} state={state} backdropOpacity={backdropOpacity} palette={palette} />
      )}
      <Picture picture={picture} />
    </Canvas>
  );
};
