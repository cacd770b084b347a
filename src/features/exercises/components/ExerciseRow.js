import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { CATEGORY_LABELS, formatMuscles } from '../utils/labels';
import { CATEGORY_STYLES } from './categoryStyles';
import { formatEquipment } from './formatEquipment';

function describeExercise({ category, primaryMuscles, equipment }) {
  const muscleText = formatMuscles(primaryMuscles) || CATEGORY_LABELS[category];
  return `${muscleText} · ${formatEquipment(equipment)}`;
}

/** With `isSelected` set, the row is a checkbox. */
export const ExerciseRow = memo(function ExerciseRow({ exercise, isSelected, onPress }) {
  const { icon, color } = CATEGORY_STYLES[exercise.category];
  const isCheckbox = isSelected !== undefined;
  const CheckIcon = isSelected ? CircleCheck : Circle;
  return (
    <ListRow
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={exercise.name}
      title={exercise.name}
      subtitle={describeExercise(exercise)}
      icon={icon}
      iconColor={color}
      accessory={
        isCheckbox && (
          <CheckIcon size={24} color={isSelected ? colors.green : colors.textTertiary} />
        )
      }
      onPress={() => onPress(exercise)}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
