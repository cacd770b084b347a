import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmSheet, IconButton, MenuSheet, showToast } from '../../../shared/components';
import { useProgramActions } from '../hooks/useProgramActions';

export function ProgramMenu({ progress: { program, doneCount } }) {
  const navigation = useNavigation();
  const { archiveProgram, restartProgram, duplicateProgram, deleteProgram } = useProgramActions();
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const openEditor = ({ id }) => navigation.navigate('ProgramEditor', { programId: id });

  async function editDuplicate() {
    const duplicate = await duplicateProgram(program);
    if (!duplicate) return;
    showToast({ message: "You're editing the copy" });
    openEditor(duplicate);
  }

  async function confirmDeletion() {
    closeOverlay();
    if (await deleteProgram(program)) navigation.goBack();
  }

  const actions = [
    { label: 'Edit', icon: Pencil, onPress: () => openEditor(program) },
    { label: 'Duplicate', icon: Copy, onPress: editDuplicate },
    doneCount > 0 && {
      label: 'Restart from week 1',
      description: 'Your history stays',
      icon: RotateCcw,
      onPress: () => restartProgram(program),
    },
    program.status === 'active' && {
      label: 'Archive',
      description: 'Pick it up later where you left off',
      icon: Archive,
      onPress: () => archiveProgram(program),
    },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOverlay('deletion') },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Program options" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <MenuSheet title={program.title} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'deletion' && (
        <ConfirmSheet
          title="Delete this program?"
          message="This can't be undone. The workouts you logged stay in your history."
          confirmLabel="Delete program"
          onConfirm={confirmDeletion}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
