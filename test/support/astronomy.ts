export const createObserver = (lat, lon, overrides = {}) => ({
  lat,
  lon,
  heightAboveGroundM: 0,
  refraction: true,
  ...overrides,
});

const toRadians = (angleDeg) => (angleDeg * Math.PI) / 180;

/** Haversine separation of two positions. */
export const computeSeparationArcsec = (a, b) => {
  const haversine =
    Math.sin(toRadians(a.altitudeDeg - b.altitudeDeg) / 2) ** 2 +
    Math.cos(toRadians(a.altitudeDeg)) *
      Math.cos(toRadians(b.altitudeDeg)) *
      Math.sin(toRadians(a.azimuthDeg - b.azimuthDeg) / 2) ** 2;
  return ((2 * Math.asin(Math.sqrt(haversine)) * 180) / Math.PI) * 3600;
};

/** Asserts the count of a reference event list, and each time within the reference tolerance. */
export const expectReferenceTimes = (actualEvents, expectedEvents) => {
  expect(actualEvents).toHaveLength(expectedEvents.length);
  expectedEvents.forEach(({ time, grazing }, index) => {
    expect(Math.abs(actualEvents[index].timeMs - Date.parse(time))).toBeLessThan(grazing ? 120_000 : 3000);
  });
};
