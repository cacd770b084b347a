import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton, MenuSheet, showToast } from '../../../shared/components';
import { useRecordStore, useRecordWriter } from '../../../storage';
import { CustomExerciseEditor } from './CustomExerciseEditor';

/** Edits or archives the user's own `exercise`. It is never deleted, because sets refer to it. */
export function CustomExerciseMenu({ exercise }) {
  const recordStore = useRecordStore();
  const { saveRecord } = useRecordWriter();
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  async function setArchived(isArchived) {
    const record = await recordStore.findRecord('customExercises', exercise.id);
    return saveRecord('customExercises', { ...record, isArchived });
  }

  async function archiveExercise() {
    if (await setArchived(true)) {
      showToast({ message: 'Removed from your library', onUndo: () => setArchived(false) });
    }
  }

  const actions = [
    { label: 'Edit exercise', icon: Pencil, onPress: () => setOverlay('editor') },
    exercise.isArchived
      ? { label: 'Restore to library', icon: ArchiveRestore, onPress: () => setArchived(false) }
      : {
          label: 'Remove from library',
          description: 'Your past sessions keep it',
          icon: Trash,
          isDestructive: true,
          onPress: archiveExercise,
        },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Exercise options" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <MenuSheet title={exercise.name} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'editor' && (
        <CustomExerciseEditor exercise={exercise} onSave={closeOverlay} onClose={closeOverlay} />
      )}
    </>
  );
}
