import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton, MenuSheet, Row, Stack } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { ExercisePicker } from '../../exercises';
import {
  isLinkedToNext,
  moveItem,
  removeItem,
  replaceItem,
  swapItemExercise,
  toggleSuperset,
} from '../utils/programItems';
import { ItemTargetsSheet } from './ItemTargetsSheet';
import { ProgramItemRow } from './ProgramItemRow';

const MOVE_BUTTONS = [
  { offset: -1, direction: 'up', icon: ArrowUp },
  { offset: 1, direction: 'down', icon: ArrowDown },
];

/** Edits the item at `index` of a day's `items`. It calls `onChange(items, { undoMessage })`. */
export function ItemEditor({ items, index, exercise, color, isReordering, onChange }) {
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  function saveItem(item) {
    closeOverlay();
    onChange(replaceItem(items, index, item));
  }

  const actions = [
    { label: 'Swap exercise', icon: ArrowLeftRight, onPress: () => setOverlay('picker') },
    index < items.length - 1 && {
      label: isLinkedToNext(items, index)
        ? 'Split from next exercise'
        : 'Superset with next exercise',
      icon: Link,
      onPress: () => onChange(toggleSuperset(items, index)),
    },
    {
      label: 'Remove exercise',
      icon: Trash,
      isDestructive: true,
      onPress: () => onChange(removeItem(items, index), { undoMessage: 'Exercise removed' }),
    },
  ];

  return (
    <Row gap="none">
      <Stack isFlexible>
        <ProgramItemRow
          items={items}
          index={index}
          exercise={exercise}
          color={color}
          onPress={() => setOverlay('targets')}
        />
      </Stack>
      {isReordering ? (
        MOVE_BUTTONS.map(({ offset, direction, icon }) => (
          <IconButton
            key={direction}
            icon={icon}
            label={`Move ${exercise.name} ${direction}`}
            haptic="selection"
            isPlain
            isDisabled={!items[index + offset]}
            onPress={() => onChange(moveItem(items, index, offset))}
          />
        ))
      ) : (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${exercise.name}`}
          color={colors.textTertiary}
          isPlain
          onPress={() => setOverlay('menu')}
        />
      )}
      {overlay === 'menu' && (
        <MenuSheet title={exercise.name} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'targets' && (
        <ItemTargetsSheet
          item={items[index]}
          exercise={exercise}
          onSave={saveItem}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'picker' && (
        <ExercisePicker
          replacedExercise={exercise}
          onSelect={([nextExercise]) =>
            saveItem(swapItemExercise(items[index], exercise, nextExercise))
          }
          onClose={closeOverlay}
        />
      )}
    </Row>
  );
}
