import X from 'lucide-react-native/icons/x';
import { DetailHeader } from '../../../shared/components';

export function FormCheckHeader({ exercise, onClose }) {
  return (
    <DetailHeader
      title="Form check"
      subtitle={exercise.name}
      backIcon={X}
      backLabel="Close"
      onBack={onClose}
    />
  );
}
