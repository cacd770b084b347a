import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ListRow, MenuSheet } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/numbers';
import { ExercisePicker } from '../../exercises';
import { ExpandableList } from './ExpandableList';

/** How each of `fileExercises` will be imported. `onRemap` receives `{ name, exerciseId }`. */
export function ExerciseMatches({ fileExercises, onRemap }) {
  const [menuName, setMenuName] = useState(null);
  const [pickerName, setPickerName] = useState(null);

  function selectExercise([exercise]) {
    onRemap({ name: pickerName, exerciseId: exercise.id });
    setPickerName(null);
  }

  function renderExercise({ name, setCount, exercise }) {
    return (
      <ListRow
        key={name}
        title={name}
        subtitle={`${formatCount(setCount, 'set')} as ${exercise?.name ?? 'your own exercise'}`}
        onPress={() => (exercise ? setMenuName(name) : setPickerName(name))}
      />
    );
  }

  const menuActions = [
    { label: 'Choose another exercise', icon: Search, onPress: () => setPickerName(menuName) },
    {
      label: 'Keep as my own exercise',
      icon: Plus,
      onPress: () => onRemap({ name: menuName, exerciseId: null }),
    },
  ];

  return (
    <>
      <ExpandableList
        title="No certain match"
        description="These become your own exercises. Tap one to choose a match instead."
        items={fileExercises.filter(({ isMatched }) => !isMatched)}
        renderItem={renderExercise}
      />
      <ExpandableList
        title="Matched exercises"
        items={fileExercises.filter(({ isMatched }) => isMatched)}
        renderItem={renderExercise}
      />
      {menuName !== null && (
        <MenuSheet title={menuName} actions={menuActions} onClose={() => setMenuName(null)} />
      )}
      {pickerName !== null && (
        <ExercisePicker
          title="Match exercise"
          replacedExercise={{ name: pickerName, primaryMuscles: [] }}
          onSelect={selectExercise}
          onClose={() => setPickerName(null)}
        />
      )}
    </>
  );
}
