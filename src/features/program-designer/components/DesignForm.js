import range from 'lodash/range';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Controller, useController } from 'react-hook-form';
import {
  Button,
  DetailHeader,
  FormField,
  Notice,
  OfflineNotice,
  OptionList,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '../../../shared/components';
import { LIMITS } from '../../../shared/utils/limits';
import { IntakeClearanceNotice } from '../../assessments';
import { EquipmentSelect, EXPERIENCE_OPTIONS, GOAL_OPTIONS } from '../../profile';
import { WeekCountField } from '../../programs';

const toNumberOption = (value) => ({ value, label: String(value) });

const DAY_OPTIONS = range(LIMITS.designDaysPerWeek.min, LIMITS.designDaysPerWeek.max + 1).map(
  toNumberOption,
);
const MINUTE_OPTIONS = [20, 30, 45, 60, 75, 90].map(toNumberOption);

function ChoiceSection({ control, name, label, options, selector: Selector = SegmentedControl }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <>
      <SectionHeader title={label} />
      <Selector label={label} options={options} value={value} onChange={onChange} />
    </>
  );
}

export function DesignForm({ control, isForClient, onSubmit }) {
  return (
    <Screen
      header={<DetailHeader title="Design a program" />}
      footer={<Button label="Design program" icon={Sparkles} onPress={onSubmit} />}
    >
      <OfflineNotice message="You're offline. Designing a program needs a connection." />
      {isForClient ? (
        <Notice message="These choices start from your own profile. Change them to suit your client." />
      ) : (
        <IntakeClearanceNotice />
      )}
      <ChoiceSection
        control={control}
        name="goal"
        label="Goal"
        options={GOAL_OPTIONS}
        selector={OptionList}
      />
      <ChoiceSection
        control={control}
        name="experience"
        label="Experience"
        options={EXPERIENCE_OPTIONS}
      />
      <ChoiceSection
        control={control}
        name="daysPerWeek"
        label="Days a week"
        options={DAY_OPTIONS}
      />
      <ChoiceSection
        control={control}
        name="sessionMinutes"
        label="Minutes a session"
        options={MINUTE_OPTIONS}
      />
      <Controller
        control={control}
        name="weeks"
        render={({ field: { value, onChange } }) => (
          <WeekCountField
            weekCount={value}
            minWeekCount={LIMITS.designWeeks.min}
            onChange={onChange}
          />
        )}
      />
      <SectionHeader title="Equipment" />
      <Controller
        control={control}
        name="equipment"
        render={({ field: { value, onChange } }) => (
          <EquipmentSelect equipment={value} onChange={onChange} />
        )}
      />
      <SectionHeader title="Preferences" detail="optional" />
      <FormField
        control={control}
        name="preferenceText"
        label="Preferences"
        isLabelHidden
        placeholder="For example: no bench press, more arm work"
        multiline
      />
    </Screen>
  );
}
