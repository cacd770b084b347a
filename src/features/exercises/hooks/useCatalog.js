import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../api';
import { useLocalValue } from '../../../storage';

const VALUE_NAME = 'exerciseCatalog';
const MAX_AGE_MS = 24 * 60 * 60 * 1000;
const MISSING_CATALOG_RETRY_MS = 30_000;

export function hasStoredCatalog(storage) {
  return storage.listKeys(`values/${VALUE_NAME}`).length > 0;
}

/** The `value` is the phone's copy of the catalog, `{ etag, items }`, or null before a download. */
export function useCatalog() {
  return useLocalValue(VALUE_NAME);
}

/** Keeps the phone's copy current while mounted. Returns the query, for its error and `refetch`. */
export function useCatalogDownload() {
  const api = useApi();
  const { value: catalog, isPending, setValue } = useCatalog();

  async function downloadCatalog() {
    const { status, headers, data } = await api.fetchResponse({
      method: 'get',
      url: '/exercises',
      headers: catalog?.etag ? { 'If-None-Match': catalog.etag } : {},
    });
    if (status === 200) await setValue({ etag: headers.etag, items: data.items });
    return status;
  }

  return useQuery({
    queryKey: ['exerciseCatalogDownload'],
    queryFn: downloadCatalog,
    enabled: !isPending,
    staleTime: MAX_AGE_MS,
    refetchInterval: catalog ? false : MISSING_CATALOG_RETRY_MS,
  });
}
