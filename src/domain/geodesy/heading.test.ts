import { smoothHeadingDeg } from './heading';

describe('smoothHeadingDeg', () => {
  it('passes through north by the shorter arc', () => {
    expect(smoothHeadingDeg(350, 30, 0.5)).toBe(10);
  });
});
