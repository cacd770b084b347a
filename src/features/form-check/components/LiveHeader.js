import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../../shared/components';
import { colors, radius, spacing } from '../../../shared/theme';

export function LiveHeader({ onSwitchCamera, onClose }) {
  return (
    <Row gap="sm" justify="space-between">
      <IconButton icon={X} label="Close" onPress={onClose} />
      <Row gap="sm" style={styles.privacyBadge}>
        <ShieldCheck size={16} color={colors.green} />
        <Text variant="captionStrong" numberOfLines={1} style={styles.privacyLabel}>
          On this phone only
        </Text>
      </Row>
      <IconButton icon={SwitchCamera} label="Switch camera" onPress={onSwitchCamera} />
    </Row>
  );
}

const styles = StyleSheet.create({
  privacyBadge: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  privacyLabel: { flexShrink: 1 },
});
