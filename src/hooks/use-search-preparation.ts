import { useCallback } from 'react';

import { prepareSearch } from '@/domain/locations/query-locations';
import { useLocationsStore } from '@/stores/locations.store';

import { useJob } from './use-job';

/** Folds the saved locations' text in slices, so that the first keystroke of a search does not. */
export const useSearchPreparation = (): void => {
  const locations = useLocationsStore((state) => state.locations);
  useJob(useCallback(() => prepareSearch(locations), [locations]));
};
