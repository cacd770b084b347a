import { randomUUID } from 'expo-crypto';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { Badge, Chip, Row, Sheet, Stack } from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { formatSet, getSetMarker, SetRow } from '../../../sessions';
import { useWorkoutStore } from '../../hooks/useWorkoutStore';
import { isCompleted } from '../../utils/selectors';
import { addSet, selectSet } from '../../utils/setTransitions';

function SetStatus({ status }) {
  if (status === 'skipped') return <Badge label="Skipped" />;
  if (status === 'completed') return <CircleCheck size={22} color={colors.green} />;
  return <Circle size={22} color={colors.textTertiary} />;
}

/** Every set of one exercise beside last time's. A tap opens that set's card. */
export function SetListSheet({ resolvedItem, onOpenSheet, onClose }) {
  const { applyTransition } = useWorkoutStore();
  const { item, exercise, units, resolvedSets, records } = resolvedItem;

  function openSet(setId) {
    applyTransition(selectSet, setId);
    onClose();
  }

  function renderSet({ set, values, lastSet }) {
    const notes = lastSet && `Last ${formatSet(lastSet, exercise, units)}`;
    return (
      <SetRow
        key={set.id}
        set={{ ...(set.values ?? values), type: set.type, notes }}
        marker={getSetMarker(set, item.sets)}
        exercise={exercise}
        units={units}
        isRecord={records.some((record) => record.set.id === set.id)}
        isMuted={!isCompleted(set)}
        accessory={<SetStatus status={set.status} />}
        onPress={() => openSet(set.id)}
      />
    );
  }

  return (
    <Sheet title={exercise.name} onClose={onClose}>
      <Stack gap="xs">{resolvedSets.map(renderSet)}</Stack>
      <Row gap="sm" canWrap>
        <Chip
          label="Add set"
          icon={Plus}
          onPress={() => applyTransition(addSet, item.id, randomUUID())}
        />
        <Chip
          label="Exercise options"
          icon={Settings2}
          onPress={() => onOpenSheet({ name: 'exerciseMenu', itemId: item.id })}
        />
      </Row>
    </Sheet>
  );
}
