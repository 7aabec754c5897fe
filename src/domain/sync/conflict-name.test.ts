import { restoreCopyName } from './conflict-name';

describe('restoreCopyName', () => {
  it("removes the suffix from a name that differs from the original's", () => {
    expect(restoreCopyName('Summit (conflict)', 'Ridge')).toBe('Summit');
  });

  it('restores the characters that the suffix replaced', () => {
    expect(restoreCopyName(`${'a'.repeat(69)} (conflict)`, 'a'.repeat(80))).toBe('a'.repeat(80));
  });
});
