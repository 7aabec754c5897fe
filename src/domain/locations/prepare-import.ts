import type { Job } from '../jobs/job';
import type { ParsedKml } from '../kml/parse-kml';
import { createLocation } from './apply-draft';
import { createDuplicateIndex } from './duplicate-index';
import { locationDraftSchema, type UnsavedLocation } from './location';

export interface ImportSummary {
  addedCount: number;
  duplicateCount: number;
  noPointCount: number;
  shortenedNameCount: number;
  shortenedNotesCount: number;
}

export interface PreparedImport {
  locations: UnsavedLocation[];
  summary: ImportSummary;
}

export interface ImportContext {
  savedLocations: UnsavedLocation[];
  /** The name for a Placemark that has none. */
  defaultName: string;
  nowIso: string;
  createUuid: () => string;
}

/** Turns placemarks into new locations and leaves out duplicates. Yields the fraction checked. */
export function* prepareImport(
  { placemarks, skippedCount }: ParsedKml,
  { savedLocations, defaultName, nowIso, createUuid }: ImportContext,
): Job<PreparedImport> {
  const index = createDuplicateIndex();
  for (const location of savedLocations) {
    index.add(location);
    yield 0;
  }

  const locations: UnsavedLocation[] = [];
  const summary: ImportSummary = {
    addedCount: 0,
    duplicateCount: 0,
    noPointCount: skippedCount,
    shortenedNameCount: 0,
    shortenedNotesCount: 0,
  };
  for (const { name, lat, lon, notes, isNameShortened, areNotesShortened } of placemarks) {
    const draft = locationDraftSchema.parse({ name: name ?? defaultName, lat, lon, notes, isHome: false });
    if (index.hasDuplicate(draft)) {
      summary.duplicateCount++;
    } else {
      index.add(draft);
      locations.push(createLocation(draft, createUuid(), nowIso));
      summary.addedCount++;
      if (isNameShortened) summary.shortenedNameCount++;
      if (areNotesShortened) summary.shortenedNotesCount++;
    }
    yield (summary.addedCount + summary.duplicateCount) / placemarks.length;
  }
  return { locations, summary };
}
