import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, ConfirmSheet, Row, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useRecordStore, useWriteFailureHandler } from '../../../storage';
import { describeFailedEntry } from '../utils/syncDescriptions';

export function FailedEntryCard({ entry, onDiscarded }) {
  const recordStore = useRecordStore();
  const handleWriteFailure = useWriteFailureHandler();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, cause } = describeFailedEntry(entry);

  return (
    <Card tint={colors.amber}>
      <Stack gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text>{cause}</Text>
      </Stack>
      <Row gap="sm">
        <Button
          label="Discard"
          variant="outline"
          isCompact
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
        <Button
          label="Retry"
          isCompact
          onPress={() => recordStore.retryEntry(entry).catch(handleWriteFailure)}
          style={styles.button}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          title="Discard this change?"
          message="This phone goes back to what your account has."
          confirmLabel="Discard"
          onConfirm={() => recordStore.discardEntry(entry).then(onDiscarded, handleWriteFailure)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
