import { Card, Notice, Row, Stack, StatTile, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount, formatNumber } from '../../../shared/utils/numbers';
import { describeDateRange, listReportNotes, SOURCE_NAMES } from '../utils/descriptions';

export function ReportSummary({ report }) {
  const { source, sessionCount, setCount, exercises, unreadableRows } = report;
  return (
    <>
      <Card tint={colors.teal}>
        <Stack gap="xs">
          <Text variant="label" color={colors.teal}>
            From {SOURCE_NAMES[source]}
          </Text>
          <Text variant="headline" role="heading">
            {formatCount(sessionCount, 'workout')}
          </Text>
          <Text variant="metric">{describeDateRange(report)}</Text>
        </Stack>
      </Card>
      <Row gap="sm">
        <StatTile value={formatNumber(setCount)} label="Sets" />
        <StatTile value={formatNumber(exercises.length)} label="Exercises" />
        {unreadableRows.length > 0 && (
          <StatTile
            value={formatNumber(unreadableRows.length)}
            label="Left out"
            color={colors.amber}
          />
        )}
      </Row>
      {listReportNotes(report).map((note) => (
        <Notice key={note} message={note} />
      ))}
    </>
  );
}
