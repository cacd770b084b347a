import { Button, PageHeading, Screen } from '../../../shared/components';

export function HealthStep({ header, step, onFinish }) {
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Not now"
          variant="plain"
          onPress={() => onFinish({ healthSyncEnabled: false })}
        />
      }
    >
      <PageHeading title={step.title} message={step.message} />
    </Screen>
  );
}
