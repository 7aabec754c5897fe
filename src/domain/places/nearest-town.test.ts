import { findLargestTown, findNearestTown } from './nearest-town';

describe('findNearestTown', () => {
  it('finds a town in the neighboring cell', () => {
    expect(findNearestTown({ lat: 45.99, lon: 7.74 }).name).toBe('Zermatt');
  });

  it('returns null in the open ocean', () => {
    expect(findNearestTown({ lat: 30, lon: -40 })).toBeNull();
  });
});

describe('findLargestTown', () => {
  it('returns the most populous town of a time zone', () => {
    expect(findLargestTown('Europe/Zurich').name).toBe('Zürich');
  });
});
