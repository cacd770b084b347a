import { Button, PageHeading, Screen } from '../../../shared/components';
import { HealthRationale, HealthStatusNotice, useHealthAccess } from '../../readiness';

export function HealthStep({ header, step, onFinish }) {
  const finishWithHealthSync = () => onFinish({ healthSyncEnabled: true });
  const { storeName, status, requestAccess } = useHealthAccess(finishWithHealthSync);
  const footer = (
    <>
      <HealthStatusNotice status={status} onGranted={finishWithHealthSync} />
      <Button label={`Connect ${storeName}`} onPress={requestAccess} />
      <Button
        label="Not now"
        variant="plain"
        onPress={() => onFinish({ healthSyncEnabled: false })}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PageHeading title={step.title} message={step.message} />
      <HealthRationale />
    </Screen>
  );
}
