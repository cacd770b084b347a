import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useApi } from '../../../api';
import { LINK_DATA_KEY } from '../utils/queryKeys';
import { useRefreshLinks } from './useLinks';
import { useRefetchOnFocus } from './useRefetch';

const PHOTO_CACHE_TIME_MS = 60_000;

// Consecutive pages overlap when an item was added between their requests.
const selectItems = ({ pages }) =>
  uniqBy(
    pages.flatMap(({ items }) => items),
    'id',
  );

function readAsDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Returns the query key and the request function of `path` under the link. */
function useLinkResource(linkId, path) {
  const api = useApi();
  const refreshLinks = useRefreshLinks();

  async function fetchResource(options) {
    try {
      return await api.get(`/coach-links/${linkId}/${path}`, options);
    } catch (error) {
      // The other side may have ended the link.
      if (error.status === 404) refreshLinks();
      throw error;
    }
  }

  return { queryKey: [...LINK_DATA_KEY, linkId, path], fetchResource };
}

/** Queries `path` under the link. The result is kept offline until the link ends. */
export function useLinkData(linkId, path) {
  const { queryKey, fetchResource } = useLinkResource(linkId, path);
  const query = useQuery({ queryKey, queryFn: () => fetchResource(), meta: { isPersisted: true } });
  useRefetchOnFocus(query);
  return query;
}

/** Like `useLinkData` for a paged list. `data` holds the items of all loaded pages. */
export function useLinkItems(linkId, path, options) {
  const { queryKey, fetchResource } = useLinkResource(linkId, path);
  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchResource({ params: { cursor: pageParam } }),
    initialPageParam: '0',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectItems,
    meta: { isPersisted: true },
  });
  useRefetchOnFocus(query);
  return query;
}

/** Queries a check-in's photo as a data URI, so that it is never written to the phone's storage. */
export function useLinkPhoto(linkId, photoKey) {
  const { queryKey, fetchResource } = useLinkResource(linkId, `photos/${photoKey}`);
  return useQuery({
    queryKey,
    queryFn: async () => readAsDataUri(await fetchResource({ responseType: 'blob' })),
    staleTime: Infinity,
    gcTime: PHOTO_CACHE_TIME_MS,
  });
}
