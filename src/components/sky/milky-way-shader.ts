import type { Uniforms } from '@shopify/react-native-skia';

import { clamp } from '@/domain/math/numbers';
import { type SkyCamera, toEquatorialCamera } from '@/domain/sky/sky-camera';
import type { SkyState } from '@/domain/sky/sky-state';
import type { Vector3 } from '@/domain/types';

/** Inverts projectOntoSky for each pixel, and reads the Milky Way's brightness in that J2000 direction. */
export const MILKY_WAY_SHADER = `
uniform shader brightnessMap;
uniform float2 mapSize;
uniform float3 right, up, forward, zenith;
uniform float2 center;
uniform float focalLength, isDome, daylight, backdropOpacity, glowOpacity;
uniform float4 nightColor, dayColor, armColor, coreColor;

const float PI = 3.14159265;

float getCoverage(float3 direction) {
  return smoothstep(-0.004, 0.004, dot(direction, zenith));
}

float getBrightness(float3 direction) {
  float2 position = float2(
    0.5 + atan(direction.y, direction.x) / (2 * PI),
    0.5 - asin(clamp(direction.z, -1, 1)) / PI);
  return brightnessMap.eval(position * mapSize).r * getCoverage(direction);
}

half4 main(float2 pixel) {
  float2 offset = (pixel - center) / focalLength;
  float3 lateral = offset.x * right - offset.y * up;
  float brightness;
  float coverage;
  if (isDome > 0.5) {
    // The line of sight crosses a tilted dome twice.
    float3 depth = sqrt(max(0, 1 - dot(offset, offset))) * forward;
    float edge = clamp((1 - length(offset)) * focalLength, 0, 1);
    brightness = edge * max(getBrightness(lateral - depth), getBrightness(lateral + depth));
    coverage = edge * getCoverage(lateral - depth);
  } else {
    float3 direction = normalize(forward + lateral);
    brightness = getBrightness(direction);
    coverage = getCoverage(direction);
  }
  float4 backdrop = mix(nightColor, dayColor, daylight) * coverage * backdropOpacity;
  float4 glow = mix(armColor, coreColor, brightness) * pow(brightness, 0.85) * glowOpacity;
  return half4(glow + backdrop * (1 - glow.a));
}`;

/** The sine of the sun's depression at the end of astronomical twilight. */
const SIN_FULL_DARKNESS = 0.309;

/** In AR the camera's picture shows through the band. */
const GLOW_OPACITIES = { dome: 1, pinhole: 0.62 };

const toArray = ({ x, y, z }: Vector3): number[] => {
  'worklet';
  return [x, y, z];
};

/** Returns the uniforms that change with the camera and the time. */
export const computeViewUniforms = (camera: SkyCamera, { axes, bodies }: SkyState): Uniforms => {
  'worklet';
  const { right, up, forward } = toEquatorialCamera(camera, axes);
  return {
    right: toArray(right),
    up: toArray(up),
    forward: toArray(forward),
    zenith: toArray(axes.zenith),
    center: [camera.width / 2, camera.height / 2],
    focalLength: camera.focalLengthPx,
    isDome: camera.projection === 'dome' ? 1 : 0,
    glowOpacity: GLOW_OPACITIES[camera.projection],
    daylight: clamp(1 + bodies.sun.direction.z / SIN_FULL_DARKNESS, 0, 1),
  };
};

/** A camera with no area, so nothing is drawn through it. */
export const EMPTY_CAMERA: SkyCamera = {
  projection: 'pinhole',
  right: { x: 1, y: 0, z: 0 },
  up: { x: 0, y: 0, z: 1 },
  forward: { x: 0, y: 1, z: 0 },
  focalLengthPx: 1,
  width: 0,
  height: 0,
};
