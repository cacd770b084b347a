import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Row, Stack } from './layout';
import { Text } from './Text';

/** A tab's section label and large title. The children are at most two IconButtons. */
export function TabHeader({ label, title, children }) {
  return (
    <Stack gap="none" style={styles.header}>
      <Text variant="label" numberOfLines={1}>
        {label}
      </Text>
      <Row gap="sm">
        <Text variant="title" role="heading" numberOfLines={1} isFlexible>
          {title}
        </Text>
        {children}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
