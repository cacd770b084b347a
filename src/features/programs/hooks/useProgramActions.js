import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import pick from 'lodash/pick';
import union from 'lodash/union';
import without from 'lodash/without';
import { showToast } from '../../../shared/components';
import { useRecordStore, useRecordWriter } from '../../../storage';
import { useTier } from '../../subscription';
import { advancePartTimestamps } from '../utils/advancePartTimestamps';

/** Returns the fields that start `program` afresh: no session refers to the new day ids. */
function createResetFields(program) {
  return {
    days: program.days.map((day) => ({ ...day, id: randomUUID() })),
    skippedDayIds: [],
    createdAt: new Date().toISOString(),
  };
}

/** Returns the write that applies `changes`, which belong to `parts`, to `program`. */
function buildWrite({ program, changes, parts }) {
  const record = { ...program, ...changes, ...advancePartTimestamps(program, parts) };
  return { collection: 'programs', record };
}

/** Returns the writes to the user's programs. Each resolves to null when nothing was written. */
export function useProgramActions() {
  const navigation = useNavigation();
  const { isPro } = useTier();
  const recordStore = useRecordStore();
  const { writeRecords, saveRecord, deleteRecord } = useRecordWriter();

  /** An active program archives the others, as on the server. */
  async function listArchivingEdits({ id, status }) {
    if (status !== 'active') return [];
    const activePrograms = await recordStore.getPartition('programs', 'active');
    return activePrograms
      .filter((program) => program.id !== id)
      .map((program) => ({ program, changes: { status: 'archived' }, parts: ['status'] }));
  }

  function undoEdits(edits, savedPrograms) {
    const writes = edits.map(({ program, parts }, index) =>
      buildWrite({ program: savedPrograms[index], changes: program, parts }),
    );
    return writeRecords(writes);
  }

  async function editProgram(program, { changes, parts, undoMessage }) {
    const archivingEdits = await listArchivingEdits({ ...program, ...changes });
    const edits = [...archivingEdits, { program, changes, parts }];
    const savedPrograms = await writeRecords(edits.map(buildWrite));
    if (!savedPrograms) return null;

    if (undoMessage)
      showToast({ message: undoMessage, onUndo: () => undoEdits(edits, savedPrograms) });
    return savedPrograms.at(-1);
  }

  async function duplicateProgram(program) {
    // A copy has the source `manual`, which the server's limit on AI programs does not count.
    if (program.source === 'ai' && !isPro) {
      navigation.navigate('Paywall', { feature: 'ai_programs' });
      return null;
    }
    return saveRecord('programs', {
      ...pick(program, ['title', 'weeks', 'daysPerWeek']),
      ...createResetFields(program),
      status: 'archived',
    });
  }

  return {
    /** Saves a new program, or an edit of a stored program's plan. */
    saveProgram: (program, changes) => editProgram(program, { changes, parts: ['plan'] }),
    activateProgram: (program) =>
      editProgram(program, {
        changes: { status: 'active' },
        parts: ['status'],
        undoMessage: 'This is now your active program',
      }),
    archiveProgram: (program) =>
      editProgram(program, {
        changes: { status: 'archived' },
        parts: ['status'],
        undoMessage: 'Program archived',
      }),
    restartProgram: (program) =>
      editProgram(program, {
        changes: { ...createResetFields(program), status: 'active' },
        parts: ['progress', 'status'],
        undoMessage: 'Back to week 1',
      }),
    duplicateProgram,
    deleteProgram: (program) => deleteRecord('programs', program),
    skipDay: (program, day) =>
      editProgram(program, {
        changes: { skippedDayIds: union(program.skippedDayIds, [day.id]) },
        parts: ['progress'],
        undoMessage: 'Day skipped',
      }),
    restoreDay: (program, day) =>
      editProgram(program, {
        changes: { skippedDayIds: without(program.skippedDayIds, day.id) },
        parts: ['progress'],
      }),
  };
}
