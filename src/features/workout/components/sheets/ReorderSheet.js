import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { IconButton, Row, Sheet, Stack, Text } from '../../../../shared/components';
import { getExercise } from '../../../sessions';
import { useWorkoutStore } from '../../hooks/useWorkoutStore';
import { moveItem } from '../../utils/itemTransitions';
import { getProgress, groupLinkedItems } from '../../utils/selectors';

export function ReorderSheet({ workout, context, onClose }) {
  const { applyTransition } = useWorkoutStore();
  const groups = groupLinkedItems(workout.items);

  function renderGroup(items, index) {
    const [{ id }] = items;
    const name = items
      .map(({ exerciseId }) => getExercise(context.exercisesById, exerciseId).name)
      .join(' + ');
    const { completedCount, totalCount } = getProgress({ items });
    return (
      <Row key={id} gap="sm">
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="metric">
            {completedCount}/{totalCount} done
          </Text>
        </Stack>
        <IconButton
          icon={ArrowUp}
          label={`Move ${name} up`}
          isDisabled={index === 0}
          haptic="selection"
          onPress={() => applyTransition(moveItem, id, -1)}
        />
        <IconButton
          icon={ArrowDown}
          label={`Move ${name} down`}
          isDisabled={index === groups.length - 1}
          haptic="selection"
          onPress={() => applyTransition(moveItem, id, 1)}
        />
      </Row>
    );
  }

  return (
    <Sheet title="Reorder exercises" onClose={onClose}>
      {groups.map(renderGroup)}
    </Sheet>
  );
}
