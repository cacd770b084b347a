import pick from 'lodash/pick';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { formatDay } from '../../../shared/utils/days';
import {
  createNumberSchema,
  createTextSchema,
  toFieldText,
} from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import {
  createProfileSchema,
  toProfileFormValues,
  useProfile,
  useSaveProfile,
  useUnits,
} from '../../profile';
import { calculateTargets } from '../utils/calculateTargets';
import { useSaveNutritionTarget } from './useNutritionTarget';

const PROFILE_FIELDS = ['sex', 'birthYear', 'heightCm', 'activityLevel', 'goal'];

/**
 * Returns the calculator's `form`, prefilled from the profile and `weightKg`; its `calculation`,
 * which is null while a field is invalid; and `saveTarget`, a submit handler for the form.
 */
export function useTargetCalculator({ weightKg, today }) {
  const profile = useProfile();
  const { weightUnit } = useUnits();
  const saveProfile = useSaveProfile();
  const saveNutritionTarget = useSaveNutritionTarget();
  const currentYear = Number(formatDay(today, 'YYYY'));

  const schema = createProfileSchema({
    units: profile.units,
    currentYear,
    extraFields: {
      // The calculator has no name field, so an empty name must not fail it.
      name: createTextSchema(LIMITS.name),
      weightKg: createNumberSchema(LIMITS.bodyWeightKg, { unit: weightUnit }),
    },
  });
  const form = useSchemaForm(
    schema,
    toProfileFormValues({ ...profile, weightKg: toFieldText(weightKg, weightUnit) }),
  );
  const { data: validInputs } = schema.safeParse(useWatch({ control: form.control }));

  function getCalculation(inputs) {
    return calculateTargets({ ...inputs, ageYears: currentYear - inputs.birthYear });
  }

  async function saveTarget(inputs) {
    if (!(await saveProfile(pick(inputs, PROFILE_FIELDS)))) return null;
    const { target } = getCalculation(inputs);
    return saveNutritionTarget({ ...target, method: 'calculated', weightKg: inputs.weightKg });
  }

  return { form, calculation: validInputs ? getCalculation(validInputs) : null, saveTarget };
}
