import { StyleSheet } from 'react-native';
import { Button, ErrorNotice, Row, Stack } from '../../../shared/components';
import { colors, spacing } from '../../../shared/theme';

/** What the user can do with a question that is waiting for its answer, or failed with `error`. */
export function QuestionActions({ error, onRetry, onCancel }) {
  if (!error)
    return (
      <Button label="Cancel" variant="plain" color={colors.textSecondary} onPress={onCancel} />
    );
  return (
    <Stack gap="sm" style={styles.failure}>
      <ErrorNotice error={error} />
      <Row gap="sm">
        <Button label="Edit" variant="outline" isCompact onPress={onCancel} style={styles.button} />
        <Button label="Retry" isCompact onPress={onRetry} style={styles.button} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ failure: { marginBottom: spacing.lg }, button: { flex: 1 } });
