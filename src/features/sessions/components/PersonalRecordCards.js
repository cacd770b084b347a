import groupBy from 'lodash/groupBy';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Stack, Text } from '../../../shared/components';
import { applyOpacity, colors, radius, spacing } from '../../../shared/theme';
import { describePersonalRecord } from '../utils/describePersonalRecord';
import { getExerciseUnits } from '../utils/formatting';
import { mergeRepeatedRecords } from '../utils/personalRecords';

function ExerciseRecordCard({ records, units }) {
  const [mainRecord, ...otherRecords] = records.map((record) =>
    describePersonalRecord(record, units),
  );
  return (
    <Card tint={colors.amber} style={styles.card}>
      <Row>
        <View style={styles.disc}>
          <Trophy size={20} color={colors.background} />
        </View>
        <Stack gap="none" isFlexible>
          <Text variant="label" color={colors.amber}>
            {mainRecord.label}
          </Text>
          <Text variant="subheading">{records[0].exercise.name}</Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="numberSmall">{mainRecord.valueText}</Text>
          <Text variant="metric" color={colors.green}>
            {mainRecord.gainText}
          </Text>
        </Stack>
      </Row>
      {otherRecords.map(({ label, valueText }) => (
        <Row key={label} style={styles.otherRecord}>
          <Text variant="caption" color={colors.textSecondary} isFlexible>
            {label}
          </Text>
          <Text variant="metric" color={colors.textPrimary}>
            {valueText}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

/** One card for each exercise among a session's `records`. */
export function PersonalRecordCards({ records, units, settingsById }) {
  const recordsByExerciseId = groupBy(mergeRepeatedRecords(records), 'exercise.id');
  return Object.entries(recordsByExerciseId).map(([exerciseId, exerciseRecords]) => (
    <ExerciseRecordCard
      key={exerciseId}
      records={exerciseRecords}
      units={getExerciseUnits(units, settingsById[exerciseId])}
    />
  ));
}

const DISC_SIZE = 42;

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.amber,
    boxShadow: `0 2px 14px ${applyOpacity(colors.amber, 0.35)}`,
  },
  otherRecord: { paddingLeft: DISC_SIZE + spacing.md },
});
