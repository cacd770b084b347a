import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  Button,
  RepeatButton,
  Row,
  SegmentedControl,
  Sheet,
  Text,
} from '../../../../shared/components';
import { formatClock } from '../../../../shared/utils/durations';
import { LIMITS } from '../../../../shared/utils/limits';
import { getLoading, useExerciseSetting } from '../../../sessions';
import { useWorkoutStore } from '../../hooks/useWorkoutStore';
import { updateItem } from '../../utils/setTransitions';

const REST_STEP_SEC = 15;
const UNIT_OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
];
const WEIGHT_STEPS = { kg: [0.5, 1, 2, 2.5, 4, 5], lb: [1, 2.5, 5, 10, 15] };

export function ExerciseSettingsSheet({ resolvedItem, onClose }) {
  const { item, exercise, loading } = resolvedItem;
  const { applyTransition } = useWorkoutStore();
  const { saveSetting } = useExerciseSetting(exercise.id);
  const [changes, setChanges] = useState({});
  const { restSec = resolvedItem.restSec, weightUnit = loading.unit } = changes;
  const defaultStep = changes.weightUnit ? getLoading(exercise, weightUnit).step : loading.step;

  function adjustRest(offsetSec) {
    setChanges({ ...changes, restSec: clamp(restSec + offsetSec, 0, LIMITS.restSec.max) });
  }

  // The step and the bar are stored in the exercise's unit, so a new unit resets both.
  function changeUnit(unit) {
    if (unit === weightUnit) return;
    setChanges({ ...changes, weightUnit: unit, weightStep: null, barWeight: null });
  }

  async function saveChanges() {
    if (!(await saveSetting(changes))) return;
    applyTransition(updateItem, item.id, { restSec });
    onClose();
  }

  return (
    <Sheet label={exercise.name} title="Rest and units" onClose={onClose}>
      <Text variant="label">Rest after each set</Text>
      <Row>
        <RepeatButton
          label="Decrease rest"
          icon={Minus}
          onStep={() => adjustRest(-REST_STEP_SEC)}
        />
        <Text variant="numberLarge" align="center" aria-live="polite" isFlexible>
          {restSec > 0 ? formatClock(restSec) : 'Off'}
        </Text>
        <RepeatButton label="Increase rest" icon={Plus} onStep={() => adjustRest(REST_STEP_SEC)} />
      </Row>
      {exercise.loadType !== 'none' && (
        <>
          <Text variant="label">Weight unit</Text>
          <SegmentedControl
            label="Weight unit"
            options={UNIT_OPTIONS}
            value={weightUnit}
            onChange={changeUnit}
          />
        </>
      )}
      {exercise.loadType !== 'none' && !loading.plates && (
        <>
          <Text variant="label">Smallest step · {weightUnit}</Text>
          <SegmentedControl
            label="Smallest step"
            options={WEIGHT_STEPS[weightUnit].map((value) => ({ value, label: String(value) }))}
            value={changes.weightStep ?? defaultStep}
            onChange={(weightStep) => setChanges({ ...changes, weightUnit, weightStep })}
          />
        </>
      )}
      <Button label="Save" onPress={saveChanges} />
    </Sheet>
  );
}
