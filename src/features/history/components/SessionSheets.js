import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet } from '../../../shared/components';
import { useRecordWriter } from '../../../storage';
import { ExercisePicker } from '../../exercises';
import { getExercise } from '../../sessions';
import { useSessionEditor } from '../hooks/useSessionEditor';
import { buildFirstSet } from '../utils/sessionEdits';
import { EditSessionSheet } from './EditSessionSheet';
import { EditSetSheet } from './EditSetSheet';

function DeleteSessionSheet({ session, onClose }) {
  const navigation = useNavigation();
  const { deleteRecord } = useRecordWriter();

  async function deleteSession() {
    if (!(await deleteRecord('sessions', session, { undoMessage: 'Workout deleted' }))) return;
    onClose();
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      title="Delete this workout?"
      message="Its sets will no longer count toward your history, progress or records."
      confirmLabel="Delete workout"
      onConfirm={deleteSession}
      onClose={onClose}
    />
  );
}

/** Renders `sheet`: `{ name }`, with a `set` when the name is 'set'. */
export function SessionSheets({ sheet, detail: { session, sets }, exercisesById, onOpenSheet }) {
  const editor = useSessionEditor(session.id, exercisesById);
  const onClose = () => onOpenSheet(null);

  if (sheet.name === 'delete') return <DeleteSessionSheet session={session} onClose={onClose} />;
  if (sheet.name === 'session') {
    return <EditSessionSheet session={session} editor={editor} onClose={onClose} />;
  }
  if (sheet.name === 'exercise') {
    const addFirstSet = ([{ id }]) => onOpenSheet({ name: 'set', set: buildFirstSet(id, sets) });
    return <ExercisePicker onSelect={addFirstSet} onClose={onClose} />;
  }
  const exercise = getExercise(exercisesById, sheet.set.exerciseId);
  return <EditSetSheet set={sheet.set} exercise={exercise} editor={editor} onClose={onClose} />;
}
