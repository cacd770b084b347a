import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flame from 'lucide-react-native/icons/flame';
import Link from 'lucide-react-native/icons/link';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { MenuSheet, showToast } from '../../../../shared/components';
import { getExercise } from '../../../sessions';
import { useWorkoutStore } from '../../hooks/useWorkoutStore';
import { insertItems, removeItem } from '../../utils/itemTransitions';
import { isCompleted, isWarmUp } from '../../utils/selectors';
import { addWarmUpSets, updateItem } from '../../utils/setTransitions';

export function ExerciseMenuSheet({ workout, context, resolvedItem, onOpenSheet, onClose }) {
  const navigation = useNavigation();
  const { applyTransition, getState } = useWorkoutStore();
  const { item, exercise, warmUpSets, note } = resolvedItem;
  const itemIndex = workout.items.indexOf(item);
  const nextItem = workout.items[itemIndex + 1];
  const createOpener = (name) => () => onOpenSheet({ name, itemId: item.id });

  function restoreExercise() {
    if (getState().workout?.sessionId !== workout.sessionId) return;
    applyTransition(insertItems, [item], itemIndex);
    const previousItem = workout.items[itemIndex - 1];
    if (previousItem?.isLinkedToNext)
      applyTransition(updateItem, previousItem.id, { isLinkedToNext: true });
  }

  function removeExercise() {
    applyTransition(removeItem, item.id);
    showToast({ message: `${exercise.name} removed`, onUndo: restoreExercise });
  }

  const actions = [
    !item.sets.some((set) => isWarmUp(set) || isCompleted(set)) && {
      label: 'Add warm-up sets',
      icon: Flame,
      onPress: () =>
        applyTransition(
          addWarmUpSets,
          item.id,
          warmUpSets.map(() => randomUUID()),
        ),
    },
    { label: 'Swap exercise', icon: ArrowLeftRight, onPress: createOpener('swap') },
    nextItem && {
      label: item.isLinkedToNext ? 'End superset' : 'Make a superset',
      description: `With ${getExercise(context.exercisesById, nextItem.exerciseId).name}`,
      icon: item.isLinkedToNext ? Unlink : Link,
      onPress: () => applyTransition(updateItem, item.id, { isLinkedToNext: !item.isLinkedToNext }),
    },
    { label: note ? 'Edit note' : 'Add a note', icon: StickyNote, onPress: createOpener('note') },
    { label: 'Rest and units', icon: Timer, onPress: createOpener('exerciseSettings') },
    {
      label: 'Steps and history',
      icon: BookOpen,
      onPress: () => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id }),
    },
    { label: 'Remove exercise', icon: Trash, isDestructive: true, onPress: removeExercise },
  ];
  return <MenuSheet title={exercise.name} actions={actions} onClose={onClose} />;
}
