import { create } from 'zustand';

import type { Coordinates } from '@/domain/types';

/** A search result that was chosen. Typed coordinates have no name. */
export interface RecentSearch extends Coordinates {
  name: string | null;
}

interface RecentSearchesState {
  /** The newest is first. */
  recentSearches: RecentSearch[];
}

export const useRecentSearchesStore = create<RecentSearchesState>(() => ({ recentSearches: [] }));
