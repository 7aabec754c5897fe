import { useEffect, useState } from 'react';

import { MAX_PLACE_QUERY_LENGTH, type PlaceResult } from '@/domain/places/place-search';
import { truncateCodePoints } from '@/domain/text/code-points';
import { useServices } from '@/hooks/use-services';
import { getPlaces } from '@/services/server-api';
import { useConnectivityStore } from '@/stores/connectivity.store';

const TYPING_DELAY_MS = 200;

export interface PlaceSearch {
  status: 'idle' | 'loading' | 'loaded' | 'unavailable';
  /** While loading, the results of the previous query. */
  places: PlaceResult[];
  retry: () => void;
}

interface Reply {
  query: string;
  /** Null when the request failed. */
  places: PlaceResult[] | null;
}

/** Searches the server as `query` changes. An empty query sends nothing. */
export const usePlaceSearch = (query: string): PlaceSearch => {
  const { server } = useServices();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const [reply, setReply] = useState<Reply | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!query || !server || !isOnline) return undefined;
    const controller = new AbortController();
    const storeReply = (places: Reply['places']): void => {
      if (!controller.signal.aborted) setReply({ query, places });
    };
    // The limit counts UTF-16 units, and a code point has at most two.
    const text = truncateCodePoints(query, MAX_PLACE_QUERY_LENGTH / 2);
    const timer = setTimeout(() => {
      getPlaces(server, text, controller.signal).then(storeReply, () => storeReply(null));
    }, TYPING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [server, query, isOnline, retryCount]);

  const retry = (): void => {
    setReply(null);
    setRetryCount(retryCount + 1);
  };

  if (!query) {
    // Otherwise the next search would start by showing these results.
    if (reply) setReply(null);
    return { status: 'idle', places: [], retry };
  }
  if (!server || !isOnline) return { status: 'unavailable', places: [], retry };
  if (reply?.query !== query) return { status: 'loading', places: reply?.places ?? [], retry };
  return { status: reply.places ? 'loaded' : 'unavailable', places: reply.places ?? [], retry };
};
