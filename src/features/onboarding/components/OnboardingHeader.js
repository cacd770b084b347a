import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LogOut from 'lucide-react-native/icons/log-out';
import { StyleSheet } from 'react-native';
import { IconButton, ProgressBar, Row, Text } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { useAuthActions } from '../../auth';

export function OnboardingHeader({ stepIndex, stepCount, onBack }) {
  const { signOut } = useAuthActions();
  return (
    <Row gap="lg" style={styles.header}>
      {stepIndex === 0 ? (
        <IconButton icon={LogOut} label="Sign out" onPress={signOut} />
      ) : (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      )}
      <ProgressBar
        label="Setup progress"
        progress={(stepIndex + 1) / stepCount}
        style={styles.progress}
      />
      <Text variant="metric">
        {stepIndex + 1}/{stepCount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  progress: { flex: 1 },
});
