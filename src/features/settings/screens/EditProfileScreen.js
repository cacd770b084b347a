import { Fragment } from 'react';
import {
  Button,
  DetailHeader,
  DiscardGuard,
  Screen,
  SectionHeader,
} from '../../../shared/components';
import { useLeaveAfterSave } from '../../../shared/hooks/useLeaveAfterSave';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import {
  createProfileSchema,
  ProfileField,
  toProfileFormValues,
  useProfile,
  useSaveProfile,
} from '../../profile';

const TEXT_INPUTS = ['name', 'birthYear', 'height'];
const CHOICE_TITLES = {
  goal: 'Goal',
  experience: 'Experience',
  equipment: 'Equipment',
  activityLevel: 'Activity',
  sex: 'Sex',
};

export function EditProfileScreen() {
  const profile = useProfile();
  const { units } = profile;
  const schema = createProfileSchema({ units, currentYear: new Date().getFullYear() });
  const { control, handleSubmit, formState } = useSchemaForm(schema, toProfileFormValues(profile));
  const { isSaved, saveAndLeave } = useLeaveAfterSave(useSaveProfile());

  return (
    <Screen
      header={<DetailHeader title="Profile" />}
      footer={<Button label="Save profile" onPress={handleSubmit(saveAndLeave)} />}
    >
      {TEXT_INPUTS.map((name) => (
        <ProfileField key={name} control={control} name={name} units={units} />
      ))}
      {Object.entries(CHOICE_TITLES).map(([name, title]) => (
        <Fragment key={name}>
          <SectionHeader title={title} />
          <ProfileField control={control} name={name} />
        </Fragment>
      ))}
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isSaved} />
    </Screen>
  );
}
