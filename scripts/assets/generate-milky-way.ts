// Rasterizes the Milky Way's five brightness contours. Right ascension runs from −180° to 180°, north is up.
import type { MultiPolygon, Position } from 'geojson';
import sharp from 'sharp';

import { normalizeSignedDeg } from '@/domain/math/angles';
import { interpolateLinear } from '@/domain/math/numbers';

import { writeAsset } from './asset-files';
import { readCelestialFeatures } from './celestial-data';

const WIDTH = 1536;
const HEIGHT = WIDTH / 2;
const BLUR_SIGMA_PX = 2.6;
const WRAP_MARGIN_PX = 16;

/** The gray level that each contour adds, from the faintest. */
const CONTOUR_LEVELS = [44, 50, 56, 56, 49];

/** Returns the declinations at which the rings cross a meridian, from north to south. */
const findCrossingsDeg = (rings: Position[][], meridianDeg: number): number[] => {
  const crossingsDeg: number[] = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [start, end] = [ring[index - 1]!, ring[index]!];
      const startDeg = normalizeSignedDeg(start[0]! - meridianDeg);
      const endDeg = normalizeSignedDeg(end[0]! - meridianDeg);
      if (startDeg < 0 !== endDeg < 0 && Math.abs(endDeg - startDeg) < 180)
        crossingsDeg.push(interpolateLinear(start[1]!, end[1]!, startDeg / (startDeg - endDeg)));
    }
  }
  return crossingsDeg.sort((a, b) => b - a);
};

const toRow = (declinationDeg: number): number => Math.round(((90 - declinationDeg) / 180) * HEIGHT);

// The margin repeats the opposite edge, so the blur leaves no seam.
const paddedWidth = WIDTH + 2 * WRAP_MARGIN_PX;
const pixels = new Uint8Array(paddedWidth * HEIGHT);
readCelestialFeatures<MultiPolygon>('mw.json').forEach(({ geometry }, contourIndex) => {
  const rings = geometry.coordinates.flat();
  for (let column = 0; column < paddedWidth; column++) {
    // The north pole is outside every contour, so each pair of crossings encloses the inside.
    const rows = findCrossingsDeg(rings, ((column - WRAP_MARGIN_PX + 0.5) * 360) / WIDTH - 180).map(toRow);
    for (let index = 1; index < rows.length; index += 2) {
      for (let row = rows[index - 1]!; row < rows[index]!; row++)
        pixels[row * paddedWidth + column]! += CONTOUR_LEVELS[contourIndex]!;
    }
  }
});

const writeTexture = async (): Promise<void> => {
  const blurred = await sharp(pixels, { raw: { width: paddedWidth, height: HEIGHT, channels: 1 } })
    .blur({ sigma: BLUR_SIGMA_PX, minAmplitude: 0.01 })
    .png()
    .toBuffer();
  const texture = sharp(blurred).extract({ left: WRAP_MARGIN_PX, top: 0, width: WIDTH, height: HEIGHT });
  writeAsset(
    'assets/images/milky-way.png',
    await texture.toColorspace('b-w').png({ compressionLevel: 9 }).toBuffer(),
  );
};

void writeTexture();
