import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldError, FormField, OptionList, Row, Stack } from '../../../shared/components';
import {
  ACTIVITY_OPTIONS,
  EXPERIENCE_OPTIONS,
  GOAL_OPTIONS,
  SEX_OPTIONS,
  UNIT_OPTIONS,
} from '../utils/options';
import { EquipmentSelect } from './EquipmentSelect';
import { addOptionIcons } from './optionIcons';

const CHOICES = {
  units: { label: 'Units', options: UNIT_OPTIONS },
  sex: { label: 'Sex', options: SEX_OPTIONS },
  goal: { label: 'Goal', options: addOptionIcons(GOAL_OPTIONS) },
  experience: { label: 'Experience', options: addOptionIcons(EXPERIENCE_OPTIONS) },
  activityLevel: { label: 'Activity', options: addOptionIcons(ACTIVITY_OPTIONS) },
};

function ChoiceField({ control, name }) {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function selectValue(selectedValue) {
    onChange(selectedValue);
    // An option has no blur event of its own, and the form validates on blur.
    onBlur();
  }

  return (
    <Stack gap="sm">
      <FieldError message={fieldState.error?.message} />
      <OptionList {...CHOICES[name]} value={value} onChange={selectValue} />
    </Stack>
  );
}

function EquipmentField({ control }) {
  const { value, onChange } = useController({ control, name: 'equipment' }).field;
  return <EquipmentSelect equipment={value} onChange={onChange} />;
}

function HeightField({ control, units }) {
  if (units === 'metric')
    return <FormField control={control} name="heightCm" label="Height" unit="cm" isNumeric />;
  return (
    <Row align="flex-start">
      <FormField
        control={control}
        name="heightFeet"
        label="Feet"
        unit="ft"
        isNumeric
        style={styles.half}
      />
      <FormField
        control={control}
        name="heightInches"
        label="Inches"
        unit="in"
        isNumeric
        style={styles.half}
      />
    </Row>
  );
}

/** The input for one part of a form that uses `createProfileSchema`. */
export function ProfileField({ control, name, units }) {
  switch (name) {
    case 'name':
      return (
        <FormField
          control={control}
          name="name"
          label="Name"
          autoComplete="given-name"
          autoCapitalize="words"
          enterKeyHint="done"
        />
      );
    case 'birthYear':
      return (
        <FormField
          control={control}
          name="birthYear"
          label="Year of birth"
          isNumeric
          inputMode="numeric"
        />
      );
    case 'height':
      return <HeightField control={control} units={units} />;
    case 'equipment':
      return <EquipmentField control={control} />;
    default:
      return <ChoiceField control={control} name={name} />;
  }
}

const styles = StyleSheet.create({ half: { flex: 1 } });
