import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, CameraPermissionGate } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { summarizeSet } from '../utils/summarizeSet';
import { FailureView } from './FailureView';
import { FormCheckHeader } from './FormCheckHeader';
import { LiveView } from './LiveView';
import { ReviewView } from './ReviewView';
import { SetupView } from './SetupView';

/**
 * The whole form-check screen for an eligible `exercise`. When a set with at least one rep ends, it
 * calls `onResult({ formReps, romPct })`. `romPct` is null if the camera angle did not support it.
 */
export function FormCheckView({ exercise, onResult, onClose }) {
  const [{ stage, reps, failureCause }, setState] = useState({ stage: 'setup' });
  const startSet = () => setState({ stage: 'live' });
  const viewProps = { exercise, onClose };

  function finishSet(countedReps, cause = countedReps.length === 0 ? 'noReps' : null) {
    if (countedReps.length > 0)
      onResult({ formReps: countedReps.length, romPct: summarizeSet(countedReps).romPct });
    setState({ stage: cause ? 'failure' : 'review', reps: countedReps, failureCause: cause });
  }

  return (
    <View style={styles.container}>
      <CameraPermissionGate
        explanation="Form check needs the camera to count your reps. The picture never leaves this phone."
        alternativeAction={<Button label="Enter reps by hand" variant="plain" onPress={onClose} />}
        deniedHeader={<FormCheckHeader {...viewProps} />}
      >
        {stage === 'setup' && <SetupView {...viewProps} onStart={startSet} />}
        {stage === 'live' && <LiveView {...viewProps} onFinish={finishSet} />}
        {stage === 'review' && <ReviewView {...viewProps} reps={reps} />}
        {stage === 'failure' && (
          <FailureView
            {...viewProps}
            cause={failureCause}
            repCount={reps.length}
            onRetry={startSet}
          />
        )}
      </CameraPermissionGate>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, backgroundColor: colors.background } });
