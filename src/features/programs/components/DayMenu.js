import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton, MenuSheet } from '../../../shared/components';
import {
  copyDayToLaterWeeks,
  listLaterOccurrences,
  listWeekDays,
  moveDay,
  removeDay,
} from '../utils/programDays';

export function DayMenu({ day, days, lockedDayIds, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const weekDays = listWeekDays(days, day.week);

  const actions = [
    day !== weekDays[0] && {
      label: 'Move earlier',
      icon: ArrowUp,
      onPress: () => onChange(moveDay(days, day, -1)),
    },
    day !== weekDays.at(-1) && {
      label: 'Move later',
      icon: ArrowDown,
      onPress: () => onChange(moveDay(days, day, 1)),
    },
    listLaterOccurrences(days, day, lockedDayIds).length > 0 && {
      label: 'Copy to later weeks',
      description: `Replaces day ${day.day} in each of them`,
      icon: Copy,
      onPress: () =>
        onChange(copyDayToLaterWeeks(days, day, lockedDayIds), { undoMessage: 'Day copied' }),
    },
    {
      label: 'Remove day',
      icon: Trash,
      isDestructive: true,
      onPress: () => onChange(removeDay(days, day), { undoMessage: 'Day removed' }),
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`Options for day ${day.day}`}
        isPlain
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={day.title || `Day ${day.day}`}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
