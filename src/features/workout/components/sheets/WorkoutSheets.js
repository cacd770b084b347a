import { useWorkout } from '../../hooks/useWorkoutStore';
import { resolveItem } from '../../utils/resolveItem';
import { findItem } from '../../utils/selectors';
import { DiscardSheet, FinishSheet } from './EndWorkoutSheets';
import { ExerciseMenuSheet } from './ExerciseMenuSheet';
import { AddExerciseSheet, SwapExerciseSheet } from './ExercisePickerSheets';
import { ExerciseSettingsSheet } from './ExerciseSettingsSheet';
import { NoteSheet } from './NoteSheet';
import { PlatesSheet } from './PlatesSheet';
import { ReorderSheet } from './ReorderSheet';
import { RestAlertsSheet } from './RestAlertsSheet';
import { SetListSheet } from './SetListSheet';
import { SetTypeSheet } from './SetTypeSheet';
import { WorkoutMenuSheet } from './WorkoutMenuSheet';

const SHEETS_BY_NAME = {
  addExercise: AddExerciseSheet,
  discard: DiscardSheet,
  exerciseMenu: ExerciseMenuSheet,
  exerciseSettings: ExerciseSettingsSheet,
  finish: FinishSheet,
  note: NoteSheet,
  plates: PlatesSheet,
  reorder: ReorderSheet,
  restAlerts: RestAlertsSheet,
  sets: SetListSheet,
  setType: SetTypeSheet,
  swap: SwapExerciseSheet,
  workoutMenu: WorkoutMenuSheet,
};

/** Renders `sheet`: `{ name, itemId? }`. A sheet about one exercise receives its `resolvedItem`. */
export function WorkoutSheets({ sheet: { name, itemId }, ...props }) {
  const workout = useWorkout();
  const { context, onOpenSheet } = props;
  const item = findItem(workout, itemId);
  if (itemId && !item) return null;

  const SheetComponent = SHEETS_BY_NAME[name];
  return (
    <SheetComponent
      workout={workout}
      resolvedItem={item && resolveItem(item, workout.loadFactor, context)}
      onClose={() => onOpenSheet(null)}
      {...props}
    />
  );
}
