import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../api';
import { showToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/utils/getErrorMessage';
import { useSyncNow } from '../../../sync';
import { calculateProgramProgress } from '../../programs';
import { useLinkData } from './useLinkData';
import { useRefreshLinks } from './useLinks';

/** Returns the `query` of the client's active program, and its ProgramProgress if there is one. */
export function useClientProgram(linkId) {
  const query = useLinkData(linkId, 'active-program');
  const { program, sessions } = query.data ?? {};
  return { query, progress: program && calculateProgramProgress(program, sessions) };
}

/** Returns the mutation that assigns the coach's program with the given id. */
export function useAssignProgram(linkId) {
  const api = useApi();
  const syncNow = useSyncNow();

  async function assignProgram(programId) {
    // The server copies its own version, so the coach's latest edits are uploaded first.
    await syncNow();
    return api.post(`/coach-links/${linkId}/programs`, { programId });
  }

  return useMutation({ mutationFn: assignProgram, onSuccess: useRefreshLinks() });
}

/** Returns a function that saves an assigned program. A failure is shown, and resolves to null. */
export function useSaveAssignedProgram(linkId) {
  const api = useApi();

  return async function saveProgram({ id, title, days, createdAt }) {
    try {
      return await api.put(`/coach-links/${linkId}/programs/${id}`, { title, days, createdAt });
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
      return null;
    }
  };
}
