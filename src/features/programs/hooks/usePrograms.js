import maxBy from 'lodash/maxBy';
import { useRecordQuery } from '../../../storage';

// A download can briefly leave two programs active. The server keeps the later one.
async function readActiveProgram(recordStore) {
  return maxBy(await recordStore.getPartition('programs', 'active'), 'updatedAt') ?? null;
}

/** Queries the active program, which is null when there is none. */
export function useActiveProgram() {
  return useRecordQuery({
    queryKey: ['activeProgram'],
    collections: ['programs'],
    readData: readActiveProgram,
  });
}
