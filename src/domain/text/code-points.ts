const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export const countCodePoints = (text: string): number =>
  text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);

/** Returns at most the first `maxCount` code points, so a surrogate pair is never split. */
export const truncateCodePoints = (text: string, maxCount: number): string =>
  text.length <= maxCount
    ? text
    : Array.from(text.slice(0, 2 * maxCount))
        .slice(0, maxCount)
        .join('');

// With the u flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Removes NUL and unpaired surrogates, which SQLite and PostgreSQL text columns cannot hold. */
export const removeUnstorableCharacters = (text: string): string => text.replace(UNSTORABLE_CHARACTERS, '');
