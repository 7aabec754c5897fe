import { z } from 'zod';
import { create } from 'zustand';

import { alignmentCriteriaSchema } from '@/domain/search/alignment-criteria';
import { DEFAULT_MILKY_WAY_CRITERIA, milkyWayCriteriaSchema } from '@/domain/search/milky-way-search';
import { searchPeriodSchema } from '@/domain/search/search-period';
import { DEFAULT_LENS, lensSchema } from '@/domain/shot/lens';

/** A missing or invalid stored field takes its default, and the other fields are kept. */
export const findStateSchema = z.object({
  mode: z.enum(['alignments', 'milkyWay']).catch('alignments'),
  /** Null until the user chooses a search. */
  criteria: alignmentCriteriaSchema.nullable().catch(null),
  period: searchPeriodSchema.catch({ yearCount: 2 }),
  order: z.enum(['date', 'light']).catch('date'),
  milkyWayCriteria: milkyWayCriteriaSchema.catch(DEFAULT_MILKY_WAY_CRITERIA),
  lens: lensSchema.catch(DEFAULT_LENS),
});

type FindState = z.infer<typeof findStateSchema>;

export const useFindStore = create<FindState>(() => findStateSchema.parse({}));

export const updateFindState = (changes: Partial<FindState>): void => useFindStore.setState(changes);
