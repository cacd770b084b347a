import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors } from '../theme';
import { getErrorMessage } from '../utils/getErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** A failed load, with its cause and Retry. A connection failure is shown as offline. */
export function ErrorState({ title, error, message = getErrorMessage(error), onRetry, children }) {
  return (
    <EmptyState
      icon={error?.code === 'network_error' ? CloudOff : TriangleAlert}
      color={colors.amber}
      title={title}
      message={message}
    >
      <Button label="Retry" variant="outline" isCompact onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
