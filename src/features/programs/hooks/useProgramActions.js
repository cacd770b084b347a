import { randomUUID } from 'expo-crypto';
import pick from 'lodash/pick';
import union from 'lodash/union';
import without from 'lodash/without';
import { showToast } from '../../../shared/components';
import { useRecordStore, useRecordWriter } from '../../../storage';

/** Returns the fields that start `program` afresh: no session refers to the new day ids. */
function createResetFields(program) {
  return {
    days: program.days.map((day) => ({ ...day, id: randomUUID() })),
    skippedDayIds: [],
    createdAt: new Date().toISOString(),
  };
}

/** Returns the writes to the user's programs. Each resolves to null when the write fails. */
export function useProgramActions() {
  const recordStore = useRecordStore();
  const { writeRecords, saveRecord, deleteRecord } = useRecordWriter();

  function writePrograms(programs) {
    return writeRecords(programs.map((record) => ({ collection: 'programs', record })));
  }

  async function listReplacedPrograms({ id, status }) {
    if (status !== 'active') return [];
    const activePrograms = await recordStore.getPartition('programs', 'active');
    return activePrograms.filter((program) => program.id !== id);
  }

  /** Saves `program` with `changes`. An active one archives the others, as on the server. */
  async function saveProgram(program, changes, { undoMessage } = {}) {
    const nextProgram = { ...program, ...changes };
    const replacedPrograms = await listReplacedPrograms(nextProgram);
    const archivedPrograms = replacedPrograms.map((other) => ({ ...other, status: 'archived' }));
    const records = await writePrograms([...archivedPrograms, nextProgram]);
    if (records && undoMessage) {
      showToast({
        message: undoMessage,
        onUndo: () => writePrograms([program, ...replacedPrograms]),
      });
    }
    return records && records.at(-1);
  }

  return {
    saveProgram,
    activateProgram: (program) =>
      saveProgram(
        program,
        { status: 'active' },
        { undoMessage: 'This is now your active program' },
      ),
    archiveProgram: (program) =>
      saveProgram(program, { status: 'archived' }, { undoMessage: 'Program archived' }),
    restartProgram: (program) =>
      saveProgram(
        program,
        { ...createResetFields(program), status: 'active' },
        { undoMessage: 'Back to week 1' },
      ),
    duplicateProgram: (program) =>
      saveRecord('programs', {
        ...pick(program, ['title', 'weeks', 'daysPerWeek']),
        ...createResetFields(program),
        status: 'archived',
      }),
    deleteProgram: (program) => deleteRecord('programs', program),
    skipDay: (program, day) =>
      saveProgram(
        program,
        { skippedDayIds: union(program.skippedDayIds, [day.id]) },
        { undoMessage: 'Day skipped' },
      ),
    restoreDay: (program, day) =>
      saveProgram(program, { skippedDayIds: without(program.skippedDayIds, day.id) }),
  };
}
