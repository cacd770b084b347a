import { colors } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before an irreversible action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  color = colors.red,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      {children}
      <Button label={confirmLabel} color={color} onPress={onConfirm} />
      <Button label={cancelLabel} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
