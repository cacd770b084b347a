import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { DetailHeader, IconButton, Screen } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/numbers';
import { CustomExerciseEditor } from '../components/CustomExerciseEditor';
import { ExerciseBrowser } from '../components/ExerciseBrowser';
import { useExercises } from '../hooks/useExercises';

export function ExerciseLibraryScreen({ navigation }) {
  const { exercises, hasCatalog } = useExercises();
  const [newExerciseName, setNewExerciseName] = useState(null);

  function openExercise({ id }) {
    Keyboard.dismiss();
    setNewExerciseName(null);
    navigation.navigate('ExerciseDetail', { exerciseId: id });
  }

  const header = (
    <DetailHeader
      title="Exercise library"
      metric={hasCatalog && formatCount(exercises.length, 'exercise')}
    >
      <IconButton icon={Plus} label="New exercise" onPress={() => setNewExerciseName('')} />
    </DetailHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ExerciseBrowser onPress={openExercise} onCreate={setNewExerciseName} />
      {newExerciseName !== null && (
        <CustomExerciseEditor
          exercise={{ name: newExerciseName }}
          onSave={openExercise}
          onClose={() => setNewExerciseName(null)}
        />
      )}
    </Screen>
  );
}
