import xorBy from 'lodash/xorBy';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  Button,
  DetailHeader,
  IconButton,
  Screen,
  ScreenOverlay,
} from '../../../shared/components';
import { formatCount } from '../../../shared/utils/numbers';
import { CustomExerciseEditor } from './CustomExerciseEditor';
import { ExerciseBrowser } from './ExerciseBrowser';

/**
 * A full-screen picker, open for as long as it is mounted. `onSelect` receives an array in the
 * order of selection. With `replacedExercise`, the list starts with suggested swaps.
 * `availableEquipment` replaces the profile's equipment in those and in the filter.
 */
export function ExercisePicker({
  canSelectMany = false,
  replacedExercise,
  title = replacedExercise ? 'Swap exercise' : 'Add exercise',
  availableEquipment,
  onSelect,
  onClose,
}) {
  const [selectedExercises, setSelectedExercises] = useState([]);
  const [newExerciseName, setNewExerciseName] = useState(null);

  const selectedCount = selectedExercises.length;

  function selectExercise(exercise) {
    setNewExerciseName(null);
    if (canSelectMany) setSelectedExercises((selected) => xorBy(selected, [exercise], 'id'));
    else onSelect([exercise]);
  }

  if (newExerciseName !== null) {
    return (
      <CustomExerciseEditor
        exercise={{ name: newExerciseName }}
        onSave={selectExercise}
        onClose={() => setNewExerciseName(null)}
      />
    );
  }

  const header = (
    <DetailHeader
      title={title}
      subtitle={replacedExercise?.name}
      backIcon={X}
      backLabel="Close"
      onBack={onClose}
    >
      <IconButton icon={Plus} label="New exercise" onPress={() => setNewExerciseName('')} />
    </DetailHeader>
  );
  const footer = selectedCount > 0 && (
    <Button
      label={`Add ${formatCount(selectedCount, 'exercise')}`}
      onPress={() => onSelect(selectedExercises)}
    />
  );

  return (
    <ScreenOverlay label={title} onClose={onClose}>
      <Screen header={header} footer={footer} isScrollable={false}>
        <ExerciseBrowser
          replacedExercise={replacedExercise}
          availableEquipment={availableEquipment}
          selectedExercises={canSelectMany ? selectedExercises : undefined}
          onPress={selectExercise}
          onCreate={setNewExerciseName}
        />
      </Screen>
    </ScreenOverlay>
  );
}
