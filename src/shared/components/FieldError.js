import { colors } from '../theme';
import { Text } from './Text';

/** The validation `message` of a field, or nothing without one. Other props pass to Text. */
export function FieldError({ message, ...props }) {
  if (!message) return null;

  return (
    <Text variant="caption" role="alert" color={colors.red} {...props}>
      {message}
    </Text>
  );
}
