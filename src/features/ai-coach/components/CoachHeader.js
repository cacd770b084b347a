import { StyleSheet } from 'react-native';
import { DetailHeader, MedicalAdviceNotice, Stack } from '../../../shared/components';
import { spacing } from '../../../shared/theme';

/** The title and the medical disclaimer. The child is an optional action. */
export function CoachHeader({ children }) {
  return (
    <>
      <DetailHeader title="AI coach">{children}</DetailHeader>
      <Stack style={styles.disclaimer}>
        <MedicalAdviceNotice />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
