import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button, DetailHeader, EmptyState, Notice, Screen } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { ImportProgress } from './ImportProgress';

/** The screen of a pending or successful import or undo `mutation`. */
export function ImportOutcome({ mutation, pendingTitle, successTitle, describeResult, onDone }) {
  const { data: result, isDownloading } = mutation;
  const header = <DetailHeader title="Import workouts" />;

  if (!result) {
    return (
      <Screen header={header}>
        <ImportProgress title={pendingTitle} isDownloading={isDownloading} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<Button label="Done" onPress={onDone} />}>
      <EmptyState
        icon={CircleCheck}
        color={colors.green}
        title={successTitle}
        message={describeResult(result)}
      />
      {!result.isSynced && (
        <Notice
          icon={CloudOff}
          color={colors.amber}
          message="Your account is up to date. This phone will catch up when it reconnects."
        />
      )}
    </Screen>
  );
}
