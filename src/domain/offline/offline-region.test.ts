import { countTilePacks, estimateRegionBytes, findRegionRefusal } from './offline-region';

const createExtent = (bbox, maxZoom = 14) => ({ bbox, minZoom: 0, maxZoom, styleType: 'street' });

/** 20 by 20 tiles at zoom 11. */
const LARGE_EXTENT = createExtent([0.01, 0.01, 3.5, 3.5]);

describe('countTilePacks', () => {
  it.each([
    [10, 2],
    [14, 3],
    [16, 4],
  ])('needs one pack a band for a point, down to zoom %d', (maxZoom, expectedCount) => {
    expect(countTilePacks(createExtent([10, 10, 10, 10], maxZoom))).toBe(expectedCount);
  });

  it('counts only the tiles beside the antimeridian', () => {
    expect(countTilePacks(createExtent([179.99, 10, -179.99, 10]))).toBe(6);
  });
});

describe('findRegionRefusal', () => {
  it('accepts a region under the limit', () => {
    expect(findRegionRefusal(LARGE_EXTENT, [])).toBeNull();
  });

  it('counts the other regions toward the limit', () => {
    expect(findRegionRefusal(LARGE_EXTENT, [LARGE_EXTENT])).toBe('tooManyRegions');
  });
});

describe('estimateRegionBytes', () => {
  it('grows about fourfold with each zoom level', () => {
    expect(
      estimateRegionBytes({ ...LARGE_EXTENT, maxZoom: 15 }) / estimateRegionBytes(LARGE_EXTENT),
    ).toBeCloseTo(4, 0);
  });
});
