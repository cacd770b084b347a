import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars, getLocales } from 'expo-localization';
import { useForm, useWatch } from 'react-hook-form';
import { getToday } from '../../../shared/utils/days';
import { createNumberSchema } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { UNITS_BY_SYSTEM } from '../../../shared/utils/units';
import { useRecordWriter } from '../../../storage';
import { calculateTargets } from '../../nutrition';
import { createProfileSchema, toProfileFormValues, useSaveProfile } from '../../profile';

const getCurrentYear = () => new Date().getFullYear();

function createFormSchema(units) {
  const weightKg = createNumberSchema(LIMITS.bodyWeightKg, {
    unit: UNITS_BY_SYSTEM[units].weightUnit,
  });
  return createProfileSchema({ units, currentYear: getCurrentYear(), extraFields: { weightKg } });
}

function resolveForm(values, ...resolverArguments) {
  return zodResolver(createFormSchema(values.units))(values, ...resolverArguments);
}

function getDefaultValues() {
  const [{ measurementSystem, regionCode }] = getLocales();
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return toProfileFormValues({ units: isImperial ? 'imperial' : 'metric', weightKg: '' });
}

/** Holds the answers of all steps. Call `getCalculation` and `saveAnswers` once all are valid. */
export function useOnboardingForm() {
  const { writeRecords } = useRecordWriter();
  const saveProfile = useSaveProfile();
  const { control, trigger, getValues } = useForm({
    resolver: resolveForm,
    defaultValues: getDefaultValues(),
    mode: 'onTouched',
  });
  const units = useWatch({ control, name: 'units' });

  const getAnswers = () => createFormSchema(units).parse(getValues());

  function getCalculation() {
    const answers = getAnswers();
    return calculateTargets({ ...answers, ageYears: getCurrentYear() - answers.birthYear });
  }

  async function saveAnswers({ healthSyncEnabled }) {
    const { weightKg, ...profile } = getAnswers();
    const today = getToday();
    const savedRecords = await writeRecords([
      { collection: 'bodyEntries', record: { date: today, weightKg } },
      {
        collection: 'nutritionTargets',
        record: { ...getCalculation().target, id: today, method: 'calculated', weightKg },
      },
    ]);
    // The profile is saved last, because its presence ends onboarding.
    if (savedRecords)
      await saveProfile({
        ...profile,
        units,
        healthSyncEnabled,
        timeZone: getCalendars()[0].timeZone,
      });
  }

  return { control, units, validateFields: trigger, getCalculation, saveAnswers };
}
