import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../../api';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useRecordQuery } from '../../../storage';
import { buildSearchSections, listLocalResults } from '../utils/searchSections';
import { readOwnFoods } from './readOwnFoods';
import { useCommonFoods } from './useCommonFoods';

const DEBOUNCE_DELAY_MS = 200;
const RESULT_CACHE_MS = 5 * 60 * 1000;
const MIN_SERVER_QUERY_LENGTH = 2;

function useLocalResults() {
  const commonFoods = useCommonFoods();
  // The list is read once for each visit to the screen, so that adding a food does not move rows.
  const { data: ownFoods } = useRecordQuery({
    queryKey: ['ownFoods'],
    collections: ['customFoods'],
    readData: readOwnFoods,
    gcTime: 0,
  });
  return useMemo(
    () => ownFoods && listLocalResults({ ...ownFoods, commonFoods }),
    [ownFoods, commonFoods],
  );
}

function useServerSearch(query) {
  const api = useApi();
  const canSearch = useIsOnline() && query.length >= MIN_SERVER_QUERY_LENGTH;
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);

  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['foodSearch', query],
    queryFn: ({ signal }) => api.get('/foods', { params: { query }, signal }),
    enabled: canSearch && query === debouncedQuery,
    staleTime: RESULT_CACHE_MS,
    gcTime: RESULT_CACHE_MS,
  });
  return { serverFoods: data?.items, isSearching: canSearch && isPending, error, refetch };
}

/** Returns the `sections` for `query`: this phone's matches at once, and the server's as they arrive. */
export function useFoodSearch(query) {
  const localResults = useLocalResults();
  const { serverFoods, ...serverState } = useServerSearch(query);
  const sections = useMemo(
    () => localResults && buildSearchSections({ query, localResults, serverFoods }),
    [query, localResults, serverFoods],
  );
  return { sections, ...serverState };
}
