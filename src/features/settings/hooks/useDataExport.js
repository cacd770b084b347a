import { useMutation } from '@tanstack/react-query';
import { useFileTransfer } from '../../../api';
import { ApiError } from '../../../api/ApiError';
import { useServices } from '../../../shared/hooks/useServices';
import { useSyncNow } from '../../../sync';

const FILE_NAME = 'tercet-export.zip';
const EXPORT_TIMEOUT_MS = 15 * 60_000;

/** A mutation that syncs, downloads the account's archive and opens the share sheet. */
export function useDataExport() {
  const syncNow = useSyncNow();
  const { downloadFile } = useFileTransfer();
  const { fileStore } = useServices();

  async function exportData() {
    // The server builds the archive, so it would lack any entry that is still in the outbox.
    if (!(await syncNow())) throw new ApiError({ code: 'network_error' });
    const uri = await downloadFile('/account/export', {
      fileName: FILE_NAME,
      timeoutMs: EXPORT_TIMEOUT_MS,
    });
    await fileStore.shareFile(uri, { fileName: FILE_NAME, mimeType: 'application/zip' });
  }

  return useMutation({ mutationFn: exportData });
}
