import type { BoundingBox, Coordinates } from '../types';

/** Returns one box, or two when `bbox` crosses the antimeridian. */
export const splitAtAntimeridian = ([west, south, east, north]: BoundingBox): BoundingBox[] =>
  west <= east
    ? [[west, south, east, north]]
    : [
        [west, south, 180, north],
        [-180, south, east, north],
      ];

export const containsCoordinates = (bbox: BoundingBox, { lat, lon }: Coordinates): boolean =>
  splitAtAntimeridian(bbox).some(
    ([west, south, east, north]) => lon >= west && lon <= east && lat >= south && lat <= north,
  );

/** Returns the corners clockwise from the north-west. Longitudes continue past 180° across the antimeridian. */
export const getBoxCorners = ([west, south, east, north]: BoundingBox): Coordinates[] => {
  const continuedEast = east < west ? east + 360 : east;
  return [
    { lat: north, lon: west },
    { lat: north, lon: continuedEast },
    { lat: south, lon: continuedEast },
    { lat: south, lon: west },
  ];
};
