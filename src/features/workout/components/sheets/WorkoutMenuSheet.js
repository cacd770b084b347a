import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { MenuSheet } from '../../../../shared/components';

export function WorkoutMenuSheet({ workout, onOpenSheet, onFinish, onClose }) {
  const createOpener = (name) => () => onOpenSheet({ name });
  const actions = [
    { label: 'Finish workout', icon: Flag, onPress: onFinish },
    { label: 'Add exercise', icon: Plus, onPress: createOpener('addExercise') },
    workout.items.length > 1 && {
      label: 'Reorder exercises',
      icon: ArrowUpDown,
      onPress: createOpener('reorder'),
    },
    { label: 'Rest alerts', icon: BellRing, onPress: createOpener('restAlerts') },
    {
      label: 'Discard workout',
      icon: Trash,
      isDestructive: true,
      onPress: createOpener('discard'),
    },
  ];
  return <MenuSheet title={workout.title} actions={actions} onClose={onClose} />;
}
