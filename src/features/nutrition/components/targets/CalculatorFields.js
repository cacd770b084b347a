import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  FormField,
  ListCard,
  ListRow,
  OptionList,
  Row,
  Sheet,
  Stack,
} from '../../../../shared/components';
import {
  ACTIVITY_OPTIONS,
  GOAL_OPTIONS,
  ProfileField,
  SEX_OPTIONS,
  useProfile,
  useUnits,
} from '../../../profile';

function ChoiceRow({ control, name, label, options }) {
  const { value, onChange } = useController({ control, name }).field;
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue) {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={options.find((option) => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionList label={label} options={options} value={value} onChange={selectValue} />
        </Sheet>
      )}
    </>
  );
}

/** The inputs of the form from `useTargetCalculator`. */
export function CalculatorFields({ control }) {
  const { units } = useProfile();
  const { weightUnit } = useUnits();
  return (
    <>
      <ListCard>
        <ChoiceRow control={control} name="goal" label="Goal" options={GOAL_OPTIONS} />
        <ChoiceRow
          control={control}
          name="activityLevel"
          label="Activity"
          options={ACTIVITY_OPTIONS}
        />
        <ChoiceRow control={control} name="sex" label="Sex" options={SEX_OPTIONS} />
      </ListCard>
      <Row align="flex-start">
        <FormField
          control={control}
          name="weightKg"
          label="Weight"
          unit={weightUnit}
          isNumeric
          style={styles.half}
        />
        <Stack isFlexible>
          <ProfileField control={control} name="birthYear" />
        </Stack>
      </Row>
      <ProfileField control={control} name="height" units={units} />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
