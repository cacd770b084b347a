import { useState } from 'react';
import {
  Button,
  DetailHeader,
  DiscardGuard,
  Screen,
  SegmentedControl,
  Skeleton,
  Text,
} from '../../../shared/components';
import { useLeaveAfterSave } from '../../../shared/hooks/useLeaveAfterSave';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useToday } from '../../../shared/hooks/useToday';
import { toFieldText } from '../../../shared/utils/fieldSchemas';
import { formatNumber } from '../../../shared/utils/numbers';
import { useLatestReadings } from '../../body';
import { ManualTargetFields } from '../components/targets/ManualTargetFields';
import { TargetCalculator } from '../components/targets/TargetCalculator';
import { useNutritionTarget, useSaveNutritionTarget } from '../hooks/useNutritionTarget';
import { useTargetCalculator } from '../hooks/useTargetCalculator';
import { manualTargetSchema } from '../utils/manualTargetSchema';
import { mapNutrients } from '../utils/nutrients';

const TITLE = 'Nutrition targets';
const METHOD_OPTIONS = [
  { value: 'calculated', label: 'Calculator' },
  { value: 'manual', label: 'Manual' },
];

function TargetEditor({ target, weightKg, today }) {
  const [method, setMethod] = useState(target?.method ?? 'calculated');
  const calculator = useTargetCalculator({ weightKg, today });
  const manualEditor = {
    form: useSchemaForm(
      manualTargetSchema,
      mapNutrients((field) => toFieldText(target?.[field])),
    ),
    saveTarget: useSaveNutritionTarget(),
  };
  const { form, saveTarget } = method === 'calculated' ? calculator : manualEditor;
  const { isSaved, saveAndLeave } = useLeaveAfterSave(saveTarget);

  return (
    <Screen
      header={
        <DetailHeader
          title={TITLE}
          metric={target && `Now ${formatNumber(target.kcal)} kcal a day`}
        />
      }
      footer={<Button label="Save targets" onPress={form.handleSubmit(saveAndLeave)} />}
    >
      <SegmentedControl
        label="Method"
        options={METHOD_OPTIONS}
        value={method}
        onChange={setMethod}
      />
      {method === 'calculated' ? (
        <TargetCalculator control={form.control} calculation={calculator.calculation} />
      ) : (
        <ManualTargetFields control={form.control} />
      )}
      <Text variant="caption" align="center">
        New targets apply from today. Past days keep theirs.
      </Text>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}

export function NutritionTargetsScreen() {
  const today = useToday();
  const { data: target, isPending } = useNutritionTarget(today);
  const { data: readings, isFetching } = useLatestReadings();
  // The forms keep their first values, so they wait for a cached weight to be read again.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && !isPending && !isFetching) setHasLoaded(true);

  if (!hasLoaded) {
    return (
      <Screen header={<DetailHeader title={TITLE} />}>
        <Skeleton heights={[44, 68, 190]} />
      </Screen>
    );
  }
  return <TargetEditor target={target} weightKg={readings.weightKg?.value} today={today} />;
}
