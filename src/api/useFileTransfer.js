import { useMemo } from 'react';
import { useServices } from '../shared/hooks/useServices';
import { useApi } from './useApi';

const TRANSFER_TIMEOUT_MS = 120_000;

/** Returns file uploads and downloads with the API client's token refresh and ApiError. */
export function useFileTransfer() {
  const api = useApi();
  const { fileStore } = useServices();

  return useMemo(() => {
    async function transferFile(
      transfer,
      path,
      { signal, timeoutMs = TRANSFER_TIMEOUT_MS, ...file },
    ) {
      const transport = (init) => transfer({ ...init, ...file, url: api.baseUrl + path });
      return (await api.sendAuthorizedRequest(transport, { signal, timeoutMs })).data;
    }

    return {
      /** Posts `{ uri, mimeType, fields }` as the multipart field `file`. Resolves to the body. */
      uploadFile: (path, options) => transferFile(fileStore.uploadFile, path, options),
      /** Saves the response as `{ fileName }` in the cache. Resolves to its local URI. */
      downloadFile: (path, options) => transferFile(fileStore.downloadFile, path, options),
    };
  }, [api, fileStore]);
}
