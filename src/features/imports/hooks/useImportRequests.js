import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi, useFileTransfer } from '../../../api';
import { ApiError } from '../../../api/ApiError';
import { useSyncNow } from '../../../sync';

const IMPORTS_PATH = '/imports/workouts';
const IMPORTS_QUERY_KEY = ['workoutImports'];
const MAX_FILE_BYTES = 20 * 1024 * 1024;
const UNDO_TIMEOUT_MS = 120_000;

/** Returns a function that posts the picked `file` with the request `fields`. */
function useFileUpload({ uri, size }) {
  const { uploadFile } = useFileTransfer();
  return async function postFile(fields, signal) {
    if (size > MAX_FILE_BYTES) throw new ApiError({ code: 'payload_too_large', status: 413 });
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return uploadFile(IMPORTS_PATH, {
      uri,
      mimeType: 'text/csv',
      fields: { ...fields, timeZone },
      signal,
    });
  };
}

/**
 * A mutation of the history on the server. It syncs first, so that the server knows this phone's
 * edits and exercises, and again afterwards. Its `data` is the response with `isSynced`.
 */
function useHistoryMutation(sendRequest) {
  const syncNow = useSyncNow();
  const queryClient = useQueryClient();
  const [isDownloading, setIsDownloading] = useState(false);

  async function changeHistory(variables) {
    setIsDownloading(false);
    if (!(await syncNow())) throw new ApiError({ code: 'network_error' });
    const response = await sendRequest(variables);
    setIsDownloading(true);
    return { ...response, isSynced: await syncNow() };
  }

  const mutation = useMutation({
    mutationFn: changeHistory,
    // A request whose response was lost may still have been applied.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: IMPORTS_QUERY_KEY });
    },
  });
  return { ...mutation, isDownloading };
}

export function usePastImports() {
  const api = useApi();
  return useQuery({
    queryKey: IMPORTS_QUERY_KEY,
    queryFn: async () => (await api.get(IMPORTS_PATH)).items,
    meta: { isPersisted: true },
  });
}

/** Queries the dry run of `file`. `formatFields` are the units and date order chosen so far. */
export function useImportPreview(file, formatFields) {
  const postFile = useFileUpload(file);
  return useQuery({
    queryKey: ['workoutImportPreview', file.uri, formatFields],
    queryFn: ({ signal }) => postFile({ ...formatFields, isDryRun: 'true' }, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
}

export function useImportFile(file) {
  const postFile = useFileUpload(file);
  return useHistoryMutation(({ exerciseMappings, ...fields }) =>
    postFile({ ...fields, exerciseMappings: JSON.stringify(exerciseMappings) }),
  );
}

export function useUndoImport() {
  const api = useApi();
  return useHistoryMutation((importId) =>
    api.delete(`${IMPORTS_PATH}/${importId}`, { timeoutMs: UNDO_TIMEOUT_MS }),
  );
}
