import { computeColorScore } from './color-score';

const CLEAR = { low: 0, middle: 0, high: 0 };
const BROKEN_HIGH = { ...CLEAR, high: 0.55 };

/** Scores a sunset at 0°, 0° under `overhead`, with other skies to the west and the east. */
const scoreSunset = (overhead, west = CLEAR, east = CLEAR) => {
  const sampleClouds = ({ lon }) => {
    if (lon === 0) return overhead;
    return lon < 0 ? west : east;
  };
  return computeColorScore(sampleClouds, { lat: 0, lon: 0 }, 270)?.score ?? null;
};

describe('computeColorScore', () => {
  it.each(['middle', 'high'])('rewards broken %s cloud with an open path to the sun', (layer) => {
    expect(scoreSunset({ ...CLEAR, [layer]: 0.55 })).toBeGreaterThan(90);
  });

  it('scores a clear sky low', () => {
    expect(scoreSunset(CLEAR)).toBeLessThan(25);
  });

  it.each(['low', 'middle'])('scores an overcast of %s cloud low', (layer) => {
    const overcast = { ...CLEAR, [layer]: 1 };

    expect(scoreSunset(overcast, overcast)).toBeLessThan(25);
  });

  it('penalizes low cloud overhead', () => {
    expect(scoreSunset({ ...BROKEN_HIGH, low: 0.6 })).toBeLessThan(scoreSunset(BROKEN_HIGH) / 2);
  });

  it('penalizes cloud toward the sun', () => {
    expect(scoreSunset(BROKEN_HIGH, { ...CLEAR, low: 0.9 })).toBeLessThan(25);
  });

  it('ignores cloud away from the sun', () => {
    expect(scoreSunset(BROKEN_HIGH, CLEAR, { ...CLEAR, low: 1 })).toBe(scoreSunset(BROKEN_HIGH));
  });

  it("gives no score when the light's path leaves the grid", () => {
    expect(scoreSunset(BROKEN_HIGH, null)).toBeNull();
  });
});
