import { MAX_NAME_LENGTH } from '../locations/location';
import { truncateCodePoints } from '../text/code-points';

const CONFLICT_SUFFIX = ' (conflict)';

const removeConflictSuffix = (name: string): string =>
  name.endsWith(CONFLICT_SUFFIX) ? name.slice(0, -CONFLICT_SUFFIX.length) : name;

/** Returns `name` with one suffix, truncated to fit the name limit. */
export const addConflictSuffix = (name: string): string =>
  truncateCodePoints(removeConflictSuffix(name), MAX_NAME_LENGTH - CONFLICT_SUFFIX.length) + CONFLICT_SUFFIX;

/** Returns a copy's name without the suffix. A name that was truncated to fit it is taken from the original. */
export const restoreCopyName = (copyName: string, originalName?: string): string =>
  originalName !== undefined && addConflictSuffix(originalName) === copyName
    ? originalName
    : removeConflictSuffix(copyName);
