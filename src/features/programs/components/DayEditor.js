import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  Row,
  showToast,
  Stack,
  TextField,
} from '../../../shared/components';
import { getDayAccent } from '../../../shared/theme';
import { LIMITS } from '../../../shared/utils/limits';
import { ExercisePicker } from '../../exercises';
import { getExercise } from '../../sessions';
import { updateDay } from '../utils/programDays';
import { createItem } from '../utils/programItems';
import { DayDisc } from './DayDisc';
import { DayMenu } from './DayMenu';
import { ItemEditor } from './ItemEditor';

/** Edits `day`, one of the program's `days`. It calls `onChange(days, { undoMessage })`. */
export function DayEditor({ day, days, lockedDayIds, exercisesById, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const accent = getDayAccent(day.day);
  const { maxCount } = LIMITS.programItems;

  function setItems(items, options) {
    onChange(updateDay(days, day, { items }), options);
  }

  function addExercises(exercises) {
    const items = [...day.items, ...exercises.map(createItem)];
    if (items.length > maxCount) {
      showToast({
        message: `A day holds ${maxCount} exercises. The rest weren't added.`,
        isError: true,
      });
    }
    setIsPickerOpen(false);
    setItems(items.slice(0, maxCount));
  }

  return (
    <Card tint={accent}>
      <Row gap="sm">
        <DayDisc dayNumber={day.day} size={36} />
        <Stack isFlexible>
          <TextField
            label={`Name of day ${day.day}`}
            isLabelHidden
            placeholder={`Day ${day.day}`}
            value={day.title}
            onChangeText={(title) => onChange(updateDay(days, day, { title }))}
            maxLength={LIMITS.name.maxLength}
            autoCapitalize="words"
          />
        </Stack>
        <DayMenu day={day} days={days} lockedDayIds={lockedDayIds} onChange={onChange} />
      </Row>
      {day.items.length > 0 && (
        <View>
          {day.items.map(({ exerciseId }, index) => (
            <ItemEditor
              key={index}
              items={day.items}
              index={index}
              exercise={getExercise(exercisesById, exerciseId)}
              color={accent}
              isReordering={isReordering}
              onChange={setItems}
            />
          ))}
        </View>
      )}
      <Row gap="sm">
        <Stack isFlexible>
          <Button
            label="Add exercises"
            icon={Plus}
            variant="outline"
            color={accent}
            isCompact
            isDisabled={day.items.length >= maxCount}
            onPress={() => setIsPickerOpen(true)}
          />
        </Stack>
        {day.items.length > 1 && (
          <IconButton
            icon={isReordering ? Check : ArrowUpDown}
            label={isReordering ? 'Finish reordering' : 'Reorder exercises'}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </Row>
      {isPickerOpen && (
        <ExercisePicker
          canSelectMany
          onSelect={addExercises}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
