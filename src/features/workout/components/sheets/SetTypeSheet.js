import { Button, OptionList, Sheet } from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { SET_TYPE_OPTIONS } from '../../../sessions';
import { useWorkoutStore } from '../../hooks/useWorkoutStore';
import { formatSetPosition, getWorkoutAccent } from '../../utils/labels';
import { findSet, isCompleted } from '../../utils/selectors';
import { changeSetType, removeSet } from '../../utils/setTransitions';

/** Changes the type of the current set, or removes it. */
export function SetTypeSheet({ workout, resolvedItem: { item }, onClose }) {
  const { applyTransition } = useWorkoutStore();
  const set = findSet(workout, workout.currentSetId);

  function applyAndClose(transition, ...parameters) {
    onClose();
    applyTransition(transition, set.id, ...parameters);
  }

  return (
    <Sheet label={formatSetPosition(set, item)} title="Set type" onClose={onClose}>
      <OptionList
        label="Set type"
        options={SET_TYPE_OPTIONS}
        value={set.type}
        color={getWorkoutAccent(workout)}
        onChange={(type) => applyAndClose(changeSetType, type)}
      />
      {item.sets.length > 1 && !isCompleted(set) && (
        <Button
          label="Remove set"
          variant="plain"
          color={colors.red}
          onPress={() => applyAndClose(removeSet)}
        />
      )}
    </Sheet>
  );
}
