import maxBy from 'lodash/maxBy';
import { addDays, getLocalDay } from '../../../shared/utils/days';
import { useRecordQuery } from '../../../storage';
import { calculateProgramProgress } from '../utils/programProgress';

// A session's date can be edited to a day before its program was created.
const BACKDATING_MARGIN_DAYS = 14;

// A download can briefly leave two programs active.
async function readActiveProgram(recordStore) {
  return maxBy(await recordStore.getPartition('programs', 'active'), 'updatedAt') ?? null;
}

async function readProgress(recordStore, program) {
  if (!program) return null;
  const from = addDays(getLocalDay(program.createdAt), -BACKDATING_MARGIN_DAYS);
  return calculateProgramProgress(program, await recordStore.getRecords('sessions', { from }));
}

/** Queries the active program, which is null when there is none. */
export function useActiveProgram() {
  return useRecordQuery({
    queryKey: ['activeProgram'],
    collections: ['programs'],
    readData: readActiveProgram,
  });
}

/** Queries the ProgramProgress of the active program, or null. */
export function useActiveProgramProgress() {
  return useRecordQuery({
    queryKey: ['activeProgramProgress'],
    collections: ['programs', 'sessions'],
    readData: async (recordStore) =>
      readProgress(recordStore, await readActiveProgram(recordStore)),
  });
}

/** Queries the ProgramProgress of `programId`, or null for a deleted program. */
export function useProgramProgress(programId) {
  return useRecordQuery({
    queryKey: ['programProgress', programId],
    collections: ['programs', 'sessions'],
    readData: async (recordStore) =>
      readProgress(recordStore, await recordStore.findRecord('programs', programId)),
    // The editor copies the first result into its draft, so that result must not be a stale one.
    gcTime: 0,
  });
}
