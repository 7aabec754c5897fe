import events from '../../../test/fixtures/celestial-events.json';
import positions from '../../../test/fixtures/positions.json';
import { DAY_MS } from '../time/durations';
import { computeMoonPhase } from './moon-phase';

const computeMaxError = (actualField, expectedField) =>
  Math.max(
    ...positions.cases.map(({ time, moon }) =>
      Math.abs(computeMoonPhase(Date.parse(time))[actualField] - moon[expectedField]),
    ),
  );

describe('computeMoonPhase', () => {
  it('gives the illumination within 0.001', () => {
    expect(computeMaxError('illuminationFraction', 'illumination')).toBeLessThan(0.001);
  });

  it('gives the distance within 25 km', () => {
    expect(computeMaxError('distanceKm', 'distanceKm')).toBeLessThan(25);
  });

  it('names each principal phase at its instant', () => {
    const names = events.moonQuarters.map(({ time }) => computeMoonPhase(Date.parse(time)).name);

    expect(names).toEqual(events.moonQuarters.map(({ kind }) => kind));
  });

  it('names the phase that follows each principal phase', () => {
    const names = events.moonQuarters
      .slice(0, 4)
      .map(({ time }) => computeMoonPhase(Date.parse(time) + DAY_MS).name);

    expect(names).toEqual(['waxingCrescent', 'waxingGibbous', 'waningGibbous', 'waningCrescent']);
  });
});
