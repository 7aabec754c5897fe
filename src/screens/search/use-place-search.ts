import { useEffect, useState } from 'react';

import { MAX_PLACE_QUERY_LENGTH, type PlaceResult } from '@/domain/places/place-search';
import { truncateCodePoints } from '@/domain/text/code-points';
import { useServices } from '@/hooks/use-services';
import { getPlaces } from '@/services/server-api';
import { useConnectivityStore } from '@/stores/connectivity.store';

const DEBOUNCE_MS = 200;

export interface PlaceSearch {
  status: 'idle' | 'loading' | 'loaded' | 'unavailable';
  /** While loading, the results of the previous query. */
  places: PlaceResult[];
  /** Null unless a request has failed. Without a connection, the search repeats when it returns. */
  retry: (() => void) | null;
}

interface PlaceResponse {
  query: string;
  /** Null when the request failed. */
  places: PlaceResult[] | null;
}

/** Searches the server as `query` changes. An empty query sends nothing. */
export const usePlaceSearch = (query: string): PlaceSearch => {
  const { server } = useServices();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const [response, setResponse] = useState<PlaceResponse | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!query || !server || !isOnline) return undefined;
    const controller = new AbortController();
    const storeResponse = (places: PlaceResponse['places']): void => {
      if (!controller.signal.aborted) setResponse({ query, places });
    };
    // The limit counts UTF-16 units, and a code point has at most two.
    const text = truncateCodePoints(query, MAX_PLACE_QUERY_LENGTH / 2);
    const timer = setTimeout(() => {
      getPlaces(server, text, controller.signal).then(storeResponse, () => storeResponse(null));
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [server, query, isOnline, retryCount]);

  const retrySearch = (): void => {
    setResponse(null);
    setRetryCount(retryCount + 1);
  };

  if (!query) {
    // Otherwise the next search would start by showing these results.
    if (response) setResponse(null);
    return { status: 'idle', places: [], retry: null };
  }
  if (!server || !isOnline) return { status: 'unavailable', places: [], retry: null };
  if (response?.query !== query) return { status: 'loading', places: response?.places ?? [], retry: null };
  if (response.places) return { status: 'loaded', places: response.places, retry: null };
  return { status: 'unavailable', places: [], retry: retrySearch };
};
