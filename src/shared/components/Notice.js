import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { applyOpacity, colors, radius, spacing } from '../theme';
import { getErrorMessage } from '../utils/getErrorMessage';
import { Row } from './layout';
import { Text } from './Text';

export function Notice({
  message,
  icon: Icon = Info,
  color = colors.textSecondary,
  role,
  accessory,
}) {
  return (
    <Row role={role} style={[styles.notice, { backgroundColor: applyOpacity(color, 0.1) }]}>
      <Icon size={18} color={color} />
      <Text variant="caption" color={colors.textSecondary} isFlexible>
        {message}
      </Text>
      {accessory}
    </Row>
  );
}

/** Shows the cause of a failed action, or nothing without `error`. */
export function ErrorNotice({ error, messagesByCode }) {
  return error ? (
    <Notice
      role="alert"
      icon={CircleAlert}
      color={colors.red}
      message={getErrorMessage(error, messagesByCode)}
    />
  ) : null;
}

/** Shows `message` only while the phone has no connection. */
export function OfflineNotice({ message }) {
  return useIsOnline() ? null : <Notice icon={CloudOff} color={colors.amber} message={message} />;
}

/** The note that accompanies every AI output. */
export function MedicalAdviceNotice() {
  return (
    <Notice message="This is not medical advice. It doesn't replace a doctor or physiotherapist." />
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radius.inset } });
