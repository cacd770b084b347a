import { useState } from 'react';
import { Button, FormField, PageHeading, Screen } from '../../../shared/components';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { UNITS_BY_SYSTEM } from '../../../shared/utils/units';
import { ProfileField } from '../../profile';
import { HealthStep } from '../components/HealthStep';
import { OnboardingHeader } from '../components/OnboardingHeader';
import { TargetSummary } from '../components/TargetSummary';
import { useOnboardingForm } from '../hooks/useOnboardingForm';
import { STEPS } from '../utils/steps';

export function OnboardingScreen() {
  const { control, units, validateFields, getCalculation, saveAnswers } = useOnboardingForm();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const openPreviousStep = () => setStepIndex(stepIndex - 1);
  useHardwareBack(openPreviousStep, stepIndex > 0);

  async function openNextStep() {
    if (await validateFields(step.fields ?? step.inputs)) setStepIndex(stepIndex + 1);
  }

  function renderInput(name) {
    if (name !== 'weight')
      return <ProfileField key={name} control={control} name={name} units={units} />;
    return (
      <FormField
        key={name}
        control={control}
        name="weightKg"
        label="Weight"
        unit={UNITS_BY_SYSTEM[units].weightUnit}
        isNumeric
      />
    );
  }

  const header = (
    <OnboardingHeader stepIndex={stepIndex} stepCount={STEPS.length} onBack={openPreviousStep} />
  );
  if (step.type === 'health')
    return <HealthStep header={header} step={step} onFinish={saveAnswers} />;
  return (
    <Screen
      key={stepIndex}
      header={header}
      footer={<Button label="Continue" onPress={openNextStep} />}
    >
      <PageHeading title={step.title} message={step.message} />
      {step.type === 'targets' ? (
        <TargetSummary calculation={getCalculation()} />
      ) : (
        step.inputs.map(renderInput)
      )}
    </Screen>
  );
}
