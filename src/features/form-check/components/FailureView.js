import { Button, ErrorState, Screen } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/numbers';
import { FormCheckHeader } from './FormCheckHeader';

const FAILURES = {
  model: {
    title: "Form check couldn't start",
    message: "The movement tracking didn't load on this phone.",
  },
  camera: {
    title: 'No picture from the camera',
    message: 'Check that the lens is clear and no other app is using it.',
  },
  noReps: {
    title: 'No reps counted',
    message: 'Stand the phone still, with your whole body in the picture and in good light.',
  },
};

export function FailureView({ exercise, cause, repCount, onRetry, onClose }) {
  const { title, message } = FAILURES[cause];
  const outcome =
    repCount > 0
      ? `Your set has the ${formatCount(repCount, 'rep')} counted so far.`
      : 'Your set is unchanged.';
  return (
    <Screen
      header={<FormCheckHeader exercise={exercise} onClose={onClose} />}
      footer={<Button label="Enter reps by hand" onPress={onClose} />}
    >
      <ErrorState title={title} message={`${message} ${outcome}`} onRetry={onRetry} />
    </Screen>
  );
}
